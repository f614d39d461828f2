import { sessionLogApi, type SessionLogChange } from '@gym/domain/contracts/sessionLogs';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { callerFor } from '@/services/api';
import { logStorage } from '@/services/logStorage';
import type { OutboxContents, QueuedLog } from '@/services/outbox/entries';
import { createOutbox } from '@/services/outbox/outbox';
import { useAccount, useUser } from './account';
import { toastError } from './toasts';

export type { QueuedLog };

const call = callerFor(sessionLogApi);
const NONE: QueuedLog[] = [];

/** What is on the phone's storage, by account. */
export const useOutbox = create<Partial<Record<string, OutboxContents>>>(() => ({}));

export const outbox = createOutbox({
  storage: logStorage,
  signedIn: () => useAccount.getState().signIn,
  send: (body, token) => call('POST /session-logs', { body, token }),
  // An unchanged outbox keeps its identity, so that a retry renders nothing.
  onContents: (userId, contents) =>
    useOutbox.setState((all) => ({ [userId]: replaceEqualDeep(all[userId], contents) })),
  onStorageFailure: toastError,
});

/**
 * The signed-in account's logs that the server's figures may not count yet, oldest first.
 * The server may already hold one that is not refused, so overlays must go by id.
 */
export function useQueuedLogs(): QueuedLog[] {
  const { id } = useUser();
  return useOutbox((all) => all[id]?.logs ?? NONE);
}

/** Sends a refused log again, with a correction or as it was. */
export function replaceRefusedLog(
  { userId, id }: QueuedLog,
  change?: SessionLogChange,
): Promise<void> {
  return outbox.replace(userId, id, change);
}

export function discardRefusedLog({ userId, id }: QueuedLog): Promise<void> {
  return outbox.discard(userId, id);
}
