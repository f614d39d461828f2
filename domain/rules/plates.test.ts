import fc from 'fast-check';
import { BAR_WEIGHT, PLATES, platesFor } from './plates';
import { toKg } from './weights';

test('plates are listed for one side, heaviest first', () => {
  expect(platesFor(102.5, 'kg')).toEqual({ perSide: [25, 15, 1.25], short: 0 });
  expect(platesFor(toKg(225, 'lb'), 'lb')).toEqual({ perSide: [45, 45], short: 0 });
});

test('the empty bar needs no plates, and a lighter weight has no loading', () => {
  expect([platesFor(20, 'kg'), platesFor(15, 'kg')]).toEqual([{ perSide: [], short: 0 }, null]);
});

test('bar, plates and shortfall add up, and no further pair of plates would fit', () => {
  fc.assert(
    fc.property(fc.constantFrom('kg', 'lb'), fc.nat(40_000), (unit, hundredths) => {
      const weight = BAR_WEIGHT[unit] + hundredths / 100;
      const { perSide, short } = platesFor(toKg(weight, unit), unit);
      const loaded = perSide.reduce((sum, plate) => sum + 2 * plate, BAR_WEIGHT[unit]);
      expect(loaded + short).toBeCloseTo(weight);
      expect(short).toBeLessThan(2 * PLATES[unit].at(-1));
    }),
  );
});
