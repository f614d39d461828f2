import type { ProgramDay } from '@gym/domain/contracts/programs';
import { dayMinutes } from '@gym/domain/rules/sessionLength';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { surfaces } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { ExerciseLibrary } from '@/queries/exercises';
import { dayBlocks } from '@/utils/dayBlocks';
import { sessionLink } from '@/utils/sessionLink';
import { counted, dotted, inMinutes } from '@/utils/words';
import { ExerciseLine } from './ExerciseLine';

interface Props {
  day: ProgramDay;
  library: ExerciseLibrary;
  /** Given to a follower, who can start any day. */
  enrolmentId?: string;
  standing?: 'done' | 'next';
  open: boolean;
  onToggle: () => void;
}

export function DayCard({ day, library, enrolmentId, standing, open, onToggle }: Props): ReactNode {
  const { id: dayId, programId, exercises } = day;
  const working = exercises.filter(({ warmUp }) => !warmUp).length;
  return (
    <Stack gap={0} style={[surfaces.row, styles.card]}>
      <Tappable aria-expanded={open} onPress={onToggle} style={styles.summary}>
        <Stack grow gap={0}>
          <Text variant="row">{day.title}</Text>
          <Text variant="caption" tone="secondary">
            {dotted(
              `Day ${day.day}`,
              counted(working, 'exercise'),
              inMinutes(dayMinutes(exercises)),
            )}
          </Text>
        </Stack>
        {standing === 'done' && <Badge label="Done" accent="success" />}
        {standing === 'next' && <Badge label="Next" />}
        <Icon icon={open ? ChevronUp : ChevronDown} tone="secondary" />
      </Tappable>
      {open && (
        <Stack gap="md" style={styles.exercises}>
          {dayBlocks(exercises).map((block, blockIndex) => (
            <Stack key={blockIndex} gap="sm">
              {!!block.heading && (
                <Text variant="badge" tone="secondary">
                  {block.heading}
                </Text>
              )}
              {block.exercises.map((line, index) => (
                <ExerciseLine
                  key={index}
                  line={line}
                  exercise={line.exerciseId ? library[line.exerciseId] : undefined}
                />
              ))}
            </Stack>
          ))}
          {!!enrolmentId && (
            <Button
              kind="secondary"
              icon={Play}
              label={standing === 'done' ? 'Do this day again' : 'Start this day'}
              onPress={() => router.push(sessionLink({ programId, dayId, enrolmentId }))}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.gap, padding: space.md },
  exercises: { paddingHorizontal: space.md, paddingBottom: space.md },
});
