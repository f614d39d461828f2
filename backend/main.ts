import { config as loadDotEnv } from 'dotenv';
import { readSettings } from './config/settings';
import { startServer } from './server';
import { limitHeapGrowth } from './utils/heapGrowth';

async function main(): Promise<void> {
  limitHeapGrowth();
  loadDotEnv({ quiet: true });
  const { url, stop } = await startServer(readSettings(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void stop().then(() => process.exit()));
  }
  console.log(`Listening on ${url}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
