import type { LiveSession } from '@gym/domain/contracts/liveSessions';
import { useSessionChange } from '@/queries/liveSessions';
import { confirm } from '@/stores/confirmations';
import { toast } from '@/stores/toasts';

const QUESTIONS = {
  end: { title: 'End this session?', message: 'The call closes for everyone.', verb: 'End' },
  cancel: {
    title: 'Cancel this session?',
    message: 'Members will no longer see it.',
    verb: 'Cancel',
  },
};

/** Ends a session that has started and cancels one that has not, after asking. */
export function useCallOff({ id, status }: LiveSession): {
  label: string;
  busy: boolean;
  onPress: () => void;
} {
  const kind = status === 'live' ? 'end' : 'cancel';
  const change = useSessionChange(kind);
  const { verb, ...question } = QUESTIONS[kind];

  async function ask(): Promise<void> {
    const labels = { confirmLabel: `${verb} session`, cancelLabel: 'Keep it' };
    if (!(await confirm({ ...question, ...labels, destructive: true }))) return;
    const message = kind === 'end' ? 'Session ended' : 'Session cancelled';
    change.mutate(id, { onSuccess: () => toast({ message }) });
  }

  return { label: verb, busy: change.isPending, onPress: () => void ask() };
}
