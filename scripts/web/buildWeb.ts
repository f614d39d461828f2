import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { exportApp } from '../support/expo';
import { FRONTEND, WEB_BUILD } from '../support/paths';
import { writeCompressedCopies } from './compress';
import { fingerprintWebInputs } from './fingerprint';
import { writeServiceWorker } from './serviceWorker';

const STAMP = '.fingerprint';
// A build is moved into place only when whole, so an interrupted one is never served.
const UNFINISHED = join(FRONTEND, '.expo/dist');

/** Builds the web app into frontend/dist, unless what is there was made from the same files. */
export async function buildWeb(): Promise<void> {
  const fingerprint = await fingerprintWebInputs();
  if (fingerprint === (await readFile(join(WEB_BUILD, STAMP), 'utf8').catch(() => ''))) {
    console.log('The web app is up to date.');
    return;
  }

  console.log('Building the web app (a minute or two the first time)…');
  await exportApp(['web'], UNFINISHED);
  await writeServiceWorker(UNFINISHED);
  await writeCompressedCopies(UNFINISHED);
  await writeFile(join(UNFINISHED, STAMP), fingerprint);
  await rm(WEB_BUILD, { recursive: true, force: true });
  await rename(UNFINISHED, WEB_BUILD);
}
