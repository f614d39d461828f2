import type { ExerciseRecord } from '@gym/domain/contracts/history';
import type { WeightUnit } from '@gym/domain/contracts/measures';
import type { LogEntry } from '@gym/domain/contracts/sessionLogs';
import type { ExerciseSets } from '@gym/domain/rules/loggedSets';
import { recordsHeld } from '@gym/domain/rules/records';
import { formatWeight } from '@gym/domain/rules/weights';
import Trophy from 'lucide-react-native/icons/trophy';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { IconButton } from '@/components/ui/Button';
import { surfaces } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useExerciseLibrary } from '@/queries/exercises';
import { useUser } from '@/stores/account';
import { openExerciseProgress } from '@/utils/historyLinks';
import { recordName } from '@/utils/historyText';
import { spokenDuration } from '@/utils/prescription';
import { counted, dotted } from '@/utils/words';

function setText({ sets = 1, weightKg, reps, durationSec }: LogEntry, unit: WeightUnit): string {
  const effort = dotted(
    reps !== undefined && counted(reps, 'rep'),
    durationSec !== undefined && spokenDuration(durationSec),
  );
  const one = weightKg === undefined ? effort : `${formatWeight(weightKg, unit)} × ${effort}`;
  return sets > 1 ? `${sets} sets of ${one}` : one;
}

interface Props {
  logId: string;
  exercise: ExerciseSets;
  record: ExerciseRecord | undefined;
}

/** One exercise of a log, set by set, with the records that this log still holds. */
export function LoggedExercise({ logId, exercise: { key, name, sets }, record }: Props): ReactNode {
  const { weightUnit } = useUser();
  const stillUrl = useExerciseLibrary().data?.[key]?.stillUrl;
  const held = record
    ? recordsHeld(record, logId).map((kind) => recordName(kind, record.assisted))
    : [];
  return (
    <Stack gap={0} role="group" aria-label={name} style={[surfaces.row, styles.card]}>
      <Stack row style={styles.head}>
        <ExerciseThumbnail stillUrl={stillUrl} />
        <Text variant="row" style={{ flex: 1 }}>
          {name}
        </Text>
        {record && (
          <IconButton
            icon={TrendingUp}
            tone="primary"
            label={`Progress in ${name}`}
            onPress={() => openExerciseProgress(key)}
          />
        )}
      </Stack>
      {held.length > 0 && (
        <Stack row gap="sm" style={styles.head}>
          <Icon icon={Trophy} tone="warning" size={16} />
          <Text variant="label" tone="warning">
            {dotted(...held)}
          </Text>
        </Stack>
      )}
      {sets.map((set, index) => (
        <Stack key={index} row wrap justify="space-between" accessible style={styles.set}>
          <Text variant="label" tone="secondary">
            {dotted(`Set ${index + 1}`, set.warmUp && 'warm-up', set.assisted && 'assisted')}
          </Text>
          <Text variant="row">{setText(set, weightUnit)}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  head: { paddingBottom: space.gap },
  set: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.hairline },
});
