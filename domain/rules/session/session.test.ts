import fc from 'fast-check';
import { NewSessionLog } from '../../contracts/sessionLogs';
import { skipExercise, swapExercise, unskipExercise } from './exercises';
import { logOf } from './finish';
import { currentExercise, isLogged, openSets, Session, setTally } from './model';
import { goTo } from './order';
import { addSet, changeSet, logSets, removeSet, undoSet } from './sets';
import { bench, library, lifter, plank, pushUp, row, sessionOf, START } from './testing/sessions';
import { dropTimer, endTimer, lengthenRest, secondsLeft, startCountdown } from './timer';

const SECOND = 1000;
const nextKey = (session) => openSets(currentExercise(session))[0].key;
const logNext = (session, now = START) => logSets(session, [nextKey(session)], now);
const showing = (session) => currentExercise(session).plan.prescribed.name;
const stored = (session) =>
  logOf(session, START).entries.map(({ exercise, weightKg, reps, durationSec }) =>
    [exercise, weightKg, reps, durationSec].filter((part) => part !== undefined),
  );

test('a ticked set is stored as shown, and an unticked one is not', () => {
  expect(stored(logNext(sessionOf(bench)))).toEqual([['Bench Press', 30, 10]]);
});

test('a first time on a lift cannot be logged until the member gives a weight', () => {
  const session = sessionOf(row);
  expect(logNext(session)).toBe(session);
  const weighted = changeSet(session, nextKey(session), 'weightKg', 0);
  expect(stored(logNext(weighted))).toEqual([['Cable Row', 0, 10]]);
});

test("a creator's own exercise needs reps, and takes a weight or none", () => {
  const session = sessionOf({ name: 'Tyre Flip' });
  expect(logNext(session)).toBe(session);
  expect(stored(logNext(changeSet(session, nextKey(session), 'reps', 6)))).toEqual([
    ['Tyre Flip', 6],
  ]);
});

test('a changed weight carries to the later sets that are not logged', () => {
  const start = sessionOf({ ...bench, sets: 4 });
  const [, second, third] = start.exercises[0].sets;
  const session = changeSet(logSets(start, [third.key], START), second.key, 'weightKg', 35);
  expect(session.exercises[0].sets.map(({ values }) => values.weightKg)).toEqual([30, 35, 30, 35]);
});

test('warm-ups are not steps, unless the day has nothing else', () => {
  const warmUp = { ...plank, warmUp: true };
  expect(sessionOf(warmUp, bench)).toMatchObject({ warmUps: [warmUp], exercises: { length: 1 } });
  expect(sessionOf(warmUp)).toMatchObject({ warmUps: [], exercises: { length: 1 } });
});

test('a superset alternates, rests after each round, and then moves on', () => {
  let session = sessionOf({ ...pushUp, group: 'A' }, { ...bench, group: 'A' }, plank);
  const steps = [];
  while (setTally(session).open > 0) {
    const name = showing(session);
    session = logNext(session);
    steps.push(`${name} ${session.timer?.seconds ?? 0}`);
  }
  expect(steps.join(', ')).toBe(
    'Push-Up 0, Bench Press 90, Push-Up 0, Bench Press 90, Bench Press 90, Plank 60, Plank 0',
  );
});

test('an exercise that was jumped over comes round again, and a skipped one does not', () => {
  const start = sessionOf(bench, row, { ...pushUp, sets: 1 });
  const jumped = logNext(goTo(start, start.exercises[2].key));
  expect(showing(jumped)).toBe('Bench Press');
  expect(showing(skipExercise(jumped, jumped.currentKey))).toBe('Cable Row');
});

test('a swap keeps the sets already logged and hands over the rest', () => {
  const begun = logNext(sessionOf(bench));
  const swapped = swapExercise(begun, begun.currentKey, library[2], lifter);
  expect(stored(logNext(logNext(swapped)))).toEqual([
    ['Bench Press', 30, 10],
    ['Push-Up', 8],
    ['Push-Up', 8],
  ]);
});

