import type { LiveSession } from '../contracts/liveSessions';

export const OPENS_BEFORE_MIN = 10;
/** How long a session that its coach has started may run over. */
export const OVERRUN_MIN = 15;

const MINUTE_MS = 60_000;

type Timed = Pick<LiveSession, 'durationMin' | 'status'> & { startAt: string | Date };

const afterStart = ({ startAt }: Pick<Timed, 'startAt'>, minutes: number): Date =>
  new Date(new Date(startAt).getTime() + minutes * MINUTE_MS);

export const opensAt = (session: Timed): Date => afterStart(session, -OPENS_BEFORE_MIN);

export const plannedEnd = (session: Omit<Timed, 'status'>): Date =>
  afterStart(session, session.durationMin);

export function joinWindow(session: Timed, now: Date): 'early' | 'open' | 'closed' {
  const overrun = session.status === 'live' ? OVERRUN_MIN : 0;
  if (session.status === 'ended' || now >= afterStart(session, session.durationMin + overrun)) {
    return 'closed';
  }
  return now < opensAt(session) ? 'early' : 'open';
}
