import { FRONTEND } from './paths';
import { CORES, runTool, type ToolOptions } from './tools';

/** Expo's tools ask Expo's servers for nothing. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The environment of every export. Without an API address, the web app calls its own origin. */
const EXPORT_ENV = {
  ...EXPO_ENV,
  NODE_ENV: 'production',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: undefined,
  EXPO_PUBLIC_API_PORT: undefined,
};

// Hermes ships no compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch.startsWith('arm'));

export function exportApp(
  platforms: ('web' | 'ios' | 'android')[],
  folder: string,
  { background }: Pick<ToolOptions, 'background'> = {},
): Promise<void> {
  const args = [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', folder, '--max-workers', String(CORES)],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  return runTool('expo', args, { cwd: FRONTEND, env: EXPORT_ENV, quiet: true, background });
}
