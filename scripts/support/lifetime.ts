type Stop = () => unknown;

/** Names something that must be stopped. Things are stopped last first. */
export type StopLater = (stop: Stop) => void;

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_TIMEOUT_MS = 20_000;

const parentAtStart = process.ppid;

/** npm hands a signal to its shell, and Debian's shell dies without handing it on to us. */
const npmHasGone = (): boolean => 'npm_command' in process.env && process.ppid !== parentAtStart;

/** Stops what `work` started when it ends, fails, or is interrupted by Ctrl-C or a signal. */
export async function withCleanUp(work: (stopLater: StopLater) => Promise<void>): Promise<void> {
  const stops: Stop[] = [];
  const stopInTurn = async (): Promise<void> => {
    for (let stop = stops.pop(); stop; stop = stops.pop()) {
      await Promise.resolve().then(stop).catch(console.error);
    }
  };
  // Ctrl-C can come twice, from the terminal and from npm.
  let stopping: Promise<void> | undefined;
  const stopAll = (): Promise<void> => (stopping ??= stopInTurn());
  const interrupt = (): void => {
    setTimeout(() => process.exit(1), STOP_TIMEOUT_MS);
    void stopAll().then(() => process.exit());
  };

  for (const signal of SIGNALS) process.on(signal, interrupt);
  const parentWatch = setInterval(() => npmHasGone() && interrupt(), 200);
  try {
    await work((stop) => stops.push(stop));
  } finally {
    clearInterval(parentWatch);
    await stopAll();
    for (const signal of SIGNALS) process.off(signal, interrupt);
  }
}

/** Keeps what `start` started running until Ctrl-C or a signal. */
export function runUntilStopped(start: (stopLater: StopLater) => Promise<unknown>): Promise<void> {
  return withCleanUp(async (stopLater) => {
    await start(stopLater);
    await new Promise(() => {});
  });
}
