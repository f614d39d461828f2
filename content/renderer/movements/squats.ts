import { at, foot, hanging, near, swung } from '../figure/limbs';
import { type Change, hold, lasting, type Motion, rep, sequence, shownAt } from '../figure/motion';
import type { Pose } from '../figure/pose';
import { slab } from '../geometry/solids';
import { PAD } from '../palette';
import { bandUnderFeet } from '../props/bands';
import { chair, seatWithBack, wall } from '../props/furniture';
import { hackSled, legPressSled, shoulderPads } from '../props/machines';
import {
  barbell,
  dumbbells,
  kettlebells,
  sharedDumbbell,
  sharedKettlebell,
  wornBackpack,
} from '../props/weights';
import { demo } from '../scene';
import {
  type Area,
  AT_CHEST,
  AT_SHOULDERS,
  BY_THE_HORNS,
  CLASPED,
  CROSSED,
  OVERHEAD,
  RACKED,
  SEATED,
  standing,
} from './stances';

export const SQUAT_TOP = standing({
  at: [2, 92.4, 0],
  legs: foot(0, 17, { toeOut: 18, flare: 16 }),
});
export const SQUAT_BOTTOM = { ...SQUAT_TOP, at: [-19, 46, 0], lean: 34, nod: -16 } satisfies Pose;

/** A load in front keeps the trunk more upright. */
const UPRIGHT: Change = { at: [-15, 43, 0], lean: 22, nod: -10 };

function squat(arms: Pose['arms'], bottom: Change = {}): Motion {
  return rep({ ...SQUAT_TOP, arms }, { ...SQUAT_BOTTOM, arms, ...bottom });
}

function oneLegSquat(bottom: Change, freeAnkle: readonly [number, number]): Motion {
  const support = foot(0, 6);
  const top = standing({ at: [0, 92.6, 3], arms: swung(75), legs: [support, at(38, 19, 9)] });
  return lasting(
    3.5,
    rep(top, { ...bottom, arms: swung(134), nod: -18, legs: [support, at(...freeAnkle, 9)] }),
  );
}

const thrust = { ...SQUAT_TOP, arms: AT_SHOULDERS };
const LEG_PRESS: Pose = {
  at: [0, 42, 0],
  lean: -58,
  nod: 18,
  arms: at(4, 36, 28, { flare: 40 }),
  legs: at(34, 80, 15, { heel: -128, flare: 14 }),
};

export const squats = {
  'sit-to-stand': demo(
    [28],
    shownAt(
      0.26,
      lasting(
        4,
        rep(
          { ...SEATED, at: [-36, 54, 0], arms: CROSSED, legs: foot(0, 13) },
          { at: [-33, 55, 0], lean: 38, nod: -14 },
          { at: [-20, 76, 0], lean: 32 },
          { at: [0, 92.7, 0], lean: 0, nod: 0 },
        ),
      ),
    ),
    chair(-42),
  ),
  'bodyweight-squat': demo([35], squat(swung(6, 50), { arms: swung(120, 0) })),
  'wall-sit': demo(
    [32],
    hold({ at: [-42, 76, 0], arms: CROSSED, legs: foot(0, 13) }, { at: [-42, 51, 0] }),
    wall(-55, 170),
  ),
  'band-squat': demo([42], squat(AT_SHOULDERS, UPRIGHT), bandUnderFeet),
  'backpack-squat': demo([22], squat(CLASPED), wornBackpack),
  'goblet-squat': demo([40], squat(AT_CHEST, UPRIGHT), sharedDumbbell('upright')),
  'kettlebell-goblet-squat': demo([40], squat(BY_THE_HORNS, UPRIGHT), sharedKettlebell('horns')),
  'dumbbell-front-squat': demo(
    [42],
    squat(near(14, 12, 21, { joint: [1, -0.6, 0] }), UPRIGHT),
    dumbbells('pointingAhead'),
  ),
  'kettlebell-front-squat': demo([48], squat(RACKED, UPRIGHT), kettlebells('both')),
  'dumbbell-thruster': demo(
    [40],
    sequence(
      2,
      [1.1, { ...thrust, ...UPRIGHT }],
      [0.5, thrust, 'speeding'],
      [0.5, { ...thrust, arms: OVERHEAD }, 'slowing'],
      [0.9, thrust],
    ),
    dumbbells('pointingAhead'),
  ),
  'back-squat': demo(
    [52],
    squat(near(-9.5, 5, 40, { joint: [-0.5, -1, 0.1] }), { lean: 40 }),
    barbell(21),
  ),
  'front-squat': demo(
    [55],
    squat(near(8, 7.5, 29, { joint: [1, 0.05, 0.15] }), UPRIGHT),
    barbell(20),
  ),
  'leg-press': demo(
    [-12, 12],
    rep(LEG_PRESS, { legs: at(56, 102, 15, { heel: -128, flare: 14 }) }),
    seatWithBack({ ...LEG_PRESS, at: [0, 41, 0] }),
    legPressSled,
  ),
  'hack-squat': demo(
    [38],
    rep(
      {
        at: [0, 96, 0],
        lean: -30,
        nod: 14,
        arms: near(14, 8, 25, { joint: [0.5, -1, 0.2] }),
        legs: foot(52, 15, { y: 22, heel: -20, flare: 12 }),
      },
      { at: [22, 58, 0] },
    ),
    [slab([30, 10, 0], [82, 29, 0], [5, 62], PAD), slab([72, 0, 0], [72, 23, 0], [6, 50], PAD)],
    hackSled,
    shoulderPads,
  ),
  'single-leg-chair-squat': demo(
    [25],
    oneLegSquat({ at: [-29, 55, 2], lean: 38 }, [46, 18]),
    chair(-46),
  ),
  'pistol-squat': demo([25], oneLegSquat({ at: [-18, 27, 2], lean: 32, curl: 22 }, [66, 20])),
  'deep-squat-hold': demo(
    [52],
    hold(
      { ...SQUAT_TOP, arms: hanging(16, 0), legs: foot(0, 21, { toeOut: 28, flare: 34 }) },
      {
        at: [-14, 29, 0],
        lean: 22,
        curl: 12,
        nod: -20,
        arms: near(22, 4, 2.5, { joint: [0.4, -1, 0.6] }),
      },
    ),
  ),
} satisfies Area;
