import type { Goal, ProgramSummary } from '@gym/domain/contracts/programs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GOAL_LABELS, LEVEL_LABELS, LOCATION_LABELS } from '@/constants/labels';
import { colors, radius, space, type Accent } from '@/constants/theme';
import { dotted } from '@/utils/words';

/** The hues of the covers: warm for losing weight, violet for muscle, green for fitness. */
export const GOAL_ACCENTS: Record<Goal, Accent> = {
  lose_weight: 'warning',
  gain_muscle: 'purple',
  stay_fit: 'success',
};

interface Props {
  program: ProgramSummary;
  /** Leaves out the location, to stay clear of a card's figure. */
  brief?: boolean;
}

export function ProgramBadges({ program, brief }: Props): ReactNode {
  const { goal, level, location } = program;
  return (
    <Stack row wrap gap="xs">
      <Badge label={GOAL_LABELS[goal]} accent={GOAL_ACCENTS[goal]} />
      <Text variant="badge" style={styles.level}>
        {dotted(LEVEL_LABELS[level], !brief && LOCATION_LABELS[location])}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  level: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs - 1,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: colors.veil,
  },
});
