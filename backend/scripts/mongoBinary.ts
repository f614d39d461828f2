import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

/** The release that mongodb-memory-server-core downloads when `findMongod` finds none. */
export const MONGO_VERSION = '8.0.23';

export const TOOL_CACHE = join(
  process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'gym-club-workout',
);

const INSTALLED = join(TOOL_CACHE, 'mongodb-8.0');
const MONGOD = join(
  INSTALLED,
  process.platform === 'win32' ? 'Library/bin/mongod.exe' : 'bin/mongod',
);

/** Installs into a folder of its own and links it last, so nobody sees half an install. */
async function installWith(micromamba: string): Promise<void> {
  await mkdir(TOOL_CACHE, { recursive: true });
  const attempt = await mkdtemp(`${INSTALLED}-`);
  const prefix = join(attempt, 'env');
  const source = ['--override-channels', '--channel', 'conda-forge', 'mongodb=8.0'];
  try {
    await promisify(execFile)(micromamba, ['create', '-qy', '--prefix', prefix, ...source]);
    // A link that is already there but leads to no mongod is left from a deleted install.
    if (!existsSync(MONGOD)) await rm(INSTALLED, { force: true, recursive: true });
    await symlink(prefix, INSTALLED, 'junction');
  } catch (error) {
    await rm(attempt, { recursive: true, force: true });
    const anotherInstallWon = existsSync(MONGOD);
    if (!anotherInstallWon) throw error;
  }
}

/** conda-forge's mongod where micromamba can supply it. Without one, MongoDB's own is downloaded. */
export async function findMongod(): Promise<string | undefined> {
  if (existsSync(MONGOD)) return MONGOD;
  const micromamba = await which('micromamba', { nothrow: true });
  if (!micromamba) return undefined;

  console.log(`Installing MongoDB 8.0 with micromamba into ${TOOL_CACHE} (first time only)…`);
  try {
    await installWith(micromamba);
    return MONGOD;
  } catch (error) {
    console.warn(`micromamba failed, so MongoDB's own download is next.\n${String(error)}`);
    return undefined;
  }
}
