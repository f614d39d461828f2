import { pushApi, type PushPayload } from '@gym/domain/contracts/push';
import { callerFor } from '@/services/api';
import { scheduleBackgroundFetch } from '@/services/push/backgroundFetch';
import { socketPush } from '@/services/push/socketPush';
import { useAccount } from '@/stores/account';
import { NEWS } from './news';

const call = callerFor(pushApi);

export const pushService = socketPush(() => useAccount.getState().signIn?.token);

/** The reads that each kind of push makes out of date. */
export const OUTDATED_BY: Record<PushPayload['type'], string[][]> = {
  news: [NEWS],
  classCancelled: [['classes'], ['bookings']],
};

/** False when the member refuses notifications. */
export async function registerDevice(): Promise<boolean> {
  const token = await pushService.register();
  if (token === null) return false;
  await Promise.all([call('PUT /me/push-token', { body: { token } }), scheduleBackgroundFetch()]);
  return true;
}
