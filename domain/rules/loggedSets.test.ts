import { setsByExercise } from './loggedSets';

const sizes = (entries) => setsByExercise(entries).map(({ name, sets }) => [name, sets.length]);

test('alternating and repeated entries become single sets under their exercises', () => {
  const [row, dip] = [
    { exercise: 'Row', reps: 8 },
    { exercise: 'Dip', reps: 6 },
  ];
  expect(sizes([{ ...row, sets: 3 }, dip, row])).toEqual([
    ['Row', 4],
    ['Dip', 1],
  ]);
});

test('more sets than a log has entries stay together', () => {
  expect(sizes(Array(7).fill({ exercise: 'Row', reps: 8, sets: 50 }))).toEqual([['Row', 7]]);
});
