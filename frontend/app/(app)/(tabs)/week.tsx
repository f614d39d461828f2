import { loadLater } from '@/components/shell/loadLater';

// Dragging needs reanimated and gesture-handler, which no other screen should wait for.
export default loadLater(async () => (await import('@/components/week/WeekScreen')).WeekScreen);
