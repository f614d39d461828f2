import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { connectDatabase, disconnectDatabase } from './config/database';
import { applySettings, type Settings } from './config/settings';
import { sweepAbandonedTransactions } from './services/abandonedTransactions';
import { startCatalogue } from './services/catalogueStartUp';
import { seedDemoClub } from './services/demoClub';
import { seedDemoClubLife } from './services/demoClubLife';
import { seedDemoLive } from './services/demoLive';
import { seedDemoNews } from './services/demoNews';
import { prepareDatabase } from './services/preparation';
import { watchSignIns } from './services/signIns';
import { attachSockets } from './sockets';
import { httpServerFor } from './utils/httpServerFor';
import { log } from './utils/log';
import { onStop, runCleanUps } from './utils/shutdown';

const DEMO_STEPS = [seedDemoClub, seedDemoClubLife, seedDemoNews, seedDemoLive];
const GRACE_MS = 10_000;

export interface RunningServer {
  /** The origin, without `/api`. */
  url: string;
  stop: () => Promise<void>;
}

/** Takes no more connections, and gives the requests under way time to finish. */
async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await new Promise((closed) => server.close(closed));
  clearInterval(sweep);
  clearTimeout(cutOff);
}

async function listen(settings: Settings): Promise<string> {
  const server = httpServerFor(createApp(settings));
  const closeSockets = await attachSockets(server);
  onStop(() => Promise.all([drain(server), closeSockets()]));
  await once(server.listen(settings.port, settings.host), 'listening');

  const { address, family, port } = server.address() as AddressInfo;
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Resolves once requests are being answered. A start that fails leaves nothing running. */
export async function startServer(settings: Settings): Promise<RunningServer> {
  applySettings(settings);
  log.level = settings.logLevel;
  let stopping: Promise<void> | undefined;
  const stop = (): Promise<void> => (stopping ??= runCleanUps());
  try {
    onStop(disconnectDatabase);
    await connectDatabase(settings.mongoUri);
    sweepAbandonedTransactions();
    const demoSteps = settings.mode === 'production' ? [] : DEMO_STEPS;
    await prepareDatabase([watchSignIns, startCatalogue, ...demoSteps]);
    return { url: await listen(settings), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
