import type { ReactNode } from 'react';
import { colors, type Accent } from '@/constants/theme';
import { IconTile, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface Figure {
  label: string;
  /** A dash shows while it is unknown: a zero would be a claim. */
  value: string | number | undefined;
  icon?: Glyph;
  accent?: Accent;
}

/** Two to four of the member's own figures, side by side. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <Stack row gap={0} align="stretch">
      {figures.map(({ label, value, icon, accent }, index) => (
        <Stack
          key={label}
          grow
          gap="xs"
          align="center"
          accessible
          style={index > 0 && { borderLeftWidth: 1, borderColor: colors.hairline }}
        >
          {icon && <IconTile icon={icon} accent={accent} />}
          <Text variant="section" centred maxFontSizeMultiplier={1.3}>
            {value ?? '–'}
          </Text>
          <Text variant="badge" tone="secondary" centred maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
