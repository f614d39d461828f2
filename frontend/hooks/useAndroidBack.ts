import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a step to go back to, Android's back button takes it and stays on the screen. */
export function useAndroidBack(stepBack: (() => void) | undefined): void {
  const inFront = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !inFront || !stepBack) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => listener.remove();
  }, [inFront, stepBack]);
}
