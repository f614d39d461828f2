import fc from 'fast-check';
import { addDays } from './calendar';
import { firstWeekShown, summariseWeeks, weeksWithLogs } from './trainingWeeks';

const zone = 'Europe/Paris';
const entries = [{ exercise: 'Row', sets: 3, reps: 10, weightKg: 30 }];
const logAt = (doneAt: string, startedAt?: string) => ({ id: doneAt, doneAt, startedAt, entries });
const nothingBy = (today: string) =>
  summariseWeeks({ sessions: 0, volumeKg: 0, minutes: 0, streak: 0 }, [], {
    from: firstWeekShown(today),
    today,
  });

test('a session from Sunday 23:45 to Monday 00:20 in Paris is 35 minutes on that Monday', () => {
  const today = '2027-01-11';
  const log = logAt('2027-01-10T23:20:00Z', '2027-01-10T22:45:00Z');
  const week = weeksWithLogs(nothingBy(today), [log], { zone, today }).weeks.at(-1)!;
  expect(week.weekStart).toBe(today);
  expect(week.days[0]).toMatchObject({ sessions: 1, minutes: 35, volumeKg: 900 });
});

test('a week without a session breaks the streak only once it is over', () => {
  const logs = [logAt('2026-12-29T10:00:00Z'), logAt('2027-01-06T10:00:00Z')];
  const streakOn = (today: string) => weeksWithLogs(nothingBy(today), logs, { zone, today }).streak;
  expect(['2027-01-06', '2027-01-17', '2027-01-18'].map(streakOn)).toEqual([2, 2, 0]);
});

test('a cached answer keeps its totals and streak as the weeks roll on', () => {
  const today = '2027-01-06';
  const weekly = Array.from({ length: 13 }, (_, ago) =>
    logAt(`${addDays(today, -7 * ago)}T10:00:00Z`),
  );
  const lastWeek = addDays(today, -7);
  const cached = weeksWithLogs(nothingBy(lastWeek), weekly.slice(1), { zone, today: lastWeek });
  const current = weeksWithLogs(cached, weekly.slice(0, 1), { zone, today });
  expect(current.weeks).toHaveLength(12);
  expect(current).toMatchObject({ streak: 13, totals: { sessions: 13 }, earlier: { streak: 1 } });
});

test('a log that is already counted is not counted again', () => {
  const today = '2027-01-06';
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(70)), fc.nat(10), (daysAgo, stored) => {
      const logs = daysAgo.map((ago) => logAt(`${addDays(today, -ago)}T10:00:00Z`));
      const known = weeksWithLogs(nothingBy(today), logs.slice(0, stored), { zone, today });
      expect(weeksWithLogs(known, logs, { zone, today }).totals.sessions).toBe(logs.length);
    }),
    { numRuns: 30 },
  );
});
