import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** A browser reports no keyboard, but its window may shrink below this. */
const SHORT_HEIGHT = 440;

export function useKeyboardOpen(): boolean {
  const { height } = useWindowDimensions();
  const [keyboardOpen, setKeyboardOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return keyboardOpen || height < SHORT_HEIGHT;
}
