import fc from 'fast-check';
import { Level } from '../contracts/programs';
import { anyCatalogue, aProgram } from '../testing/programs';
import { followOns, type FollowOn } from './followOns';

const finished = aProgram('finished', { equipment: ['dumbbells'] });
const named = (offers: FollowOn[]) =>
  offers.map(({ reason, program }) => `${reason} ${program.id}`);

const catalogue = [
  finished,
  aProgram('harder', { level: 'intermediate' }),
  aProgram('hardest', { level: 'advanced' }),
  aProgram('similar'),
  aProgram('cardio', { goal: 'stay_fit' }),
];

test('after eight weeks it offers a step up, more of the same level, then a new goal', () => {
  expect(named(followOns(catalogue, finished, []))).toEqual([
    'step_up harder',
    'same_level similar',
    'new_goal cardio',
  ]);
});

test('after a short program the same level comes first', () => {
  expect(followOns(catalogue, { ...finished, weeks: 4 }, [])[0]?.reason).toBe('same_level');
});

test("it keeps the member's days, and at home the equipment that they have", () => {
  const harder = [
    aProgram('five-days', { level: 'intermediate', daysPerWeek: 5 }),
    aProgram('needs-rings', { level: 'intermediate', equipment: ['rings'] }),
    aProgram('fits', { level: 'intermediate', equipment: ['dumbbells'], minutes: 40 }),
  ];
  expect(named(followOns(harder, finished, []))).toEqual(['step_up fits']);
});

test('a program being followed is not offered, and one that was left is', () => {
  const offers = followOns(catalogue, finished, [
    { programId: 'harder', status: 'active' },
    { programId: 'similar', status: 'left' },
    { programId: 'cardio', status: 'completed' },
  ]);
  expect(named(offers)).toEqual(['same_level similar']);
});

test('offers are different programs in the same place, at most one level harder', () => {
  fc.assert(
    fc.property(anyCatalogue, (programs) => {
      const [done] = programs;
      if (!done) return;
      const offered = followOns(programs, done, []).map(({ program }) => program);
      expect(new Set([done, ...offered]).size).toBe(offered.length + 1);
      for (const { location, level } of offered) {
        expect(location).toBe(done.location);
        expect([0, 1]).toContain(Level.options.indexOf(level) - Level.options.indexOf(done.level));
      }
    }),
  );
});
