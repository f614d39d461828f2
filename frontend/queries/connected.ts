import { onlineManager } from '@tanstack/react-query';
import { NoAnswer } from '@/utils/errors';

/** Fails a write at once when the phone is known to be offline, rather than after a time-out. */
export function requireConnection(): void {
  if (!onlineManager.isOnline()) throw new NoAnswer('offline');
}
