import { type RefObject, useEffect } from 'react';
import { Platform, type ScrollView, TextInput, type View } from 'react-native';
import { space } from '@/constants/theme';
import { useKeyboardOpen } from './useKeyboardOpen';

/**
 * Scrolls the focused field into what the keyboard and a sticky footer leave of the page.
 * `top` is the first view of the scrolling content.
 */
export function useFieldAboveKeyboard(
  scroll: RefObject<ScrollView | null>,
  top: RefObject<View | null>,
  enabled: boolean,
): void {
  const typing = useKeyboardOpen() && enabled;
  useEffect(() => {
    if (!typing) return;
    if (Platform.OS === 'web')
      return void document
        .querySelector('input:focus, textarea:focus')
        ?.scrollIntoView({ block: 'center' });
    top.current?.measureInWindow((_topX, topY) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, y) => {
        scroll.current?.scrollTo({ y: y - topY - space.xl });
      });
    });
  }, [scroll, top, typing]);
}
