import type { ProgramSummary } from '@gym/domain/contracts/programs';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { GOAL_LABELS, LEVEL_LABELS, LOCATION_LABELS } from '@/constants/labels';
import { colors, space } from '@/constants/theme';
import { useRoomFor } from '@/hooks/useRoomFor';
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
  const roomy = useRoomFor(375);
  const facts = [
    counted(weeks, 'week'),
    `${counted(daysPerWeek, 'day')}${roomy ? ' a week' : '/wk'}`,
    `${minutes} min`,
    counted(program.followerCount, 'follower'),
  ];
  return (
    <CoverCard
      coverUrl={program.coverUrl}
      aria-label={`${title}. ${kind}. ${commitment(program)}. ${byline(program)}`}
      onPress={() => openProgram(id)}
    >
      <ProgramBadges program={program} brief />
      <View style={styles.name}>
        <Text variant="section" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" tone="soft">
          {dotted(LOCATION_LABELS[location], program.creatorName)}
        </Text>
      </View>
      <View style={styles.facts}>
        {facts.map((fact, index) => (
          <Text key={index} variant="label" style={!roomy && styles.tight}>
            {fact}
          </Text>
        ))}
      </View>
    </CoverCard>
  );
});

const styles = StyleSheet.create({
  // Clear of the figure.
  name: { maxWidth: '60%', gap: 2 },
  title: { fontSize: 19, lineHeight: 22 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
    marginHorizontal: -space.md,
    marginBottom: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: 9,
    backgroundColor: colors.veil,
  },
  tight: { fontSize: 12 },
});
