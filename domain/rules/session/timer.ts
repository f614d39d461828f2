import { exerciseWithSet, missingField, openSets, type Session, type Timer } from './model';
import { changeSet, logSets } from './sets';

/** Never more than it was set for, even if the phone's clock is put back. */
export function secondsLeft({ endsAt, seconds }: Timer, now: number): number {
  return Math.min(seconds, Math.max(0, Math.ceil((endsAt - now) / 1000)));
}

export function lengthenRest(session: Session, extraSec: number): Session {
  const { timer } = session;
  if (!timer || timer.setKey !== undefined) return session;
  const longer = { endsAt: timer.endsAt + extraSec * 1000, seconds: timer.seconds + extraSec };
  return { ...session, timer: longer };
}

/** Skips a rest, or cancels a countdown without logging its set. */
export function dropTimer(session: Session): Session {
  return { ...session, timer: undefined };
}

function sidesOf(session: Session, setKey: number): number {
  return exerciseWithSet(session, setKey)?.plan.prescribed.perSide ? 2 : 1;
}

/** Counts a timed set down, one side after the other where it has two. */
export function startCountdown(session: Session, setKey: number, now: number): Session {
  const exercise = exerciseWithSet(session, setKey);
  const set = exercise && openSets(exercise).find(({ key }) => key === setKey);
  if (!set?.values.durationSec || !exercise || missingField(exercise.plan, set.values))
    return session;
  const seconds = set.values.durationSec * sidesOf(session, setKey);
  return { ...session, timer: { endsAt: now + seconds * 1000, seconds, setKey } };
}

/** A rest just ends. A countdown logs its set, with the time really done if it is cut short. */
export function endTimer(session: Session, now: number): Session {
  const { timer } = session;
  if (timer?.setKey === undefined) return dropTimer(session);
  const done = (timer.seconds - secondsLeft(timer, now)) / sidesOf(session, timer.setKey);
  const timed = changeSet(session, timer.setKey, 'durationSec', Math.max(1, Math.round(done)));
  return logSets(dropTimer(timed), [timer.setKey], Math.min(now, timer.endsAt));
}
