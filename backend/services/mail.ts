import { createTransport } from 'nodemailer';
import { settings } from '../config/settings';
import { unavailable } from '../utils/apiError';
import { log } from '../utils/log';
import { standInMail } from './standInSwitches';

/** A silent mail server must fail before the app's 15 seconds are up. */
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export async function mailSignInCode(to: string, code: string, minutes: number): Promise<void> {
  const { mode, smtpUrl, mailFrom } = settings();
  if (mode === 'stand-in') standInMail.set(to, code);
  if (!smtpUrl) {
    if (mode === 'local') console.log(`\nSign-in code for ${to}: ${code}\n`);
    return;
  }
  try {
    await createTransport({ url: smtpUrl, ...TIMEOUTS }).sendMail({
      from: mailFrom,
      to,
      subject: `${code} is your Gym Club Workout code`,
      text:
        `Your code is ${code}. It works once, for the next ${minutes} minutes.\n\n` +
        'If you did not ask for it, ignore this message and share the code with nobody.\n',
    });
  } catch (err) {
    log.error({ err }, 'Could not send a sign-in code');
    throw unavailable('We could not send the e-mail. Check the address and try again');
  }
}
