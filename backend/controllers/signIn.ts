import type { accountApi } from '@gym/domain/contracts/account';
import type { Handler, PublicHandler } from '../middleware/handler';
import { findOrCreateAccount } from '../services/accounts';
import { checkPassword } from '../services/passwords';
import { allowance } from '../services/rateLimits';
import { redeemCode, sendCode } from '../services/signInCodes';
import { revokeSignIn, startSignIn } from '../services/signIns';

type Api = typeof accountApi;

/** Wide, because a club's Wi-Fi puts everyone behind one address. */
const triesByIp = allowance('ip', { tries: 2000, minutes: 15 });

export const requestCode: PublicHandler<Api, 'POST /auth/otp/request'> = async ({ body, req }) => {
  await triesByIp.spend(String(req.ip));
  await sendCode(body.email);
};

export const signInWithCode: PublicHandler<Api, 'POST /auth/otp/verify'> = async ({
  body,
  req,
}) => {
  await triesByIp.spend(String(req.ip));
  await redeemCode(body.email, body.code);
  const { user, created } = await findOrCreateAccount(body.email);
  return { token: await startSignIn(user.id), user, firstSignIn: created };
};

export const signInWithPassword: PublicHandler<Api, 'POST /auth/login'> = async ({ body, req }) => {
  await triesByIp.spend(String(req.ip));
  const user = await checkPassword(body.email, body.password);
  return { token: await startSignIn(user.id), user, firstSignIn: false };
};

export const signOut: Handler<Api, 'POST /auth/logout'> = ({ signInId }) => revokeSignIn(signInId);
