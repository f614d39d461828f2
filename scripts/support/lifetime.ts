type Stop = () => unknown;

const STOP_TIMEOUT_MS = 20_000;

/**
 * Runs `start`, which names what must be stopped as it goes. Ctrl-C, a signal or a failure
 * stops those things, last first, and ends the process.
 */
export async function runUntilStopped(
  start: (stopLater: (stop: Stop) => void) => Promise<void>,
): Promise<void> {
  const stops: Stop[] = [];
  const stopInTurn = async (): Promise<void> => {
    setTimeout(() => process.exit(1), STOP_TIMEOUT_MS).unref();
    for (let stop = stops.pop(); stop; stop = stops.pop()) {
      await Promise.resolve().then(stop).catch(console.error);
    }
  };
  // Ctrl-C comes twice, from the terminal and from npm.
  let stopping: Promise<void> | undefined;
  const stopAll = (): Promise<void> => (stopping ??= stopInTurn());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAll().then(() => process.exit(0)));
  }

  try {
    await start((stop) => stops.push(stop));
  } catch (error) {
    if (stopping) return;
    await stopAll();
    throw error;
  }
}
