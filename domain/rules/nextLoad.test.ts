import fc from 'fast-check';
import { Reps, WeightKg } from '../contracts/measures';
import { nextLoad } from './nextLoad';
import { fromKg, toKg } from './weights';

const now = Date.parse('2027-03-01T18:00:00Z');
const bench = { load: 'barbell', stepKg: 2.5, pattern: 'horizontal_push' };
const squat = { ...bench, pattern: 'squat' };
const plank = { load: 'none', stepKg: 0, pattern: 'trunk' };

const lifted = (weightKg, reps, { daysAgo = 3, ...rest } = {}) => ({
  doneAt: new Date(now - daysAgo * 86_400_000).toISOString(),
  ...rest,
  sets: reps.map((count) => ({ weightKg, reps: count })),
});
const suggest = (past, extra = {}) =>
  nextLoad({
    target: { sets: 3, reps: 8, repsMax: 12 },
    lift: bench,
    unit: 'kg',
    now,
    record: past[0] && { recent: past, lastDoneAt: past[0].doneAt },
    ...extra,
  });
const weight = (past, extra = {}) => suggest(past, extra).sets[0].weightKg;
const reps = (past, extra = {}) => suggest(past, extra).sets.map((set) => set.reps);

test('the first time, no weight is suggested', () => {
  expect(suggest([])).toEqual({
    sets: Array(3).fill({ reps: 8 }),
    why: expect.stringContaining('3 reps in hand'),
  });
});

test('inside the range, the load stays and each set gains a rep', () => {
  const past = [lifted(50, [12, 10, 8])];
  expect([weight(past), reps(past)]).toEqual([50, [12, 11, 9]]);
});

test.each([
  ['a barbell press', bench, 60, 62.5],
  ['a light squat', squat, 50, 52.5],
  ['a heavy squat', squat, 60, 65],
  ['a light dumbbell', { ...bench, load: 'dumbbell' }, 9, 10],
  ['a heavy dumbbell', { ...bench, load: 'dumbbell' }, 10, 12],
  ['a kettlebell', { ...bench, load: 'kettlebell' }, 16, 20],
  ['a stack', { ...bench, load: 'stack', stepKg: 5 }, 40, 45],
  ['an assisted machine', { ...bench, load: 'assisted', stepKg: 5 }, 40, 35],
])('at the top of the range, %s moves one step and the reps restart', (_, lift, from, to) => {
  expect(suggest([lifted(from, [12, 12, 12])], { lift }).sets).toEqual(
    Array(3).fill({ weightKg: to, reps: 8 }),
  );
});

test('Progression: after 3 × 8 at 45 kg in place of 50, the suggestion is not above 50', () => {
  const past = [lifted(45, [8, 8, 8]), lifted(47.5, [8, 8, 8], { daysAgo: 6 })];
  expect(weight(past, { target: { sets: 3, reps: 8 } })).toBe(47.5);
  expect(weight(past)).toBe(45);
});

test('one set of three, or a last set at a lower weight, earns no rise', () => {
  const dropped = lifted(50, [12, 12, 12]);
  dropped.sets[2].weightKg = 40;
  expect([weight([lifted(50, [12])]), weight([dropped])]).toEqual([50, 50]);
});

test('under the range twice running drops a tenth', () => {
  const short = lifted(100, [8, 7, 6]);
  expect(weight([short])).toBe(100);
  expect(weight([short, short])).toBe(90);
});

test.each([
  [13, 100],
  [14, 90],
  [28, 80],
  [56, 70],
])('after %i days away, 100 kg becomes %i', (daysAgo, expected) => {
  expect(weight([lifted(100, [9, 9, 9], { daysAgo })])).toBe(expected);
});

test('an easy week adds nothing, and a heavy day is not carried into a light one', () => {
  expect(weight([lifted(50, [12, 12, 12])], { easy: true })).toBe(50);
  const heavy = lifted(100, [4, 4, 4], { targetReps: 4 });
  const light = { target: { sets: 3, reps: 12, repsMax: 15 } };
  expect(weight([heavy], light)).toBe(80);
  expect(weight([heavy, lifted(70, [13, 13, 12], { targetReps: 12 })], light)).toBe(70);
});

test('pounds move by pound plates, also from a weight logged in kg', () => {
  const inPounds = (past) => fromKg(weight(past, { unit: 'lb' }), 'lb');
  expect(inPounds([lifted(toKg(135, 'lb'), [12, 12, 12])])).toBe(140);
  expect(inPounds([lifted(60, [9, 9, 9])])).toBe(130);
});

test('a hold grows by five seconds, while cardio and circuits keep to the program', () => {
  const past = [{ ...lifted(0, []), sets: [{ durationSec: 30 }, { durationSec: 35 }] }];
  const seconds = (lift, group?) =>
    suggest(past, { lift, target: { sets: 1, durationSec: 30, group } }).sets[0].durationSec;
  expect([seconds(plank), seconds({ ...plank, pattern: 'cardio' }), seconds(plank, 'A')]).toEqual([
    35, 30, 30,
  ]);
});

test('any history gives valid sets in range, as shown, at most one step above what was lifted', () => {
  const session = fc
    .tuple(fc.nat(1000), fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1 }), fc.nat(90))
    .map(([halves, counts, daysAgo]) => lifted(halves / 2, counts, { daysAgo }));
  const load = fc.constantFrom('barbell', 'dumbbell', 'kettlebell', 'stack', 'added');
  fc.assert(
    fc.property(fc.array(session, { minLength: 1 }), load, (past, load) => {
      const { sets } = suggest(past, { lift: { ...squat, load } });
      expect(sets).toHaveLength(3);
      for (const set of sets) {
        expect(Reps.min(8).max(12).parse(set.reps)).toBe(set.reps);
        expect(fromKg(WeightKg.parse(set.weightKg), 'kg')).toBe(set.weightKg);
        expect(set.weightKg).toBeLessThanOrEqual(past[0].sets[0].weightKg + 5);
      }
    }),
  );
});
