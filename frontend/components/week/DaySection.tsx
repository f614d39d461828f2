import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import { weekdayOf } from '@gym/domain/rules/calendar';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space, tint } from '@/constants/theme';
import { formatDate } from '@/utils/dates';
import { isDraft } from '@/utils/draftSlots';
import { DraggableSlot } from './DraggableSlot';
import { Grip, SlotCard, SlotSummary } from './SlotCard';
import type { SlotDrag } from './useSlotDrag';

interface Props {
  date: string;
  isToday: boolean;
  slots: readonly PlanSlot[];
  drag: SlotDrag;
  /** Absent when there is nothing to add from, or the week is past. */
  onAdd?: () => void;
  /** Absent when the week is past. */
  onMenu?: (slot: PlanSlot) => void;
}

export function DaySection({ date, isToday, slots, drag, onAdd, onMenu }: Props): ReactNode {
  const weekday = weekdayOf(date);
  const name = formatDate(date, 'weekday');
  const drop = drag.drop?.weekday === weekday ? drag.drop : undefined;
  const accent = drop?.full ? 'danger' : 'primary';
  const others = slots.filter(({ id }) => id !== drag.lifted?.dragged.id);
  const marked = drop && !drop.full ? drop.position : undefined;

  function show(slot: PlanSlot): ReactNode {
    if (isDraft(slot)) {
      return (
        <SlotCard aria-busy>
          <Grip />
          <SlotSummary slot={slot} disabled />
        </SlotCard>
      );
    }
    if (onMenu) return <DraggableSlot slot={slot} drag={drag} onMenu={() => onMenu(slot)} />;
    return (
      <SlotCard>
        <SlotSummary slot={slot} style={styles.readOnly} />
      </SlotCard>
    );
  }

  return (
    <View
      ref={drag.mark(weekday)}
      role="group"
      aria-label={formatDate(date, 'longDay')}
      style={[
        styles.day,
        slots.length > 0 && styles.filled,
        drop && { borderColor: colors[accent], backgroundColor: tint(accent) },
      ]}
    >
      {weekday > 0 && !drop && <View style={styles.rule} />}
      <Stack row gap="sm" style={styles.heading}>
        <Stack row wrap grow gap="sm">
          <Text variant="row" role="heading" aria-level={2} tone={isToday ? 'primary' : 'text'}>
            {name}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatDate(date, 'dayMonth')}
          </Text>
          {isToday && <Badge label="Today" />}
        </Stack>
        {slots.length === 0 && !isToday && (
          <Text variant="caption" tone="secondary">
            Rest
          </Text>
        )}
        {onAdd && (
          <IconButton
            icon={Plus}
            label={`Add a session on ${name}`}
            tone="primary"
            ground="clear"
            onPress={onAdd}
            style={styles.add}
          />
        )}
      </Stack>
      {slots.map((slot) => (
        <View
          key={slot.id}
          ref={drag.mark(slot.id)}
          collapsable={false}
          testID="slot"
          style={styles.slot}
        >
          {show(slot)}
          {marked === 0 && slot === others[0] && <View style={[styles.line, styles.above]} />}
          {!!marked && slot === others[marked - 1] && <View style={[styles.line, styles.below]} />}
        </View>
      ))}
    </View>
  );
}

const LINE = 4;
const IN_THE_GAP = -(space.sm + LINE) / 2;

const styles = StyleSheet.create({
  // Wider than its content, to leave room for the outline that it gets under a dragged slot.
  day: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm - 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  filled: { paddingBottom: space.xs },
  heading: { minHeight: size.target + 2, paddingLeft: space.xs },
  rule: {
    position: 'absolute',
    top: 0,
    left: space.gap,
    right: space.gap,
    height: 1,
    backgroundColor: colors.pressed,
  },
  add: { marginRight: space.xs + 1 },
  slot: { marginBottom: space.sm },
  readOnly: { paddingHorizontal: space.md },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LINE,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  above: { top: IN_THE_GAP },
  below: { bottom: IN_THE_GAP },
});
