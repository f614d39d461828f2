import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import os from 'node:os';
import { join } from 'node:path';
import { mongo } from 'mongoose';
import { runningDatabaseUri, startLastingDatabase } from './lastingDatabase';
import { launchMongod, uriAt } from './mongod';
import { freePort, LOOPBACK } from './ports';

jest.setTimeout(90_000);

let folder;
let stops;

beforeEach(async () => {
  folder = await mkdtemp(join(os.tmpdir(), 'gym-club-data-'));
  stops = [];
});

afterEach(async () => {
  for (const stop of stops.reverse()) await stop();
  await rm(folder, { recursive: true });
});

async function withSets(uri, act) {
  const client = new mongo.MongoClient(uri, { runtimeAdapters: { os } });
  return act(client.db().collection('sets')).finally(() => client.close());
}

const logSet = (uri) => withSets(uri, (sets) => sets.insertOne({ reps: 8 }));
const countSets = (uri) => withSets(uri, (sets) => sets.countDocuments());

async function start() {
  const database = await startLastingDatabase(folder);
  stops.push(database.stop);
  return database;
}

/** What a killed server leaves behind: a mongod with one logged set and nobody connected. */
async function leaveOrphan() {
  const port = await freePort();
  await mkdir(join(folder, 'mongodb'));
  const mongod = await launchMongod(join(folder, 'mongodb'), port);
  stops.push(() => mongod.stop());
  await writeFile(join(folder, 'mongodb.port'), String(port));
  await logSet(uriAt(port));
  return { port, process: mongod.mongodProcess! };
}

test('a set survives a mongod left running by a killed server', async () => {
  await leaveOrphan();

  expect(await countSets((await start()).uri)).toBe(1);
});

test('a set survives kill -9 of the database, even when another program then takes its port', async () => {
  const orphan = await leaveOrphan();
  orphan.process.kill('SIGKILL');
  await once(orphan.process, 'close');
  const squatter = createServer((visitor) => visitor.destroy()).listen(orphan.port, LOOPBACK);
  stops.push(() => squatter.close());
  expect(await runningDatabaseUri(folder)).toBeUndefined();

  const { uri } = await start();
  await logSet(uri);

  expect(uri).not.toBe(uriAt(orphan.port));
  expect(await countSets(uri)).toBe(2);
  expect(await runningDatabaseUri(folder)).toBe(uri);
});

test('a database in use is not taken by a second start, and comes back if it is killed', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { uri } = await start();
  await withSets(uri, async (sets) => {
    await sets.insertOne({ reps: 8 });
    await expect(startLastingDatabase(folder)).rejects.toThrow('Another server is using the data');
  });

  process.kill(Number(await readFile(join(folder, 'mongodb/mongod.lock'), 'utf8')), 'SIGKILL');

  expect(await countSets(uri)).toBe(1);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('Starting it again'));
});
