import { isOpen, type Session, type SessionExercise } from './model';

/** The exercise's superset or circuit: the unbroken run of neighbours in its group, or itself. */
export function groupOf(
  exercises: readonly SessionExercise[],
  exerciseKey: number,
): SessionExercise[] {
  const at = exercises.findIndex(({ key }) => key === exerciseKey);
  const groupAt = (index: number): string | undefined => exercises[index]?.plan.prescribed.group;
  const group = groupAt(at);
  let [first, last] = [at, at];
  while (group && groupAt(first - 1) === group) first -= 1;
  while (group && groupAt(last + 1) === group) last += 1;
  return exercises.slice(first, last + 1);
}

/** The first open exercise after that one, going round to itself. */
function openAfter(
  exercises: readonly SessionExercise[],
  exerciseKey: number,
): SessionExercise | undefined {
  const from = exercises.findIndex(({ key }) => key === exerciseKey) + 1;
  return [...exercises.slice(from), ...exercises.slice(0, from)].find(isOpen);
}

/** Where a set of that exercise leads: round its group while that has sets left, then onward. */
export function exerciseAfter(
  { exercises }: Session,
  exerciseKey: number,
): SessionExercise | undefined {
  return (
    openAfter(groupOf(exercises, exerciseKey), exerciseKey) ?? openAfter(exercises, exerciseKey)
  );
}

/** Whether a set of that exercise is followed by another station of the same round. */
export function isMidRound({ exercises }: Session, exerciseKey: number): boolean {
  const group = groupOf(exercises, exerciseKey);
  return group.slice(group.findIndex(({ key }) => key === exerciseKey) + 1).some(isOpen);
}

export function goTo(session: Session, exerciseKey: number): Session {
  const exists = session.exercises.some(({ key }) => key === exerciseKey);
  return exists ? { ...session, currentKey: exerciseKey } : session;
}

export function moveOn(session: Session, fromKey: number): Session {
  return goTo(session, exerciseAfter(session, fromKey)?.key ?? fromKey);
}
