import type { TimedSession } from '@/queries/liveSessions';
import { useNow } from './useNow';

/** The server's time, ticking, so a join window opens and closes on screen by itself. */
export function useSessionClock({ clockLeadMs, asOf }: TimedSession): Date {
  // The last tick may be older than the answer.
  return new Date(Math.max(useNow(1000) + clockLeadMs, Date.parse(asOf)));
}
