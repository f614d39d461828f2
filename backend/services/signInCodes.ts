import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@gym/domain/contracts/account';
import { settings } from '../config/settings';
import { MailedCode } from '../models/MailedCode';
import { badField } from '../utils/apiError';
import { now } from '../utils/clock';
import { mailSignInCode } from './mail';
import { allowance } from './rateLimits';

const LIFE_MINUTES = 10;
const TRIES = 5;

const codesByAddress = allowance('codes', { tries: 10, minutes: 60 });

// Keyed, because a plain hash of six digits is undone in a blink.
function hashOf(email: string, code: string): string {
  return createHmac('sha256', settings().tokenSecret).update(`code ${email} ${code}`).digest('hex');
}

/** Mails a new code, which replaces any earlier one. */
export async function sendCode(email: string): Promise<void> {
  await codesByAddress.spend(email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await MailedCode.updateOne(
    { _id: email },
    {
      hash: hashOf(email, code),
      triesLeft: TRIES,
      expiresAt: new Date(now().getTime() + LIFE_MINUTES * 60_000),
      storedAt: new Date(),
    },
    { upsert: true },
  );
  await mailSignInCode(email, code, LIFE_MINUTES);
}

/** Uses the code up, or refuses with a 400. */
export async function redeemCode(email: string, code: string): Promise<void> {
  // The try is spent before the comparison, so guesses sent together cannot exceed the limit.
  const mailed = await MailedCode.findOneAndUpdate(
    { _id: email, triesLeft: { $gt: 0 }, expiresAt: { $gt: now() } },
    { $inc: { triesLeft: -1 } },
  ).lean();
  if (!mailed) {
    throw badField('code', 'That code no longer works. Ask for a new one', 'code_expired');
  }
  const { deletedCount } = await MailedCode.deleteOne({ _id: email, hash: hashOf(email, code) });
  if (deletedCount === 0) {
    throw badField('code', 'That code is not right. Check the latest e-mail', 'wrong_code');
  }
}
