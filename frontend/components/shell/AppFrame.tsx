import { ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';
import { Overlays } from '@/components/ui/Overlays';
import { navigationTheme, paperOverrides } from '@/constants/libraryThemes';
import { colors, size } from '@/constants/theme';

/** The themes, the overlays, and a centred column on wide windows. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const paperTheme = useTheme<MD3Theme>(paperOverrides);
  return (
    <ThemeProvider value={navigationTheme}>
      <PaperThemeProvider theme={paperTheme}>
        <StatusBar style="light" />
        <View style={styles.window}>
          <View style={styles.column}>{children}</View>
          <Overlays />
        </View>
      </PaperThemeProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
