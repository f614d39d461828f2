import {
  liveApi,
  type LiveSession,
  type LiveSessionPlan,
} from '@gym/domain/contracts/liveSessions';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type MutationMeta,
  type UseMutationResult,
} from '@tanstack/react-query';
import { callerFor } from '@/services/api';
import type { Loadable } from '@/utils/loadable';
import { requireConnection } from './connected';
import { everyPage } from './paging';

const call = callerFor(liveApi);

const LIVE = ['liveSessions'];
/** Coaches start, end and add sessions while a member is looking. */
const FRESH = { staleTime: 0, refetchInterval: 30_000 };

export interface TimedSession extends LiveSession {
  /** How far the server's clock is ahead of the phone's. */
  clockLeadMs: number;
}

function timed(session: LiveSession): TimedSession {
  return { ...session, clockLeadMs: Date.parse(session.asOf) - Date.now() };
}

export function useLiveSessions(whose: 'all' | 'own'): Loadable<TimedSession[]> {
  const route = whose === 'own' ? 'GET /me/live-sessions' : 'GET /live-sessions';
  return useQuery({
    queryKey: [...LIVE, whose],
    queryFn: async () => (await everyPage((query) => call(route, { query }))).map(timed),
    ...FRESH,
  });
}

export function useLiveSession(id: string): Loadable<TimedSession> {
  return useQuery({
    queryKey: [...LIVE, 'one', id],
    queryFn: async () => timed(await call('GET /live-sessions/:id', { params: { id } })),
    ...FRESH,
  });
}

function useLiveWrite<Input>(
  write: (input: Input) => Promise<unknown>,
  meta?: MutationMeta,
): UseMutationResult<unknown, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn(input) {
      requireConnection();
      return write(input);
    },
    onSettled: () => void client.invalidateQueries({ queryKey: LIVE }),
    meta,
  });
}

export function useScheduleSession(): UseMutationResult<unknown, Error, LiveSessionPlan> {
  return useLiveWrite((body) => call('POST /live-sessions', { body }), { formShowsError: true });
}

export function useSessionChange(
  change: 'start' | 'end' | 'cancel',
): UseMutationResult<unknown, Error, string> {
  return useLiveWrite((id) => call(`POST /live-sessions/:id/${change}`, { params: { id } }));
}
