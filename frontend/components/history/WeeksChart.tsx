import type { TrainingWeek } from '@gym/domain/contracts/history';
import { formatVolume } from '@gym/domain/rules/weights';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/stores/account';
import { formatDate } from '@/utils/dates';
import { counted } from '@/utils/words';
import { Bars } from './Bars';
import { ChartSwitch } from './ChartSwitch';
import { Reading } from './Reading';

const MEASURES = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'volumeKg', label: 'Volume' },
] as const;

/** Sessions or volume, one bar a week. */
export function WeeksChart({ weeks }: { weeks: TrainingWeek[] }): ReactNode {
  const { weightUnit } = useUser();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]['value']>('sessions');
  const written = (value: number): string =>
    measure === 'sessions' ? counted(value, 'session') : formatVolume(value, weightUnit);
  const values = weeks.map((week) => week[measure]);
  const bars = weeks.map((week) => ({
    key: week.weekStart,
    value: week[measure],
    current: week === weeks.at(-1),
    above: measure === 'sessions' && week.sessions > 0 && (
      <Text variant="label" tone="soft" maxFontSizeMultiplier={1.3}>
        {week.sessions}
      </Text>
    ),
  }));
  const description = weeks
    .map((week) => `Week of ${formatDate(week.weekStart, 'dayMonth')}: ${written(week[measure])}`)
    .join('. ');
  return (
    <Card gap="md">
      <Stack row align="flex-start" justify="space-between">
        <Reading label="This week" value={written(values.at(-1) ?? 0)} />
        <Reading end label="Best week" value={written(Math.max(...values))} />
      </Stack>
      <Stack gap="sm">
        <Bars bars={bars} description={description} />
        <Stack row justify="space-between" aria-hidden>
          {[weeks[0], weeks[Math.floor(weeks.length / 2)], weeks.at(-1)].map(
            (week) =>
              week && (
                <Text key={week.weekStart} variant="caption" tone="secondary">
                  {formatDate(week.weekStart, 'dayMonth')}
                </Text>
              ),
          )}
        </Stack>
      </Stack>
      <ChartSwitch label="Show" choices={MEASURES} value={measure} onChange={setMeasure} />
    </Card>
  );
}
