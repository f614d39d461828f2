import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Accent } from '@/constants/theme';
import { surfaces } from './Card';
import { Icon, IconTile, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  accent?: Accent;
  /** In place of the icon: a picture or a tick. */
  leading?: ReactNode;
  /** At the end, before the chevron. Not pressable itself; see `action`. */
  trailing?: ReactNode;
  /** A control beside the row's own target, in place of the chevron. */
  action?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  icon,
  accent,
  leading,
  trailing,
  action,
  onPress,
}: RowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} accent={accent} />)}
      <Stack grow gap={0}>
        <Text variant="row">{title}</Text>
        {!!detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </Stack>
      {trailing}
      {onPress && !action && <Icon icon={ChevronRight} tone="secondary" />}
    </>
  );
  return (
    <Stack row gap={0} style={[surfaces.row, styles.row, !!action && styles.withAction]}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.content}>
          {content}
        </Tappable>
      ) : (
        <Stack style={styles.content}>{content}</Stack>
      )}
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: 0 },
  withAction: { paddingRight: space.gap },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.md,
    paddingVertical: 14,
  },
});
