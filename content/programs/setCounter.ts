import { isHardPattern } from '@gym/domain/rules/weeklySets';
import { along, type Week } from './calendar';
import type { Block } from './notation';
import { rungOf } from './progression';

export const EASY_CARDIO_SHARE = 0.7;
/** Pulls keep a little more than pushes, so that rounding never tips an easy week towards pushing. */
const EASY_LIFTING_SHARE = { pull: 0.6, push: 0.5, other: 0.55 };

export type SetCounter = (block: Block) => number;

/**
 * Counts the sets of a week's blocks, in order. An easy week halves the lifting: an odd count rounds
 * up or down, whichever keeps the week's running total on target.
 */
export function setCounter(week: Week): SetCounter {
  const owed = { pull: 0, push: 0, other: 0 };
  return (block) => {
    const sets = along(block.sets, week.progress);
    if (!week.easy) return sets;
    const hard = block.moves
      .map((move) => rungOf(move, week).exercise.pattern)
      .filter(isHardPattern);
    if (hard.length === 0) return Math.round(sets * EASY_CARDIO_SHARE);

    const has = (direction: string): boolean => hard.some((pattern) => pattern.endsWith(direction));
    const kind = (['pull', 'push'] as const).find(has) ?? 'other';
    owed[kind] += sets * hard.length * EASY_LIFTING_SHARE[kind];
    const [down, up] = [Math.max(1, Math.floor(sets / 2)), Math.ceil(sets / 2)];
    const kept = owed[kind] / hard.length >= down + 0.5 ? up : down;
    owed[kind] -= kept * hard.length;
    return kept;
  };
}
