import { existsSync } from 'node:fs';
import { readSettings } from '@gym/backend/config/settings';
import { LOOPBACK } from '@gym/backend/scripts/ports';
import { startThrowAwayDatabase } from '@gym/backend/scripts/throwAwayDatabase';
import { startServer } from '@gym/backend/server';
import { runUntilStopped } from '../support/lifetime';
import { MEDIA, WEB_BUILD } from '../support/paths';
import { usablePort } from '../support/port';

/** It takes no database or mail settings from the environment, so it can touch nothing real. */
export default function standIn(): Promise<void> {
  return runUntilStopped(async (stopLater) => {
    const port = await usablePort(LOOPBACK);
    const database = await startThrowAwayDatabase();
    stopLater(database.stop);

    const hasWebBuild = existsSync(WEB_BUILD);
    const server = await startServer(
      readSettings({
        MODE: 'stand-in',
        HOST: LOOPBACK,
        PORT: port,
        MONGO_URI: database.uri,
        WEB_DIR: hasWebBuild ? WEB_BUILD : undefined,
        MEDIA_DIR: MEDIA,
        LOG_LEVEL: process.env.LOG_LEVEL,
      }),
    );
    stopLater(server.stop);

    console.log(`The stand-in is running at ${server.url}/api. Its data goes when it stops.`);
    console.log(hasWebBuild ? `The app is at ${server.url}` : 'npm run build adds the web app.');
  });
}
