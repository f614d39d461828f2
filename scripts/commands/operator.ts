import { spawnSync } from 'node:child_process';
import { config as loadDotEnv } from 'dotenv';
import { runningDatabaseUri } from '@gym/backend/scripts/lastingDatabase';
import { DATA } from '../support/paths';

/** `MONGO_URI` if it is set, else the database of a running `npm start`, else the one in `.env`. */
export default async function operator(args: string[]): Promise<void> {
  const uri =
    process.env.MONGO_URI ||
    (await runningDatabaseUri(DATA)) ||
    loadDotEnv({ quiet: true }).parsed?.MONGO_URI;
  if (!uri) {
    throw new Error('No database is running. Leave npm start running elsewhere, or set MONGO_URI.');
  }
  const { status } = spawnSync(process.execPath, ['--import=tsx', 'backend/operator.ts', ...args], {
    env: { ...process.env, MONGO_URI: uri },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
