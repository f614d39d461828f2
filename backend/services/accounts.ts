import { randomInt, randomUUID } from 'node:crypto';
import type { User as Account } from '@gym/domain/contracts/account';
import { toAccount, User, type UserRow } from '../models/User';
import { now } from '../utils/clock';
import { isDuplicateKey } from '../utils/databaseErrors';
import { rereadAccount } from './signIns';
import { inMemberTransaction } from './transactions';

/** No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V: the code is read aloud and typed by hand. */
const REFERRAL_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

function newReferralCode(): string {
  const pick = (): string => REFERRAL_ALPHABET.charAt(randomInt(REFERRAL_ALPHABET.length));
  return Array.from({ length: 8 }, pick).join('');
}

/** `sam.taylor92+gym@example.com` is greeted as "Sam Taylor" until they choose a name. */
function nameFrom(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[a-z]+/g) ?? ['member'];
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return name.slice(0, 60).trim();
}

export async function findOrCreateAccount(
  email: string,
): Promise<{ user: Account; created: boolean }> {
  const existing = await User.findOne({ email }).lean();
  if (existing) return { user: toAccount(existing), created: false };
  try {
    const row = await User.create({
      email,
      authId: randomUUID(),
      displayName: nameFrom(email),
      referralCode: newReferralCode(),
      createdAt: now(),
    });
    return { user: toAccount(row.toObject()), created: true };
  } catch (error) {
    // Either the address was taken a moment ago, or the referral code needs drawing again.
    if (isDuplicateKey(error)) return findOrCreateAccount(email);
    throw error;
  }
}

export async function updateAccount(userId: string, changes: Partial<UserRow>): Promise<Account> {
  await inMemberTransaction(userId, (session) =>
    User.updateOne({ _id: userId }, { $set: changes }, { session }),
  );
  return rereadAccount(userId);
}

/** Looks the accounts up in one read, and gives a function from an id to its name. */
export async function namesOf(
  userIds: (string | null)[],
): Promise<(userId: string | null) => string | null> {
  const ids = userIds.filter((id) => id !== null);
  const rows = await User.find({ _id: { $in: ids } }, 'displayName').lean();
  const names = new Map<string | null, string>(rows.map((row) => [row._id, row.displayName]));
  return (userId) => names.get(userId) ?? null;
}
