import { prescription } from './prescription';

test.each([
  [{ sets: 3, reps: 8, repsMax: 12 }, '3 × 8–12'],
  [{ sets: 5, reps: 5, repsMax: 5 }, '5 × 5'],
  [{ reps: 10 }, '10 reps'],
  [{ sets: 2, durationSec: 30, perSide: true }, '2 × 30 s each side'],
  [{ sets: 1, durationSec: 1200 }, '20 min'],
  [{ sets: 4, durationSec: 150 }, '4 × 2 min 30 s'],
  [{ sets: 3 }, '3 sets'],
])('%j reads "%s"', (dose, expected) => {
  expect(prescription(dose)).toBe(expected);
});
