import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { surfaces } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/theme';
import { openSlot } from '@/utils/planNavigation';
import { weekAndDay } from '@/utils/planWords';
import { dotted, inMinutes } from '@/utils/words';

/** The frame around a grip, a `SlotSummary` and a menu button. */
export function SlotCard({ style, ...props }: ComponentProps<typeof Stack>): ReactNode {
  return <Stack row gap={0} {...props} style={[surfaces.row, styles.card, style]} />;
}

/** Hidden from screen readers, whose users move a slot through its menu. */
export function Grip(props: ComponentProps<typeof View>): ReactNode {
  return (
    <View aria-hidden {...props} style={styles.grip}>
      <Icon icon={GripVertical} tone="secondary" />
    </View>
  );
}

interface SummaryProps extends Partial<TappableProps> {
  slot: PlanSlot;
}

/** What a slot holds. A tap opens its session. */
export function SlotSummary({ slot, style, ...props }: SummaryProps): ReactNode {
  const { dayTitle, programTitle, time, minutes, done } = slot;
  const facts = dotted(weekAndDay(slot), inMinutes(minutes));
  return (
    <Tappable
      aria-label={[dayTitle, done && 'Done', time, facts, programTitle].filter(Boolean).join('. ')}
      onPress={() => openSlot(slot)}
      {...props}
      style={[styles.summary, style]}
    >
      <Stack row gap="sm">
        {done && <Icon icon={CircleCheck} tone="success" size={18} />}
        <Text variant="row" tone={done ? 'soft' : 'text'}>
          {dayTitle}
        </Text>
      </Stack>
      <Text variant="caption" tone="soft">
        {(done || !!time) && (
          <Text
            variant="label"
            tone={done ? 'success' : 'primary'}
          >{`${done ? 'Done' : time}  `}</Text>
        )}
        {facts}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {programTitle}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  grip: {
    width: size.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1, paddingVertical: space.gap },
});
