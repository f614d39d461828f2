import type { GroupClass } from '@gym/domain/contracts/classes';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useBookPlace, useGiveUpPlace } from '@/queries/classes';
import { haptics } from '@/services/haptics';
import { confirm } from '@/stores/confirmations';
import { toast } from '@/stores/toasts';
import { classTitle } from '@/utils/classWords';

interface Props {
  groupClass: GroupClass;
  zone: string;
  compact?: boolean;
}

/** Books a place, or gives up the one that is held. */
export function BookingButton({ groupClass, zone, compact }: Props): ReactNode {
  const book = useBookPlace();
  const giveUp = useGiveUpPlace();
  const { id, bookingId } = groupClass;
  const title = classTitle(groupClass, zone);

  function onBooked(): void {
    haptics.success();
    toast({ message: `Booked: ${title}` });
  }

  async function cancel(heldId: string): Promise<void> {
    const sure = await confirm({
      title: 'Cancel your booking?',
      message: `${title}. Your place goes to whoever books it next.`,
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep my place',
      destructive: true,
    });
    if (sure) giveUp.mutate(heldId);
  }

  return bookingId ? (
    <Button
      compact={compact}
      kind="secondary"
      label={compact ? 'Cancel' : 'Cancel booking'}
      aria-label={`Cancel booking for ${title}`}
      busy={giveUp.isPending}
      onPress={() => cancel(bookingId)}
    />
  ) : (
    <Button
      compact={compact}
      label={compact ? 'Book' : 'Book a place'}
      aria-label={`Book a place in ${title}`}
      busy={book.isPending}
      onPress={() => book.mutate(id, { onSuccess: onBooked })}
    />
  );
}
