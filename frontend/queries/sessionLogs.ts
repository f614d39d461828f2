import type { Page } from '@gym/domain/contracts/common';
import {
  sessionLogApi,
  type SessionLog,
  type SessionLogChange,
} from '@gym/domain/contracts/sessionLogs';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { callerFor } from '@/services/api';
import { replaceRefusedLog, useQueuedLogs, type QueuedLog } from '@/stores/outbox';
import type { Loadable } from '@/utils/loadable';
import { refreshAfterDelivery } from './delivered';
import { everyPage, useFeed, type Feed } from './paging';

const call = callerFor(sessionLogApi);

const FEED_KEY = ['history', 'logs'];
const PAGES_KEPT = 2;
const logKey = (id: string): string[] => ['sessionLog', id];

type FeedPages = InfiniteData<Page<SessionLog>>;

/** A stored log, or one that is still in the outbox. */
export type AnyLog = SessionLog | QueuedLog;

export const isQueued = (log: AnyLog): log is QueuedLog => 'status' in log;

/** A log that arrives between two pages pushes a row onto both. */
function onceEach(logs: SessionLog[]): SessionLog[] {
  return [...new Map(logs.map((log) => [log.id, log])).values()];
}

/** Pages that were scrolled through would otherwise be stored, and fetched again after every log. */
function keepFirstPages(client: QueryClient): void {
  const feed = client.getQueryData<FeedPages>(FEED_KEY);
  if (!feed || feed.pages.length <= PAGES_KEPT) return;
  client.setQueryData(FEED_KEY, {
    pages: feed.pages.slice(0, PAGES_KEPT),
    pageParams: feed.pageParams.slice(0, PAGES_KEPT),
  });
  void client.invalidateQueries({ queryKey: FEED_KEY, refetchType: 'none' });
}

/** The stored logs, newest first. */
export function useLogFeed(): Feed<SessionLog> {
  const client = useQueryClient();
  const feed = useFeed(FEED_KEY, (query) => call('GET /session-logs', { query }), {
    offline: true,
  });
  useEffect(() => () => keepFirstPages(client), [client]);
  return { ...feed, data: useMemo(() => feed.data && onceEach(feed.data), [feed.data]) };
}

/** From the outbox while it is there. A log that the list has shown opens at once, even offline. */
export function useSessionLog(id: string): Loadable<AnyLog> {
  const client = useQueryClient();
  const queued = useQueuedLogs().find((log) => log.id === id);
  const stored = useQuery({
    queryKey: logKey(id),
    queryFn: ({ signal }) => call('GET /session-logs/:id', { params: { id }, signal }),
    enabled: !queued || queued.status === 'delivered',
    initialData: () =>
      client
        .getQueryData<FeedPages>(FEED_KEY)
        ?.pages.flatMap(({ items }) => items)
        .find((log) => log.id === id),
    initialDataUpdatedAt: () => client.getQueryState(FEED_KEY)?.dataUpdatedAt,
    gcTime: 0,
  });
  return queued ? { ...stored, data: queued, error: null } : stored;
}

/** Every log, newest first, whether it has been sent or not. */
export async function readAllLogs(queued: readonly QueuedLog[]): Promise<SessionLog[]> {
  const stored = await everyPage((query) => call('GET /session-logs', { query }));
  return onceEach([...queued, ...stored]).sort(
    (a, b) => Date.parse(b.doneAt) - Date.parse(a.doneAt),
  );
}

/** Shows the change in the list at once, then fetches everything that counts logs. */
function showChange(client: QueryClient, change: (logs: SessionLog[]) => SessionLog[]): void {
  client.setQueryData<FeedPages>(
    FEED_KEY,
    (feed) =>
      feed && {
        ...feed,
        pages: feed.pages.map((page) => ({ ...page, items: change(page.items) })),
      },
  );
  void refreshAfterDelivery(client);
}

/** A refused log goes back into the outbox with its correction. */
export function useCorrectLog(log: AnyLog): UseMutationResult<void, Error, SessionLogChange> {
  const client = useQueryClient();
  const { id } = log;
  return useMutation({
    async mutationFn(body) {
      if (isQueued(log)) return replaceRefusedLog(log, body);
      const corrected = await call('PATCH /session-logs/:id', { params: { id }, body });
      client.setQueryData(logKey(id), corrected);
      showChange(client, (logs) => logs.map((each) => (each.id === id ? corrected : each)));
    },
    meta: { formShowsError: true },
  });
}

export function useDeleteLog(id: string): UseMutationResult<unknown, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => call('DELETE /session-logs/:id', { params: { id } }),
    onSuccess: () => showChange(client, (logs) => logs.filter((log) => log.id !== id)),
  });
}
