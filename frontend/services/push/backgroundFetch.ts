import { pushApi } from '@gym/domain/contracts/push';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { callerFor } from '../api';
import { notifications } from '../notifications';
import { tokenStore } from '../tokenStore';
import { showInSystem } from './PushService';

const TASK = 'collect-pushes';

defineTask(TASK, async () => {
  const token = await tokenStore.read();
  // With no way to show them, pushes wait for the app to open.
  if (token && (await notifications.allowed())) {
    const { items } = await callerFor(pushApi)('POST /me/pushes/collect', { token });
    await Promise.all(items.map(showInSystem));
  }
  return BackgroundTaskResult.Success;
});

/** The system decides when it runs: every 15 minutes at best. */
export function scheduleBackgroundFetch(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: 15 });
}
