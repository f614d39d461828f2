import { mkdtemp, readdir, rm, statfs } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { isAlive } from 'mongodb-memory-server-core/lib/util/utils';
import { launchMongod, uriAt, type Database } from './mongod';
import { freePort } from './ports';

const RAM_FOLDER = '/dev/shm';
// Containers often give the RAM folder 64 MB, less than MongoDB's journal alone.
const ROOM_NEEDED_BYTES = 2 * 1024 ** 3;
const PREFIX = `gym-club-db-${userInfo().uid}-`;

const remove = (folder: string): Promise<void> =>
  rm(folder, { recursive: true, force: true, maxRetries: 3 });

async function fastestFolder(): Promise<string> {
  const ram = await statfs(RAM_FOLDER).catch(() => undefined);
  return ram && ram.bavail * ram.bsize >= ROOM_NEEDED_BYTES ? RAM_FOLDER : tmpdir();
}

/** A killed run cannot tidy up, and its folder would hold memory until the next reboot. */
async function removeAbandoned(parent: string): Promise<void> {
  const abandoned = (await readdir(parent)).filter(
    (name) => name.startsWith(PREFIX) && !isAlive(parseInt(name.slice(PREFIX.length), 10)),
  );
  await Promise.all(abandoned.map((name) => remove(join(parent, name))));
}

/** An empty database that is deleted when it stops. */
export async function startThrowAwayDatabase(): Promise<Database> {
  const parent = await fastestFolder();
  await removeAbandoned(parent);
  const folder = await mkdtemp(join(parent, `${PREFIX}${process.pid}-`));
  const port = await freePort();
  const mongod = await launchMongod(folder, port);
  return {
    uri: uriAt(port),
    async stop() {
      await mongod.stop();
      await remove(folder);
    },
  };
}
