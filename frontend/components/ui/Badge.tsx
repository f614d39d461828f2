import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, type Accent } from '@/constants/theme';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/** A status or a category, in capitals on a filled accent. */
export function Badge({
  label,
  accent = 'primary',
}: {
  label: string;
  accent?: Accent;
}): ReactNode {
  return (
    <Stack row>
      <Text
        variant="badge"
        tone="onAccent"
        style={[styles.badge, { backgroundColor: colors[accent] }]}
      >
        {label}
      </Text>
    </Stack>
  );
}

/** One small fact with its icon: "45 min". */
export function Tag({ label, icon }: { label: string; icon?: Glyph }): ReactNode {
  return (
    <Stack row style={styles.tag}>
      {icon && <Icon icon={icon} tone="primary" size={14} />}
      <Text variant="label">{label}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.badge,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    overflow: 'hidden',
  },
  tag: {
    gap: 6,
    maxWidth: '100%',
    backgroundColor: colors.pressed,
    borderRadius: radius.badge,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
  },
});
