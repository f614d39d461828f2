import { pipeline } from 'node:stream/promises';
import type { privacyApi } from '@gym/domain/contracts/privacy';
import { type Handler, STREAMED } from '../middleware/handler';
import { deleteAccount } from '../services/accountDeletion';
import { accountExport } from '../services/accountExport';

type Api = typeof privacyApi;

export const exportData: Handler<Api, 'GET /me/export'> = async ({ user, now, res }) => {
  await pipeline(accountExport(user, now), res.type('json'));
  return STREAMED;
};

export const removeAccount: Handler<Api, 'DELETE /me'> = ({ user }) => deleteAccount(user.id);
