import type { Exercise } from '@gym/domain/contracts/exercises';
import type { DayExercise } from '@gym/domain/contracts/programs';
import { exerciseById, type ExerciseId } from '../exercises/library';
import { lineOf, type Notes } from './line';
import type { Family } from './notation';
import { isMultiJoint } from './rest';

/** The gentle form of each kind of cardio. Anything else starts with a march. */
const EASES_INTO: Partial<Record<string, ExerciseId>> = {
  bike: 'bike',
  'bike-intervals': 'bike',
  rower: 'rower',
  'rower-intervals': 'rower',
  elliptical: 'elliptical',
  'stair-climber': 'stair-climber',
  'sled-push': 'rower',
  'treadmill-walk': 'treadmill-walk',
  'treadmill-run': 'treadmill-walk',
  'treadmill-intervals': 'treadmill-run',
  'brisk-walk': 'brisk-walk',
  'pack-walk': 'brisk-walk',
  'easy-run': 'brisk-walk',
  'tempo-run': 'easy-run',
  'hill-run': 'easy-run',
};

const PULSE_SEC = { gym: 180, home: 90 };
const CARDIO_LEAD_IN_SEC = { beginner: 180, intermediate: 300, advanced: 300 };
const DRILL_SEC = 30;
const LEG_MUSCLES = ['quadriceps', 'hamstrings', 'glutes'];

function warmUpLine(id: ExerciseId, durationSec: number, notes: Notes = []): DayExercise {
  return lineOf(exerciseById[id], { sets: 1, durationSec, warmUp: true }, notes);
}

/** A few easy minutes, then a drill for each half of the body that the session lifts with. */
export function warmUpFor(
  work: readonly Exercise[],
  { level, location, warmUpOn }: Family,
  reminder: string | false,
): DayExercise[] {
  const gently = ['Start gently and build until you feel warm.', reminder];
  const lifts = work.filter(isMultiJoint);
  if (lifts.length === 0) {
    const leadIn = EASES_INTO[work[0]?.id ?? ''];
    return [
      leadIn
        ? warmUpLine(leadIn, CARDIO_LEAD_IN_SEC[level], gently)
        : warmUpLine('march', 180, gently),
    ];
  }
  const forLegs = lifts.filter(({ muscles }) =>
    muscles.some((muscle) => LEG_MUSCLES.includes(muscle)),
  );
  const legDrill = level === 'beginner' ? 'leg-swings' : 'lunge-and-reach';
  return [
    warmUpLine(warmUpOn, PULSE_SEC[location], gently),
    ...(forLegs.length > 0 ? [warmUpLine(legDrill, DRILL_SEC)] : []),
    ...(forLegs.length < lifts.length ? [warmUpLine('arm-circles', DRILL_SEC)] : []),
  ];
}
