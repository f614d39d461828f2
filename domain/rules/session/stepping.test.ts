import { fromKg } from '../weights';
import { stepped } from './stepping';
import { bench, plank, sessionOf } from './testing/sessions';

const [barbell, hold, own] = sessionOf(bench, plank, { name: 'Tyre Flip' }).exercises.map(
  ({ plan }) => plan,
);
const dumbbell = { ...barbell, lift: { ...barbell.lift, load: 'dumbbell' } };

test.each([
  ['weightKg', undefined, 1, 20, barbell],
  ['weightKg', 60, 1, 62.5, barbell],
  ['weightKg', 500, 1, 500, barbell],
  ['weightKg', 10, 1, 12, dumbbell],
  ['weightKg', 10, -1, 9, dumbbell],
  ['weightKg', 2.5, -1, undefined, own],
  ['reps', 1, -1, 1, barbell],
  ['reps', undefined, 1, 8, barbell],
  ['durationSec', 30, 1, 35, hold],
  ['durationSec', 180, -1, 175, hold],
  ['durationSec', 1200, -1, 1140, hold],
])('%s of %s, stepped by %i, is %s', (field, value, direction, expected, plan) => {
  expect(stepped(field, value, direction, plan, 'kg')).toBe(expected);
});

test('in pounds, a barbell starts at 45 and moves by 5', () => {
  const bar = stepped('weightKg', undefined, 1, barbell, 'lb');
  expect(fromKg(stepped('weightKg', bar, 1, barbell, 'lb'), 'lb')).toBe(50);
});
