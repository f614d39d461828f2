import fc from 'fast-check';
import { axisTicks } from './chartScale';

test('an axis has round steps, also around a flat line', () => {
  expect(axisTicks([52.5, 67.5])).toEqual([50, 55, 60, 65, 70]);
  expect(axisTicks([20, 20])).toEqual([19, 20, 21]);
  expect(axisTicks([0])).toEqual([0, 1]);
});

test('two to six ticks enclose any values', () => {
  const anyValue = fc.nat(720_000).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(fc.array(anyValue, { minLength: 1 }), (values) => {
      const ticks = axisTicks(values);
      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    }),
  );
});
