import type { Exercise } from '../../contracts/exercises';
import type { DayExercise } from '../../contracts/programs';
import { isLogged, type Session, withExercise } from './model';
import { moveOn } from './order';
import { withoutStaleCountdown } from './sets';
import { type Lifter, planExercise } from './start';

const USUAL_REPS = { reps: 8, repsMax: 12 };
const USUAL_HOLD = { durationSec: 30 };

/** Sets already logged stay in the log. */
export function skipExercise(session: Session, exerciseKey: number): Session {
  const skipped = withExercise(session, exerciseKey, (each) => ({ ...each, skipped: true }));
  return withoutStaleCountdown(moveOn(skipped, exerciseKey));
}

export function unskipExercise(session: Session, exerciseKey: number): Session {
  return withExercise(session, exerciseKey, (each) => ({ ...each, skipped: false }));
}

/** The same work on another exercise. A hold in place of reps, or the reverse, gets a usual target. */
function represcribe(original: DayExercise, substitute: Exercise, sets: number): DayExercise {
  const { reps, repsMax, durationSec, restSec, group } = original;
  const timedCircuit = durationSec && group;
  const timed = substitute.measure === 'time' || timedCircuit;
  const sameEffort = Boolean(timed) === Boolean(durationSec);
  const usual = timed ? USUAL_HOLD : USUAL_REPS;
  const { id: exerciseId, name, perSide } = substitute;
  const effort = sameEffort ? { reps, repsMax, durationSec } : usual;
  return { name, exerciseId, perSide, sets, restSec, group, ...effort };
}

/** The substitute takes over the sets still to do; those already logged stay with the original. */
export function swapExercise(
  session: Session,
  exerciseKey: number,
  substitute: Exercise,
  lifter: Lifter,
): Session {
  const original = session.exercises.find(({ key }) => key === exerciseKey);
  if (!original) return session;
  const done = original.sets.filter(isLogged);
  const setsLeft = Math.max(1, original.sets.length - done.length);
  const prescribed = represcribe(original.plan.prescribed, substitute, setsLeft);
  const swapped = planExercise(prescribed, lifter, session.day.easy, session.freeKey);
  const inItsPlace =
    done.length > 0 ? [{ ...original, sets: done, replaced: true }, swapped] : [swapped];
  return withoutStaleCountdown({
    ...session,
    exercises: session.exercises.flatMap((each) => (each === original ? inItsPlace : each)),
    currentKey: swapped.key,
    freeKey: session.freeKey + 1 + setsLeft,
  });
}
