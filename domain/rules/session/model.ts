import { z } from 'zod';
import { Load, Pattern } from '../../contracts/exercises';
import { PerformedSet } from '../../contracts/history';
import { DayExercise } from '../../contracts/programs';
import { LoggedDay } from '../../contracts/sessionLogs';

// The session in progress is immutable, and an edit keeps the identity of all that it leaves
// alone. It is also what the phone stores, hence the schemas. Times are epoch milliseconds.

/** What is asked of the member. It never changes as they lift. */
export const ExercisePlan = z.object({
  prescribed: DayExercise,
  lift: z.object({ load: Load, stepKg: z.number(), pattern: Pattern }),
  /** Whether a set takes a weight. */
  weight: z.enum(['required', 'optional', 'none']),
  lastTime: z.array(PerformedSet),
  why: z.string().optional(),
});
export type ExercisePlan = z.infer<typeof ExercisePlan>;

/** What a row shows. It counts as performed once it has `loggedAt`. */
export const SessionSet = z.object({
  key: z.int(),
  values: PerformedSet,
  loggedAt: z.number().optional(),
});
export type SessionSet = z.infer<typeof SessionSet>;

export const SessionExercise = z.object({
  key: z.int(),
  plan: ExercisePlan,
  sets: z.array(SessionSet),
  skipped: z.boolean(),
  /** Swapped for a substitute part-way, and kept for its logged sets. */
  replaced: z.boolean().optional(),
});
export type SessionExercise = z.infer<typeof SessionExercise>;

/** A deadline on the wall clock, so that it holds while the app sleeps. */
export const Timer = z.object({
  endsAt: z.number(),
  seconds: z.number(),
  /** The timed set that it counts down; absent for a rest. */
  setKey: z.int().optional(),
});
export type Timer = z.infer<typeof Timer>;

export const Session = z.object({
  logId: z.string(),
  programDayId: z.string(),
  enrolmentId: z.string().optional(),
  planSlotId: z.string().optional(),
  day: LoggedDay,
  startedAt: z.number(),
  warmUps: z.array(DayExercise),
  exercises: z.array(SessionExercise).min(1),
  currentKey: z.int(),
  /** The next unused key for an exercise or a set. */
  freeKey: z.int(),
  timer: Timer.optional(),
  note: z.string(),
});
export type Session = z.infer<typeof Session>;

export const isLogged = (set: SessionSet): boolean => set.loggedAt !== undefined;

export function openSets({ sets, skipped }: SessionExercise): SessionSet[] {
  return skipped ? [] : sets.filter((set) => !isLogged(set));
}

export const isOpen = (exercise: SessionExercise): boolean => openSets(exercise).length > 0;

export function currentExercise({ exercises, currentKey }: Session): SessionExercise {
  return exercises.find(({ key }) => key === currentKey) as SessionExercise;
}

/** The set that the main button logs. */
export function nextSet(session: Session): SessionSet | undefined {
  return openSets(currentExercise(session))[0];
}

export function exerciseWithSet(session: Session, setKey: number): SessionExercise | undefined {
  return session.exercises.find(({ sets }) => sets.some(({ key }) => key === setKey));
}

export function setTally({ exercises }: Session): { logged: number; open: number } {
  return {
    logged: exercises.flatMap(({ sets }) => sets).filter(isLogged).length,
    open: exercises.flatMap(openSets).length,
  };
}

/** The numbers that a set of this exercise has, in the order shown. */
export function fieldsOf({ prescribed, weight }: ExercisePlan): (keyof PerformedSet)[] {
  const effort = prescribed.durationSec ? 'durationSec' : 'reps';
  return weight === 'none' ? [effort] : ['weightKg', effort];
}

/** The first number that the member must still give before such a set can be logged. */
export function missingField(
  plan: ExercisePlan,
  values: PerformedSet,
): keyof PerformedSet | undefined {
  return fieldsOf(plan).find(
    (field) => values[field] === undefined && (field !== 'weightKg' || plan.weight === 'required'),
  );
}

export function withExercise(
  session: Session,
  exerciseKey: number,
  change: (exercise: SessionExercise) => SessionExercise,
): Session {
  const exercises = session.exercises.map((each) =>
    each.key === exerciseKey ? change(each) : each,
  );
  return { ...session, exercises };
}
