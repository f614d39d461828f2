import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type Tone } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: colors[tone], flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
