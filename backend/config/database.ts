import os from 'node:os';
import mongoose, { type mongo } from 'mongoose';

const PING_TIMEOUT_MS = 2000;

export async function connectDatabase(uri: string): Promise<void> {
  await mongoose.connect(uri, {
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

let ping: Promise<boolean> | undefined;

/** Whether the primary answers within two seconds. Callers who ask meanwhile share one ping. */
export function databaseAnswers(): Promise<boolean> {
  ping ??= database()
    .command({ ping: 1 }, { timeoutMS: PING_TIMEOUT_MS })
    .then(
      () => true,
      () => false,
    )
    .finally(() => (ping = undefined));
  return ping;
}
