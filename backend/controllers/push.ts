import type { pushApi } from '@gym/domain/contracts/push';
import type { Handler } from '../middleware/handler';
import { collectPushes, registerPushToken } from '../services/pushes';

type Api = typeof pushApi;

export const registerDevice: Handler<Api, 'PUT /me/push-token'> = ({ signInId, body }) =>
  registerPushToken(signInId, body.token);

export const collectMissed: Handler<Api, 'POST /me/pushes/collect'> = async ({ user }) => ({
  items: await collectPushes(user),
});
