import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { MongoInstance } from 'mongodb-memory-server-core';
import { ADMIN_APP_NAME, asAdmin, launchMongod, uriAt, type Database } from './mongod';
import { freePort, tryPort } from './ports';

const UNLOCK_TIMEOUT_MS = 30_000;

const filesIn = (folder: string): string => join(folder, 'mongodb');
const portFileIn = (folder: string): string => join(folder, 'mongodb.port');

async function rememberedPort(folder: string): Promise<number> {
  return Number(await readFile(portFileIn(folder), 'utf8').catch(() => '')) || 0;
}

/** The remembered port, if the mongod that answers there is the one for this folder. */
async function runningPort(folder: string): Promise<number | undefined> {
  const port = await rememberedPort(folder);
  // MongoDB empties its lock file when it stops cleanly.
  const lock = await readFile(join(filesIn(folder), 'mongod.lock'), 'utf8').catch(() => '');
  if (!port || !lock || (await tryPort(port).catch(() => false))) return undefined;
  const options = await asAdmin(port, (admin) => admin.command({ getCmdLineOpts: 1 })).catch(
    () => undefined,
  );
  return options?.parsed?.storage?.dbPath === filesIn(folder) ? port : undefined;
}

export async function runningDatabaseUri(folder: string): Promise<string | undefined> {
  const port = await runningPort(folder);
  return port ? uriAt(port) : undefined;
}

/** Stops a mongod that outlived a killed server. One that still has clients is no orphan. */
async function stopOrphan(folder: string): Promise<void> {
  const port = await runningPort(folder);
  if (!port) return;
  const otherClients = [
    { $currentOp: { allUsers: true, idleConnections: true } },
    { $match: { 'clientMetadata.driver.name': /^nodejs/, appName: { $ne: ADMIN_APP_NAME } } },
  ];
  const inUse = await asAdmin(port, (admin) => admin.aggregate(otherClients).hasNext()).catch(
    () => false,
  );
  if (inUse) throw new Error(`Another server is using the data in ${folder}. Stop it first.`);
  // The command succeeds by dropping the connection.
  await asAdmin(port, (admin) => admin.command({ shutdown: 1, force: true })).catch(() => {});
}

/** A mongod that is on its way out holds the folder's lock for a moment longer. */
async function launchOnceUnlocked(folder: string): Promise<MongoInstance> {
  const deadline = Date.now() + UNLOCK_TIMEOUT_MS;
  for (;;) {
    const port = await tryPort(await rememberedPort(folder)).catch(freePort);
    try {
      const mongod = await launchMongod(filesIn(folder), port);
      await writeFile(portFileIn(folder), String(port));
      return mongod;
    } catch (error) {
      if (!String(error).includes('DBPathInUse')) throw error;
      if (Date.now() > deadline) {
        const lockFile = join(filesIn(folder), 'mongod.lock');
        throw new Error(`Another mongod holds the data. Stop the process named in ${lockFile}.`);
      }
      await sleep(250);
    }
  }
}

/** A database kept in `folder`. It recovers after a kill, and restarts if it dies while in use. */
export async function startLastingDatabase(folder: string): Promise<Database> {
  await mkdir(filesIn(folder), { recursive: true, mode: 0o700 });
  await stopOrphan(folder);
  let current = launchOnceUnlocked(folder);
  await current;
  const port = await rememberedPort(folder);
  let stopping = false;

  const restartOnDeath = (mongod: MongoInstance): void => {
    mongod.mongodProcess?.once('exit', () => {
      if (stopping) return;
      console.warn('MongoDB stopped unexpectedly. Starting it again…');
      current = launchMongod(filesIn(folder), port);
      current.then(restartOnDeath, (error) => {
        console.error(`MongoDB did not come back. Press Ctrl-C and start again.\n${error}`);
      });
    });
  };
  restartOnDeath(await current);

  return {
    uri: uriAt(port),
    async stop() {
      stopping = true;
      const mongod = await current.catch(() => undefined);
      await mongod?.stop();
    },
  };
}
