import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { FontDisplay, useFonts } from 'expo-font';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { watchConnection } from '@/services/connection';
import { keepAppOffline } from '@/services/offlineShell';
import { restoreAccount, useAccount } from '@/stores/account';

const FONT_FILES = {
  InterMedium: { uri: Inter_500Medium, display: FontDisplay.SWAP },
  InterBold: { uri: Inter_700Bold, display: FontDisplay.SWAP },
  InterHeavy: { uri: Inter_800ExtraBold, display: FontDisplay.SWAP },
};

/** True once the first screen can draw. Nothing here waits for the network. */
export function useStartUp(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const restored = useAccount((state) => state.restored);
  useEffect(() => {
    watchConnection();
    void restoreAccount();
    keepAppOffline();
  }, []);
  return restored && (fontsLoaded || fontError !== null || Platform.OS === 'web');
}
