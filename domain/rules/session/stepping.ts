import type { PerformedSet } from '../../contracts/history';
import { MAX_DURATION_SEC, MAX_REPS, type WeightUnit } from '../../contracts/measures';
import { addLoad, smallestStep } from '../loadSteps';
import { BAR_WEIGHT } from '../plates';
import type { ExercisePlan } from './model';

const FIRST_REPS = 10;
/** Holds move by seconds and cardio by minutes. */
const LONG_EFFORT_SEC = 180;

function steppedWeight(
  weightKg: number | undefined,
  direction: 1 | -1,
  { lift, weight }: ExercisePlan,
  unit: WeightUnit,
): number | undefined {
  if (weightKg === undefined && lift.load === 'barbell') return addLoad(0, BAR_WEIGHT[unit], unit);
  // Going down takes the step of the weight just below, so that minus undoes plus.
  const step = smallestStep(lift, (weightKg ?? 0) + Math.min(0, direction / 100), unit);
  const next = addLoad(weightKg ?? 0, direction * step, unit);
  return next === 0 && weight === 'optional' ? undefined : next;
}

/** What a stepper's plus or minus makes of a number. An empty barbell field starts at the bar. */
export function stepped(
  field: keyof PerformedSet,
  value: number | undefined,
  direction: 1 | -1,
  plan: ExercisePlan,
  unit: WeightUnit,
): number | undefined {
  if (field === 'weightKg') return steppedWeight(value, direction, plan, unit);
  if (value === undefined) return plan.prescribed[field] ?? FIRST_REPS;
  if (field === 'reps') return Math.min(MAX_REPS, Math.max(1, value + direction));
  const step = value + direction > LONG_EFFORT_SEC ? 60 : 5;
  return Math.min(MAX_DURATION_SEC, Math.max(Math.min(value, 5), value + direction * step));
}
