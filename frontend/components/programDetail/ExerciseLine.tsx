import type { Exercise } from '@gym/domain/contracts/exercises';
import type { DayExercise } from '@gym/domain/contracts/programs';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Demonstration } from '@/components/exercises/Demonstration';
import { ExerciseCues } from '@/components/exercises/ExerciseCues';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { prescription, spokenDuration } from '@/utils/prescription';

interface Props {
  line: DayExercise;
  /** From the library, unless it is the creator's own. */
  exercise?: Exercise;
}

const withoutVersion = (url?: string): string | undefined => url?.split('?')[0];

export function ExerciseLine({ line, exercise }: Props): ReactNode {
  const [watching, setWatching] = useState(false);
  const { name, restSec, note, videoUrl } = line;
  const hasOwnVideo = !!videoUrl && withoutVersion(videoUrl) !== withoutVersion(exercise?.videoUrl);
  const open = hasOwnVideo
    ? () => setWatching(true)
    : exercise && (() => router.push(`/exercises/${exercise.id}`));

  const content = (
    <>
      <ExerciseThumbnail stillUrl={exercise?.stillUrl} />
      <Stack grow gap={0}>
        <Text variant="row" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          <Text variant="label" tone="primary">
            {prescription(line)}
          </Text>
          {!!restSec && ` · rest ${spokenDuration(restSec)}`}
        </Text>
      </Stack>
    </>
  );

  return (
    <>
      {open ? (
        <Tappable onPress={open} accessibilityHint="Shows how it is done" style={styles.line}>
          {content}
          <Icon icon={ChevronRight} tone="secondary" size={18} />
        </Tappable>
      ) : (
        <View style={styles.line}>{content}</View>
      )}
      {!!note && (
        <Text variant="caption" tone="secondary" style={styles.note}>
          {note}
        </Text>
      )}
      {watching && (
        <Sheet title={name} onClose={() => setWatching(false)}>
          <Demonstration name={name} stillUrl={exercise?.stillUrl} videoUrl={videoUrl} />
          {exercise && <ExerciseCues exercise={exercise} />}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  note: { paddingLeft: space.gap, borderLeftWidth: 2, borderColor: colors.raised },
  name: { fontSize: 15, lineHeight: 20 },
});
