import type { LogEntry, NewSessionLog } from '../../contracts/sessionLogs';
import { isLogged, type Session, type SessionExercise } from './model';
import { lastLoggedSet } from './sets';

/** After this long with no set, the member had left and only forgot to press "Complete". */
export const ABANDONED_AFTER_MS = 2 * 3_600_000;

function entriesOf({ plan: { prescribed, lift }, sets }: SessionExercise): LogEntry[] {
  return sets.filter(isLogged).map(({ values }) => ({
    exercise: prescribed.name,
    exerciseId: prescribed.exerciseId,
    sets: 1,
    ...values,
    targetReps: prescribed.reps,
    targetRepsMax: prescribed.repsMax,
    assisted: lift.load === 'assisted' || undefined,
  }));
}

/** One entry for each logged set, and nothing for the others. */
export function logOf(session: Session, now: number): NewSessionLog {
  const lastSetAt = lastLoggedSet(session)?.loggedAt ?? now;
  const doneAt = now - lastSetAt > ABANDONED_AFTER_MS ? lastSetAt : now;
  return {
    id: session.logId,
    programDayId: session.programDayId,
    enrolmentId: session.enrolmentId,
    planSlotId: session.planSlotId,
    startedAt: new Date(Math.min(session.startedAt, doneAt)).toISOString(),
    doneAt: new Date(doneAt).toISOString(),
    entries: session.exercises.flatMap(entriesOf),
    note: session.note.trim() || undefined,
  };
}
