import { MAX_LOG_ENTRIES } from '@gym/domain/contracts/sessionLogs';
import { hasRoomFor, logSets, undoSet } from '@gym/domain/rules/session/sets';
import { startCountdown } from '@gym/domain/rules/session/timer';
import { use } from 'react';
import { Keyboard } from 'react-native';
import { haptics } from '@/services/haptics';
import { useSessionStore } from '@/stores/session';
import type { Edit } from '@/stores/sessionStore';
import { toast } from '@/stores/toasts';
import type { SetField } from '@/utils/setText';
import { SetForms } from './useSetForm';

interface SetActions {
  log(setKeys: number[]): void;
  countDown(setKey: number): void;
  undo(setKey: number): void;
  focus(setKey: number, field: SetField): void;
}

export function useSetActions(): SetActions {
  const store = useSessionStore();
  const forms = use(SetForms);

  /** Nothing is logged from a row whose text has a fault: the row shows it, and takes the focus. */
  async function afterCheck(setKeys: number[], change: Edit): Promise<void> {
    for (const key of setKeys) {
      if ((await forms.get(key)?.trigger(undefined, { shouldFocus: true })) === false) return;
    }
    const { session, edit } = store.getState();
    if (session && !hasRoomFor(session, setKeys.length)) {
      const message = `A session holds ${MAX_LOG_ENTRIES} sets. Complete this one, then start another.`;
      return toast({ kind: 'error', message });
    }
    Keyboard.dismiss();
    haptics.knock();
    edit(change);
  }

  return {
    log(setKeys) {
      const now = Date.now();
      void afterCheck(setKeys, (session) => logSets(session, setKeys, now));
    },
    countDown(setKey) {
      const now = Date.now();
      void afterCheck([setKey], (session) => startCountdown(session, setKey, now));
    },
    undo(setKey) {
      haptics.tick();
      store.getState().edit((session) => undoSet(session, setKey));
    },
    focus: (setKey, field) => forms.get(setKey)?.setFocus(field),
  };
}
