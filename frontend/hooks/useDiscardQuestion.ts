import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAccount } from '@/stores/account';
import { confirm } from '@/stores/confirmations';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/** Asks before leaving a form with unsaved text. Call what it returns once the text is saved. */
export function useDiscardQuestion(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const signedOut = !useAccount.getState().signIn;
    if (saved.current || signedOut || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
