import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything pressed: a role, a thumb-sized target and visible feedback. */
export function Tappable({ style, disabled, onPress, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
