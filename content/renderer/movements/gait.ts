import { foot, swung } from '../figure/limbs';
import { type Change, cycle, type Motion } from '../figure/motion';
import type { Limb } from '../figure/pose';
import { clamp, cos, lerp, sin } from '../geometry/vector';

export interface Gait {
  /** For two steps. */
  seconds: number;
  /** Where a foot lands and leaves, ahead of the hips. */
  lands: number;
  leaves: number;
  /** The share of the loop that a foot spends on the ground. Under a half is running. */
  contact: number;
  footLift: number;
  /** The heel's lift as the foot leaves the ground. */
  pushOff: number;
  hips: number;
  bounce: number;
  lean: number;
  armSwing: number;
  elbows: number;
  /** Half the distance between the feet. */
  track: number;
  /** Rise over run. */
  slope: number;
}

// prettier-ignore
export const WALK: Gait = {
  seconds: 1.125, lands: 27, leaves: -42, contact: 0.6, footLift: 6, pushOff: 48, hips: 90.4,
  bounce: 1.6, lean: 3, armSwing: 26, elbows: 32, track: 8, slope: 0,
};

// prettier-ignore
export const RUN: Gait = {
  seconds: 0.79, lands: 18, leaves: -44, contact: 0.36, footLift: 26, pushOff: 50, hips: 89,
  bounce: -2.8, lean: 8, armSwing: 32, elbows: 92, track: 7, slope: 0,
};

/** The ground covered in one loop. */
export const travelOf = ({ lands, leaves, contact }: Gait): number => (lands - leaves) / contact;

/** A foot at its own phase, which is 0 as it lands. */
function footAt(phase: number, gait: Gait): Limb {
  const { lands, leaves, contact, footLift, pushOff, track, slope } = gait;
  const strike = lands > 0 ? -10 : pushOff / 2;
  const place = (x: number, lift: number, heel: number): Limb =>
    foot(x, track, { y: lift + (x + 7) * slope, heel: heel - slope * 50, toeOut: 3, flare: 2 });
  if (phase < contact) {
    const t = phase / contact;
    const flat = Math.max(0, strike);
    const heel = lerp(strike, flat, clamp(t * 5)) + (pushOff - flat) * clamp((t - 0.5) * 2) ** 2;
    return place(lerp(lands, leaves, t), 0, heel);
  }
  const t = (phase - contact) / (1 - contact);
  const forward = (1 - cos(180 * t)) / 2;
  const trail = footLift * 0.5 * sin(360 * t);
  const heel = lerp(pushOff, strike, forward) + footLift * sin(180 * t) * (1 - t) * 2;
  return place(lerp(leaves, lands, forward) - trail, footLift * sin(180 * t ** 0.85), heel);
}

/** Walking or running on the spot, with the planted foot sliding back as the ground would. */
export function stride(gait: Gait, carrying: Change = {}): Motion {
  const { seconds, contact, hips, bounce, lean, armSwing, elbows } = gait;
  const motion = cycle(seconds, (angle) => {
    const phase = angle / 360;
    const swing = cos(angle + (0.6 - contact) * 150);
    const arm = (way: number): Limb => swung(-8 + armSwing * way, 0, elbows + 12 * way, -10);
    return {
      at: [0, hips + bounce * cos(720 * (phase - contact / 2)), 0],
      lean,
      nod: -lean / 2,
      twist: (-swing * armSwing) / 4,
      arms: [arm(-swing), arm(swing)],
      legs: [footAt(phase, gait), footAt((phase + 0.5) % 1, gait)],
      ...carrying,
    };
  });
  return { ...motion, telling: contact < 0.5 ? contact + 0.01 : 0.02 };
}
