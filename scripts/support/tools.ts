import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';
import { dirname, join } from 'node:path';
import { ROOT } from './paths';

const ENTRIES = {
  eslint: ['eslint', 'bin/eslint.js'],
  expo: ['expo', 'bin/cli'],
  jest: ['jest', 'bin/jest.js'],
  playwright: ['@playwright/test', 'cli.js'],
  prettier: ['prettier', 'bin/prettier.cjs'],
  tsc: ['typescript', 'bin/tsc'],
} as const;

/** How many processes a tool may keep busy. */
export const CORES = Math.min(availableParallelism(), 4);

// Compilers and linters make much short-lived garbage, which a larger nursery collects less often.
const NODE_FLAGS = ['--max-semi-space-size=64'];

export type Tool = keyof typeof ENTRIES;

export interface ToolOptions {
  cwd?: string;
  /** Added to this process's environment; `undefined` removes a variable. */
  env?: Record<string, string | undefined>;
  /** Keeps the output back, to be shown only if the tool fails. */
  quiet?: boolean;
  /** Takes only the processor time that other work leaves. */
  background?: boolean;
}

/** Starts a package's command with this Node and no shell, the same on every system. */
function startTool(tool: Tool, args: string[], options: ToolOptions = {}): ChildProcess {
  const [name, entry] = ENTRIES[tool];
  const script = join(dirname(require.resolve(`${name}/package.json`)), entry);
  const child = spawn(process.execPath, [...NODE_FLAGS, script, ...args], {
    cwd: options.cwd ?? ROOT,
    env: { ...process.env, ...options.env },
    stdio: options.quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  if (options.background && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  return child;
}

export async function runTool(tool: Tool, args: string[], options?: ToolOptions): Promise<void> {
  const child = startTool(tool, args, options);
  const endChild = (): boolean => child.kill();
  process.once('exit', endChild);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const [exitCode] = await once(child, 'close');
  process.off('exit', endChild);
  if (exitCode !== 0) throw new Error(`${output}\n"${tool} ${args.join(' ')}" failed.`.trim());
}
