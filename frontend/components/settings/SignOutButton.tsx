import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useSignOut } from '@/queries/account';
import { confirm } from '@/stores/confirmations';
import { useQueuedLogs } from '@/stores/outbox';
import { counted } from '@/utils/words';

export function SignOutButton(): ReactNode {
  const signOut = useSignOut();
  const unsent = useQueuedLogs().filter(({ status }) => status !== 'delivered').length;

  async function leave(): Promise<void> {
    const sure =
      unsent === 0 ||
      (await confirm({
        title: `${counted(unsent, 'session')} not sent yet`,
        message:
          'What you logged is only on this phone. It stays here, and is sent when you next sign in on it.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (sure) signOut.mutate();
  }

  return <Button kind="secondary" icon={LogOut} label="Sign out" onPress={leave} />;
}
