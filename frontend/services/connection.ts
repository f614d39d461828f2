import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { SERVER_URL } from '@/utils/serverAddress';
import { watchNetwork } from './network';

const PROBE_EVERY_MS = 5_000;
const PROBE_TIMEOUT_MS = 8_000;

let hasNetwork = true;
let probe: Promise<void> | undefined;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** A failing server is still a connection; silence or someone else's page is not. */
function serverAnswers(): Promise<boolean> {
  return axios
    .get<unknown>(`${SERVER_URL}/api/health`, { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
    .then(({ status, data }) => status >= 500 || typeof data === 'object')
    .catch(() => false);
}

async function probeServer(): Promise<void> {
  clearTimeout(nextProbe);
  const online = await serverAnswers();
  probe = undefined;
  onlineManager.setOnline(online && hasNetwork);
  if (!online) nextProbe = setTimeout(checkConnection, PROBE_EVERY_MS);
}

/** One bar of signal or a captive portal looks connected to the phone, so the server has the last word. */
export async function checkConnection(): Promise<void> {
  if (hasNetwork) await (probe ??= probeServer());
}

/** Feeds TanStack's `onlineManager` and `focusManager`, which the rest of the app listens to. */
export function watchConnection(): void {
  onlineManager.setEventListener((setOnline) =>
    watchNetwork((connected) => {
      hasNetwork = connected;
      setOnline(connected);
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
}
