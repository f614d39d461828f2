import type { Goal, Level } from '@gym/domain/contracts/programs';
import type { Edition, Family, Progression, Ramp } from './notation';

/** Everything that one week's sessions depend on. */
export interface Week {
  number: number;
  weeks: number;
  easy: boolean;
  /** Weeks from one easy week to the next, or the whole program when it has none. */
  cycleLength: number;
  /** From 0 in the first week to 1 in the last full one. An easy week keeps the week before's. */
  progress: number;
  /** The same, within this cycle. */
  cycleProgress: number;
  level: Level;
  goal: Goal;
  progression: Progression;
}

const SHORTEST_WITH_EASY_WEEKS = 8;

const isPeriodised = (progression: Progression): boolean =>
  progression === 'wave' || progression === 'blocks';

/** A cycle divides the program evenly, so that the last hard block is never cut short. */
function weeksBetweenEasyWeeks(
  level: Level,
  progression: Progression,
  weeks: number,
): number | undefined {
  if (level === 'beginner' || weeks < SHORTEST_WITH_EASY_WEEKS) return undefined;
  if (isPeriodised(progression)) return 4;
  const preferred = level === 'advanced' ? [6, 5, 4, 7] : [6, 5, 7, 8];
  return preferred.find((length) => weeks % length === 0);
}

export function share(step: number, steps: number): number {
  return steps > 1 ? Math.min(1, step / (steps - 1)) : 0;
}

export function weeksOf({ level, goal, ...family }: Family, edition: Edition): Week[] {
  const { weeks, progression = family.progression } = edition;
  const easyEvery = weeksBetweenEasyWeeks(level, progression, weeks);
  if (isPeriodised(progression) && (!easyEvery || weeks % easyEvery > 0)) {
    throw new Error(`${edition.id}: waves and blocks need 8, 12 or 16 weeks, past beginner level`);
  }
  const cycleLength = easyEvery ?? weeks;
  const easyWeeksBy = (number: number): number => (easyEvery ? Math.floor(number / easyEvery) : 0);
  return Array.from({ length: weeks }, (_, index) => {
    const number = index + 1;
    return {
      number,
      weeks,
      easy: easyWeeksBy(number) > easyWeeksBy(index),
      cycleLength,
      progress: share(index - easyWeeksBy(number), weeks - easyWeeksBy(weeks)),
      cycleProgress: share(index % cycleLength, easyEvery ? cycleLength - 1 : cycleLength),
      level,
      goal,
      progression,
    };
  });
}

export function along(ramp: Ramp, progress: number, roundTo = 1): number {
  if (typeof ramp === 'number') return ramp;
  const [first, last] = ramp;
  return Math.round((first + (last - first) * progress) / roundTo) * roundTo;
}
