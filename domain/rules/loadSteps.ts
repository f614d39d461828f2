import type { Exercise } from '../contracts/exercises';
import { MAX_WEIGHT_KG, type WeightUnit } from '../contracts/measures';
import { fromKg, toKg } from './weights';

/** What decides how an exercise's load moves. */
export type Lift = Pick<Exercise, 'load' | 'stepKg' | 'pattern'>;

const LEG_PATTERNS: readonly Lift['pattern'][] = ['squat', 'hinge', 'lunge'];

function stepInKg({ load, stepKg, pattern }: Lift, weightKg: number): number {
  if (load === 'barbell') return LEG_PATTERNS.includes(pattern) && weightKg > 50 ? 5 : 2.5;
  if (load === 'dumbbell') return weightKg < 10 ? 1 : 2;
  if (load === 'kettlebell') return 4;
  return stepKg || 2.5;
}

/** The rise from that weight, in the member's unit: pounds move by pound plates. */
export function loadStep(lift: Lift, weightKg: number, unit: WeightUnit): number {
  const step = stepInKg(lift, weightKg);
  if (unit === 'kg') return step;
  if (step < 2) return 2.5;
  return step < 4 ? 5 : 10;
}

/** The weight, in kg, after adding an amount given in the member's unit. */
export function addLoad(weightKg: number, amount: number, unit: WeightUnit): number {
  const weight = Math.max(0, fromKg(weightKg, unit) + amount);
  return Math.min(MAX_WEIGHT_KG, toKg(weight, unit));
}

/** The smallest change that the equipment allows around that weight, in the member's unit. */
export function smallestStep(lift: Lift, weightKg: number, unit: WeightUnit): number {
  return loadStep(lift, lift.load === 'barbell' ? 0 : weightKg, unit);
}

/** A share of a weight, reached in whole steps from it so that the equipment can make it. */
export function scaleLoad(lift: Lift, weightKg: number, share: number, unit: WeightUnit): number {
  const step = smallestStep(lift, weightKg * share, unit);
  const steps = Math.max(1, Math.round((fromKg(weightKg, unit) * Math.abs(share - 1)) / step));
  const scaled = addLoad(weightKg, Math.sign(share - 1) * steps * step, unit);
  return scaled === 0 ? weightKg : scaled;
}

/** A weight logged in the other unit (60 kg is 132.28 lb) becomes one that this unit's plates make. */
export function loadableIn(unit: WeightUnit, lift: Lift, weightKg: number): number {
  const shown = fromKg(weightKg, unit);
  if (toKg(shown, unit) === weightKg) return weightKg;
  const step = smallestStep(lift, weightKg, unit);
  return addLoad(0, Math.round(shown / step) * step, unit);
}
