import type { Session, SessionExercise } from '@gym/domain/rules/session/model';
import { groupOf } from '@gym/domain/rules/session/order';
import type { ReactNode } from 'react';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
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
  return (
    <Stack gap="xs">
      <Text variant="badge" tone={group ? 'purple' : 'primary'}>
        {dotted(place, group)}
      </Text>
      <Text variant="headline" role="heading" aria-live="polite">
        {prescribed.name}
      </Text>
      <Text variant="label" tone="soft">
        {dotted(
          prescription(prescribed),
          !!prescribed.restSec && `${spokenDuration(prescribed.restSec)} rest`,
        )}
      </Text>
      {!!prescribed.note && (
        <Text variant="caption" tone="soft">
          {prescribed.note}
        </Text>
      )}
      {lastTime.length > 0 && (
        <Text variant="caption" tone="secondary">
          Last time: {setsText(lastTime, weightUnit)}
        </Text>
      )}
      {!!why && (
        <Text variant="caption" tone="primary">
          {why}
        </Text>
      )}
    </Stack>
  );
}
