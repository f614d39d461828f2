import type { Session, SessionExercise } from '@gym/domain/rules/session/model';
import { exerciseAfter, groupOf } from '@gym/domain/rules/session/order';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tag } from '@/components/ui/Badge';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useUser } from '@/stores/account';
import { prescription, spokenDuration } from '@/utils/prescription';
import { setsText } from '@/utils/setText';
import { dotted } from '@/utils/words';

/** "Superset" or "Circuit", if the exercise alternates with others. A swapped-out one no longer does. */
export function groupName({ exercises }: Session, { key }: SessionExercise): string | undefined {
  const stations = groupOf(exercises, key).filter(({ replaced }) => !replaced).length;
  if (stations < 2) return undefined;
  return stations === 2 ? 'Superset' : 'Circuit';
}

export function ExerciseIntro({
  session,
  exercise,
}: {
  session: Session;
  exercise: SessionExercise;
}): ReactNode {
  const { weightUnit } = useUser();
  const { prescribed, lastTime, why } = exercise.plan;
  const place = `Exercise ${session.exercises.indexOf(exercise) + 1} of ${session.exercises.length}`;
  const group = groupName(session, exercise);
  const then = group ? exerciseAfter(session, exercise.key) : undefined;
  return (
    <Stack gap="sm">
      <Stack gap={0}>
        <Text variant="badge" tone={group ? 'purple' : 'primary'}>
          {dotted(place, group)}
        </Text>
        <Text variant="headline" role="heading" aria-live="polite">
          {prescribed.name}
        </Text>
      </Stack>
      <Stack row wrap gap="sm">
        <Tag icon={Target} label={prescription(prescribed)} />
        {!!prescribed.restSec && (
          <Tag icon={Timer} label={`${spokenDuration(prescribed.restSec)} rest`} />
        )}
        {then && then !== exercise && (
          <Tag icon={Repeat} label={`Then: ${then.plan.prescribed.name}`} />
        )}
      </Stack>
      {(lastTime.length > 0 || !!why) && (
        <Stack gap={0} style={styles.advice}>
          {lastTime.length > 0 && (
            <Text variant="label">Last time: {setsText(lastTime, weightUnit)}</Text>
          )}
          {!!why && (
            <Text variant="caption" tone="soft">
              {why}
            </Text>
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  advice: { marginTop: space.xs, paddingLeft: 10, borderLeftWidth: 2, borderColor: colors.primary },
});
