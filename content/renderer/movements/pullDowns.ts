import { at, foot, near, swung } from '../figure/limbs';
import { type Motion, rep, shownAt, sweep } from '../figure/motion';
import type { Limb, Pose } from '../figure/pose';
import { rod } from '../geometry/solids';
import { cos, sin } from '../geometry/vector';
import { STEEL } from '../palette';
import { bandFrom, bandUnderOneFoot, towel } from '../props/bands';
import { cable, counterweight } from '../props/cables';
import { beam, door, fixedBar, mat, post, seat } from '../props/furniture';
import { kneelingPad, roller } from '../props/machines';
import { sharedDumbbell, wornBackpack } from '../props/weights';
import { demo } from '../scene';
import { BENCH, ON_BENCH } from './presses';
import { type Area, KNEELING, PRONE, SEATED, standing } from './stances';

const BAR_HEIGHT = 206;
export const PULL_UP_BAR = fixedBar(0, BAR_HEIGHT);

const overhand = (x: number, y: number, out = 33): Limb => at(x, y, out, { joint: [0.4, -1, 0.8] });

export const HANGING: Pose = {
  at: [-2, BAR_HEIGHT - 60, 0],
  pivot: 48,
  arms: overhand(0, BAR_HEIGHT),
  legs: swung(6, 0, 70),
};

function pullUp(changes: Partial<Pose> = {}): Motion {
  return shownAt(
    0.36,
    rep(
      { ...HANGING, ...changes },
      { at: [-14, BAR_HEIGHT - 34, 0], lean: -10 },
      { at: [-14, BAR_HEIGHT - 9, 0], lean: -12, nod: -4 },
    ),
  );
}

const pullover = sweep(
  (effort) => ({
    ...ON_BENCH,
    arms: near(59 * cos(76 * effort), 59 * sin(76 * effort), 5.5, { flare: 40 }),
  }),
  3.6,
);

const proneGrip = (up: number): Limb => near(-1, up, 36, { joint: [-0.2, -1, 0.8] });

export const pullDowns = {
  'prone-pulldown': demo(
    [34, 32],
    rep(
      { ...PRONE, curl: -16, arms: proneGrip(58) },
      { curl: -30, arms: near(14, 10, 38, { joint: [-0.4, -1, 0.6] }) },
    ),
    mat(-108, 110, 90),
    towel,
  ),
  'band-pulldown': demo(
    [-34],
    rep(
      { ...KNEELING, lean: 8, arms: near(28, 54, 18, { flare: 35 }) },
      { lean: 0, arms: near(15, -2, 30, { flare: 35 }) },
    ),
    door(82),
    bandFrom([80, 188, 0]),
  ),
  'lat-pulldown': demo(
    [-42],
    shownAt(
      0.36,
      rep(
        { ...SEATED, lean: -2, arms: overhand(8, 158, 38) },
        { lean: -16, nod: 2, arms: at(6, 102, 38, { joint: [-0.2, -1, 0.5] }) },
      ),
    ),
    seat(SEATED, 20),
    [roller([32, 66, 0]), ...post([32, 62, 0])],
    cable([9, 192, 0], [78, 0], 'bar'),
  ),
  'assisted-pull-up': demo(
    [-40],
    pullUp({ legs: swung(8, 0, 92) }),
    [
      rod([0, BAR_HEIGHT, -44], [0, BAR_HEIGHT, 44], 1.8, STEEL),
      ...[-17, 17].map((z) => beam([0, BAR_HEIGHT, z], [58, BAR_HEIGHT, z])),
    ],
    kneelingPad(58),
    counterweight(58, BAR_HEIGHT),
  ),
  'band-assisted-pull-up': demo(
    [40],
    pullUp({ legs: [swung(40, 0, 22), swung(4, 0, 70)] }),
    PULL_UP_BAR,
    bandUnderOneFoot([0, BAR_HEIGHT, 12]),
  ),
  'pull-up': demo([-52], pullUp(), PULL_UP_BAR),
  'chin-up': demo([38], pullUp({ arms: at(0, BAR_HEIGHT, 18, { flare: 10 }) }), PULL_UP_BAR),
  'weighted-pull-up': demo([-36], pullUp(), PULL_UP_BAR, wornBackpack),
  'dumbbell-pullover': demo([14, 14], shownAt(0.3, pullover), BENCH, sharedDumbbell('hanging')),
  'straight-arm-pulldown': demo(
    [-20],
    shownAt(
      0.25,
      rep(
        standing({
          at: [-14, 89, 0],
          lean: 26,
          nod: -10,
          arms: swung(138, 0, 8),
          legs: foot(0, 13),
        }),
        { arms: swung(20, 0, 8) },
      ),
    ),
    cable([92, 190, 0], [110, 0], 'bar'),
  ),
} satisfies Area;
