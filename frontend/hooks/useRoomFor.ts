import { useWindowDimensions } from 'react-native';

/** Whether a layout that needs this many points at the normal text size fits across the screen. */
export function useRoomFor(points: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= points * fontScale;
}
