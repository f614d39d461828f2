import type { GroupClass } from '@gym/domain/contracts/classes';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { surfaces } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import type { Standing } from '@/utils/classWords';
import { formatDate } from '@/utils/dates';
import { dotted } from '@/utils/words';

interface Props {
  groupClass: GroupClass;
  zone: string;
  standing: Standing;
  /** Beside the row's own target, in place of the chevron. */
  action?: ReactNode;
  onPress: () => void;
}

export function ClassRow({ groupClass, zone, standing, action, onPress }: Props): ReactNode {
  const { name, coachName, room, startAt, durationMin } = groupClass;
  // The button drops to a line of its own before the words get too narrow.
  const flexBasis = 190 * useWindowDimensions().fontScale;
  return (
    <Stack row wrap gap="sm" justify="flex-end" style={[surfaces.row, styles.row]}>
      <Tappable onPress={onPress} style={[styles.target, { flexBasis }]}>
        <Stack gap={0} justify="center" style={styles.time}>
          <Text variant="row" maxFontSizeMultiplier={1.3}>
            {formatDate(startAt, 'time', zone)}
          </Text>
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            {durationMin} min
          </Text>
        </Stack>
        <Stack grow gap={0}>
          <Text variant="row">{name}</Text>
          <Text variant="caption" tone="secondary">
            {dotted(coachName, room)}
          </Text>
          <Text variant="label" tone={standing.accent}>
            {standing.label}
          </Text>
        </Stack>
        {!action && <Icon icon={ChevronRight} tone="secondary" />}
      </Tappable>
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, paddingRight: space.gap },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
  },
  time: {
    alignSelf: 'stretch',
    minWidth: 60,
    paddingRight: space.sm,
    borderRightWidth: 1,
    borderColor: colors.outline,
  },
});
