/** Calls `onElapsed` once it has been told `true` for `ms` without a `false` in between. */
export function countdown(ms: number, onElapsed: () => void): (running: boolean) => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return (running) => {
    if (running) timer ??= setTimeout(onElapsed, ms);
    else timer = void clearTimeout(timer);
  };
}
