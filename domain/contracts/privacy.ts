import { z } from 'zod';
import { User } from './account';
import { Instant } from './common';
import type { Api } from './endpoint';

/** Beside the account stands one list for each kind of record. */
export const AccountExport = z
  .object({ exportedAt: Instant, account: User })
  .catchall(z.array(z.unknown()));

export const privacyApi = {
  'GET /me/export': { summary: 'Everything stored about you', response: AccountExport },
  'DELETE /me': { summary: 'Delete your account' },
} satisfies Api;
