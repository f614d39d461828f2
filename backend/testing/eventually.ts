import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it passes, for what reaches another process through a change stream. */
export async function eventually<Result>(check: () => Result | Promise<Result>, withinMs = 15_000) {
  const deadline = Date.now() + withinMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(25);
    }
  }
}
