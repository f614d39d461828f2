import { setsByExercise } from '@gym/domain/rules/loggedSets';
import { setCount, volumeKg } from '@gym/domain/rules/records';
import { logMinutes } from '@gym/domain/rules/trainingWeeks';
import { formatVolume } from '@gym/domain/rules/weights';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useExerciseRecords } from '@/queries/history';
import { isQueued, useSessionLog, type AnyLog } from '@/queries/sessionLogs';
import { useUser } from '@/stores/account';
import { formatDate } from '@/utils/dates';
import { dotted } from '@/utils/words';
import { DeleteLog, QueueStatus } from './LogActions';
import { LoggedExercise } from './LoggedExercise';

function LogDetails({ log }: { log: AnyLog }): ReactNode {
  const { weightUnit } = useUser();
  const records = useExerciseRecords().data;
  const [minutes, volume] = [logMinutes(log), volumeKg(log.entries)];
  const [lifted, unit] = formatVolume(volume, weightUnit).split(' ');
  return (
    <>
      <Stack gap="xs">
        <Text variant="eyebrow" tone="primary">
          {dotted(
            `${formatDate(log.doneAt, 'weekday')} ${formatDate(log.doneAt, 'date')}`,
            formatDate(log.doneAt, 'time'),
          )}
        </Text>
        <Text variant="title">{log.dayTitle}</Text>
        <Text tone="secondary">{dotted(log.programTitle, `Week ${log.week}, day ${log.day}`)}</Text>
      </Stack>
      {isQueued(log) && <QueueStatus log={log} />}
      <Card style={{ paddingHorizontal: space.xs }}>
        <Figures
          figures={[
            { label: 'Time', value: minutes > 0 ? `${minutes} min` : undefined },
            { label: 'Sets', value: setCount(log.entries) },
            ...(volume > 0 ? [{ label: `${unit} lifted`, value: lifted }] : []),
          ]}
        />
      </Card>
      {!!log.note && (
        <Section title="Note">
          <Text tone="soft">{log.note}</Text>
        </Section>
      )}
      <Section title="Exercises">
        {setsByExercise(log.entries).map((exercise) => (
          <LoggedExercise
            key={exercise.key}
            logId={log.id}
            exercise={exercise}
            record={records?.find(({ key }) => key === exercise.key)}
          />
        ))}
      </Section>
      {!isQueued(log) && <DeleteLog id={log.id} />}
    </>
  );
}

export function LogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSessionLog(id);
  const editable = query.data && (!isQueued(query.data) || query.data.status === 'refused');
  const edit = (
    <IconButton
      icon={Pencil}
      label="Edit session"
      onPress={() => router.push(`/history/${id}/edit`)}
    />
  );
  return (
    <Screen header={<PageHeader title="Session" fallback="/history" action={editable && edit} />}>
      <Loaded query={query} skeleton={{ height: 130 }}>
        {(log) => <LogDetails log={log} />}
      </Loaded>
    </Screen>
  );
}
