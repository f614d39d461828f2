import { buildProgram } from './buildProgram';
import { day, hold, lift, reps, rounds, steady } from './notation';

function build(session, { level = 'intermediate', weeks = 8, ...edition } = {}) {
  const only = {
    id: 'trial',
    title: 'Trial',
    intro: '',
    weeks,
    cover: 'plank',
    week: { mon: session },
    ...edition,
  };
  const family = {
    id: 'trial',
    team: 'team-strength',
    added: '2027-01-04',
    level,
    goal: 'stay_fit',
    location: 'gym',
    about: '',
    progression: 'double',
    warmUpOn: 'bike',
    next: { programId: 'trial', why: '' },
    editions: [only],
  };
  return buildProgram(family, only, 'Trial').days;
}
const firstLift = (days) => days.map(({ exercises }) => exercises.find((line) => !line.warmUp));

test('a ladder moves to the harder exercise halfway, and the reps start again', () => {
  const lines = firstLift(
    build(day('Push', lift(['knee-push-up', 'push-up'], 2, [8, 13])), { level: 'beginner' }),
  );
  expect(lines.map((line) => line.reps)).toEqual([8, 9, 10, 11, 8, 9, 10, 11]);
  expect(lines[4]).toMatchObject({
    exerciseId: 'push-up',
    note: expect.stringContaining('stay with the knee push-up'),
  });
});

test('a wave lowers the reps for three weeks, rests longer when heavy, then eases off', () => {
  const lines = firstLift(
    build(day('Squat', lift('back-squat', 4, [3, 7])), { level: 'advanced', progression: 'wave' }),
  );
  expect(
    lines.slice(0, 5).map(({ sets, reps, repsMax, restSec }) => [sets, reps, repsMax, restSec]),
  ).toEqual([
    [4, 5, 7, 150],
    [4, 4, 6, 180],
    [4, 3, 5, 180],
    [2, 5, 7, 150],
    [4, 5, 7, 150],
  ]);
});

test('a wave that would be cut short is refused', () => {
  const session = day('Squat', lift('back-squat', 4, [6, 10]));
  expect(() => build(session, { progression: 'wave', weeks: 10 })).toThrow('8, 12 or 16 weeks');
});

test('steady cardio reaches its last figure in the last full week and drops in the easy one', () => {
  const lines = firstLift(build(day('Ride', steady('bike', [20, 32]))));
  expect(lines.map((line) => line.durationSec / 60)).toEqual([20, 22, 24, 26, 28, 30, 32, 22]);
});

test('a superset shares a group and takes its long rest after the pair', () => {
  const pair = rounds(
    3,
    { restSec: 30, roundRestSec: 90 },
    reps('goblet-squat', [8, 12]),
    reps('pull-up', [6, 10]),
  );
  const [{ exercises }] = build(day('Pairs', pair, hold('plank', 2, 30)));
  expect(
    exercises.filter((line) => !line.warmUp).map(({ group, restSec }) => [group, restSec]),
  ).toEqual([
    ['A', 30],
    ['A', 90],
    [undefined, 60],
  ]);
});

test('the warm-up prepares what the day trains, and carries the walking target', () => {
  const days = build(day('Bench', lift('bench-press', 3, [6, 10])), { walking: [30, 90] });
  const warmUp = days[1].exercises.filter((line) => line.warmUp);
  expect(warmUp.map((line) => line.exerciseId)).toEqual(['bike', 'arm-circles']);
  expect(warmUp[0].note).toContain('walking target: 40 brisk minutes');
});
