import fc from 'fast-check';
import type { Enrolment } from '../contracts/enrolments';
import { aProgram } from '../testing/programs';
import { creditLogs, nextDayId, remainingDayIds, withdrawDay } from './progress';

const dayIds = ['w1d1', 'w1d2', 'w1d3', 'w2d1', 'w2d2', 'w2d3'];

const anEnrolment = (changes: Partial<Enrolment> = {}): Enrolment => ({
  id: 'first',
  userId: 'sam',
  programId: 'strength',
  startedAt: '2027-01-04',
  completedDayIds: [],
  status: 'active',
  progress: 0,
  program: aProgram('strength'),
  dayIds,
  missedDayIds: [],
  weekdays: [],
  ...changes,
});

const logsOf = (ids: string[]) => ids.map((programDayId) => ({ programDayId }));
const after = (ids: string[], enrolment = anEnrolment()) =>
  creditLogs([enrolment], logsOf(ids))[0]!;

test('after only week 2 day 1, week 2 day 2 is next and the earlier days stay open', () => {
  const enrolment = after(['w2d1']);
  expect(nextDayId(enrolment)).toBe('w2d2');
  expect(remainingDayIds(enrolment)).toEqual(['w2d2', 'w2d3', 'w1d1', 'w1d2', 'w1d3']);
});

test('progress rounds down, and the last day completes the program', () => {
  expect(after(['w1d1']).progress).toBe(16);
  expect(after(dayIds)).toMatchObject({ progress: 100, status: 'completed' });
  expect(nextDayId(after(dayIds))).toBeUndefined();
});

test('late logs are credited and never undo "left"', () => {
  const left = anEnrolment({ status: 'left' });
  expect(after(dayIds, left)).toMatchObject({ progress: 100, status: 'left' });
});

test('a missed day that has been done is no longer missed', () => {
  const behind = anEnrolment({ missedDayIds: ['w1d1', 'w1d2'] });
  expect(after(['w1d1'], behind).missedDayIds).toEqual(['w1d2']);
});

test('a log credits the enrolment it names, and otherwise the newest with its day', () => {
  const enrolments = [anEnrolment({ id: 'second' }), anEnrolment({ status: 'left' })];
  const credited = creditLogs(enrolments, [
    { programDayId: 'w1d1', enrolmentId: 'first' },
    { programDayId: 'w1d2', enrolmentId: 'gone' },
    { programDayId: 'of-another-program', enrolmentId: 'second' },
  ]);
  expect(credited.map((each) => each.completedDayIds)).toEqual([['w1d2'], ['w1d1']]);
});

test('losing a day reopens a completed program, unless it has been started again', () => {
  expect(withdrawDay(after(dayIds), 'w1d1', true).status).toBe('active');
  expect(withdrawDay(after(dayIds), 'w1d1', false).status).toBe('left');
});

test('logs that are already credited change nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...dayIds)), (done) => {
      const once = after(done);
      expect(after(done, once)).toEqual(once);
      expect(once.progress).toBe(Math.floor((new Set(done).size * 100) / 6));
      expect([...once.completedDayIds, ...remainingDayIds(once)].sort()).toEqual(dayIds);
    }),
  );
});
