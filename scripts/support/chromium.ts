import { existsSync } from 'node:fs';
import { chromium, type BrowserContextOptions, type LaunchOptions } from '@playwright/test';
import which from 'which';
import { runTool } from './tools';

const NAMES_ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const QUIET_NETWORK = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];
const FAKE_CAMERA = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
];

export const PHONE_SCREEN = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
} satisfies BrowserContextOptions;

function chromiumPath(): string {
  const onPath = NAMES_ON_PATH.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return process.env.CHROMIUM_PATH || onPath || chromium.executablePath();
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: ['--disable-gpu', ...QUIET_NETWORK, ...FAKE_CAMERA],
  };
}

/** The headless shell, if installed, needs a quarter less time. It cannot grant a camera by page. */
export function lightChromiumOptions(): LaunchOptions {
  const shell = which.sync('chromium-headless-shell', { nothrow: true });
  const executablePath = process.env.CHROMIUM_PATH || shell || chromiumPath();
  return { ...chromiumOptions(), executablePath };
}

/** Falls back on Playwright's own download when the system has no Chromium. */
export async function provideChromium(): Promise<void> {
  if (existsSync(chromiumPath())) return;
  if (process.env.CHROMIUM_PATH) {
    throw new Error(`CHROMIUM_PATH is ${process.env.CHROMIUM_PATH}, but there is no such file.`);
  }
  console.log('Downloading Chromium for the browser tests (first time only)…');
  await runTool('playwright', ['install', '--no-shell', 'chromium']).catch(() => {
    throw new Error(
      'Chromium could not be downloaded. Install it (on Debian: apt-get install chromium), ' +
        'or set CHROMIUM_PATH to Chrome or Chromium.',
    );
  });
}
