import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Badge } from '@/components/ui/Badge';
import { colors, size, space } from '@/constants/theme';
import { WEEKDAY_NAMES } from '@/utils/dates';
import type { Drop } from './dragGeometry';
import { Grip, SlotCard, SlotSummary } from './SlotCard';
import type { Lifted } from './useSlotDrag';

const PLACES = ['1st', '2nd', '3rd', '4th'];

interface Props {
  lifted: Lifted;
  drop: Drop | undefined;
  travel: SharedValue<number>;
}

function landingOf({ weekday, position, full }: Drop, { days }: Lifted): string {
  const name = WEEKDAY_NAMES[weekday];
  if (full) return `${name} is full`;
  return days[weekday]?.others.length ? `${name} · ${PLACES[position]}` : `${name}`;
}

/** The copy of a slot that follows the finger, above the list, and names where it would land. */
export function LiftedSlot({ lifted, drop, travel }: Props): ReactNode {
  const from = lifted.slot.top - lifted.view.top;
  const lowest = lifted.view.height - lifted.slot.height;
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(space.gap, Math.min(from + travel.get(), lowest)) }],
  }));
  const accent = drop?.full ? 'danger' : 'primary';

  return (
    <Animated.View aria-hidden testID="lifted-slot" style={[styles.lifted, following]}>
      <SlotCard style={[styles.card, { borderColor: colors[accent] }]}>
        <Grip />
        <SlotSummary slot={lifted.dragged} focusable={false} />
      </SlotCard>
      <View style={styles.landing}>
        {drop && <Badge label={landingOf(drop, lifted)} accent={accent} />}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Set in from the left, so that the line marking the place shows beside it.
  lifted: {
    position: 'absolute',
    top: 0,
    left: space.gutter + size.target,
    right: space.sm,
    pointerEvents: 'none',
  },
  card: { backgroundColor: colors.raised, boxShadow: `0 12px 28px ${colors.scrim}` },
  landing: { position: 'absolute', top: -space.gap, right: space.md },
});
