import { randomUUID } from 'node:crypto';
import os from 'node:os';
import { mongo } from 'mongoose';

export async function withDatabase<Result>(uri: string, act: (db: mongo.Db) => Promise<Result>) {
  const client = new mongo.MongoClient(uri, { runtimeAdapters: { os } });
  return act(client.db()).finally(() => client.close());
}

/** The address of a new, empty database on the run's MongoDB. */
export function emptyDatabase() {
  const uri = new URL(process.env.TEST_TEMPLATE_URI!);
  uri.pathname = `test-${randomUUID()}`;
  return uri.href;
}

/** A new database as a first start leaves it. MongoDB copies it much faster than a server fills it. */
export async function seededDatabase() {
  const uri = emptyDatabase();
  const db = new URL(uri).pathname.slice(1);
  await withDatabase(process.env.TEST_TEMPLATE_URI!, async (template) => {
    const copies = (await template.collections()).map((collection) =>
      collection.aggregate([{ $out: { db, coll: collection.collectionName } }]).toArray(),
    );
    await Promise.all(copies);
  });
  return uri;
}

export const dropDatabase = (uri: string) => withDatabase(uri, (db) => db.dropDatabase());
