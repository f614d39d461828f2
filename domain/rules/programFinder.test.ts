import fc from 'fast-check';
import { Level } from '../contracts/programs';
import { anyCatalogue, anyMinutes, anyTrait, aProgram } from '../testing/programs';
import { bestFits, type Wishes } from './programFinder';
import { searchPrograms } from './programSearch';

const beginnerWithDumbbells: Wishes = {
  goal: 'gain_muscle',
  level: 'beginner',
  place: { location: 'home', equipment: ['dumbbells'] },
  days: 3,
  minutes: 30,
};
const found = (catalogue: Parameters<typeof bestFits>[0]) =>
  bestFits(catalogue, beginnerWithDumbbells).map(({ program, misses }) => [program.id, ...misses]);

const anyWishes: fc.Arbitrary<Wishes> = fc.record({
  goal: anyTrait.goal,
  level: anyTrait.level,
  place: fc.record({ location: anyTrait.location, equipment: anyTrait.equipment }),
  days: anyTrait.daysPerWeek,
  minutes: anyMinutes,
});

test('the best fit uses the dumbbells, the days and the time that the member has', () => {
  expect(
    found([
      aProgram('bodyweight'),
      aProgram('two-days', { equipment: ['dumbbells'], daysPerWeek: 2 }),
      aProgram('just-right', { equipment: ['dumbbells'] }),
      aProgram('needs-a-bench', { equipment: ['dumbbells', 'bench'] }),
    ]),
  ).toEqual([['just-right'], ['two-days'], ['bodyweight']]);
});

test('another family that fits comes before a second edition, and a near miss after both', () => {
  expect(
    found([
      aProgram('first', { familyId: 'pair', equipment: ['dumbbells'] }),
      aProgram('second', { familyId: 'pair', equipment: ['dumbbells'] }),
      aProgram('other', { daysPerWeek: 2 }),
      aProgram('too-long', { minutes: 35 }),
    ]),
  ).toEqual([['first'], ['other'], ['second']]);
});

test("a family's general edition wins a close call with a specialised one", () => {
  const general = aProgram('ladders', { minutes: 25 });
  const specialised = aProgram('ladders-for-arms', { familyId: 'ladders' });
  expect(found([specialised, general])).toEqual([['ladders'], ['ladders-for-arms']]);
});

test('near misses say what they miss, the smallest first', () => {
  expect(
    found([
      aProgram('other-goal', { goal: 'stay_fit' }),
      aProgram('four-long-days', { daysPerWeek: 4, minutes: 40 }),
      aProgram('a-little-long', { minutes: 35 }),
    ]),
  ).toEqual([
    ['a-little-long', 'minutes'],
    ['four-long-days', 'days', 'minutes'],
    ['other-goal', 'goal'],
  ]);
});

test('nothing offered is too hard or needs missing equipment, and its misses are the true ones', () => {
  fc.assert(
    fc.property(anyCatalogue, anyWishes, (catalogue, wishes) => {
      const { place } = wishes;
      for (const { program, misses } of bestFits(catalogue, wishes)) {
        expect(Level.options.indexOf(program.level)).toBeLessThanOrEqual(
          Level.options.indexOf(wishes.level),
        );
        if (place.location === 'home') {
          expect(place.equipment).toEqual(expect.arrayContaining(program.equipment));
        }
        expect(misses).toEqual(
          [
            program.goal !== wishes.goal && 'goal',
            program.level !== wishes.level && 'level',
            program.location !== place.location && 'place',
            program.daysPerWeek > wishes.days && 'days',
            program.minutes > wishes.minutes && 'minutes',
          ].filter(Boolean),
        );
      }
    }),
  );
});

test('full fits are offered from as many families as have one', () => {
  fc.assert(
    fc.property(anyCatalogue, anyWishes, (catalogue, wishes) => {
      const { goal, level, place, days, minutes } = wishes;
      const kit = place.location === 'home' ? place : { location: place.location };
      const fitting = searchPrograms(catalogue, { goal, level, ...kit, maxMinutes: minutes })
        .filter(({ daysPerWeek }) => daysPerWeek <= days)
        .map(({ familyId }) => familyId);
      const offered = bestFits(catalogue, wishes)
        .filter(({ misses }) => misses.length === 0)
        .map(({ program }) => program.familyId);
      expect(offered).toHaveLength(Math.min(3, fitting.length));
      expect(new Set(offered).size).toBe(Math.min(3, new Set(fitting).size));
    }),
  );
});
