import { LoggedDay, NewSessionLog, type SessionLog } from '@gym/domain/contracts/sessionLogs';
import { z } from 'zod';

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const OutboxEntry = z.object({
  version: z.literal(1),
  log: NewSessionLog,
  day: LoggedDay,
  /** A delivered log stays until the screens have the server's figures, so that progress never dips. */
  status: z.enum(['waiting', 'refused', 'delivered']),
  /** The server's reason for refusing it. */
  refusal: z.string().optional(),
});
export type OutboxEntry = z.infer<typeof OutboxEntry>;

/** Shaped like a stored log, so that screens and rules treat both alike. */
export type QueuedLog = SessionLog & Pick<OutboxEntry, 'status' | 'refusal'>;

export interface OutboxContents {
  /** Oldest first. */
  logs: QueuedLog[];
  /** Entries that this release cannot read. They are kept for one that can. */
  unreadable: number;
}

export const entryKey = (userId: string, logId = ''): string => `outbox:${userId}:${logId}`;

/** Stored JSON that fits the schema, or else undefined. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  json: string | null,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

export async function readContents(
  storage: KeyValueStorage,
  userId: string,
): Promise<OutboxContents> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(entryKey(userId)));
  const stored = (await storage.multiGet(keys)).filter(([, json]) => json !== null);
  const logs = stored
    .flatMap(([, json]) => parseStored(OutboxEntry, json) ?? [])
    .map(({ log, day, status, refusal }) => ({ ...log, ...day, userId, status, refusal }))
    .sort((a, b) => Date.parse(a.doneAt) - Date.parse(b.doneAt));
  return { logs, unreadable: stored.length - logs.length };
}
