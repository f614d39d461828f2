import type { Timer } from '@gym/domain/rules/session/model';
import { secondsLeft } from '@gym/domain/rules/session/timer';
import { useSyncExternalStore } from 'react';

function everyQuarterSecond(onTick: () => void): () => void {
  const ticking = setInterval(onTick, 250);
  return () => clearInterval(ticking);
}

/** Reads the wall clock often, and renders only when the whole seconds change. */
export function useSecondsLeft(timer: Timer): number {
  return useSyncExternalStore(everyQuarterSecond, () => secondsLeft(timer, Date.now()));
}
