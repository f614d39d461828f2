import { config as loadDotEnv } from 'dotenv';
import { readSettings } from '@gym/backend/config/settings';
import { startServer } from '@gym/backend/server';
import { limitHeapGrowth } from '@gym/backend/utils/heapGrowth';
import { runUntilStopped } from '../support/lifetime';
import { WEB_BUILD } from '../support/paths';
import { usablePort } from '../support/port';
import { buildWeb } from '../web/buildWeb';

/** Production, straight from the repository. Its settings are checked before anything is built. */
export default function serve(): Promise<void> {
  return runUntilStopped(async (stopLater) => {
    limitHeapGrowth();
    loadDotEnv({ quiet: true });
    const settings = readSettings({ ...process.env, MODE: 'production' });
    await usablePort(settings.host);
    if (!settings.webDir) await buildWeb();

    const server = await startServer({ ...settings, webDir: settings.webDir ?? WEB_BUILD });
    stopLater(server.stop);
    console.log(`Listening on ${server.url}`);
  });
}
