const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

export interface Courier {
  /** Delivers now, and starts the back-off again. */
  wake(): void;
  stop(): void;
}

/** Calls `deliver` when woken, then at doubling intervals for as long as it has something left. */
export function createCourier(deliver: () => Promise<boolean>): Courier {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waitMs = FIRST_RETRY_MS;
  let stopped = false;

  async function round(): Promise<void> {
    const unfinished = await deliver();
    if (stopped || !unfinished) return;
    clearTimeout(timer);
    // Spread out, so that a club's phones do not all return to a restarted server at once.
    timer = setTimeout(round, waitMs * (0.75 + Math.random() / 4));
    waitMs = Math.min(LONGEST_RETRY_MS, waitMs * 2);
  }

  return {
    wake() {
      clearTimeout(timer);
      waitMs = FIRST_RETRY_MS;
      void round();
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
