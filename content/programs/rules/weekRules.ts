import type { Muscle, Pattern } from '@gym/domain/contracts/exercises';
import {
  backToBack,
  countSets,
  isHard,
  type Line,
  MAJOR_GROUPS,
  place,
  type ReadDay,
  type Rule,
  setsFor,
} from './reading';

/** This many direct sets make a session hard for a muscle. */
const HARD_SESSION_SETS = 3;
const PULLS_PER_PUSH = 0.8;

const RESTED_GROUPS: Record<string, readonly Muscle[]> = {
  ...MAJOR_GROUPS,
  biceps: ['biceps'],
  triceps: ['triceps'],
  calves: ['calves'],
};

const MOVEMENTS = {
  squat: ['squat', 'lunge'],
  hinge: ['hinge'],
  push: ['horizontal_push', 'vertical_push'],
  pull: ['horizontal_pull', 'vertical_pull'],
  'trunk work': ['trunk', 'carry'],
} satisfies Record<string, Pattern[]>;

function isOneOf(patterns: readonly Pattern[]): (line: Line) => boolean {
  return ({ exercise }) => patterns.includes(exercise.pattern);
}

function isHardFor(group: readonly Muscle[], day: ReadDay): boolean {
  const isDirect = (line: Line): boolean =>
    isHard(line) && line.exercise.muscles.some((muscle) => group.includes(muscle));
  return countSets([day], isDirect) >= HARD_SESSION_SETS;
}

export const weekRules = {
  *twiceAWeek({ weeks }) {
    for (const { number, days, easy } of weeks) {
      for (const [name, group] of Object.entries(MAJOR_GROUPS)) {
        const trained = days.filter((day) => setsFor(group, [day]) >= (easy ? 0.5 : 1));
        if (trained.length < 2) yield `week ${number} trains ${name} on fewer than two days`;
      }
    }
  },

  *twoDaysToRecover({ days }) {
    for (const pair of backToBack(days)) {
      for (const [name, group] of Object.entries(RESTED_GROUPS)) {
        if (pair.every((day) => isHardFor(group, day)))
          yield `${place(pair[0])} and the next day are both hard for ${name}`;
      }
    }
  },

  *restDay({ weeks }) {
    for (const { number, days } of weeks) {
      if (days.length > 6) yield `week ${number} has no rest day`;
    }
  },

  *everyMovement({ weeks }) {
    for (const { number, days } of weeks) {
      for (const [name, patterns] of Object.entries(MOVEMENTS)) {
        if (countSets(days, isOneOf(patterns)) === 0) yield `week ${number} has no ${name}`;
      }
    }
  },

  *pullsBalancePushes({ weeks }) {
    for (const { number, days } of weeks) {
      const [pulls, pushes] = [
        countSets(days, isOneOf(MOVEMENTS.pull)),
        countSets(days, isOneOf(MOVEMENTS.push)),
      ];
      if (pulls / pushes < PULLS_PER_PUSH)
        yield `week ${number} has ${pulls} pull sets to ${pushes} push sets`;
    }
  },
} satisfies Record<string, Rule>;
