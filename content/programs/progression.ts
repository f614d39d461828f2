import type { Exercise } from '@gym/domain/contracts/exercises';
import { exerciseById } from '../exercises/library';
import { along, share, type Week } from './calendar';
import type { Move, Progression, RepRange } from './notation';

/** A week's target is this much of the written range. */
const WINDOW_REPS = 2;

function windowAt([lowest, highest]: RepRange, position: number): RepRange {
  const bottom = along([lowest, Math.max(lowest, highest - WINDOW_REPS)], position);
  return [bottom, Math.min(highest, bottom + WINDOW_REPS)];
}

const cycleOf = (week: Week): number => Math.ceil(week.number / week.cycleLength);
const inFirstHalf = (week: Week): boolean => week.number <= week.weeks / 2;

interface Scheme {
  /** For the description. */
  explained: string;
  mainLiftReps: (range: RepRange, week: Week) => RepRange;
  mainLiftNote?: (week: Week) => string | undefined;
}

export const SCHEMES: Record<Progression, Scheme> = {
  double: {
    explained:
      'Keep a weight until every set reaches the top of its rep range, then add the smallest step and build up again.',
    mainLiftReps: (range) => range,
  },
  linear: {
    explained:
      'For the first half, the main lifts have a fixed number of reps and gain a small step of weight after every good session. After that they have a range, and you add reps before weight.',
    mainLiftReps: (range, week) => (inFirstHalf(week) ? [range[0], range[0]] : range),
    mainLiftNote: (week) =>
      inFirstHalf(week) ? 'If every rep is clean, add the smallest step next time.' : undefined,
  },
  wave: {
    explained:
      'The main lifts move in waves: three weeks of falling reps and rising weight, then a step back. Start each wave a little heavier than the last.',
    mainLiftReps: (range, week) => windowAt(range, week.easy ? 1 : 1 - week.cycleProgress),
    mainLiftNote: (week) =>
      week.cycleProgress > 0 ? 'The wave rises: add 2 to 5 % to last week’s weight.' : undefined,
  },
  blocks: {
    explained:
      'The main lifts move through four-week blocks, from lighter sets with more reps to heavier sets with fewer.',
    mainLiftReps: (range, week) =>
      windowAt(range, 1 - share(cycleOf(week) - 1, week.weeks / week.cycleLength)),
    mainLiftNote: (week) =>
      week.number > 1 && week.cycleProgress === 0
        ? 'A new block: the reps drop, so go heavier than in the last one.'
        : undefined,
  },
  topSet: {
    explained:
      'On the main lifts, the first set is your heaviest and the rest are about 10 % lighter. Add weight only when that top set reaches the top of its range.',
    mainLiftReps: (range) => range,
    mainLiftNote: () => 'The first set is your top set. Take 10 % off for the rest.',
  },
};

export interface Rung {
  exercise: Exercise;
  /** The exercise that this one replaces, in the week when it does. */
  replaces?: Exercise;
  /** From 0 to 1 over the weeks spent on this exercise. */
  progress: number;
}

export function rungOf({ ladder }: Move, week: Week): Rung {
  const length = Math.ceil(week.weeks / ladder.length);
  const index = Math.floor((week.number - 1) / length);
  const weeksOnIt = (week.number - 1) % length;
  const [previous, current] = [ladder[index - 1], ladder[index]];
  if (!current) throw new Error(`A ladder has no exercise for week ${week.number}`);
  return {
    exercise: exerciseById[current],
    replaces: previous && weeksOnIt === 0 ? exerciseById[previous] : undefined,
    progress: ladder.length === 1 ? week.progress : share(weeksOnIt, length),
  };
}

/** With no weight to add, the reps themselves climb. */
export function repsFor(range: RepRange, rung: Rung, isMainLift: boolean, week: Week): RepRange {
  if (rung.exercise.pattern === 'power') return range;
  if (rung.exercise.load === 'none') return windowAt(range, week.easy ? 0 : rung.progress);
  return isMainLift ? SCHEMES[week.progression].mainLiftReps(range, week) : range;
}

const REPS_IN_HAND = ['one rep', 'two reps', 'three reps'];

/** How hard to push this week. Nobody is sent to failure. */
export function effortNote(week: Week): string {
  if (week.easy) return 'Easy week: fewer sets, and stop each one with four reps in hand.';
  if (week.level === 'beginner' && week.number === 1) {
    return 'This week is for learning the moves: finish every set with about four reps in hand.';
  }
  const closest = week.goal === 'gain_muscle' && week.level !== 'beginner' ? 1 : 2;
  const inHand = along([3, closest], week.cycleProgress);
  return `This week, finish every set with about ${REPS_IN_HAND[inHand - 1]} in hand.`;
}
