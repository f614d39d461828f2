import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size as sizes, tint, type Accent, type Tone } from '@/constants/theme';

/** A default import from `lucide-react-native/icons/<name>`. */
export type Glyph = ComponentType<{
  color?: string;
  size?: number;
  strokeWidth?: number;
  fill?: string;
}>;

interface IconProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

export function Icon({ icon: Drawing, tone = 'text', size = 20, filled }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing
        color={colors[tone]}
        size={size}
        strokeWidth={2.25}
        fill={filled ? colors[tone] : 'none'}
      />
    </View>
  );
}

interface TileProps {
  icon: Glyph;
  accent?: Accent;
  /** The big round emblem at the top of a page. */
  large?: boolean;
}

export function IconTile({ icon, accent = 'primary', large }: TileProps): ReactNode {
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: tint(accent) }]}>
      <Icon icon={icon} tone={accent} size={large ? 36 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {
    width: 80,
    height: 80,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
