import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type Tone } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
}

/** Headings stop growing here, as a phone's own do, so that a word still fits its line. */
const LARGEST_POINTS = 36;

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, LARGEST_POINTS / typography[variant].fontSize)}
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
