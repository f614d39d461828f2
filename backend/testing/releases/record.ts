// Writes this release's fixture: npx tsx backend/testing/releases/record.ts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { mongo } from 'mongoose';
import { version } from '../../../package.json';
import { bundleApi } from '../../../scripts/support/bundle';
import { withCleanUp } from '../../../scripts/support/lifetime';
import { connectDatabase, database, disconnectDatabase } from '../../config/database';
import { startThrowAwayDatabase } from '../../scripts/throwAwayDatabase';
import { startApiProcess } from '../apiProcess';
import { useEverything } from './useEverything';

/** A server answers with its own time here. */
const withoutServerTime = (key: string, value: unknown) => (key === 'asOf' ? undefined : value);

async function dump() {
  const collections = await database().collections();
  const dumps = collections.map(async (collection) => ({
    name: collection.collectionName,
    indexes: await collection.indexes(),
    rows: await collection.find().toArray(),
  }));
  return (await Promise.all(dumps)).sort((a, b) => a.name.localeCompare(b.name));
}

void withCleanUp(async (stopLater) => {
  await bundleApi();
  const { uri, stop } = await startThrowAwayDatabase();
  stopLater(stop);
  const server = await startApiProcess({ MONGO_URI: uri });
  stopLater(server.stop);
  await connectDatabase(uri);
  stopLater(disconnectDatabase);

  // The demo club goes. Built-in programs are left out, since every start loads them.
  const builtInIds = new Set();
  for (const { name, rows } of await dump()) {
    if (name.startsWith('program')) rows.forEach(({ _id }) => builtInIds.add(_id));
    else if (name !== 'schemaversions') await database().collection(name).deleteMany();
  }
  const used = await useEverything(server.url);
  const collections = (await dump()).map((collection) => ({
    ...collection,
    rows: collection.rows.filter(({ _id }) => !builtInIds.has(_id)),
  }));

  const fixture = mongo.BSON.EJSON.serialize({ recordedAt: new Date(), ...used, collections });
  // A release's fixture is never written twice.
  await writeFile(join(__dirname, `${version}.json`), JSON.stringify(fixture, withoutServerTime), {
    flag: 'wx',
  });
});
