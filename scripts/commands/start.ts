import { LOOPBACK } from '@gym/backend/scripts/ports';
import { runUntilStopped } from '../support/lifetime';
import { startLocalServer } from '../support/localServer';

export default function start(): Promise<void> {
  return runUntilStopped((stopLater) => startLocalServer(LOOPBACK, stopLater));
}
