import { Session } from '@gym/domain/rules/session/model';
import { z } from 'zod';
import { logStorage } from './logStorage';
import { parseStored } from './outbox/entries';

const SavedSession = z.object({
  version: z.literal(1),
  session: Session,
  /** Set as "Complete" is pressed. Found at a start, it means that the hand-over was cut short. */
  completedAt: z.number().optional(),
});
export type SavedSession = z.infer<typeof SavedSession>;

export const sessionKey = (userId: string): string => `session:${userId}`;

export interface SessionFile {
  /** What is stored, if it is not what this tab last read or wrote. */
  readIfChanged(): Promise<{ saved?: SavedSession; unreadable?: boolean } | undefined>;
  write(session: Session, completedAt?: number): Promise<void>;
  clear(): Promise<void>;
}

/** One account's session in progress, on the phone's storage. */
export function sessionFile(userId: string): SessionFile {
  const key = sessionKey(userId);
  let known: string | null = null;

  async function clear(): Promise<void> {
    await logStorage.removeItem(key);
    known = null;
  }

  return {
    clear,
    async readIfChanged() {
      const json = await logStorage.getItem(key);
      if (json === known) return undefined;
      const saved = parseStored(SavedSession, json);
      if (json !== null && !saved) {
        // Set aside, so that the next session does not overwrite it.
        await logStorage.setItem(`unreadable:${key}:${Date.now()}`, json);
        await clear();
        return { unreadable: true };
      }
      known = json;
      return { saved };
    },
    async write(session, completedAt) {
      const json = JSON.stringify({ version: 1, session, completedAt } satisfies SavedSession);
      await logStorage.setItem(key, json);
      known = json;
    },
  };
}
