import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { useDeleteLog } from '@/queries/sessionLogs';
import { confirm } from '@/stores/confirmations';
import { discardRefusedLog, replaceRefusedLog, type QueuedLog } from '@/stores/outbox';
import { toast, toastError } from '@/stores/toasts';
import { goBack } from '@/utils/navigation';

export function DeleteLog({ id }: { id: string }): ReactNode {
  const { mutate, isPending } = useDeleteLog(id);
  async function ask(): Promise<void> {
    const confirmed = await confirm({
      title: 'Delete this session?',
      message:
        'Its sets will no longer count towards your progress and records. This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    mutate(undefined, {
      onSuccess() {
        toast({ message: 'Session deleted' });
        goBack('/history');
      },
    });
  }
  return (
    <Button kind="danger" icon={Trash} label="Delete session" busy={isPending} onPress={ask} />
  );
}

async function discard(log: QueuedLog): Promise<void> {
  const confirmed = await confirm({
    title: 'Discard this session?',
    message: 'It is only on this phone, so its sets will be gone for good.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (!confirmed) return;
  await discardRefusedLog(log);
  goBack('/history');
}

/** Where a log stands in the outbox, and what the member can do about a refusal. */
export function QueueStatus({ log }: { log: QueuedLog }): ReactNode {
  if (log.status === 'delivered') return null;
  if (log.status === 'waiting') {
    return (
      <Notice
        accent="primary"
        message="Saved on this phone and waiting to send. It can be edited once it has arrived."
      />
    );
  }
  return (
    <Stack>
      <Notice message={`Not accepted: ${log.refusal}. Edit it, send it again or discard it.`} />
      <Stack row wrap gap="sm">
        <Button
          compact
          label="Send again"
          onPress={() => replaceRefusedLog(log).catch(toastError)}
        />
        <Button
          compact
          kind="danger"
          label="Discard"
          onPress={() => discard(log).catch(toastError)}
        />
      </Stack>
    </Stack>
  );
}
