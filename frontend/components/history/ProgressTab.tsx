import {
  RECORD_KINDS,
  type ExerciseRecord,
  type TrainingWeeks,
} from '@gym/domain/contracts/history';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { Card } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Figures } from '@/components/ui/Figures';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { space } from '@/constants/theme';
import { useExerciseLibrary } from '@/queries/exercises';
import { useExerciseRecords, useTrainingWeeks } from '@/queries/history';
import { useUser } from '@/stores/account';
import { openExerciseProgress } from '@/utils/historyLinks';
import { markText, recordName } from '@/utils/historyText';
import { allOf, mapLoadable } from '@/utils/loadable';
import { WeeksChart } from './WeeksChart';

function Overview({ training }: { training: TrainingWeeks }): ReactNode {
  const { streak, totals, weeks } = training;
  const hours = Math.round(totals.minutes / 6) / 10;
  return (
    <Stack gap="lg" style={{ paddingTop: space.sm }}>
      <Card style={{ paddingHorizontal: space.sm }}>
        <Figures
          figures={[
            { label: 'Week streak', value: streak, icon: Flame, accent: 'warning' },
            { label: 'Sessions', value: totals.sessions, icon: CalendarCheck },
            { label: 'Hours', value: hours, icon: Clock, accent: 'success' },
          ]}
        />
      </Card>
      <Section title={`Last ${weeks.length} weeks`}>
        <WeeksChart weeks={weeks} />
      </Section>
      <Section title="Exercises">{null}</Section>
    </Stack>
  );
}

function RecordRow({ record }: { record: ExerciseRecord }): ReactNode {
  const { weightUnit } = useUser();
  const stillUrl = useExerciseLibrary().data?.[record.key]?.stillUrl;
  const [best] = RECORD_KINDS.flatMap((kind) =>
    record.bests[kind].map(
      (mark) => `${recordName(kind, record.assisted)} ${markText(kind, mark, weightUnit)}`,
    ),
  );
  return (
    <Row
      leading={<ExerciseThumbnail stillUrl={stillUrl} />}
      title={record.name}
      detail={best}
      onPress={() => openExerciseProgress(record.key)}
    />
  );
}

export function ProgressTab(): ReactNode {
  const progress = allOf({ training: useTrainingWeeks(), records: useExerciseRecords() });
  const training = progress.data?.training;
  const hasTrained = training !== undefined && training.totals.sessions > 0;
  return (
    <List
      query={mapLoadable(progress, ({ records }) => records)}
      keyOf={({ key }) => key}
      renderItem={(record) => <RecordRow record={record} />}
      header={hasTrained && <Overview training={training} />}
      skeleton={{ height: 150 }}
      empty={
        <EmptyCard
          icon={TrendingUp}
          title="No progress to show yet"
          message="Log your first sets to start a streak, charts and records."
          action={{ label: 'Find a program', onPress: () => router.dismissTo('/programs') }}
        />
      }
    />
  );
}
