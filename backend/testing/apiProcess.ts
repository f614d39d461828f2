import { API_BUNDLE, MEDIA } from '../../scripts/support/paths';
import { startServerProcess } from '../../scripts/support/serverProcess';

/** Shared by every server in the tests, so a token from one process works on the others. */
export const TEST_ENV = {
  MODE: 'stand-in',
  TOKEN_SECRET: 'a secret that only the tests ever use',
  MEDIA_DIR: MEDIA,
  LOG_LEVEL: 'error',
  SMTP_URL: '',
};

/** Needs `bundleApi` to have run, as it has under Jest. */
export function startApiProcess(env: Record<string, string>) {
  return startServerProcess([API_BUNDLE], { ...TEST_ENV, ...env });
}
