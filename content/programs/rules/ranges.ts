import type { Goal, Level } from '@gym/domain/contracts/programs';

export type Range = readonly [lowest: number, highest: number];

export interface Ranges {
  days: Range;
  liftingDays: Range;
  minutes: Range;
  /** Hard sets a week for each major muscle group. */
  sets: Range;
  reps: Range;
  restSec: Range;
  /** Moderate minutes a week: what a program starts on, what a long one reaches, and any ceiling. */
  cardio?: { from: number; to: number; most?: number };
}

// prettier-ignore
export const RANGES: Record<Level, Record<Goal, Ranges>> = {
  beginner: {
    lose_weight: { days: [3, 5], liftingDays: [2, 3], minutes: [20, 45], sets: [4, 8], reps: [10, 15], restSec: [45, 90], cardio: { from: 60, to: 150 } },
    gain_muscle: { days: [2, 3], liftingDays: [2, 3], minutes: [30, 60], sets: [6, 10], reps: [8, 12], restSec: [90, 120] },
    stay_fit: { days: [2, 4], liftingDays: [2, 3], minutes: [15, 45], sets: [3, 6], reps: [8, 15], restSec: [60, 90], cardio: { from: 60, to: 150 } },
  },
  intermediate: {
    lose_weight: { days: [4, 5], liftingDays: [2, 4], minutes: [30, 60], sets: [6, 12], reps: [8, 15], restSec: [45, 120], cardio: { from: 150, to: 250 } },
    gain_muscle: { days: [3, 5], liftingDays: [3, 5], minutes: [40, 75], sets: [10, 16], reps: [6, 15], restSec: [60, 180] },
    stay_fit: { days: [3, 5], liftingDays: [2, 3], minutes: [25, 60], sets: [4, 10], reps: [6, 15], restSec: [60, 120], cardio: { from: 150, to: 150 } },
  },
  advanced: {
    lose_weight: { days: [4, 6], liftingDays: [3, 4], minutes: [35, 75], sets: [8, 14], reps: [5, 15], restSec: [45, 180], cardio: { from: 200, to: 300 } },
    gain_muscle: { days: [4, 6], liftingDays: [4, 6], minutes: [45, 90], sets: [12, 20], reps: [3, 20], restSec: [60, 300] },
    stay_fit: { days: [4, 6], liftingDays: [2, 4], minutes: [30, 75], sets: [6, 12], reps: [3, 15], restSec: [60, 180], cardio: { from: 150, to: 150, most: 300 } },
  },
};

export const MOST_SESSION_SETS: Record<Level, number> = {
  beginner: 18,
  intermediate: 24,
  advanced: 28,
};
export const MOST_UNLOADED_REPS = 25;
export const LEAST_CIRCUIT_REST_SEC = 15;
/** From this length on, a program needs easy weeks and reaches the higher cardio figure. */
export const LONG_PROGRAM_WEEKS = 8;
/** These weeks, like easy ones, may fall under a minimum. */
export const SETTLING_IN_WEEKS = 2;
