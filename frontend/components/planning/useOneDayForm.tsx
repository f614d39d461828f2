import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { dayToPlan, usualTime } from '@gym/domain/rules/agenda';
import { weekStartOf } from '@gym/domain/rules/calendar';
import { hasRoom, planDayOf } from '@gym/domain/rules/slots';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { useNearSlots } from '@/hooks/useNearSlots';
import { useToday } from '@/hooks/useNow';
import { refuseFullDay, useSlotActions } from '@/hooks/useSlotActions';
import { useWeekSlots } from '@/queries/planSlots';
import { useProgramDays } from '@/queries/programs';
import { formatDate } from '@/utils/dates';
import { ProgramDayPicker } from './ProgramDayPicker';
import { TimeField, useTimeForm } from './TimeField';

/** A sheet keeps a form's button in its footer, apart from the fields. */
export interface SheetForm {
  fields: ReactNode;
  button: ReactNode;
}

/** Adds one day of a program on a date. It offers the first day that is neither done nor planned. */
export function useOneDayForm(enrolment: Enrolment, date: string, onAdded: () => void): SheetForm {
  const days = useProgramDays(enrolment.programId);
  const near = useNearSlots(useToday());
  const thatWeek = useWeekSlots(weekStartOf(date)).data ?? [];
  const actions = useSlotActions();
  const form = useTimeForm(usualTime(enrolment, near));
  const [pickedId, setPickedId] = useState<string>();

  const offeredId = dayToPlan(enrolment, [...near, ...thatWeek]);
  const day =
    days.data?.find(({ id }) => id === pickedId) ?? days.data?.find(({ id }) => id === offeredId);

  const submit = form.handleSubmit(({ time }) => {
    if (!hasRoom(thatWeek, planDayOf(date))) refuseFullDay();
    else if (day && actions.add(enrolment, day, date, time)) onAdded();
  });

  return {
    fields: (
      <>
        <Loaded query={days} skeleton={{ height: 46 }}>
          {(all) =>
            day && (
              <ProgramDayPicker
                enrolment={enrolment}
                days={all}
                chosen={day}
                onChange={setPickedId}
              />
            )
          }
        </Loaded>
        <TimeField form={form} onSubmit={() => void submit()} />
      </>
    ),
    button: (
      <Button
        label={`Add to ${formatDate(date, 'weekday')}`}
        disabled={!day}
        onPress={() => void submit()}
      />
    ),
  };
}
