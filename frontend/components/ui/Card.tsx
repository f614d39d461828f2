import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Stack } from './Stack';

export function Card({ style, ...props }: ComponentProps<typeof Stack>): ReactNode {
  return <Stack {...props} style={[surfaces.card, style]} />;
}

/** For a `Tappable` that should look like a card or a row. */
export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.gutter,
  },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.row,
    padding: space.md,
  },
});