test('a 90 s rest has 30 s left a minute later, and can be lengthened', () => {
  const resting = logNext(sessionOf(bench));
  expect(secondsLeft(resting.timer, START + 60 * SECOND)).toBe(30);
  expect(secondsLeft(lengthenRest(resting, 15).timer, START + 60 * SECOND)).toBe(45);
});

test('a countdown logs its set when it ends, or the time done when it is stopped', () => {
  const start = sessionOf(plank);
  const counting = startCountdown(start, nextKey(start), START);
  expect(stored(endTimer(counting, START + 600 * SECOND))).toEqual([['Plank', 30]]);
  expect(stored(endTimer(counting, START + 21 * SECOND))).toEqual([['Plank', 21]]);
  expect(stored(dropTimer(counting))).toEqual([]);
});

test('a session over midnight is one log, and a forgotten one ends at its last set', () => {
  const session = logNext(sessionOf(bench), START + 600 * SECOND);
  const minutes = (now) => (Date.parse(logOf(session, now).doneAt) - START) / 60_000;
  expect([minutes(START + 35 * 60_000), minutes(START + 86_400_000)]).toEqual([35, 10]);
});

test('a session taken up again the next day does not count the night', () => {
  const nextDay = START + 86_400_000;
  const session = logNext(logNext(sessionOf(bench), START + 300 * SECOND), nextDay);
  const { startedAt, doneAt } = logOf(session, nextDay + 60 * SECOND);
  expect(Date.parse(doneAt) - Date.parse(startedAt)).toBe(360 * SECOND);
});

test('a log never grows past the 300 entries that the server takes', () => {
  const start = sessionOf(...Array(7).fill({ ...pushUp, sets: 50 }));
  const all = start.exercises.reduce(
    (session, { sets }) =>
      logSets(
        session,
        sets.map(({ key }) => key),
        START,
      ),
    start,
  );
  expect(setTally(all)).toEqual({ logged: 300, open: 50 });
});

test('no edit but undo loses a logged set, and every state can be stored and sent', () => {
  const edits = {
    log: (s, _, set) => logSets(s, [set.key], START),
    logAll: (s, { sets }) =>
      logSets(
        s,
        sets.map(({ key }) => key),
        START,
      ),
    undo: (s, _, set) => undoSet(s, set.key),
    weigh: (s, { plan }, set) =>
      plan.weight === 'none' ? s : changeSet(s, set.key, 'weightKg', 40),
    clear: (s, _, set) => changeSet(s, set.key, 'reps', undefined),
    add: (s, { key }) => addSet(s, key),
    remove: (s, { key }) => removeSet(s, key),
    skip: (s, { key }) => skipExercise(s, key),
    unskip: (s, { key }) => unskipExercise(s, key),
    swap: (s, { key }, set) => swapExercise(s, key, library[set.key % library.length], lifter),
    count: (s, _, set) => startCountdown(s, set.key, START),
    end: (s) => endTimer(s, START + 9 * SECOND),
  };
  const edit = fc.tuple(fc.constantFrom(...Object.keys(edits)), fc.nat(), fc.nat());
  const allSets = (session) => session.exercises.flatMap(({ sets }) => sets);
  const loggedKeys = (session) =>
    allSets(session)
      .filter(isLogged)
      .map(({ key }) => key);
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 40, size: 'max' }), (steps) => {
      let session = sessionOf(bench, { ...row, group: 'A' }, { ...plank, group: 'A' });
      for (const [name, exerciseAt, setAt] of steps) {
        const exercise = session.exercises[exerciseAt % session.exercises.length];
        const set = exercise.sets[setAt % exercise.sets.length];
        const kept = loggedKeys(session).filter((key) => name !== 'undo' || key !== set.key);
        session = edits[name](session, exercise, set);
        expect(loggedKeys(session)).toEqual(expect.arrayContaining(kept));
      }
      expect(currentExercise(session)).toBeDefined();
      expect(new Set(allSets(session).map(({ key }) => key)).size).toBe(allSets(session).length);
      expect(Session.parse(JSON.parse(JSON.stringify(session)))).toEqual(session);
      const log = logOf(session, START);
      expect(log.entries).toHaveLength(loggedKeys(session).length);
      expect(NewSessionLog.safeParse(log).success).toBe(log.entries.length > 0);
    }),
  );
});
