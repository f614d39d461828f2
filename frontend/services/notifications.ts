import { isRunningInExpoGo } from 'expo';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface Notice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  data?: Record<string, unknown>;
  /** For a notice whose event the open app already shows. */
  onlyInBackground?: boolean;
}

type Library = typeof ExpoNotifications;

const CHANNEL_ID = 'default';

async function setUp(): Promise<Library | undefined> {
  // Importing the library throws in Android's Expo Go.
  if (Platform.OS === 'android' && isRunningInExpoGo()) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library = require('expo-notifications') as Library;
  library.setNotificationHandler({
    async handleNotification({ request }) {
      const shown = !request.content.data?.onlyInBackground;
      return {
        shouldShowBanner: shown,
        shouldShowList: shown,
        shouldPlaySound: shown,
        shouldSetBadge: false,
      };
    },
  });
  if (Platform.OS === 'android') {
    const importance = library.AndroidImportance.HIGH;
    await library.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Timers and club news',
      importance,
    });
  }
  return library;
}

let question: Promise<{ granted: boolean }> | undefined;
let loading: Promise<Library | undefined> | undefined;
const load = (): Promise<Library | undefined> => (loading ??= setUp());

async function post(
  { id, title, body, data, onlyInBackground }: Notice,
  trigger: (library: Library) => ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  const library = await load();
  await library?.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { ...data, onlyInBackground } },
    trigger: trigger(library),
  });
}

export const notifications = {
  async allowed(): Promise<boolean> {
    return (await (await load())?.getPermissionsAsync())?.granted ?? false;
  },

  /** Shows the system's question where it still allows one, and at most once a launch. */
  async askPermission(): Promise<boolean> {
    const library = await load();
    if (!library) return false;
    // Not `status`: from Android 13 it says "denied" before the member has been asked.
    const { granted, canAskAgain } = await library.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await (question ??= library.requestPermissionsAsync())).granted;
  },

  show: (notice: Notice): Promise<void> =>
    post(notice, () => (Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null)),

  schedule: (notice: Notice, at: number): Promise<void> =>
    post(notice, ({ SchedulableTriggerInputTypes: { DATE } }) => ({
      type: DATE,
      date: at,
      channelId: CHANNEL_ID,
    })),

  /** Withdraws a notice, whether it is still to come or already showing. */
  async cancel(id: string): Promise<void> {
    const library = await load();
    await Promise.all([
      library?.cancelScheduledNotificationAsync(id),
      library?.dismissNotificationAsync(id),
    ]);
  },

  /** Hands over a tapped notice's data, also when the tap is what started the app. */
  onTap(handler: (data: Record<string, unknown>) => void): () => void {
    const listening = load().then((library) => {
      function handle(response: ExpoNotifications.NotificationResponse | null | undefined): void {
        if (!response) return;
        library?.clearLastNotificationResponse();
        handler(response.notification.request.content.data ?? {});
      }
      handle(library?.getLastNotificationResponse());
      return library?.addNotificationResponseReceivedListener(handle);
    });
    return () => void listening.then((subscription) => subscription?.remove());
  },
};
