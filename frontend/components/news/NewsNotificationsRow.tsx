import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateProfile } from '@/queries/account';
import { useNews } from '@/queries/news';
import { registerDevice } from '@/queries/push';
import { localPush } from '@/services/push/localPush';
import { useUser } from '@/stores/account';
import { toast } from '@/stores/toasts';

function ScriptedPushButton(): ReactNode {
  const latest = useNews().data?.[0];
  return (
    __DEV__ &&
    latest && (
      <Button
        kind="secondary"
        label="Fire a scripted notification"
        onPress={() => localPush.fire(latest.id)}
      />
    )
  );
}

export function NewsNotificationsRow(): ReactNode {
  const { notifyNews } = useUser();
  const update = useUpdateProfile();
  const permission = useMutation({
    mutationFn: registerDevice,
    onSuccess(granted) {
      if (granted) update.mutate({ notifyNews: true });
      else
        toast({
          kind: 'info',
          message:
            'Notifications are blocked. Allow them in your device’s settings, then try again.',
        });
    },
  });
  return (
    <>
      <SwitchRow
        icon={Bell}
        accent="purple"
        title="News notifications"
        detail="From your club and the network"
        value={notifyNews}
        onChange={(on) => (on ? permission.mutate() : update.mutate({ notifyNews: false }))}
      />
      {__DEV__ && notifyNews && <ScriptedPushButton />}
    </>
  );
}
