import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { filesUnder } from '../support/files';
import { ROOT } from '../support/paths';

const INPUT_FOLDERS = ['frontend', 'domain', 'scripts/web'];
const INPUT_FILES = ['package-lock.json', 'scripts/support/expo.ts'];
const NOT_AN_INPUT =
  /^(\..*|node_modules|dist|ios|android|testing|expo-env\.d\.ts)$|\.test\.tsx?$|\.tsbuildinfo$/;

/** Changes whenever something that the web build is made from changes. */
export async function fingerprintWebInputs(): Promise<string> {
  const inFolders = await Promise.all(
    INPUT_FOLDERS.map((folder) => filesUnder(join(ROOT, folder), NOT_AN_INPUT)),
  );
  const hash = createHash('sha256');
  for (const file of [...inFolders.flat(), ...INPUT_FILES.map((name) => join(ROOT, name))]) {
    hash.update(`\0${relative(ROOT, file)}\0`).update(await readFile(file));
  }
  return hash.digest('hex');
}
