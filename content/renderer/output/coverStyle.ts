import { createHash } from 'node:crypto';
import type { Goal } from '@gym/domain/contracts/programs';
import { type PatternName, PATTERNS } from '../drawing/backdrops';
import type { CoverStyle } from '../drawing/cover';
import type { View } from '../scene';

/** Warm for losing weight, violet to blue for muscle, green to sky for fitness. */
const HUES: Record<Goal, number[]> = {
  lose_weight: [322, 334, 346, 358, 10, 24],
  gain_muscle: [218, 232, 248, 262, 276, 292],
  stay_fit: [148, 160, 172, 184, 194, 204],
};

/** A look that depends only on the program's id and goal, so that it lasts from release to release. */
export function coverStyleOf(programId: string, goal: Goal, [round, above = 10]: View): CoverStyle {
  const digest = createHash('sha256').update(programId).digest();
  const pick = <T>(byte: number, choices: T[]): T =>
    choices[digest.readUInt8(byte) % choices.length] as T;
  const hue = pick(0, HUES[goal]);
  return {
    hue,
    secondHue:
      (hue + pick(1, goal === 'lose_weight' ? [-40, -25, -12] : [-18, 14, 28]) + 360) % 360,
    pattern: pick(2, Object.keys(PATTERNS) as PatternName[]),
    view: [round + pick(3, [-12, -4, 4, 12]), above + pick(4, [-5, 0, 6])],
    isMirrored: pick(5, [false, true]),
  };
}
