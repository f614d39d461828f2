import fc from 'fast-check';
import { hardSetsFor, weeklySets } from './weeklySets';

const LIBRARY = {
  bench: { pattern: 'horizontal_push', muscles: ['chest'], secondaryMuscles: ['triceps'] },
  deadlift: { pattern: 'hinge', muscles: ['hamstrings', 'glutes'], secondaryMuscles: ['back'] },
  squat: { pattern: 'squat', muscles: ['quadriceps'], secondaryMuscles: ['glutes'] },
  ride: { pattern: 'cardio', muscles: ['quadriceps'], secondaryMuscles: [] },
  stretch: { pattern: 'mobility', muscles: ['hamstrings'], secondaryMuscles: [] },
  jump: { pattern: 'power', muscles: ['quadriceps'], secondaryMuscles: [] },
};
const find = (id) => LIBRARY[id];
const line = (exerciseId, sets, more = {}) => ({ name: exerciseId, exerciseId, sets, ...more });
const day = (...exercises) => ({ exercises });

test('a set counts in full for its main muscles and half for the others', () => {
  const week = [day(line('bench', 3)), day(line('bench', 2), line('squat', 4))];
  expect(weeklySets(week, find)).toMatchObject({
    chest: 5,
    triceps: 2.5,
    quadriceps: 4,
    glutes: 2,
    back: 0,
  });
});

test('warm-ups, cardio, stretches, jumps and unknown exercises count for nothing', () => {
  const week = [
    day(
      line('squat', 2, { warmUp: true }),
      line('ride', 1),
      line('stretch', 2),
      line('jump', 3),
      line('gone', 3),
      { name: 'A move of my own', sets: 3 },
    ),
  ];
  expect(Math.max(...Object.values(weeklySets(week, find)))).toBe(0);
});

test('an exercise with no stated sets is one set', () => {
  expect(weeklySets([day(line('bench', undefined))], find).chest).toBe(1);
});

test('a set that works two muscles of a group counts once for the group', () => {
  const week = [day(line('deadlift', 3), line('squat', 4))];
  expect(hardSetsFor(['hamstrings', 'glutes'], week, find)).toBe(5);
});

test('how the exercises are spread over the days makes no difference', () => {
  const lines = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(LIBRARY)), fc.integer({ min: 1, max: 10 })),
  );
  fc.assert(
    fc.property(lines, (pairs) => {
      const all = pairs.map(([id, sets]) => line(id, sets));
      expect(
        weeklySets(
          all.map((one) => day(one)),
          find,
        ),
      ).toEqual(weeklySets([day(...all)], find));
    }),
  );
});
