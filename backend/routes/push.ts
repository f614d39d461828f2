import { pushApi } from '@gym/domain/contracts/push';
import { collectMissed, registerDevice } from '../controllers/push';
import { signedIn } from '../middleware/guards';
import { routeTable } from './routeTable';

export const pushRoutes = routeTable(pushApi, {
  'PUT /me/push-token': [signedIn, registerDevice],
  'POST /me/pushes/collect': [signedIn, collectMissed],
});
