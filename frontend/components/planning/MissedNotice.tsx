import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { slotDate } from '@gym/domain/rules/slots';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useMoveOn } from '@/queries/enrolments';
import { toast } from '@/stores/toasts';
import { formatDate } from '@/utils/dates';
import { counted } from '@/utils/words';

/** Shows once a planned day has gone by undone. One tap moves it, and what it displaces, on. */
export function MissedNotice({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const { id, missedDayIds, program } = enrolment;
  const moveOn = useMoveOn(id);

  function move(): void {
    if (moveOn.isPending) return;
    moveOn.mutate(undefined, {
      onSuccess({ slots }) {
        const first = slots.find((slot) => missedDayIds.includes(slot.programDayId));
        if (first) toast({ message: `Moved on to ${formatDate(slotDate(first), 'longDay')}` });
      },
    });
  }

  if (missedDayIds.length === 0) return null;
  return (
    <Notice
      accent="warning"
      message={`You missed ${counted(missedDayIds.length, 'session')} of ${program.title}.`}
      action={{ label: moveOn.isPending ? 'Moving…' : 'Move plan on', onPress: move }}
    />
  );
}
