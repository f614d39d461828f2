import { z } from 'zod';
import { wholeNumber } from './common';

export const MAX_WEIGHT_KG = 500;
export const MAX_REPS = 200;
export const MAX_DURATION_SEC = 7200;
export const MAX_SETS = 50;

const weightLimits = `Weight must be between 0 and ${MAX_WEIGHT_KG} kg`;

export const WeightKg = z
  .number(weightLimits)
  .min(0, weightLimits)
  .max(MAX_WEIGHT_KG, weightLimits);
export const Reps = wholeNumber('Reps', 1, MAX_REPS);
export const DurationSec = wholeNumber('Seconds', 1, MAX_DURATION_SEC);
export const Sets = wholeNumber('Sets', 1, MAX_SETS);

export const WeightUnit = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof WeightUnit>;
