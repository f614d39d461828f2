import type { PerformedSet } from '../../contracts/history';
import { MAX_SETS } from '../../contracts/measures';
import { MAX_LOG_ENTRIES } from '../../contracts/sessionLogs';
import {
  exerciseWithSet,
  isLogged,
  isOpen,
  missingField,
  openSets,
  type Session,
  type SessionExercise,
  type SessionSet,
  setTally,
  withExercise,
} from './model';
import { isMidRound, moveOn } from './order';

const DEFAULT_REST_SEC = 60;

function withSet(
  session: Session,
  exercise: SessionExercise,
  setKey: number,
  change: (set: SessionSet) => SessionSet,
): Session {
  const sets = exercise.sets.map((set) => (set.key === setKey ? change(set) : set));
  return withExercise(session, exercise.key, () => ({ ...exercise, sets }));
}

/** A countdown lives only as long as its set is waiting to be logged. */
export function withoutStaleCountdown(session: Session): Session {
  const setKey = session.timer?.setKey;
  if (setKey === undefined) return session;
  const waiting = session.exercises.flatMap(openSets).some(({ key }) => key === setKey);
  return waiting ? session : { ...session, timer: undefined };
}

/** A weight carries to the later sets that are not logged. A logged set never loses a needed number. */
export function changeSet(
  session: Session,
  setKey: number,
  field: keyof PerformedSet,
  value: number | undefined,
): Session {
  const exercise = exerciseWithSet(session, setKey);
  if (!exercise) return session;
  const at = exercise.sets.findIndex(({ key }) => key === setKey);
  const sets = exercise.sets.map((set, index) => {
    const carried = field === 'weightKg' && index > at && !isLogged(set);
    if ((index !== at && !carried) || set.values[field] === value) return set;
    const values = { ...set.values, [field]: value };
    return isLogged(set) && missingField(exercise.plan, values) ? set : { ...set, values };
  });
  return withExercise(session, exercise.key, () => ({ ...exercise, sets }));
}

export function hasRoomFor(session: Session, moreSets: number): boolean {
  return setTally(session).logged + moreSets <= MAX_LOG_ENTRIES;
}

/** Logs the sets as shown, or none if one is incomplete. Then moves on and starts the rest. */
export function logSets(session: Session, setKeys: readonly number[], now: number): Session {
  const exercise = exerciseWithSet(session, setKeys[0] ?? -1);
  if (!exercise) return session;
  const chosen = openSets(exercise).filter(({ key }) => setKeys.includes(key));
  const incomplete = chosen.some(({ values }) => missingField(exercise.plan, values));
  if (chosen.length === 0 || incomplete || !hasRoomFor(session, chosen.length)) return session;

  const logged = withExercise(session, exercise.key, () => ({
    ...exercise,
    sets: exercise.sets.map((set) => (chosen.includes(set) ? { ...set, loggedAt: now } : set)),
  }));
  const seconds =
    exercise.plan.prescribed.restSec ?? (isMidRound(logged, exercise.key) ? 0 : DEFAULT_REST_SEC);
  const rests = seconds > 0 && logged.exercises.some(isOpen);
  const timer = rests ? { endsAt: now + seconds * 1000, seconds } : undefined;
  return { ...moveOn(logged, exercise.key), timer };
}

/** Takes the tick back, and with it the rest that it started. */
export function undoSet(session: Session, setKey: number): Session {
  const exercise = exerciseWithSet(session, setKey);
  if (!exercise) return session;
  const undone = withSet(session, { ...exercise, skipped: false }, setKey, ({ key, values }) => ({
    key,
    values,
  }));
  return { ...undone, currentKey: exercise.key, timer: undefined };
}

/** The set that was logged most recently. */
export function lastLoggedSet({ exercises }: Session): SessionSet | undefined {
  return exercises
    .flatMap(({ sets }) => sets.filter(isLogged))
    .sort((a, b) => (a.loggedAt ?? 0) - (b.loggedAt ?? 0))
    .at(-1);
}

/** One more set like the last. */
export function addSet(session: Session, exerciseKey: number): Session {
  const added = withExercise(session, exerciseKey, (exercise) => {
    if (exercise.sets.length >= MAX_SETS) return exercise;
    const set = { key: session.freeKey, values: exercise.sets.at(-1)?.values ?? {} };
    return { ...exercise, skipped: false, sets: [...exercise.sets, set] };
  });
  return { ...added, freeKey: session.freeKey + 1 };
}

/** The last set that is not logged, as long as the exercise keeps one. */
export function removableSet(exercise: SessionExercise): SessionSet | undefined {
  return exercise.sets.length > 1 ? openSets(exercise).at(-1) : undefined;
}

export function removeSet(session: Session, exerciseKey: number): Session {
  const removed = withExercise(session, exerciseKey, (exercise) => {
    const spare = removableSet(exercise);
    return { ...exercise, sets: exercise.sets.filter((set) => set !== spare) };
  });
  return withoutStaleCountdown(removed);
}
