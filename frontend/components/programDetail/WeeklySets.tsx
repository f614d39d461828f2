import { Muscle } from '@gym/domain/contracts/exercises';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MUSCLE_LABELS } from '@/constants/labels';
import { colors, radius, space } from '@/constants/theme';
import { counted } from '@/utils/words';
import { BodyMap } from './BodyMap';

/** A full bar is never fewer sets than this, so a light week looks light. */
const LEAST_FULL_BAR = 10;
/** With less room than this beside the figure, the bars go under it. */
const BARS_WIDTH = 110;

interface Props {
  week: number;
  sets: Record<Muscle, number>;
}

export function WeeklySets({ week, sets }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const worked = Muscle.options
    .filter((muscle) => sets[muscle] > 0)
    .sort((a, b) => sets[b] - sets[a]);
  if (worked.length === 0) return null;
  const fullBar = Math.max(LEAST_FULL_BAR, ...Object.values(sets));
  const share = (muscle: Muscle): number => sets[muscle] / fullBar;

  return (
    <Section title="Weekly sets per muscle">
      <Card style={styles.card}>
        <Stack row wrap gap="md" justify="center">
          <BodyMap share={share} />
          <Stack gap="xs" style={{ flexGrow: 1, flexBasis: BARS_WIDTH * fontScale }}>
            {worked.map((muscle) => (
              <View
                key={muscle}
                accessible
                role="img"
                aria-label={`${MUSCLE_LABELS[muscle]}: ${counted(sets[muscle], 'set')}`}
              >
                <Stack row justify="space-between">
                  <Text variant="caption" tone="soft">
                    {MUSCLE_LABELS[muscle]}
                  </Text>
                  <Text variant="label">{sets[muscle]}</Text>
                </Stack>
                <View style={styles.track}>
                  <View style={[styles.bar, { width: `${100 * share(muscle)}%` }]} />
                </View>
              </View>
            ))}
          </Stack>
        </Stack>
        <Text variant="caption" tone="secondary">
          {`Hard sets in week ${week}. A muscle that only helps gets half a set.`}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  track: { borderRadius: radius.pill, backgroundColor: colors.pressed },
  bar: { height: 3, borderRadius: radius.pill, backgroundColor: colors.primary },
});
