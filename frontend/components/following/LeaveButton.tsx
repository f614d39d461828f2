import type { Enrolment } from '@gym/domain/contracts/enrolments';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useLeaveProgram } from '@/queries/enrolments';
import { confirm } from '@/stores/confirmations';
import { toast } from '@/stores/toasts';

export function LeaveButton({ enrolment: { id, program } }: { enrolment: Enrolment }): ReactNode {
  const leave = useLeaveProgram(id);

  async function ask(): Promise<void> {
    const confirmed = await confirm({
      title: `Leave ${program.title}?`,
      message:
        'Its planned sessions from today on are removed from your week. ' +
        'Your logs and progress are kept, and you can resume at any time.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      destructive: true,
    });
    if (confirmed)
      leave.mutate(undefined, { onSuccess: () => toast({ message: `You left ${program.title}` }) });
  }

  return (
    <Button kind="danger" label="Leave program" busy={leave.isPending} onPress={() => void ask()} />
  );
}
