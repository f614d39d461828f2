import type { LogEntry, NewSessionLog } from '../../contracts/sessionLogs';
import { isLogged, type Session, type SessionExercise } from './model';
import { lastLoggedSet } from './sets';

/** This long with no set, the member had left: they forgot "Complete", or came back another day. */
const AWAY_MS = 3 * 3_600_000;

/** The time since the start, less any time away. */
export function trainingMs({ startedAt, exercises }: Session, now: number): number {
  const loggedAt = exercises.flatMap(({ sets }) => sets.flatMap((set) => set.loggedAt ?? []));
  const moments = [startedAt, ...loggedAt.sort((a, b) => a - b), now];
  return moments
    .map((moment, index) => moment - (moments[index - 1] ?? moment))
    .filter((gap) => gap > 0 && gap <= AWAY_MS)
    .reduce((sum, gap) => sum + gap, 0);
}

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
  const doneAt = now - lastSetAt > AWAY_MS ? lastSetAt : now;
  return {
    id: session.logId,
    programDayId: session.programDayId,
    enrolmentId: session.enrolmentId,
    planSlotId: session.planSlotId,
    startedAt: new Date(doneAt - trainingMs(session, doneAt)).toISOString(),
    doneAt: new Date(doneAt).toISOString(),
    entries: session.exercises.flatMap(entriesOf),
    note: session.note.trim() || undefined,
  };
}
