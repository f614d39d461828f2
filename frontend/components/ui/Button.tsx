import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, radius, size, space, tint, type Tone } from '@/constants/theme';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { ground: colors.primary, tone: 'onAccent' },
  /** On artwork. */
  light: { ground: colors.text, tone: 'onAccent' },
  secondary: { ground: colors.pressed, tone: 'text' },
  danger: { ground: tint('danger'), tone: 'danger' },
  link: { ground: colors.clear, tone: 'primary' },
} satisfies Record<string, { ground: string; tone: Tone }>;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** A 44-high pill instead of the 56-high bar. */
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  compact,
  busy,
  onPress,
  style,
  ...props
}: Props): ReactNode {
  const { ground, tone } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...props}
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        kind === 'link' && styles.link,
        { backgroundColor: ground },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator size={18} color={colors[tone]} aria-label="Working" />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text
        variant="row"
        tone={tone}
        centred
        style={(compact || kind === 'link') && styles.compactLabel}
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: Glyph;
  label: string;
  tone?: Tone;
  ground?: 'pressed' | 'veil' | 'clear' | 'primary';
}

export function IconButton({
  icon,
  label,
  tone,
  ground = 'pressed',
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.round, { backgroundColor: colors[ground] }, style]}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.target, borderRadius: radius.pill, paddingHorizontal: 18 },
  link: { minHeight: size.target, paddingHorizontal: space.xs },
  compactLabel: { fontSize: 14 },
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
