import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { openSlot } from '@/utils/planNavigation';
import { Grip, SlotCard, SlotSummary } from './SlotCard';
import type { SlotDrag } from './useSlotDrag';

const LONG_PRESS_MS = 300;
/** Without a distance that no swipe reaches, a browser's pan would start before the long press. */
const NEVER = 10_000;

interface Props {
  slot: PlanSlot;
  drag: SlotDrag;
  onMenu: () => void;
}

/** Dragged by its grip at once, or by the rest of it after a long press, so that a swipe scrolls. */
export function DraggableSlot({ slot, drag, onMenu }: Props): ReactNode {
  const { travel, lift, release, lifted } = drag;
  const pressedAt = useSharedValue(0);
  // A browser also reports the end of a long press as a click.
  const wasLifted = useRef(false);

  function liftThis(): void {
    wasLifted.current = true;
    lift(slot);
  }

  const pan = (): PanGesture =>
    Gesture.Pan()
      .maxPointers(1)
      .enabled(!lifted || lifted.dragged.id === slot.id)
      .onBegin(({ absoluteY }) => {
        'worklet';
        pressedAt.set(absoluteY);
      })
      .onStart(({ absoluteY }) => {
        'worklet';
        travel.set(absoluteY - pressedAt.get());
        scheduleOnRN(liftThis);
      })
      .onUpdate(({ absoluteY }) => {
        'worklet';
        travel.set(absoluteY - pressedAt.get());
      })
      .onEnd((_event, dropped) => {
        'worklet';
        scheduleOnRN(release, dropped);
      });

  return (
    <SlotCard style={lifted?.dragged.id === slot.id && styles.leftBehind}>
      <GestureDetector gesture={pan().minDistance(2).activeCursor('grabbing')}>
        <Grip testID="grip" collapsable={false} />
      </GestureDetector>
      <GestureDetector
        gesture={pan().activateAfterLongPress(LONG_PRESS_MS).minDistance(NEVER)}
        touchAction="pan-y"
      >
        <View collapsable={false} style={styles.body}>
          <SlotSummary
            slot={slot}
            onPressIn={() => void (wasLifted.current = false)}
            onPress={() => !wasLifted.current && openSlot(slot)}
          />
        </View>
      </GestureDetector>
      <IconButton
        icon={Ellipsis}
        label={`Move or change ${slot.dayTitle}`}
        tone="soft"
        ground="clear"
        onPress={onMenu}
        style={styles.menu}
      />
    </SlotCard>
  );
}

const styles = StyleSheet.create({
  leftBehind: { opacity: 0.3 },
  body: { flex: 1, flexDirection: 'row' },
  menu: { marginRight: space.xs },
});
