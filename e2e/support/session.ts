import type { BrowserContextOptions } from '@playwright/test';
import type { Account } from './api';

/** What the web app has stored after a sign-in. A context starts from it once, not on each load. */
export function signedInStorage(account: Account): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: 'token', value: account.token },
    { name: 'account', value: JSON.stringify(account.user) },
  ];
  return { cookies: [], origins: [{ origin: account.serverUrl, localStorage }] };
}
