import { create } from 'zustand';
import { messageOf } from '@/utils/errors';

export interface Toast {
  message: string;
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ current?: Toast; queued: Toast[] }>(() => ({ queued: [] }));

export function toast(current: Toast): void {
  useToast.setState({ current });
}

/** For a message that must be seen: it waits its turn instead of replacing the one on screen. */
export function queueToast(next: Toast): void {
  useToast.setState(({ current, queued }) =>
    current ? { queued: [...queued, next] } : { current: next },
  );
}

export function toastError(error: unknown): void {
  toast({ message: messageOf(error), kind: 'error' });
}

export function dismissToast(): void {
  useToast.setState(({ queued: [current, ...queued] }) => ({ current, queued }));
}

export function clearToasts(): void {
  useToast.setState({ current: undefined, queued: [] });
}
