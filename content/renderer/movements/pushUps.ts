import { at, foot, palm, swung } from '../figure/limbs';
import { alternating, hold, type Motion, rep, shownAt } from '../figure/motion';
import type { Limb, Pose } from '../figure/pose';
import { UP, type Vec } from '../geometry/vector';
import { benchAcross, chair, mat, parallelBars, rings, wall } from '../props/furniture';
import { wornBackpack } from '../props/weights';
import { demo } from '../scene';
import { type Area, inLine, KNEELING, ON_TOES, piked, standing } from './stances';

function pushUp(hands: Limb, [top, bottom] = [64.5, 24], ankles: Vec = ON_TOES): Motion {
  return shownAt(0.2, rep(inLine(ankles, top, hands), inLine(ankles, bottom, hands)));
}

const HANDS = palm(120, 26, 0, 38);
const WIDE_HANDS = at(126, 3.5, 53, { joint: [-1, -0.4, 0.6], fingers: [0.6, 0, 0] });
const PIKE_ANKLES: Vec = [12, 16, 0];

function dip(height: number): Motion {
  const legs = swung(12, 0, 75);
  return rep(
    { at: [2, height + 61, 0], pivot: 48, lean: 10, arms: at(0, height, 27, { flare: 10 }), legs },
    { at: [17, height + 29, 0], lean: 30, nod: -14, legs: swung(30, 0, 80) },
  );
}

const UPSIDE_DOWN: Pose = {
  at: [2, 64.8, 0],
  pivot: 48,
  lean: 188,
  arms: at(0, 3.5, 27, { joint: [1, 0, 0.5], fingers: [1, 0, 0] }),
  legs: swung(0, 0, 2, 0, { point: 45 }),
};

const CROW_HANDS = palm(0, 19, 0, 8);

export const pushUps = {
  'wall-push-up': demo(
    [-14],
    rep(
      standing({
        at: [0, 8, 0],
        pivot: -84.9,
        lean: 12,
        arms: palm(87, 26, 126, 35, UP),
        legs: foot(0, 9),
      }),
      { lean: 26 },
    ),
    wall(90),
  ),
  'incline-push-up': demo([18], pushUp(palm(96, 25, 40.5, 35), [103, 66]), benchAcross(100)),
  'knee-push-up': demo(
    [24, 12],
    shownAt(
      0.2,
      rep(
        {
          ...KNEELING,
          at: [0, 5.5, 0],
          pivot: -43,
          lean: 50,
          nod: -8,
          arms: palm(74, 26, 0, 38),
          legs: at(-37, 25, 8, { point: 45 }),
        },
        { lean: 77 },
      ),
    ),
    mat(-50, 110),
  ),
  'push-up': demo([32, 7], pushUp(HANDS)),
  'diamond-push-up': demo([48, 14], pushUp(palm(115, 5, 0, 22), [62, 28])),
  'decline-push-up': demo(
    [20, 12],
    pushUp(palm(126, 26, 0, 38), [64, 27], [0, 59.2, 0]),
    chair(-6),
  ),
  'archer-push-up': demo(
    [66, 18],
    alternating(rep(inLine(ON_TOES, 54, WIDE_HANDS), { lean: 85, roll: 10 }), 5),
  ),
  'weighted-push-up': demo([24, 12], pushUp(HANDS), wornBackpack),
  'ring-push-up': demo([26, 12], pushUp(at(114, 16, 28, { flare: 25 }), [76, 36]), rings(114, 130)),
  dip: demo([32], dip(105), parallelBars(105, 36)),
  'ring-dip': demo([36], dip(105), rings(0, 210)),
  'pike-push-up': demo(
    [14],
    rep(
      {
        ...piked(PIKE_ANKLES, [76, 61]),
        arms: palm(94, 25, 0, 25),
        legs: at(12, 16, 9, { heel: 58 }),
      },
      piked(PIKE_ANKLES, [99, 36]),
    ),
  ),
  'wall-handstand-push-up': demo(
    [-36],
    rep(UPSIDE_DOWN, { at: [11, 37, 0], lean: 184 }),
    wall(29, 225),
  ),
  'wall-handstand': demo(
    [30],
    hold({ ...UPSIDE_DOWN, at: [0, 63.5, 0], lean: 171, nod: -20 }, { at: [0, 68.6, 0], shrug: 4 }),
    wall(-33, 225),
  ),
  'crow-hold': demo(
    [16],
    hold(
      {
        at: [-42, 58, 0],
        lean: 92,
        curl: 22,
        nod: -45,
        arms: CROW_HANDS,
        legs: foot(-62, 9, { heel: 55, flare: 24 }),
      },
      { at: [-26, 74, 0], lean: 104, legs: at(-44, 46, 6, { point: 55, flare: 24 }) },
    ),
    mat(-70, 60),
  ),
} satisfies Area;
