import type { WeightUnit } from '../contracts/measures';

const KG_PER_LB = 0.45359237;

function rounded(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

/** Pounds keep four decimals in kg, so that the two a member can type read back unchanged. */
export function toKg(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? rounded(weight, 2) : rounded(weight * KG_PER_LB, 4);
}

/** The number that a member sees, to two decimals. */
export function fromKg(weightKg: number, unit: WeightUnit): number {
  return rounded(unit === 'kg' ? weightKg : weightKg / KG_PER_LB, 2);
}

/** "62.5 kg" or "135 lb". */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return `${fromKg(weightKg, unit)} ${unit}`;
}

/** A total lifted, in whole units: "12,450 kg". */
export function formatVolume(volumeKg: number, unit: WeightUnit): string {
  return `${Math.round(fromKg(volumeKg, unit)).toLocaleString('en-GB')} ${unit}`;
}
