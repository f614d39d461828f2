import type { User as Account } from '@gym/domain/contracts/account';
import { LRUCache } from 'lru-cache';
import { SignIn } from '../models/SignIn';
import { toAccount, User } from '../models/User';
import { notSignedIn } from '../utils/apiError';
import { RowCache } from '../utils/RowCache';
import { type Claims, readToken, signToken, TOKEN_LIFE_MS } from './tokens';
import { watchCollection } from './watchCollection';

const CACHED_SIGN_INS = 20_000;
const RENEW_AFTER_MS = 24 * 3600 * 1000;

export interface Caller {
  user: Account;
  signInId: string;
  /** A fresh token, when the one that was shown is over a day old. */
  renewedToken?: string;
}

const verifiedTokens = new LRUCache<string, Claims & { renewedToken?: string }>({
  max: CACHED_SIGN_INS,
});

const liveSignIns = new RowCache(CACHED_SIGN_INS, async (_id) => {
  if (!(await SignIn.exists({ _id }))) throw notSignedIn();
});

const accounts = new RowCache(CACHED_SIGN_INS, async (userId) => {
  const row = await User.findById(userId).lean();
  if (!row) throw notSignedIn();
  return toAccount(row);
});

/** Starts a sign-in on one device and gives its token. */
export async function startSignIn(userId: string): Promise<string> {
  const issuedAtMs = Date.now();
  const { _id } = await SignIn.create({ userId, expiresAt: new Date(issuedAtMs + TOKEN_LIFE_MS) });
  return signToken({ userId, signInId: _id, issuedAtMs });
}

async function renew(claims: Claims): Promise<string> {
  const issuedAtMs = Date.now();
  const expiresAt = new Date(issuedAtMs + TOKEN_LIFE_MS);
  await SignIn.updateOne({ _id: claims.signInId }, { expiresAt });
  return signToken({ ...claims, issuedAtMs });
}

/** Who holds this token, or a 401. After its first use it needs no database read. */
export async function authenticate(token: string): Promise<Caller> {
  let claims = verifiedTokens.get(token);
  if (!claims) {
    claims = readToken(token);
    if (!claims) throw notSignedIn();
    verifiedTokens.set(token, claims);
  }
  const ageMs = Date.now() - claims.issuedAtMs;
  if (ageMs >= TOKEN_LIFE_MS) throw notSignedIn();

  const { userId, signInId } = claims;
  const [user] = await Promise.all([accounts.get(userId), liveSignIns.get(signInId)]);
  if (ageMs > RENEW_AFTER_MS) claims.renewedToken ??= await renew(claims);
  return { user, signInId, renewedToken: claims.renewedToken };
}

/** Call after committing a change to a user. Other processes hear of it a moment later. */
export function forgetAccount(userId: string): void {
  accounts.forget(userId);
}

/** The account as the database has it now. */
export function rereadAccount(userId: string): Promise<Account> {
  forgetAccount(userId);
  return accounts.get(userId);
}

export async function revokeSignIn(signInId: string): Promise<void> {
  await SignIn.deleteOne({ _id: signInId });
  liveSignIns.forget(signInId);
}

/** Signs the account out everywhere, except on the device to keep. */
export async function revokeSignIns(userId: string, keptSignInId?: string): Promise<void> {
  const signInIds = await SignIn.distinct('_id', { userId });
  await Promise.all(signInIds.filter((id) => id !== keptSignInId).map(revokeSignIn));
}

/** Keeps the caches true to what other processes and the operator command write. */
export async function watchSignIns(): Promise<void> {
  await watchCollection(SignIn, {
    match: { operationType: { $nin: ['insert', 'update'] } },
    onChange: (signInId) => liveSignIns.forget(signInId),
    onGap: () => liveSignIns.clear(),
  });
  await watchCollection(User, {
    match: {
      operationType: { $ne: 'insert' },
      'updateDescription.updatedFields.lockCount': { $exists: false },
    },
    onChange: forgetAccount,
    onGap: () => accounts.clear(),
  });
}
