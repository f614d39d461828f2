import { Muscle } from '@gym/domain/contracts/exercises';
import { HEAVY_REPS, HEAVY_REST_SEC, isMultiJoint } from '../rest';
import { MOST_SESSION_SETS } from './ranges';
import {
  countSets,
  isHard,
  isWorking,
  type Line,
  MAJOR_GROUPS,
  place,
  type ReadDay,
  type Rule,
  setsFor,
  topReps,
} from './reading';

const MOST_SETS_FOR_A_MUSCLE = 10;
const COMPOUND_REST_SEC = 90;
const MUSCLE_GROUPS = [...Object.values(MAJOR_GROUPS), ...Muscle.options.map((muscle) => [muscle])];

/** In a superset, a lift also rests through its partners' rests. */
function recoverySec(line: Line, day: ReadDay): number {
  const round = line.group ? day.work.filter(({ group }) => group === line.group) : [line];
  return round.reduce((sum, { restSec = 0 }) => sum + restSec, 0);
}

export const sessionRules = {
  *sessionSetsForAMuscle({ days }) {
    for (const day of days) {
      const group = MUSCLE_GROUPS.find(
        (muscles) => setsFor(muscles, [day]) > MOST_SETS_FOR_A_MUSCLE,
      );
      if (group) yield `${place(day)} has ${setsFor(group, [day])} sets for ${group.join(' and ')}`;
    }
  },

  *sessionSets({ program, days }) {
    for (const day of days) {
      const sets = countSets([day], isWorking);
      if (sets > MOST_SESSION_SETS[program.level]) yield `${place(day)} has ${sets} working sets`;
    }
  },

  *warmUpFirst({ days }) {
    for (const day of days) {
      if (!day.exercises[0]?.warmUp) yield `${place(day)} has no warm-up`;
    }
  },

  *multiJointFirst({ days }) {
    for (const day of days) {
      const firstSingle = day.work.findIndex(({ exercise }) => exercise.pattern === 'isolation');
      const lastMulti = day.work.findLastIndex(({ exercise }) => isMultiJoint(exercise));
      if (firstSingle >= 0 && firstSingle < lastMulti)
        yield `${place(day)} has ${day.work[firstSingle]?.name} before ${day.work[lastMulti]?.name}`;
    }
  },

  *heavySetsRest({ days }) {
    for (const day of days) {
      for (const line of day.work.filter(isHard)) {
        const isHeavy = (topReps(line) ?? Infinity) <= HEAVY_REPS;
        if (isHeavy && recoverySec(line, day) < HEAVY_REST_SEC)
          yield `${place(day)} hurries a heavy ${line.name}`;
      }
    }
  },

  *compoundLiftsRest({ program, days }) {
    if (program.goal !== 'gain_muscle') return;
    for (const day of days) {
      for (const line of day.work.filter(({ exercise }) => isMultiJoint(exercise))) {
        if (recoverySec(line, day) < COMPOUND_REST_SEC) yield `${place(day)} hurries ${line.name}`;
      }
    }
  },
} satisfies Record<string, Rule>;
