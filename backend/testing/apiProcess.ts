import { join } from 'node:path';
import { ROOT } from '../../scripts/support/paths';
import { startServerProcess } from '../../scripts/support/serverProcess';

/** Shared by every server in the tests, so a token from one process works on the others. */
export const TEST_ENV = {
  MODE: 'stand-in',
  TOKEN_SECRET: 'a secret that only the tests ever use',
  MEDIA_DIR: join(__dirname, '../../content/media'),
  LOG_LEVEL: 'error',
  SMTP_URL: '',
};

export const API_BUNDLE = join(ROOT, '.cache/tests');

export function startApiProcess(env: Record<string, string>) {
  return startServerProcess([join(API_BUNDLE, 'main.js')], { ...TEST_ENV, ...env });
}
