import {
  RECORD_KINDS,
  type ExerciseRecord,
  type Performance,
  type RecordKind,
} from '@gym/domain/contracts/history';
import { markOf } from '@gym/domain/rules/records';
import { formatClock } from '@gym/domain/rules/typedNumbers';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { useUser } from '@/stores/account';
import { formatDate } from '@/utils/dates';
import { markText, plottedValue, recordName } from '@/utils/historyText';
import { counted } from '@/utils/words';
import { ChartSwitch } from './ChartSwitch';
import { LineChart } from './LineChart';
import { Reading } from './Reading';

const SHORT_NAMES: Record<RecordKind, string> = {
  weight: 'Weight',
  estimatedMax: 'Est. max',
  reps: 'Reps',
  duration: 'Time',
};

interface Props {
  record: ExerciseRecord;
  /** Oldest first. */
  performances: Performance[];
}

/** Each session's best set, by whichever measures the exercise has. */
export function ExerciseChart({ record: { assisted }, performances }: Props): ReactNode {
  const { weightUnit } = useUser();
  const [chosen, choose] = useState<RecordKind>();
  const lines = RECORD_KINDS.map((kind) => ({
    kind,
    marks: performances.flatMap((performance) => markOf(performance, kind, assisted) ?? []),
  })).filter(({ marks }) => marks.length > 0);
  const line = lines.find(({ kind }) => kind === chosen) ?? lines[0];
  const [first, latest] = [line?.marks[0], line?.marks.at(-1)];
  if (!line || !first || !latest) return null;

  const { kind, marks } = line;
  const written = (value: number): string => markText(kind, { value }, weightUnit);
  const change = latest.value - first.value;
  const since = formatDate(first.doneAt, 'date');
  return (
    <Card gap="md">
      <Stack row align="flex-start" justify="space-between">
        <Reading label="Latest" value={written(latest.value)} />
        {marks.length > 1 && (
          <Reading
            end
            label={`Since ${since}`}
            value={`${change < 0 ? '−' : '+'}${written(Math.abs(change))}`}
          />
        )}
      </Stack>
      <LineChart
        points={marks.map((mark) => ({
          at: mark.doneAt,
          value: plottedValue(kind, mark, weightUnit),
        }))}
        tickText={kind === 'duration' ? formatClock : String}
        description={`${recordName(kind, assisted)} over ${counted(marks.length, 'session')}, from ${written(first.value)} on ${since} to ${written(latest.value)} on ${formatDate(latest.doneAt, 'date')}`}
      />
      {lines.length > 1 && (
        <ChartSwitch
          label="Show"
          choices={lines.map((each) => ({ value: each.kind, label: SHORT_NAMES[each.kind] }))}
          value={kind}
          onChange={choose}
        />
      )}
    </Card>
  );
}
