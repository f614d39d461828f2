import { createHmac } from 'node:crypto';
import type { IceServer } from '@gym/domain/contracts/liveCalls';
import { settings } from '../config/settings';

/** Outlasts the longest session, with its early joining and its overrun. */
const CREDENTIAL_LIFE_SEC = 3 * 3600;

/** The owner's relay servers, with a passing credential in coturn's `use-auth-secret` form. */
export function iceServersFor(userId: string): IceServer[] {
  const { iceUrls: urls, turnSecret } = settings();
  if (urls.length === 0) return [];
  if (!turnSecret) return [{ urls }];
  const username = `${Math.floor(Date.now() / 1000) + CREDENTIAL_LIFE_SEC}:${userId}`;
  const credential = createHmac('sha1', turnSecret).update(username).digest('base64');
  return [{ urls, username, credential }];
}
