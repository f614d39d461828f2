import { dayBlocks } from './dayBlocks';

const blocksOf = (...lines) =>
  dayBlocks(lines.map((line) => ({ name: 'Squat', ...line }))).map(({ heading, exercises }) => [
    heading,
    exercises.length,
  ]);

test('a day of plain sets needs no heading', () => {
  expect(blocksOf({}, {})).toEqual([[undefined, 2]]);
});

test('two in a group are a superset, and more are a circuit', () => {
  const [a, b] = [{ group: 'A' }, { group: 'B' }];
  expect(blocksOf({ warmUp: true }, {}, a, a, b, b, b)).toEqual([
    ['Warm-up', 1],
    ['Straight sets', 1],
    [expect.stringMatching(/^Superset/), 2],
    [expect.stringMatching(/^Circuit/), 3],
  ]);
});
