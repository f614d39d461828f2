import type { User as Account } from '@gym/domain/contracts/account';
import bcrypt from 'bcryptjs';
import { toAccount, User } from '../models/User';
import { badField } from '../utils/apiError';
import { updateAccount } from './accounts';
import { allowance } from './rateLimits';
import { revokeSignIns } from './signIns';

const COST = 10;

/** Matches nothing, but takes as long to compare as a real hash, so timing reveals no account. */
const NO_PASSWORD = bcrypt.genSaltSync(COST).padEnd(60, '.');

const guessesByAddress = allowance('passwords', { tries: 10, minutes: 15 });

// Keyboards differ in whether "é" is one character or two.
const canonical = (password: string): string => password.normalize('NFC');

export async function checkPassword(email: string, password: string): Promise<Account> {
  await guessesByAddress.spend(email);
  const row = await User.findOne({ email }).lean();
  const matches = await bcrypt.compare(canonical(password), row?.passwordHash ?? NO_PASSWORD);
  if (!row || !matches) {
    throw badField('password', 'The e-mail address or password is not right', 'wrong_password');
  }
  await guessesByAddress.refund(email);
  return toAccount(row);
}

/** Also signs out every other device, in case the old password had leaked. */
export async function setPassword(
  userId: string,
  password: string,
  keptSignInId: string,
): Promise<Account> {
  const passwordHash = await bcrypt.hash(canonical(password), COST);
  const user = await updateAccount(userId, { passwordHash });
  await revokeSignIns(userId, keptSignInId);
  return user;
}
