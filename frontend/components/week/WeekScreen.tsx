import { CalendarDate } from '@gym/domain/contracts/common';
import { addDays, weekStartOf } from '@gym/domain/rules/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WeekStepper } from '@/components/planning/WeekStepper';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useWeekSlots } from '@/queries/planSlots';
import { weekFromNow, weekSpan } from '@/utils/planWords';
import { dotted } from '@/utils/words';
import { WeekBoard } from './WeekBoard';

export function WeekScreen(): ReactNode {
  const today = useToday();
  const thisWeek = weekStartOf(today);
  const asked = CalendarDate.safeParse(useLocalSearchParams().weekStart).data;
  const weekStart = weekStartOf(asked ?? today);
  const slots = useWeekSlots(weekStart).data ?? [];
  const tally =
    slots.length > 0 && `${slots.filter(({ done }) => done).length} of ${slots.length} done`;

  // This week is the address without a date, so that it rolls over on Sunday night.
  const show = (week: string): void =>
    router.setParams({ weekStart: week === thisWeek ? undefined : week });

  const header = (
    <>
      <TabHeader
        eyebrow="Training plan"
        title="My week"
        action={
          <Button
            compact
            kind="secondary"
            label="My programs"
            onPress={() => router.push('/following')}
          />
        }
      />
      <WeekStepper unit="week" onStep={(by) => show(addDays(weekStart, by * 7))}>
        <Stack row wrap justify="space-between" gap={0}>
          <Stack gap={0} style={{ flexShrink: 1 }}>
            <Text variant="row">{weekFromNow(weekStart, today)}</Text>
            <Text variant="caption" tone="secondary">
              {dotted(weekSpan(weekStart), weekStart === thisWeek && tally)}
            </Text>
          </Stack>
          {weekStart !== thisWeek && (
            <Button
              kind="link"
              label="Today"
              aria-label="Go to today"
              onPress={() => show(thisWeek)}
            />
          )}
        </Stack>
      </WeekStepper>
    </>
  );

  return (
    <Screen fixed header={header}>
      <WeekBoard key={weekStart} weekStart={weekStart} today={today} />
    </Screen>
  );
}
