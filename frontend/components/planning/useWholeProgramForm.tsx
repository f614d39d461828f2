import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { usualTime } from '@gym/domain/rules/agenda';
import { addDays, weekStartOf } from '@gym/domain/rules/calendar';
import { planDates } from '@gym/domain/rules/planning';
import { remainingDayIds } from '@gym/domain/rules/progress';
import { slotDate } from '@gym/domain/rules/slots';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNearSlots } from '@/hooks/useNearSlots';
import { useToday } from '@/hooks/useNow';
import { useSubmit } from '@/hooks/useSubmit';
import { usePlanProgram } from '@/queries/enrolments';
import { useProgram } from '@/queries/programs';
import { formatDate } from '@/utils/dates';
import { daysAWeek } from '@/utils/programFacts';
import { counted } from '@/utils/words';
import { TimeField, useTimeForm } from './TimeField';
import type { SheetForm } from './useOneDayForm';
import { WeekdayStrip } from './WeekdayStrip';

function adviceOn(weekdays: readonly number[], daysPerWeek: number): string {
  const made = `This program is made for ${daysAWeek(daysPerWeek)}`;
  if (weekdays.length === 0) return 'Choose at least one weekday.';
  if (weekdays.length > daysPerWeek) return `${made}. More leaves less time to recover.`;
  if (weekdays.length < daysPerWeek) return `${made}. With fewer it takes longer.`;
  return `${made}. Tap a day to change it.`;
}

function outlineOf(dates: readonly string[]): string | undefined {
  const [first, last] = [dates[0], dates.at(-1)].map((date) => date && formatDate(date, 'day'));
  return first === last ? first && `On ${first}.` : `From ${first} to ${last}.`;
}

/** Plans every remaining day, on the weekdays used last time or else the suggested ones. */
export function useWholeProgramForm(
  enrolment: Enrolment,
  onPlanned: (dates: readonly string[]) => void,
): SheetForm {
  const today = useToday();
  const suggested = useProgram(enrolment.programId).data?.suggestedWeekdays ?? [];
  const plan = usePlanProgram(enrolment.id);
  const near = useNearSlots(today);
  const form = useTimeForm(usualTime(enrolment, near));
  const [edited, setEdited] = useState<number[]>();
  const [startsNextWeek, setStartsNextWeek] = useState(false);

  const plannedBefore = enrolment.weekdays.length > 0;
  const weekdays = edited ?? (plannedBefore ? enrolment.weekdays : suggested);
  const trainedToday = near.some(
    (slot) => slot.enrolmentId === enrolment.id && slot.done && slotDate(slot) === today,
  );
  const soonest = trainedToday ? addDays(today, 1) : today;
  const startDate = startsNextWeek ? addDays(weekStartOf(today), 7) : soonest;
  const count = remainingDayIds(enrolment).length;
  const dates = weekdays.length > 0 ? planDates(startDate, weekdays, count) : [];
  const outline = outlineOf(dates);

  const { submit, busy, problem } = useSubmit(form, async ({ time }) => {
    await plan.mutateAsync({ startDate, weekdays, time });
    onPlanned(dates);
  });

  function toggle(weekday: number): void {
    const others = weekdays.filter((each) => each !== weekday);
    setEdited(others.length < weekdays.length ? others : [...others, weekday]);
  }

  return {
    fields: (
      <>
        <Stack gap="sm">
          <Text variant="label">Training days</Text>
          <WeekdayStrip label="Training days" role="checkbox" chosen={weekdays} onPress={toggle} />
          <Text
            variant="caption"
            tone={weekdays.length === enrolment.program.daysPerWeek ? 'secondary' : 'warning'}
          >
            {adviceOn(weekdays, enrolment.program.daysPerWeek)}
          </Text>
        </Stack>
        <Choices
          label="Starting"
          choices={[
            { value: false, label: trainedToday ? 'From tomorrow' : 'From today' },
            { value: true, label: 'From next week' },
          ]}
          value={startsNextWeek}
          onChange={setStartsNextWeek}
        />
        <TimeField form={form} onSubmit={() => outline && submit()} />
      </>
    ),
    button: (
      <>
        <Notice message={problem} />
        {!!outline && (
          <Text variant="caption" tone="soft" centred>
            {plannedBefore ? `${outline} This replaces its present plan.` : outline}
          </Text>
        )}
        <Button
          label={`Plan ${counted(count, 'session')}`}
          disabled={!outline}
          busy={busy}
          onPress={submit}
        />
      </>
    ),
  };
}
