import { EXPO_ENV } from '../support/expo';
import { withCleanUp } from '../support/lifetime';
import { startLocalServer } from '../support/localServer';
import { FRONTEND } from '../support/paths';
import { runTool } from '../support/tools';

const EVERY_NETWORK = '0.0.0.0';

/** The local server on the network, and Expo's QR code. Arguments go to `expo start`. */
export default function phone(args: string[]): Promise<void> {
  return withCleanUp(async (stopLater) => {
    const port = await startLocalServer(EVERY_NETWORK, stopLater);
    console.log(
      'Anyone on this network can reach it. Scan the code with a phone on the same Wi-Fi.',
    );
    await runTool('expo', ['start', ...args], {
      cwd: FRONTEND,
      env: { ...EXPO_ENV, EXPO_PUBLIC_API_PORT: port, PORT: undefined },
    });
  });
}
