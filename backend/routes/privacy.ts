import { privacyApi } from '@gym/domain/contracts/privacy';
import { exportData, removeAccount } from '../controllers/privacy';
import { signedIn } from '../middleware/guards';
import { routeTable } from './routeTable';

export const privacyRoutes = routeTable(privacyApi, {
  'GET /me/export': [signedIn, exportData],
  'DELETE /me': [signedIn, removeAccount],
});
