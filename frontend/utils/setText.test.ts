import { setsText } from './setText';

test.each([
  [
    [
      { weightKg: 50, reps: 10 },
      { weightKg: 50, reps: 9 },
      { weightKg: 45, reps: 8 },
    ],
    '50 kg × 10, 9, 45 kg × 8',
  ],
  [[{ reps: 12 }, { reps: 11 }], '12, 11 reps'],
  [[{ durationSec: 45 }, { durationSec: 1200 }], '45 s, 20 min'],
  [[{ weightKg: 24, durationSec: 40 }], '24 kg × 40 s'],
])('%j reads "%s"', (sets, expected) => {
  expect(setsText(sets, 'kg')).toBe(expected);
});
