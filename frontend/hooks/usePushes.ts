import type { Push, PushPayload } from '@gym/domain/contracts/push';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { OUTDATED_BY, pushService, registerDevice } from '@/queries/push';
import { notifications } from '@/services/notifications';
import { localPush } from '@/services/push/localPush';
import { showInSystem } from '@/services/push/PushService';
import { useUser } from '@/stores/account';
import { queueToast } from '@/stores/toasts';

function open({ type, id }: PushPayload): void {
  router.push(type === 'news' ? `/news/${id}` : `/classes/${id}`);
}

async function announce(push: Push): Promise<void> {
  if (AppState.currentState !== 'active' && (await notifications.allowed()))
    return showInSystem(push);
  queueToast({
    kind: 'info',
    message: `${push.title}: ${push.body}`,
    action: { label: 'Open', onPress: () => open(push.payload) },
  });
}

/** Shows pushes as they arrive: a banner in front, a system notification otherwise. */
export function usePushes(): void {
  const { notifyNews, homeClubId } = useUser();
  const client = useQueryClient();
  const expectsPushes = notifyNews || homeClubId !== null;

  // Never asks: a device that already has permission moves its token to this account.
  useQuery({
    queryKey: ['pushToken'],
    queryFn: async () => (await notifications.allowed()) && registerDevice(),
    enabled: expectsPushes,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!expectsPushes) return;
    function receive(push: Push): void {
      for (const queryKey of OUTDATED_BY[push.payload.type])
        void client.invalidateQueries({ queryKey });
      void announce(push);
    }
    const services = __DEV__ ? [pushService, localPush] : [pushService];
    const stops = [
      pushService.onOpen(open),
      ...services.map((service) => service.onReceive(receive)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, expectsPushes]);
}
