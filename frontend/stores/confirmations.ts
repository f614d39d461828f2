import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useConfirmation = create<{
  open?: Question & { answer: (confirmed: boolean) => void };
}>(() => ({}));

/** Asks in a dialog. `Alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmation.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useConfirmation.setState({ open: undefined });
      resolve(confirmed);
    };
    useConfirmation.setState({ open: { ...question, answer } });
  });
}
