import { spawnSync } from 'node:child_process';
import { runningDatabaseUri } from '@gym/backend/scripts/lastingDatabase';
import { DATA } from '../support/paths';

/** Acts on `MONGO_URI` if it is set, else on a running `npm start`, else on what `.env` names. */
export default async function operator(args: string[]): Promise<void> {
  const uri = process.env.MONGO_URI || (await runningDatabaseUri(DATA));
  if (!uri) console.error('npm start is not running here, so the database is the one in .env.');
  const { status } = spawnSync(process.execPath, ['--import=tsx', 'backend/operator.ts', ...args], {
    env: { ...process.env, MONGO_URI: uri },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
