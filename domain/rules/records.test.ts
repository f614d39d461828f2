import fc from 'fast-check';
import type { LogEntry } from '../contracts/sessionLogs';
import {
  type CountedLog,
  estimatedMaxKg,
  foldLogs,
  recordsBeaten,
  recordsHeld,
  volumeKg,
} from './records';

const squat = (reps: number, weightKg: number, more: Partial<LogEntry> = {}): LogEntry => ({
  exercise: 'Back Squat',
  exerciseId: 'back-squat',
  reps,
  weightKg,
  ...more,
});
const assistedDip = (weightKg: number) => ({ exercise: 'Dip', reps: 8, weightKg, assisted: true });

const onDay = (day: number, entries: LogEntry[], easy = false): CountedLog => ({
  id: `log-${day}`,
  doneAt: new Date(Date.UTC(2027, 0, day)).toISOString(),
  entries,
  easy,
});
const kindsBeaten = (before: CountedLog[], log: CountedLog) =>
  recordsBeaten(foldLogs([], before), log).map(({ kind }) => kind);

test('volume counts every set, and no counterweight', () => {
  expect(volumeKg([squat(10, 50, { sets: 3 }), squat(5, 62.5), assistedDip(30)])).toBe(1812.5);
});

test('a maximum is estimated only from ten reps or fewer of a loaded lift', () => {
  expect(estimatedMaxKg({ weightKg: 90, reps: 10 })).toBeCloseTo(120);
  expect(estimatedMaxKg({ weightKg: 90, reps: 1 })).toBe(90);
  expect(estimatedMaxKg({ weightKg: 90, reps: 11 })).toBeUndefined();
  expect(estimatedMaxKg({ weightKg: 0, reps: 5 })).toBeUndefined();
});

test('last time is the latest full session, without its warm-up', () => {
  const working = squat(8, 50, { sets: 2, targetReps: 8, targetRepsMax: 12 });
  const [record] = foldLogs(
    [],
    [onDay(4, [squat(15, 20, { warmUp: true }), working]), onDay(6, [squat(8, 40)], true)],
  );
  const set = { reps: 8, weightKg: 50 };
  expect(record?.recent).toMatchObject([{ sets: [set, set], targetReps: 8, targetRepsMax: 12 }]);
  expect(record?.lastDoneAt).toBe('2027-01-06T00:00:00.000Z');
});

test('an exercise outside the library is one exercise however its name is typed', () => {
  const logs = ['Développé-couché', 'developpe  couche'].map((exercise, index) =>
    onDay(index + 1, [{ exercise, reps: 5 }]),
  );
  expect(foldLogs([], logs)).toHaveLength(1);
});

test('a first attempt and a tie beat nothing; a heavier set does, counted yet or not', () => {
  const [first, heavier] = [onDay(4, [squat(8, 50)]), onDay(6, [squat(8, 52.5)])];
  expect(kindsBeaten([], first)).toEqual([]);
  expect(kindsBeaten([first], onDay(6, [squat(8, 50)]))).toEqual([]);
  expect(kindsBeaten([first], heavier)).toEqual(['weight', 'estimatedMax']);
  expect(kindsBeaten([first, heavier], heavier)).toEqual(['weight', 'estimatedMax']);
});

test('a log holds a record until another beats it', () => {
  const logs = [onDay(4, [squat(8, 50)]), onDay(6, [squat(9, 50)]), onDay(8, [squat(6, 60)])];
  const [record] = foldLogs([], logs);
  expect(logs.map(({ id }) => recordsHeld(record!, id))).toEqual([
    [],
    ['reps'],
    ['weight', 'estimatedMax'],
  ]);
});

test('on an assisted machine, less weight is the record', () => {
  const before = [onDay(4, [assistedDip(30)])];
  expect(kindsBeaten(before, onDay(6, [assistedDip(0)]))).toEqual(['weight']);
  expect(kindsBeaten(before, onDay(6, [assistedDip(35)]))).toEqual([]);
});

test('records do not depend on the order in which logs arrive, or on repeats', () => {
  const anySet = fc.tuple(fc.integer({ min: 1, max: 14 }), fc.constantFrom(0, 40, 50, 62.5));
  const anyLogs = fc
    .array(fc.tuple(fc.array(anySet, { minLength: 1, maxLength: 3 }), fc.boolean()))
    .map((sessions) =>
      sessions.map(([sets, easy], index) =>
        onDay(
          index + 1,
          sets.map(([reps, weightKg]) => squat(reps, weightKg)),
          easy,
        ),
      ),
    );
  const withShuffle = anyLogs.chain((logs) =>
    fc.tuple(
      fc.constant(logs),
      fc.shuffledSubarray([...logs, ...logs], { minLength: logs.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(withShuffle, ([logs, shuffled]) => {
      const records = foldLogs([], logs);
      expect(foldLogs([], shuffled)).toEqual(records);
      const weights = logs.flatMap((log) => log.entries.map((entry) => entry.weightKg!));
      expect(records[0]?.bests.weight[0]?.value ?? 0).toBe(Math.max(0, ...weights));
    }),
  );
});
