import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
import { colors, fonts } from './theme';

/** Laid over Paper's default theme: importing its dark one would bundle the whole library. */
export const paperOverrides = {
  dark: true,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, letterSpacing: 0 } }),
  colors: {
    primary: colors.primary,
    onPrimary: colors.onAccent,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outlineVariant: colors.outline,
    error: colors.danger,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
  },
};
