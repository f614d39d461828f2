import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { useDeleteAccount, useExportData } from '@/queries/privacy';
import { useUser } from '@/stores/account';
import { confirm } from '@/stores/confirmations';

export function ExportRow(): ReactNode {
  const { mutate, isPending } = useExportData();
  return (
    <Row
      icon={Download}
      title="Export my data"
      detail={isPending ? 'Preparing your file…' : 'Everything, in one JSON file'}
      onPress={() => !isPending && mutate()}
    />
  );
}

const WHAT_GOES =
  'Your sessions, records, plan and bookings are erased for good, and your membership is released. Your club keeps its own record of visits and payments.';
const FOR_CREATORS = ' Your programs leave the catalogue, and their followers keep them.';

export function DeleteAccountRow(): ReactNode {
  const { role } = useUser();
  const { mutate, isPending } = useDeleteAccount();

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: 'Delete your account?',
      message: role === 'creator' ? WHAT_GOES + FOR_CREATORS : WHAT_GOES,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (sure) mutate();
  }

  return (
    <Row
      icon={Trash}
      accent="danger"
      title="Delete my account"
      detail={isPending ? 'Deleting…' : 'This cannot be undone'}
      onPress={() => !isPending && void ask()}
    />
  );
}
