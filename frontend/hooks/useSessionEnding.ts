import { setTally } from '@gym/domain/rules/session/model';
import { useState } from 'react';
import { haptics } from '@/services/haptics';
import { confirm } from '@/stores/confirmations';
import { useSessionStore } from '@/stores/session';
import { toastError } from '@/stores/toasts';
import { counted } from '@/utils/words';

export interface SessionEnding {
  completing: boolean;
  /** Asks first if sets are left. With none logged there is nothing to save, so it offers to discard. */
  complete(): Promise<void>;
  discard(): Promise<void>;
}

export function useSessionEnding(onDiscarded?: () => void): SessionEnding {
  const store = useSessionStore();
  const [completing, setCompleting] = useState(false);

  function tally(): { logged: number; open: number } {
    const { session } = store.getState();
    return session ? setTally(session) : { logged: 0, open: 0 };
  }

  async function discard(): Promise<void> {
    const { logged } = tally();
    const agreed = await confirm({
      title: logged > 0 ? 'Discard this session?' : 'No sets logged yet',
      message:
        logged > 0
          ? `The ${counted(logged, 'set')} you logged will be deleted.`
          : 'Log a set to complete this session, or discard it.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) await store.getState().discard().then(onDiscarded, toastError);
  }

  async function complete(): Promise<void> {
    const { logged, open } = tally();
    if (logged === 0) return discard();
    const agreed =
      open === 0 ||
      (await confirm({
        title: `${counted(open, 'set')} still to do`,
        message: `Only the ${counted(logged, 'set')} you logged will be saved.`,
        confirmLabel: 'Complete anyway',
        cancelLabel: 'Keep going',
      }));
    if (!agreed) return;
    setCompleting(true);
    await store.getState().complete().then(haptics.success, toastError);
    setCompleting(false);
  }

  return { completing, complete, discard };
}
