import { readSettings } from '@gym/backend/config/settings';
import { startLastingDatabase } from '@gym/backend/scripts/lastingDatabase';
import { startServer } from '@gym/backend/server';
import { buildWeb } from '../web/buildWeb';
import type { StopLater } from './lifetime';
import { DATA, MEDIA, WEB_BUILD } from './paths';
import { usablePort } from './port';
import { keptTokenSecret } from './tokenSecret';

async function localDatabaseUri(stopLater: StopLater): Promise<string> {
  console.log(`Starting MongoDB, with its data in ${DATA}…`);
  const database = await startLastingDatabase(DATA);
  stopLater(database.stop);
  return database.uri;
}

/**
 * The app with a demo club and lasting data. It ignores `.env`, which holds production's
 * settings: the demo club must never be loaded into that database. Gives the port.
 */
export async function startLocalServer(host: string, stopLater: StopLater): Promise<string> {
  const port = await usablePort(host);
  await buildWeb();
  const settings = readSettings({
    ...process.env,
    MODE: 'local',
    HOST: host,
    PORT: port,
    TOKEN_SECRET: process.env.TOKEN_SECRET || (await keptTokenSecret(DATA)),
    MONGO_URI: process.env.MONGO_URI || (await localDatabaseUri(stopLater)),
    WEB_DIR: WEB_BUILD,
    MEDIA_DIR: MEDIA,
  });

  console.log('Loading the catalogue and the demo club…');
  const server = await startServer(settings);
  stopLater(server.stop);

  const codes = settings.smtpUrl ? 'is mailed to it' : 'is printed here';
  console.log(`\nGym Club Workout is running at ${server.url}`);
  console.log(`Sign in with any e-mail address: the code ${codes}. Ctrl-C stops everything.\n`);
  return port;
}
