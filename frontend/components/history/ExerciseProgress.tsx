import { MAX_PAGE_SIZE } from '@gym/domain/contracts/common';
import { RECORD_KINDS, type ExerciseRecord } from '@gym/domain/contracts/history';
import { useLocalSearchParams } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useExerciseRecords, useExerciseSeries } from '@/queries/history';
import { useUser } from '@/stores/account';
import { formatDate } from '@/utils/dates';
import { openLog } from '@/utils/historyLinks';
import { markText, recordName } from '@/utils/historyText';
import { mapLoadable } from '@/utils/loadable';
import { setsText } from '@/utils/setText';
import { ExerciseChart } from './ExerciseChart';

const RECENT_SESSIONS = 20;

function Records({ record: { bests, assisted } }: { record: ExerciseRecord }): ReactNode {
  const { weightUnit } = useUser();
  return (
    <Section title="Records">
      {RECORD_KINDS.map((kind) => {
        const [best] = bests[kind];
        return (
          best && (
            <Row
              key={kind}
              icon={Trophy}
              accent="warning"
              title={recordName(kind, assisted)}
              detail={formatDate(best.doneAt, 'date')}
              trailing={<Text variant="row">{markText(kind, best, weightUnit)}</Text>}
              onPress={() => openLog(best.logId)}
            />
          )
        );
      })}
    </Section>
  );
}

/** One exercise: its chart, its records and the sessions behind them. */
export function ExerciseProgress(): ReactNode {
  const { exercise = 'unknown' } = useLocalSearchParams<{ exercise?: string }>();
  const { weightUnit } = useUser();
  const [limit, setLimit] = useState(RECENT_SESSIONS);
  const record = useExerciseRecords().data?.find(({ key }) => key === exercise);
  const series = useExerciseSeries(exercise, limit);
  const widen = { label: 'Show older', onPress: () => setLimit(MAX_PAGE_SIZE) };
  const mayHaveOlder = limit === RECENT_SESSIONS && series.data?.length === limit;

  return (
    <Screen fixed header={<PageHeader title={record?.name ?? 'Exercise'} fallback="/history" />}>
      <List
        query={mapLoadable(series, (performances) => [...performances].reverse())}
        keyOf={({ logId }) => logId}
        renderItem={({ logId, doneAt, sets }) => (
          <Row
            title={formatDate(doneAt, 'date')}
            detail={setsText(sets, weightUnit)}
            onPress={() => openLog(logId)}
          />
        )}
        header={
          record && (
            <Stack gap="lg">
              {series.data && <ExerciseChart record={record} performances={series.data} />}
              <Records record={record} />
              <Section title="Sessions" action={mayHaveOlder ? widen : undefined}>
                {null}
              </Section>
            </Stack>
          )
        }
        empty={
          <EmptyCard
            icon={TrendingUp}
            title="Not logged yet"
            message="Log a set of this exercise to start its chart and records."
          />
        }
      />
    </Screen>
  );
}
