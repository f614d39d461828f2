import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort, LOOPBACK } from '@gym/backend/scripts/ports';
import { ROOT } from './paths';

const READY_TIMEOUT_MS = 90_000;
const OUTPUT_KEPT = 50_000;

export interface ServerProcess {
  /** Such as `http://127.0.0.1:41234`, without `/api`. */
  url: string;
  pid: number;
  /** The end of what it has printed. */
  output(): string;
  stop(): Promise<void>;
}

const isHealthy = (url: string): Promise<boolean> =>
  fetch(`${url}/api/health`).then(
    (response) => response.ok,
    () => false,
  );

/** Runs `node <args>` with a free loopback `PORT`, and waits until `/api/health` answers. */
export async function startServerProcess(
  args: string[],
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  const port = env.PORT ?? String(await freePort());
  const url = `http://${LOOPBACK}:${port}`;
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, ...env, HOST: LOOPBACK, PORT: port },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  const stop = async (): Promise<void> => {
    child.kill();
    await closed;
  };
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (output = (output + text).slice(-OUTPUT_KEPT)));
  }

  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`"node ${args.join(' ')}" did not start:\n${output}`);
    }
    await sleep(100);
  }
  return { url, pid: Number(child.pid), output: () => output, stop };
}
