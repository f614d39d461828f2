import { ankleOver, at, foot, near, palm, swung } from '../figure/limbs';
import { cycle, hold, lasting, rep, shownAt, sweep } from '../figure/motion';
import { blend, type Limb, type Pose } from '../figure/pose';
import { clamp, cos, lerp, sin, type Vec } from '../geometry/vector';
import { chair, mat, sideWall } from '../props/furniture';
import { demo } from '../scene';
import { type Area, ON_HIPS, piked, STANDING, standing } from './stances';
import { ALL_FOURS } from './trunk';

const armCircles = shownAt(
  0.25,
  cycle(1.5, (angle) =>
    standing({ arms: swung(90 + 20 * sin(angle), 86 + 20 * cos(angle)), legs: foot(0, 13) }),
  ),
);

const legSwing = cycle(1.67, (angle) =>
  standing({
    at: [0, 92.6, -3],
    lean: 1 - 5 * cos(angle),
    arms: [ON_HIPS, at(14, 128, 62)],
    legs: [swung(18 + 48 * cos(angle), 0, 8 + 30 * sin(angle) ** 2, 0, { point: -12 }), foot(0, 7)],
  }),
);

const LOWER_ARM = at(47.5, 4.5, -58.5, { joint: [0, -1, 0] });
const ON_SIDE: Pose = {
  at: [0, 17.5, 0],
  lean: 82,
  spin: -90,
  arms: LOWER_ARM,
  legs: [swung(80, -14, 90), swung(80, -7, 90)],
};
const openBook = sweep(
  (effort) => ({
    ...ON_SIDE,
    twist: -72 * effort,
    arms: [swung(90, lerp(-32, 108, effort)), LOWER_ARM],
  }),
  4.5,
  0.12,
);

const LOW_LUNGE: Pose = {
  at: [-36, 44, 0],
  lean: 70,
  nod: -6,
  arms: palm(10, 10, 0, 10),
  legs: [foot(-122, 10, { heel: 66 }), foot(4, 28, { flare: 16 })],
};

/** Hands walk out in three steps each while the feet stay put. */
function walkedOut(progress: number): Pose {
  const hand = (lead: number): Limb => {
    const steps = clamp(progress * 3.5 - lead, 0, 3);
    const moving = clamp((steps % 1) * 2);
    return palm(48 + 27 * (Math.floor(steps) + moving), 20, 6 * sin(180 * moving), 10);
  };
  const heel = 72 * progress;
  const [forward, up] = ankleOver(heel);
  const body = piked([forward, up, 0], [lerp(48, 138, progress), 57 + 6 * progress ** 3]);
  return { ...body, arms: [hand(0), hand(0.5)], legs: at(forward, up, 9, { heel }) };
}

const FOLD_SHARE = 0.3;
const inchworm = sweep(
  (effort) =>
    effort < FOLD_SHARE
      ? blend(STANDING, walkedOut(0), effort / FOLD_SHARE)
      : walkedOut((effort - FOLD_SHARE) / (1 - FOLD_SHARE)),
  6.5,
);

const DOG_ANKLES: Vec = [2.5, 11.4, 0];

export const mobility = {
  'arm-circles': demo([62], armCircles),
  'leg-swings': demo([20], legSwing, sideWall(-66)),
  'single-leg-stand': demo(
    [26],
    hold(standing({ arms: [swung(10, 90), at(14, 94, 38)], legs: foot(0, 9) }), {
      at: [0, 92.7, -5],
      arms: [swung(38, 90), at(14, 94, 38)],
      legs: [at(16, 34, 7), foot(0, 9)],
    }),
    chair(34, -52),
  ),
  'cat-cow': demo(
    [10, 12],
    lasting(
      5,
      rep({ ...ALL_FOURS, lean: 94, curl: -50, nod: -16 }, { lean: 40, curl: 68, nod: 26 }),
    ),
    mat(-76, 84),
  ),
  'open-book': demo([52, 36], shownAt(0.3, openBook), mat(-72, 92, 140)),
  'lunge-and-reach': demo(
    [-158, 12],
    lasting(
      4.5,
      rep(
        LOW_LUNGE,
        { twist: 36, arms: [palm(10, 10, 0, 10), near(26, 0, 40, { flare: 60 })] },
        {
          twist: 76,
          lean: 76,
          arms: [palm(10, 10, 0, 10), near(-6, 4, 79.5, { joint: [-0.3, -1, 0] })],
        },
      ),
    ),
    mat(-128, 50),
  ),
  inchworm: demo([12], shownAt(0.27, inchworm)),
  'downward-dog': demo(
    [10],
    hold(
      {
        at: [72, 48, 0],
        lean: 72,
        arms: palm(126, 20, 0, 10),
        legs: foot(0, 9, { heel: 62, y: 1 }),
      },
      { ...piked(DOG_ANKLES, [84, 48]), legs: foot(0, 9, { heel: 15 }) },
    ),
    mat(-16, 156),
  ),
} satisfies Area;
