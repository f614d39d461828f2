import os from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose, { type mongo } from 'mongoose';

/** How the API's connections show among MongoDB's clients. */
export const APP_NAME = 'gym-club-api';

const PING_TIMEOUT_MS = 2000;

export async function connectDatabase(uri: string): Promise<void> {
  await mongoose.connect(uri, {
    appName: APP_NAME,
    // An acknowledged write must outlive its primary.
    writeConcern: { w: 'majority' },
    serverSelectionTimeoutMS: 10_000,
    heartbeatFrequencyMS: 2000,
    // The driver would load this with import(), which Jest does not allow.
    runtimeAdapters: { os },
  });
}

export function disconnectDatabase(): Promise<void> {
  return mongoose.disconnect();
}

export function database(): mongo.Db {
  const { db } = mongoose.connection;
  if (!db) throw new Error('The database is not connected');
  return db;
}

/** Creates every imported model's collection and indexes; those that exist are left alone. */
export async function buildIndexes(): Promise<void> {
  await Promise.all(
    Object.values(mongoose.models).map(async (model) => {
      await model.createCollection();
      await model.createIndexes();
    }),
  );
}

let verdict: Promise<boolean> | undefined;

async function ping(): Promise<boolean> {
  const answered = database()
    .command({ ping: 1 })
    .then(
      () => true,
      () => false,
    );
  // The driver's own timeoutMS does not cut a command short while the server is silent.
  return Promise.race([answered, sleep(PING_TIMEOUT_MS, false, { ref: false })]);
}

/** Whether the primary answers within two seconds. Callers who ask meanwhile share one ping. */
export function databaseAnswers(): Promise<boolean> {
  return (verdict ??= ping().finally(() => (verdict = undefined)));
}
