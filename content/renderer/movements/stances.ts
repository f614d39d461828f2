import type { ExerciseId } from '../../exercises/library';
import { at, foot, hanging, near, swung } from '../figure/limbs';
import type { Change } from '../figure/motion';
import { BONES, type Limb, type Pose } from '../figure/pose';
import { clamp, type Vec } from '../geometry/vector';
import type { Demonstration } from '../scene';

export type Area = Partial<Record<ExerciseId, Demonstration>>;

export const AT_SIDES = hanging(2, 8);
export const ON_HIPS = near(3, -38, 18, { joint: [-0.4, 0, 1] });
export const CROSSED = [
  near(15, -4, -9, { joint: [0.5, -1, 0.5] }),
  near(19, -8, -9, { joint: [0.5, -1, 0.5] }),
] as const;
export const AT_CHEST = near(22, -8, 7, { joint: [0, -1, 0.25] });
export const CLASPED = near(28, -10, 3, { joint: [0, -1, 0.5] });
export const BY_THE_HORNS = near(25, -5, 10, { joint: [0, -1, 0.2] });
export const RACKED = near(17, 0, 9, { joint: [0.2, -1, 0.3] });
export const AT_SHOULDERS = near(15, 7, 25, { joint: [0.6, -1, 0.1] });
export const OVERHEAD = near(1, 61.5, 21, { joint: [0.6, -1, 0.6] });

export const STANDING: Pose = { at: [0, 92.8, 0], arms: AT_SIDES, legs: foot(0) };
export const standing = (change: Change): Pose => ({ ...STANDING, ...change });

export const TALL = standing({ arms: swung(4, 30, 10), legs: foot(0, 13) });
export const STAGGERED = standing({
  at: [0, 88, 0],
  lean: 10,
  legs: [foot(-36, 12, { heel: 25 }), foot(22, 12)],
});
export const HINGED = standing({ at: [-22, 87.5, 0], lean: 72, nod: -12, arms: hanging(0, 3) });
export const SEATED: Pose = { at: [0, 54, 0], arms: AT_SIDES, legs: foot(44, 15) };

export const SHIN_DOWN = at(-41.5, 7, 9, { heel: 154 });
export const KNEELING: Pose = { at: [0, 48.5, 0], arms: AT_SIDES, legs: SHIN_DOWN };

/** On the back, head towards -x, with the knees bent. */
export const SUPINE: Pose = {
  at: [0, 13, 0],
  lean: -90,
  arms: at(8, 4.5, 29, { flare: 80 }),
  legs: foot(42, 12),
};
export const PRONE: Pose = {
  at: [0, 12, 0],
  lean: 87,
  curl: -6,
  nod: -6,
  arms: AT_SIDES,
  legs: swung(0, 0, 3, 0, { point: 62 }),
};

const LEG = BONES.thigh + BONES.shin - 0.1;
const degrees = (radians: number): number => (radians * 180) / Math.PI;

/** An ankle above toes tucked under, as in a plank. */
export const ON_TOES: Vec = [0, 15.2, 0];

/** The body in one line from the ankles, tipped until the shoulders are at `height`. */
export function inLine(ankles: Vec, height: number, arms: Pose['arms'], faceUp = false): Pose {
  const lean = degrees(Math.acos((height - ankles[1]) / (LEG + BONES.torso))) * (faceUp ? -1 : 1);
  const legs: Limb = at(ankles[0], ankles[1], 8.6, { heel: faceUp ? -50 : 80 });
  return { at: ankles, pivot: -LEG, lean, nod: faceUp ? 10 : -8, arms, legs };
}

/** Hips and lean that join straight legs to shoulders at a given place, with the hips uppermost. */
export function piked(
  [ankleX, ankleY]: Vec,
  [x, y]: readonly [number, number],
): Pick<Pose, 'at' | 'lean'> {
  const [leg, span] = [LEG - 0.3, Math.hypot(x - ankleX, y - ankleY)];
  const opening = Math.acos(clamp((leg ** 2 + span ** 2 - BONES.torso ** 2) / (2 * leg * span)));
  const slope = Math.atan2(y - ankleY, x - ankleX) + opening;
  const hips: Vec = [ankleX + leg * Math.cos(slope), ankleY + leg * Math.sin(slope), 0];
  return { at: hips, lean: degrees(Math.atan2(x - hips[0], y - hips[1])) };
}
