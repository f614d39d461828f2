import type { Enrolment } from '../contracts/enrolments';
import type { NewSessionLog } from '../contracts/sessionLogs';

type Days = Pick<Enrolment, 'dayIds' | 'completedDayIds'>;
type Standing = Days & Pick<Enrolment, 'id' | 'status'>;
type Credit = Pick<NewSessionLog, 'programDayId' | 'enrolmentId'>;

export function progressOf({ dayIds, completedDayIds }: Days): number {
  return Math.floor((completedDayIds.length * 100) / dayIds.length);
}

export function isFinished({ dayIds, completedDayIds }: Days): boolean {
  return completedDayIds.length >= dayIds.length;
}

/** The undone days in the order to do them: those after the furthest one done, then the skipped. */
export function remainingDayIds({ dayIds, completedDayIds }: Days): string[] {
  const done = new Set(completedDayIds);
  const from = dayIds.map((id) => done.has(id)).lastIndexOf(true) + 1;
  return [...dayIds.slice(from), ...dayIds.slice(0, from)].filter((id) => !done.has(id));
}

export function nextDayId(enrolment: Days): string | undefined {
  return remainingDayIds(enrolment)[0];
}

/** The enrolment that a log names, else the newest one with its day. `enrolments` is newest first. */
export function enrolmentToCredit<E extends Standing>(
  enrolments: readonly E[],
  log: Credit,
): E | undefined {
  const withDay = enrolments.filter(({ dayIds }) => dayIds.includes(log.programDayId));
  return withDay.find(({ id }) => id === log.enrolmentId) ?? withDay[0];
}

/** A day counts once however often it is done, and doing it never undoes "left". */
export function creditDay<E extends Standing>(enrolment: E, dayId: string): E {
  if (enrolment.completedDayIds.includes(dayId)) return enrolment;
  const credited = { ...enrolment, completedDayIds: [...enrolment.completedDayIds, dayId] };
  const completes = enrolment.status === 'active' && isFinished(credited);
  return completes ? { ...credited, status: 'completed' } : credited;
}

/** Only a program's newest enrolment may be active, so an older one that loses a day is left. */
export function withdrawDay<E extends Standing>(enrolment: E, dayId: string, isNewest: boolean): E {
  const completedDayIds = enrolment.completedDayIds.filter((id) => id !== dayId);
  const status = enrolment.status !== 'left' && isNewest ? 'active' : 'left';
  return { ...enrolment, completedDayIds, status };
}

/** The enrolments as they will be once these logs are stored. A log already stored changes nothing. */
export function creditLogs(enrolments: readonly Enrolment[], logs: readonly Credit[]): Enrolment[] {
  return enrolments.map((enrolment) => {
    const dayIds = logs
      .filter((log) => enrolmentToCredit(enrolments, log) === enrolment)
      .map((log) => log.programDayId);
    if (dayIds.length === 0) return enrolment;
    const credited = dayIds.reduce(creditDay, enrolment);
    return {
      ...credited,
      progress: progressOf(credited),
      missedDayIds: credited.missedDayIds.filter((id) => !dayIds.includes(id)),
    };
  });
}
