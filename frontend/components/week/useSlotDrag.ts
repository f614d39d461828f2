import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import { isSameDay } from '@gym/domain/rules/slots';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { haptics } from '@/services/haptics';
import { holdScrollWhile } from '@/services/touchScroll';
import { dropAt, edgeSpeed, middleOf, type Drop } from './dragGeometry';
import { useBoardParts, type BoardLayout, type BoardParts } from './useBoardParts';

export interface Lifted extends BoardLayout {
  dragged: PlanSlot;
  scrolledAtLift: number;
}

export interface SlotDrag {
  lifted: Lifted | undefined;
  drop: Drop | undefined;
  /** How far the finger has moved since the lift. It is written on the UI thread. */
  travel: SharedValue<number>;
  lift: (slot: PlanSlot) => void;
  /** `dropped` is false when the system took the touch away. */
  release: (dropped: boolean) => void;
  mark: BoardParts['mark'];
  scrolling: Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> & {
    ref: RefObject<ScrollView | null>;
  };
}

const LONGEST_FRAME_MS = 50;

function dropOf(
  { days, slot, scrolledAtLift }: Lifted,
  moved: number,
  scrolled: number,
): Drop | undefined {
  return dropAt(days, middleOf(slot) + moved + scrolled - scrolledAtLift);
}

/** Follows a dragged slot: where it would land, and scrolling while it is held near an edge. */
export function useSlotDrag(
  slots: readonly PlanSlot[],
  onDrop: (slot: PlanSlot, drop: Drop) => void,
): SlotDrag {
  const { mark, measure } = useBoardParts();
  const travel = useSharedValue(0);
  const scrollView = useRef<ScrollView>(null);
  const scroll = useRef({ offset: 0, contentHeight: 0 });
  const held = useRef<Promise<Lifted>>(undefined);
  const [lifted, setLifted] = useState<Lifted>();
  const [drop, setDrop] = useState<Drop>();

  useEffect(() => holdScrollWhile(() => held.current !== undefined), []);

  useEffect(() => {
    if (!lifted) return;
    let shown: Drop | undefined;
    let before: number | undefined;
    let frame = requestAnimationFrame(function follow(now) {
      const { offset, contentHeight } = scroll.current;
      const moved = travel.get();
      const next = dropOf(lifted, moved, offset);
      if (next?.weekday !== shown?.weekday || next?.position !== shown?.position) {
        if (shown) haptics.tick();
        setDrop((shown = next));
      }
      const elapsed = Math.min(now - (before ?? now), LONGEST_FRAME_MS);
      const step = elapsed * edgeSpeed(lifted.view, middleOf(lifted.slot) + moved, moved);
      const y = Math.max(0, Math.min(offset + step, contentHeight - lifted.view.height));
      if (step !== 0) scrollView.current?.scrollTo({ y, animated: false });
      before = now;
      frame = requestAnimationFrame(follow);
    });
    return () => cancelAnimationFrame(frame);
  }, [lifted, travel]);

  function release(dropped: boolean): void {
    const [moved, { offset }] = [travel.get(), scroll.current];
    // A quick flick may end before the board has been measured.
    void held.current?.then((ended) => {
      const landing = dropOf(ended, moved, offset);
      if (dropped && landing) onDrop(ended.dragged, landing);
      setLifted(undefined);
      setDrop(undefined);
    });
    held.current = undefined;
  }

  // A slot that another phone moves or deletes takes its gesture away with it, unreleased.
  const isGone =
    lifted &&
    !slots.some((slot) => slot.id === lifted.dragged.id && isSameDay(slot, lifted.dragged));
  useEffect(() => {
    if (isGone) release(false);
  });

  return {
    lifted,
    drop: lifted && drop,
    travel,
    mark,
    lift(dragged) {
      const scrolledAtLift = scroll.current.offset;
      held.current = measure(dragged, slots).then((layout) => ({
        ...layout,
        dragged,
        scrolledAtLift,
      }));
      void held.current.then(setLifted);
      haptics.knock();
    },
    release,
    scrolling: {
      ref: scrollView,
      onScroll: ({ nativeEvent }) => void (scroll.current.offset = nativeEvent.contentOffset.y),
      onContentSizeChange: (_width, height) => void (scroll.current.contentHeight = height),
    },
  };
}
