const ROUND_STEPS = [1, 2, 5, 10];
const MOST_GAPS = 4;

/** Evenly spaced round numbers that enclose the values, none below zero. */
export function axisTicks(values: readonly number[]): number[] {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  // A flat line still needs an axis around it.
  const rough = Math.max(1, (most - least || most / 5) / MOST_GAPS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= rough) ?? 10);
  const [floor, ceiling] = [Math.floor(least / step), Math.ceil(most / step)];
  const [first, last] = floor < ceiling ? [floor, ceiling] : [Math.max(0, floor - 1), ceiling + 1];
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** Where `value` falls between two ends, from 0 to 1; halfway when they are the same. */
export function share(value: number, from: number, to: number): number {
  return from === to ? 0.5 : (value - from) / (to - from);
}
