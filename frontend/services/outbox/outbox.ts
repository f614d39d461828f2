import type {
  LoggedDay,
  NewSessionLog,
  SessionLog,
  SessionLogChange,
} from '@gym/domain/contracts/sessionLogs';
import { Refusal } from '../../utils/errors';
import {
  entryKey,
  type KeyValueStorage,
  type OutboxContents,
  OutboxEntry,
  parseStored,
  type QueuedLog,
  readContents,
} from './entries';

/** Everything outside the outbox. No React Native here, so tests join it to a real server. */
export interface OutboxWorld {
  storage: KeyValueStorage;
  signedIn(): { token: string; user: { id: string } } | undefined;
  send(log: NewSessionLog, token: string): Promise<SessionLog>;
  onContents(userId: string, contents: OutboxContents): void;
  onStorageFailure(error: unknown): void;
}

export interface Outbox {
  /** Resolves once the log is on the phone's storage, and rejects if it could not be put there. */
  add(userId: string, log: NewSessionLog, day: LoggedDay): Promise<void>;
  /** Queues a refused log again, corrected or as it was. */
  replace(userId: string, logId: string, change?: SessionLogChange): Promise<void>;
  /** Only a refused log can be discarded: the server may already hold a waiting one. */
  discard(userId: string, logId: string): Promise<void>;
  /** Reads the account's logs again, as after a change in another browser tab. */
  reload(userId: string): Promise<QueuedLog[]>;
  /**
   * Tries each of the account's waiting logs once. Delivered logs leave when `refresh` has
   * answered true. Resolves to whether anything is left to retry, and never rejects.
   */
  deliver(userId: string, refresh: () => Promise<boolean>): Promise<boolean>;
}

/** Enough that a request which hangs does not hold up the logs behind it. */
const LANES = 4;
const RETRIED_STATUSES = [401, 408, 429];

function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500 && !RETRIED_STATUSES.includes(error.status);
}

export function createOutbox(world: OutboxWorld): Outbox {
  const { storage } = world;
  const sending = new Set<string>();

  const read = async (key: string): Promise<OutboxEntry | undefined> =>
    parseStored(OutboxEntry, await storage.getItem(key));
  const write = (key: string, entry: OutboxEntry): Promise<void> =>
    storage.setItem(key, JSON.stringify(OutboxEntry.parse(entry)));

  async function reload(userId: string): Promise<QueuedLog[]> {
    const contents = await readContents(storage, userId);
    world.onContents(userId, contents);
    return contents.logs;
  }

  async function send(userId: string, key: string): Promise<void> {
    const entry = await read(key);
    // Read after the last wait, so that the token cannot be the next member's.
    const signIn = world.signedIn();
    if (entry?.status !== 'waiting' || signIn?.user.id !== userId) return;
    const outcome = await world.send(entry.log, signIn.token).then(
      ({ id }) => (id === entry.log.id ? ({ status: 'delivered' } as const) : undefined),
      (error: unknown) =>
        isFinal(error) ? ({ status: 'refused', refusal: error.message } as const) : undefined,
    );
    if (outcome) await write(key, { ...entry, ...outcome });
  }

  async function sendWaiting(userId: string): Promise<void> {
    const queue = (await reload(userId))
      .filter(({ status }) => status === 'waiting')
      .map(({ id }) => entryKey(userId, id));
    async function lane(): Promise<void> {
      for (let key = queue.shift(); key; key = queue.shift()) {
        if (sending.has(key)) continue;
        sending.add(key);
        await send(userId, key).catch(world.onStorageFailure);
        sending.delete(key);
      }
    }
    await Promise.all(Array.from({ length: LANES }, lane));
  }

  async function deliver(userId: string, refresh: () => Promise<boolean>): Promise<boolean> {
    await sendWaiting(userId);
    const delivered = (await reload(userId)).filter(({ status }) => status === 'delivered');
    if (delivered.length > 0 && (await refresh())) {
      await Promise.all(delivered.map(({ id }) => storage.removeItem(entryKey(userId, id))));
    }
    return (await reload(userId)).some(({ status }) => status !== 'refused');
  }

  async function refused(key: string): Promise<OutboxEntry> {
    const entry = await read(key);
    if (entry?.status !== 'refused') throw new Error('This session is already on its way');
    return entry;
  }

  return {
    reload,
    async add(userId, log, day) {
      await write(entryKey(userId, log.id), { version: 1, log, day, status: 'waiting' });
      await reload(userId).catch(world.onStorageFailure);
    },
    async replace(userId, logId, change = {}) {
      const key = entryKey(userId, logId);
      const { version, log, day } = await refused(key);
      const movedMs = Date.parse(change.doneAt ?? log.doneAt) - Date.parse(log.doneAt);
      const startedAt =
        log.startedAt && new Date(Date.parse(log.startedAt) + movedMs).toISOString();
      await write(key, { version, log: { ...log, ...change, startedAt }, day, status: 'waiting' });
      await reload(userId);
    },
    async discard(userId, logId) {
      await refused(entryKey(userId, logId));
      await storage.removeItem(entryKey(userId, logId));
      await reload(userId);
    },
    deliver: (userId, refresh) =>
      deliver(userId, refresh).catch((error: unknown) => {
        world.onStorageFailure(error);
        return true;
      }),
  };
}
