import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** A browser reports no keyboard, but its window may shrink below this. */
const SHORT_HEIGHT = 440;

/** How much height a screen has to spend, at the member's text size. */
export function useRoom(): 'typing' | 'short' | 'tall' {
  const { height, fontScale } = useWindowDimensions();
  const [keyboardOpen, setKeyboardOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  if (keyboardOpen || height < SHORT_HEIGHT) return 'typing';
  return height / fontScale < SHORT_HEIGHT ? 'short' : 'tall';
}
