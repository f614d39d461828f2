import { addDays, weekdayOf, weekStartOf } from '@gym/domain/rules/calendar';
import { hasRoom, isEditableWeek, slotsOn } from '@gym/domain/rules/slots';
import { useState, type ReactNode } from 'react';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { refuseFullDay } from '@/hooks/useSlotActions';
import { useWeekSlots } from '@/queries/planSlots';
import { weekFromNow, weekSpan } from '@/utils/planWords';
import { dotted } from '@/utils/words';
import { WeekdayStrip } from './WeekdayStrip';
import { WeekStepper } from './WeekStepper';

interface Props {
  label: string;
  date: string;
  onChange: (date: string) => void;
}

/** A day with room in this week or a later one. */
export function DatePicker({ label, date, onChange }: Props): ReactNode {
  const today = useToday();
  const [weekStart, setWeekStart] = useState(weekStartOf(date));
  const slots = useWeekSlots(weekStart).data ?? [];

  function choose(weekday: number): void {
    const chosen = addDays(weekStart, weekday);
    if (chosen === date || hasRoom(slots, { weekStart, weekday })) onChange(chosen);
    else refuseFullDay();
  }

  return (
    <Stack gap="sm">
      <WeekStepper
        unit="week"
        canGoBack={isEditableWeek(addDays(weekStart, -7), today)}
        onStep={(by) => setWeekStart(addDays(weekStart, by * 7))}
      >
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone="secondary">
          {dotted(weekFromNow(weekStart, today), weekSpan(weekStart))}
        </Text>
      </WeekStepper>
      <WeekdayStrip
        label={label}
        role="radio"
        chosen={weekStart === weekStartOf(date) ? [weekdayOf(date)] : []}
        onPress={choose}
        detail={(weekday) => ({
          dayOfMonth: Number(addDays(weekStart, weekday).slice(-2)),
          sessions: slotsOn(slots, { weekStart, weekday }).length,
        })}
      />
    </Stack>
  );
}
