import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, space } from '@/constants/theme';

/** Where a cover has its figure, which a crop should keep. */
const FIGURE = { left: '68%', top: '50%' } as const;
const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

interface Props {
  coverUrl: string | null;
  /** Makes the whole card one button. Leave it out when the card holds buttons of its own. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card whose artwork fades into navy at the left and the foot, where its text goes. */
export function CoverCard({ coverUrl, onPress, style, children, ...label }: Props): ReactNode {
  const content = (
    <>
      {coverUrl ? (
        <View style={styles.artwork}>
          <Picture url={coverUrl} contentPosition={FIGURE} style={StyleSheet.absoluteFill} />
          {SIDE_FADE}
        </View>
      ) : (
        <LinearGradient
          colors={[colors.card, colors.raised]}
          start={LEFT}
          end={RIGHT}
          style={StyleSheet.absoluteFill}
        />
      )}
      {FOOT_FADE}
      {children}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} {...label} style={[styles.card, style]}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 160,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  artwork: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '58%' },
  // One point wider than the picture, so that rounding leaves no bright seam.
  fade: { position: 'absolute', top: 0, bottom: 0, left: -1, right: 0 },
});

// Made once, so that a recycled card does not render them again.
const SIDE_FADE = (
  <LinearGradient
    colors={[colors.card, `${colors.card}00`]}
    locations={[0.02, 0.5]}
    start={LEFT}
    end={RIGHT}
    style={styles.fade}
  />
);
const FOOT_FADE = (
  <LinearGradient
    colors={[colors.clear, colors.veil]}
    locations={[0.55, 1]}
    style={StyleSheet.absoluteFill}
  />
);
