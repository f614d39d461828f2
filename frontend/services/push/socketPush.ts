import { Push, PUSH_NAMESPACE } from '@gym/domain/contracts/push';
import { openSocket } from '../socket';
import { onThisDevice, type PushService } from './PushService';

/** Pushes from the app's own backend, for as long as the app is running. */
export function socketPush(token: () => string | undefined): PushService {
  return {
    ...onThisDevice,
    onReceive(handler) {
      const listening = new AbortController();
      // A push whose acknowledgement was lost comes again at the next connection.
      const seen = new Set<string>();
      void openSocket(PUSH_NAMESPACE, () => ({ token: token() }), listening.signal).then((socket) =>
        socket.on('push', (message: unknown, acknowledge: () => void) => {
          const push = Push.safeParse(message).data;
          acknowledge();
          if (!push || seen.has(push.id)) return;
          seen.add(push.id);
          handler(push);
        }),
      );
      return () => listening.abort();
    },
  };
}
