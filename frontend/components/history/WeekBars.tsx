import type { TrainingDay, TrainingWeek } from '@gym/domain/contracts/history';
import { formatVolume } from '@gym/domain/rules/weights';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import { useUser } from '@/stores/account';
import { formatDate } from '@/utils/dates';
import { counted } from '@/utils/words';
import { Bars } from './Bars';
import { Reading } from './Reading';

function describe(days: TrainingDay[]): string {
  const trained = days
    .filter(({ sessions }) => sessions > 0)
    .map(({ date, sessions, minutes }) => {
      const length = minutes > 0 ? `, ${counted(minutes, 'minute')}` : '';
      return `${formatDate(date, 'weekday')}: ${counted(sessions, 'session')}${length}`;
    });
  return trained.join('. ') || 'No sessions this week yet';
}

/** A card with one week's time and volume, and a bar for each day's minutes. */
export function WeekBars({ week }: { week: TrainingWeek }): ReactNode {
  const { weightUnit } = useUser();
  const today = useToday();
  const bars = week.days.map(({ date, sessions, minutes }) => ({
    key: date,
    value: minutes,
    marked: sessions > 0,
    current: date === today,
    above: minutes > 0 && (
      <Text variant="label" tone="soft" maxFontSizeMultiplier={1.3}>
        {minutes}
      </Text>
    ),
    below: (
      <Text variant="label" tone={date === today ? 'primary' : 'secondary'}>
        {formatDate(date, 'weekday').charAt(0)}
      </Text>
    ),
  }));
  return (
    <Card gap="md">
      <Stack row align="flex-start" justify="space-between">
        <Reading label="Time trained" value={`${week.minutes} min`} />
        <Reading end label="Lifted" value={formatVolume(week.volumeKg, weightUnit)} />
      </Stack>
      <Bars bars={bars} description={describe(week.days)} />
    </Card>
  );
}
