import { APP_NAME, database } from '../config/database';
import { log } from '../utils/log';
import { onStop } from '../utils/shutdown';

const LOOK_EVERY_MS = 1000;
/** A living process pauses a transaction for milliseconds. If it does lose one, it runs it again. */
const ABANDONED_AFTER_MS = 3000;

/** When each waiting transaction was first seen. Any further step gives it another key. */
let idleSince = new Map<string, number>();

async function abortAbandoned(): Promise<void> {
  const admin = database().client.db('admin');
  const waiting = { appName: APP_NAME, active: false, transaction: { $exists: true } };
  // Without `allUsers`, this lists only the sessions of the API's own database user.
  const sessions = await admin.aggregate([{ $currentOp: {} }, { $match: waiting }]).toArray();
  const now = performance.now();
  const idle = sessions.map(({ lsid: { id }, transaction }) => {
    const key = [id, transaction.parameters.txnNumber, transaction.timeActiveMicros].join();
    return { id, key, since: idleSince.get(key) ?? now };
  });
  idleSince = new Map(idle.map(({ key, since }) => [key, since]));
  const abandoned = idle.filter(({ since }) => now - since >= ABANDONED_AFTER_MS);
  if (abandoned.length === 0) return;
  await admin.command({ killSessions: abandoned.map(({ id }) => ({ id })) });
  log.warn({ count: abandoned.length }, 'Aborted abandoned transactions');
}

/**
 * MongoDB keeps a killed process's transactions open for a minute, and with them the locks on a
 * class, a program or a member. The processes that are left free them sooner.
 */
export function sweepAbandonedTransactions(): void {
  let sweep: Promise<void> | undefined;
  const timer = setInterval(() => {
    sweep ??= abortAbandoned()
      .catch((err: unknown) => log.debug({ err }, 'Could not look for abandoned transactions'))
      .finally(() => (sweep = undefined));
  }, LOOK_EVERY_MS);
  onStop(() => clearInterval(timer));
}
