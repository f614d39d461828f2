import type { SessionLog } from '@gym/domain/contracts/sessionLogs';
import { logOf } from '@gym/domain/rules/session/finish';
import type { Session } from '@gym/domain/rules/session/model';
import { createStore, type StoreApi } from 'zustand';
import { sessionFile } from '@/services/savedSession';
import { messageOf } from '@/utils/errors';
import { outbox } from './outbox';
import { toast, toastError } from './toasts';

export type Edit = (session: Session) => Session;

export interface SessionState {
  restored: boolean;
  session?: Session;
  /** False while the member has only looked at the session: it is not stored, and may be replaced. */
  underWay: boolean;
  /** Why the latest changes are not on the phone's storage. */
  saveProblem?: string;
  /** The last session completed, for its summary. */
  completed?: SessionLog;
  /** Catches up with the storage: at the start, and after a change in another browser tab. */
  sync(): Promise<void>;
  open(session: Session): void;
  /** Shows at once, and is then stored. */
  edit(change: Edit): void;
  /** Resolves once the log is in the outbox. If it rejects, the session is as it was. */
  complete(): Promise<void>;
  discard(): Promise<void>;
}

const NO_SESSION = { session: undefined, underWay: false, saveProblem: undefined };

export function createSessionStore(userId: string): StoreApi<SessionState> {
  const file = sessionFile(userId);
  let unsaved: Edit[] = [];
  let lastTask = Promise.resolve();

  function inTurn(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  return createStore<SessionState>((set, get) => {
    /** Safe to repeat: the outbox and the server both go by the log's id. */
    async function handOver(session: Session, completedAt: number): Promise<void> {
      const log = logOf(session, completedAt);
      await outbox.add(userId, log, session.day);
      await file.clear().catch(toastError);
      unsaved = [];
      set({ ...NO_SESSION, completed: { ...log, ...session.day, userId } });
    }

    async function catchUp(): Promise<void> {
      const found = await file.readIfChanged();
      if (!found) return;
      const { saved, unreadable } = found;
      if (unreadable) toast({ kind: 'error', message: 'An unfinished session could not be read' });
      if (saved?.session.logId !== get().session?.logId) unsaved = [];
      // This tab's own changes go on top of the other's, so that neither loses a set.
      const session = saved && unsaved.reduce((edited, change) => change(edited), saved.session);
      set({ session, underWay: session !== undefined });
      if (session && saved.completedAt) await handOver(session, saved.completedAt);
    }

    async function save(): Promise<void> {
      await catchUp();
      const { session } = get();
      const count = unsaved.length;
      if (session && count > 0) await file.write(session);
      unsaved = unsaved.slice(count);
    }

    const sync = (): Promise<void> =>
      inTurn(save).then(
        () => set({ restored: true, saveProblem: undefined }),
        (error: unknown) => set({ restored: true, saveProblem: messageOf(error) }),
      );

    return {
      restored: false,
      underWay: false,
      sync,
      open(session) {
        if (!get().underWay) set({ session });
      },
      edit(change) {
        const { session } = get();
        const edited = session && change(session);
        if (edited === session) return;
        unsaved.push(change);
        set({ session: edited, underWay: true });
        void sync();
      },
      complete: () =>
        inTurn(async () => {
          await catchUp();
          const { session } = get();
          if (!session) return;
          const completedAt = Date.now();
          // Marked first, so that a session whose log may have left can never be resumed.
          await file.write(session, completedAt);
          await handOver(session, completedAt);
        }),
      discard() {
        const logId = get().session?.logId;
        return inTurn(async () => {
          await catchUp();
          if (get().session?.logId !== logId) return;
          await file.clear();
          unsaved = [];
          set(NO_SESSION);
        });
      },
    };
  });
}
