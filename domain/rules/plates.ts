import type { WeightUnit } from '../contracts/measures';
import { fromKg } from './weights';

export const BAR_WEIGHT: Record<WeightUnit, number> = { kg: 20, lb: 45 };

export const PLATES: Record<WeightUnit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

/** Both figures are in the member's unit. */
export interface Loading {
  /** Heaviest first. */
  perSide: number[];
  /** What the plates leave short of the weight, over both sides. */
  short: number;
}

/** How to load a standard bar, or null for a weight that is lighter than the bar. */
export function platesFor(weightKg: number, unit: WeightUnit): Loading | null {
  // In hundredths, where subtraction is exact.
  let left = Math.round((fromKg(weightKg, unit) - BAR_WEIGHT[unit]) * 100);
  if (left < 0) return null;
  const perSide: number[] = [];
  for (const plate of PLATES[unit]) {
    for (; left >= plate * 200; left -= plate * 200) perSide.push(plate);
  }
  return { perSide, short: left / 100 };
}
