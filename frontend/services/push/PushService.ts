import { PushPayload, type Push } from '@gym/domain/contracts/push';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notifications } from '../notifications';

type Unsubscribe = () => void;

export interface PushService {
  /** Asks for permission, and gives this device's token, or null when it is refused. */
  register(): Promise<string | null>;
  onReceive(handler: (push: Push) => void): Unsubscribe;
  /** A system notification was tapped. */
  onOpen(handler: (payload: PushPayload) => void): Unsubscribe;
}

const TOKEN_KEY = 'push-token';

/** What every version shares: the device's permission, token and notification taps. */
export const onThisDevice: Pick<PushService, 'register' | 'onOpen'> = {
  async register() {
    if (!(await notifications.askPermission())) return null;
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  onOpen: (handler) =>
    notifications.onTap((data) => {
      const payload = PushPayload.safeParse(data);
      if (payload.success) handler(payload.data);
    }),
};

export function showInSystem({ id, title, body, payload }: Push): Promise<void> {
  return notifications.show({ id, title, body, data: payload });
}
