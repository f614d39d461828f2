import type { DayExercise } from '@gym/domain/contracts/programs';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipStrip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { prescription } from '@/utils/prescription';

function WarmUp({ exercise }: { exercise: DayExercise }): ReactNode {
  const words = (
    <>
      <Text variant="label">{exercise.name}</Text>
      <Text variant="caption" tone="secondary">
        {prescription(exercise)}
      </Text>
    </>
  );
  return exercise.exerciseId ? (
    <Tappable onPress={() => router.push(`/exercises/${exercise.exerciseId}`)} style={styles.item}>
      {words}
    </Tappable>
  ) : (
    <Stack gap={0} style={styles.item}>
      {words}
    </Stack>
  );
}

/** Advice rather than steps: nothing here is logged. */
export function WarmUps({ exercises }: { exercises: DayExercise[] }): ReactNode {
  return (
    <Stack style={{ paddingHorizontal: space.gutter }}>
      <ChipStrip>
        <Stack gap={0} align="center" justify="center">
          <Icon icon={Flame} tone="warning" size={18} />
          <Text variant="badge" tone="warning">
            Warm up
          </Text>
        </Stack>
        {exercises.map((exercise, index) => (
          <WarmUp key={index} exercise={exercise} />
        ))}
      </ChipStrip>
    </Stack>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
});
