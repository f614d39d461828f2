import { dropAt, edgeSpeed } from './dragGeometry';

const slotsFrom = (top: number, count: number) =>
  Array.from({ length: count }, (_, index) => ({ top: top + index * 80, height: 80 }));
const days = [
  { weekday: 0, top: 100, height: 50, others: [] },
  { weekday: 1, top: 150, height: 210, others: slotsFrom(200, 2) },
  { weekday: 2, top: 360, height: 370, others: slotsFrom(410, 4) },
];

test('a slot lands after the slots whose middle it has passed', () => {
  expect([160, 239, 241, 350].map((y) => dropAt(days, y)?.position)).toEqual([0, 0, 1, 2]);
});

test('beyond the week it lands in the nearest day, which may be full', () => {
  expect(dropAt(days, -40)).toEqual({ weekday: 0, position: 0, full: false });
  expect(dropAt(days, 2000)).toMatchObject({ weekday: 2, full: true });
});

test('the list scrolls only near an edge that the slot was moved towards', () => {
  const view = { top: 100, height: 600 };
  expect(edgeSpeed(view, 400, 200)).toBe(0);
  expect(edgeSpeed(view, 690, 0)).toBe(0);
  expect(edgeSpeed(view, 690, 200)).toBeGreaterThan(edgeSpeed(view, 650, 200));
  expect(edgeSpeed(view, 110, -200)).toBeLessThan(0);
});
