import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildIndexes } from '../config/database';
import { StartUpLease } from '../models/Bookkeeping';
import { isDuplicateKey } from '../utils/databaseErrors';
import { log } from '../utils/log';
import { migrate } from './migrations';

/** How long a process that was killed while starting can keep the others waiting. */
const LEASE_MS = 20_000;
const RETRY_MS = 100;

const _id = 'start-up';
const leaseEnd = (): Date => new Date(Date.now() + LEASE_MS);

async function takeLease(holder: string): Promise<boolean> {
  try {
    const lapsed = { _id, expiresAt: { $lt: new Date() } };
    await StartUpLease.updateOne(lapsed, { holder, expiresAt: leaseEnd() }, { upsert: true });
    return true;
  } catch (error) {
    if (isDuplicateKey(error)) return false;
    throw error;
  }
}

/** Migrates, builds indexes and runs the steps in order, in one process at a time. */
export async function prepareDatabase(steps: (() => Promise<unknown>)[] = []): Promise<void> {
  const holder = randomUUID();
  while (!(await takeLease(holder))) await sleep(RETRY_MS);
  const renewal = setInterval(() => {
    StartUpLease.updateOne({ _id, holder }, { expiresAt: leaseEnd() }).catch((err: unknown) =>
      log.warn({ err }, 'Could not renew the start-up lease'),
    );
  }, LEASE_MS / 10);
  try {
    await migrate();
    await buildIndexes();
    for (const step of steps) await step();
  } finally {
    clearInterval(renewal);
    await StartUpLease.deleteOne({ _id, holder });
  }
}
