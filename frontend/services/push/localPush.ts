import type { Push } from '@gym/domain/contracts/push';
import { onThisDevice, type PushService } from './PushService';

const handlers = new Set<(push: Push) => void>();

/** The version that needs no server: development builds fire it from a button in Settings. */
export const localPush: PushService & { fire(newsId: string): void } = {
  ...onThisDevice,
  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  fire(id) {
    const push: Push = {
      id: 'scripted',
      title: 'Test notification',
      body: 'Opens the latest news',
      payload: { type: 'news', id },
    };
    handlers.forEach((handler) => handler(push));
  },
};
