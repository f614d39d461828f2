import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshAfterDelivery } from '@/queries/delivered';
import { watchOtherTabs } from '@/services/otherTabs';
import { createCourier } from '@/services/outbox/courier';
import { entryKey, type OutboxContents } from '@/services/outbox/entries';
import { useUser } from '@/stores/account';
import { outbox, useOutbox } from '@/stores/outbox';
import { toast } from '@/stores/toasts';
import { counted } from '@/utils/words';

function idsOf(contents: OutboxContents | undefined, status: 'waiting' | 'refused'): string[] {
  return (contents?.logs ?? []).filter((log) => log.status === status).map(({ id }) => id);
}

/** Drains the member's outbox on start, sign-in, foreground, reconnect, a new log and a back-off timer. */
export function useOutboxDelivery(): void {
  const { id: userId } = useUser();
  const client = useQueryClient();

  useEffect(() => {
    const courier = createCourier(() => outbox.deliver(userId, () => refreshAfterDelivery(client)));
    const wakeIf = (ready: boolean): void => (ready ? courier.wake() : undefined);

    function onContents(now: OutboxContents | undefined, before: OutboxContents | undefined): void {
      const gained = (status: 'waiting' | 'refused'): boolean =>
        idsOf(now, status).some((id) => !idsOf(before, status).includes(id));
      wakeIf(gained('waiting'));
      // One refused before this start has been announced, and History still marks it.
      if (before && gained('refused')) {
        toast({ kind: 'error', message: 'A session was not accepted. Fix it in History.' });
      } else if (now && now.unreadable > (before?.unreadable ?? 0)) {
        const sessions = counted(now.unreadable, 'saved session');
        toast({
          kind: 'error',
          message: `${sessions} could not be read. Update the app to send it.`,
        });
      }
    }

    const stops = [
      courier.stop,
      onlineManager.subscribe(wakeIf),
      focusManager.subscribe(wakeIf),
      useOutbox.subscribe((now, before) => onContents(now[userId], before[userId])),
      watchOtherTabs(entryKey(userId), courier.wake),
    ];
    courier.wake();
    return () => stops.forEach((stop) => stop());
  }, [userId, client]);
}
