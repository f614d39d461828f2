import { accountApi } from '@gym/domain/contracts/account';
import { changePassword, editProfile, link, showAccount } from '../controllers/account';
import { requestCode, signInWithCode, signInWithPassword, signOut } from '../controllers/signIn';
import { anyone, signedIn } from '../middleware/guards';
import { routeTable } from './routeTable';

export const accountRoutes = routeTable(accountApi, {
  'POST /auth/otp/request': [anyone, requestCode],
  'POST /auth/otp/verify': [anyone, signInWithCode],
  'POST /auth/login': [anyone, signInWithPassword],
  'POST /auth/logout': [signedIn, signOut],
  'GET /me': [signedIn, showAccount],
  'PATCH /me': [signedIn, editProfile],
  'PUT /me/password': [signedIn, changePassword],
  'POST /membership/link': [signedIn, link],
});
