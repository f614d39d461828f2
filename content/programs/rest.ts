import type { Exercise, Pattern } from '@gym/domain/contracts/exercises';
import type { Goal, Level } from '@gym/domain/contracts/programs';
import type { Week } from './calendar';

export const HEAVY_REPS = 6;
export const HEAVY_REST_SEC = 180;
const MODERATE_REPS = 10;

const MULTI_JOINT: readonly Pattern[] = [
  'squat',
  'lunge',
  'hinge',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
];

export function isMultiJoint({ pattern }: Pick<Exercise, 'pattern'>): boolean {
  return MULTI_JOINT.includes(pattern);
}

const REST_SEC: Record<Level, Record<Goal, { main: number; multiJoint: number; other: number }>> = {
  beginner: {
    lose_weight: { main: 60, multiJoint: 60, other: 45 },
    gain_muscle: { main: 120, multiJoint: 90, other: 90 },
    stay_fit: { main: 75, multiJoint: 60, other: 60 },
  },
  intermediate: {
    lose_weight: { main: 120, multiJoint: 75, other: 45 },
    gain_muscle: { main: 150, multiJoint: 120, other: 75 },
    stay_fit: { main: 120, multiJoint: 75, other: 60 },
  },
  advanced: {
    lose_weight: { main: 150, multiJoint: 90, other: 60 },
    gain_muscle: { main: 180, multiJoint: 150, other: 90 },
    stay_fit: { main: 150, multiJoint: 90, other: 60 },
  },
};

const DRILL_REST_SEC = { mobility: 10, balance: 30 };

/** The rest after a straight set, where the edition does not state one. */
export function usualRestSec(
  exercise: Exercise,
  topReps: number,
  isMainLift: boolean,
  { level, goal }: Week,
): number {
  const { pattern } = exercise;
  const rest = REST_SEC[level][goal];
  if (pattern === 'mobility') return DRILL_REST_SEC.mobility;
  if (pattern === 'balance' && level !== 'advanced') return DRILL_REST_SEC.balance;
  if (pattern === 'power') return rest.multiJoint;
  if (topReps <= HEAVY_REPS) return HEAVY_REST_SEC;
  if (isMainLift && topReps <= MODERATE_REPS) return rest.main;
  return isMultiJoint(exercise) ? rest.multiJoint : rest.other;
}
