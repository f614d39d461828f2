import type { ProgramSummary } from '@gym/domain/contracts/programs';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tag } from '@/components/ui/Badge';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GOAL_LABELS, LEVEL_LABELS, LOCATION_LABELS } from '@/constants/labels';
import { byline, commitment } from '@/utils/programFacts';
import { counted, dotted } from '@/utils/words';
import { CoverCard } from './CoverCard';
import { ProgramBadges } from './ProgramBadges';

export function openProgram(id: string): void {
  router.push(`/programs/${id}`);
}

export const ProgramCard = memo(function ProgramCard({
  program,
}: {
  program: ProgramSummary;
}): ReactNode {
  const { id, title, level, goal, location, weeks, daysPerWeek, minutes } = program;
  const kind = dotted(GOAL_LABELS[goal], LEVEL_LABELS[level], LOCATION_LABELS[location]);
  return (
    <CoverCard
      coverUrl={program.coverUrl}
      aria-label={`${title}. ${kind}. ${commitment(program)}. ${byline(program)}`}
      onPress={() => openProgram(id)}
    >
      <ProgramBadges program={program} />
      <Stack gap="sm">
        <Stack gap={0}>
          <Text variant="section" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" tone="soft">
            {byline(program)}
          </Text>
        </Stack>
        <Stack row wrap gap="xs">
          <Tag icon={CalendarDays} label={counted(weeks, 'week')} />
          <Tag icon={Repeat} label={counted(daysPerWeek, 'day')} />
          <Tag icon={Clock} label={`${minutes} min`} />
        </Stack>
      </Stack>
    </CoverCard>
  );
});

const styles = StyleSheet.create({
  // Clear of the figure.
  title: { maxWidth: '62%', fontSize: 19, lineHeight: 23 },
});
