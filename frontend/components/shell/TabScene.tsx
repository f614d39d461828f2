import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** In a browser a covered tab would still take keyboard focus. Hidden like this, it keeps its scroll. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, covered && { visibility: 'hidden' }]}>{children}</View>;
}
