import os from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { MongoBinary, MongoInstance } from 'mongodb-memory-server-core';
import { mongo } from 'mongoose';
import { findMongod, MONGO_VERSION } from './mongoBinary';
import { LOOPBACK } from './ports';

export interface Database {
  uri: string;
  stop(): Promise<void>;
}

/** How these scripts' own connections show among MongoDB's clients. */
export const ADMIN_APP_NAME = 'gym-club-scripts';

const REPLICA_SET = 'gym';
const START_TIMEOUT_MS = 60_000;
const SMALL_FOOTPRINT = [
  '--wiredTigerCacheSizeGB=0.25',
  '--oplogSize=128',
  '--setParameter=diagnosticDataCollectionEnabled=false',
  '--setParameter=shutdownTimeoutMillisForSignaledShutdown=0',
  ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
];

export const uriAt = (port: number): string =>
  `mongodb://${LOOPBACK}:${port}/gym-club?replicaSet=${REPLICA_SET}`;

/** The path of a MongoDB 8.0 server, which is installed first if need be. */
export async function provideMongod(): Promise<string> {
  try {
    return (await findMongod()) ?? (await MongoBinary.getPath({ version: MONGO_VERSION }));
  } catch (cause) {
    throw new Error(
      'MongoDB could not be downloaded. Check the connection, put micromamba on the PATH, ' +
        'or set MONGOMS_SYSTEM_BINARY to a mongod 8.0.',
      { cause },
    );
  }
}

export async function asAdmin<T>(port: number, act: (admin: mongo.Db) => Promise<T>): Promise<T> {
  const client = new mongo.MongoClient(`mongodb://${LOOPBACK}:${port}`, {
    appName: ADMIN_APP_NAME,
    directConnection: true,
    // The driver would load this with import(), which Jest does not allow.
    runtimeAdapters: { os },
    serverSelectionTimeoutMS: 2000,
  });
  try {
    return await act(client.db('admin'));
  } finally {
    await client.close();
  }
}

/** A data folder remembers its replica set's address, so a new port is written into it. */
async function becomePrimary(admin: mongo.Db, port: number): Promise<void> {
  const host = `${LOOPBACK}:${port}`;
  const config = { _id: REPLICA_SET, version: 1, members: [{ _id: 0, host }] };
  const stored = await admin.client
    .db('local')
    .collection('system.replset')
    .findOne({}, { readPreference: 'nearest' });
  let change: mongo.Document | undefined;
  if (!stored) change = { replSetInitiate: config };
  else if (stored.members[0].host !== host) change = { replSetReconfig: config, force: true };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await admin.command({ hello: 1 })).isWritablePrimary) {
    if (Date.now() > deadline) throw new Error('MongoDB started, but never took writes.');
    // MongoDB refuses a change while it is still loading the stored configuration.
    if (change && (await admin.command(change).catch(() => false))) change = undefined;
    await sleep(50);
  }
}

/** Runs a one-node replica set (transactions need one) on loopback, until it takes writes. */
export async function launchMongod(dbPath: string, port: number): Promise<MongoInstance> {
  process.env.MONGOMS_SYSTEM_BINARY_VERSION_CHECK = 'false';
  const mongod = await MongoInstance.create({
    binary: { systemBinary: await provideMongod() },
    instance: {
      dbPath,
      port,
      ip: LOOPBACK,
      replSet: REPLICA_SET,
      args: SMALL_FOOTPRINT,
      launchTimeout: START_TIMEOUT_MS,
    },
    // Out of Ctrl-C's reach, so that the server can finish its writes first.
    spawn: { detached: true, windowsHide: true },
  });
  try {
    await asAdmin(port, (admin) => becomePrimary(admin, port));
  } catch (error) {
    await mongod.stop();
    throw error;
  }
  return mongod;
}
