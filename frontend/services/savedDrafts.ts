import { z } from 'zod';
import { ProgramDraft } from '@/utils/programDraft';
import { logStorage } from './logStorage';

const Saved = z.object({ version: z.literal(1), draft: ProgramDraft });

/** What a creator has typed and not yet sent. A program that was never sent is under `new`. */
export function savedDraft(
  userId: string,
  programId: string,
): {
  read: () => Promise<ProgramDraft | null>;
  write: (draft: ProgramDraft) => Promise<void>;
  clear: () => Promise<void>;
} {
  const key = `draft:${userId}:${programId}`;
  return {
    async read() {
      const json = await logStorage.getItem(key);
      return json ? Saved.parse(JSON.parse(json)).draft : null;
    },
    write: (draft) => logStorage.setItem(key, JSON.stringify({ version: 1, draft })),
    clear: () => logStorage.removeItem(key),
  };
}
