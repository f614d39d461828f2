import type { accountApi } from '@gym/domain/contracts/account';
import type { Handler } from '../middleware/handler';
import { updateAccount } from '../services/accounts';
import { renameCreator } from '../services/authoring';
import { linkMembership } from '../services/membershipLink';
import { setPassword } from '../services/passwords';
import { redeemCode } from '../services/signInCodes';
import { rereadAccount } from '../services/signIns';

type Api = typeof accountApi;

export const showAccount: Handler<Api, 'GET /me'> = ({ user }) => rereadAccount(user.id);

export const editProfile: Handler<Api, 'PATCH /me'> = async ({ user, body }) => {
  const newsTurnedOn = body.notifyNews && !user.notifyNews;
  const edited = await updateAccount(
    user.id,
    newsTurnedOn ? { ...body, newsSince: new Date() } : body,
  );
  if (body.displayName) await renameCreator(edited);
  return edited;
};

export const changePassword: Handler<Api, 'PUT /me/password'> = async ({
  user,
  signInId,
  body,
}) => {
  await redeemCode(user.email, body.code);
  return setPassword(user.id, body.password, signInId);
};

export const link: Handler<Api, 'POST /membership/link'> = ({ user, body }) =>
  linkMembership(user.id, body);
