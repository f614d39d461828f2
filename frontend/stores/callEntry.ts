import { router } from 'expo-router';
import { create } from 'zustand';

/** The session whose Join was tapped. A link or a reload alone must never turn a camera on. */
export const useCallEntry = create<{ sessionId?: string }>(() => ({}));

export function enterCall(sessionId: string): void {
  useCallEntry.setState({ sessionId });
  router.navigate(`/live/${sessionId}`);
}
