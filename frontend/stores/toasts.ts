import { create } from 'zustand';
import { messageOf } from '@/utils/errors';

export interface Toast {
  message: string;
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ current?: Toast }>(() => ({}));

export function toast(current: Toast): void {
  useToast.setState({ current });
}

export function toastError(error: unknown): void {
  toast({ message: messageOf(error), kind: 'error' });
}

export function dismissToast(): void {
  useToast.setState({ current: undefined });
}
