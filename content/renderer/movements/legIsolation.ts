import { ankleOver, at, foot, near, palm, swung } from '../figure/limbs';
import { lasting, type Motion, rep, sequence, sweep, shownAt } from '../figure/motion';
import { mirrored, type Pose } from '../figure/pose';
import { rod, slab } from '../geometry/solids';
import { lerp, UP } from '../geometry/vector';
import { LOAD, STEEL } from '../palette';
import { bandRoundKnees } from '../props/bands';
import { cable, weightStack } from '../props/cables';
import { block, chair, flatBench, mat, post, seatWithBack, wall } from '../props/furniture';
import { kneePads, roller, shinLever, shoulderLever, shoulderPads } from '../props/machines';
import { demo, type Prop } from '../scene';
import { type Area, CLASPED, KNEELING, PRONE, standing, SUPINE } from './stances';

const IN_MACHINE: Pose = {
  at: [0, 64, 0],
  lean: -12,
  nod: 8,
  arms: at(4, 55, 27, { flare: 20 }),
  legs: swung(78, 2, 98),
};
const STRAIGHT = swung(78, 2, 5);

/** The hips follow the ankles as the heels lift, so the knees stay straight. */
function calfRaise(
  arms: Pose['arms'],
  options: { y?: number; from?: number; oneLeg?: boolean } = {},
): Motion {
  const { y = 0, from = 0, oneLeg = false } = options;
  return sweep(
    (effort) => {
      const heel = lerp(from, 42, effort);
      const [forward, up] = ankleOver(heel);
      const support = at(forward, y + up, 8.6, { heel });
      return {
        at: [forward, y + up + 84.9, 0],
        arms,
        legs: oneLeg ? [support, swung(6, 0, 85)] : support,
      };
    },
    2.6,
    0.15,
  );
}

const sideStep = (z: number, right: number, left: number, lift = 0): Pose => ({
  at: [-14, 77, z],
  lean: 26,
  nod: -14,
  arms: CLASPED,
  legs: [foot(0, right, { y: lift, toeOut: 0 }), foot(0, left, { toeOut: 0 })],
});
const STEP_OUT = sideStep(0, 32, 32);
const TOGETHER = sideStep(-17, -2, 32);
const LIFTED = sideStep(-11, 16, 32, 6);

const towelUnderHeels: Prop = ({
  legs: [
    {
      end: [x],
    },
  ],
}) => [slab([x - 16, 0.8, 0], [x + 12, 0.8, 0], [1.6, 46], LOAD)];

export const legIsolation = {
  'leg-extension': demo(
    [28],
    rep(IN_MACHINE, { legs: STRAIGHT }),
    seatWithBack(IN_MACHINE),
    shinLever('shin'),
    weightStack(-14, -52),
  ),
  'seated-leg-curl': demo(
    [20, 6],
    shownAt(0.25, rep({ ...IN_MACHINE, legs: STRAIGHT }, { legs: swung(78, 2, 108) })),
    seatWithBack(IN_MACHINE),
    [roller([33, 76, 0])],
    shinLever('calf'),
    weightStack(-14, -52),
  ),
  'lying-leg-curl': demo(
    [-14, 16],
    rep(
      { ...PRONE, at: [0, 70, 0], lean: 92, arms: at(66, 42, 22), legs: swung(8, 0, 6) },
      { legs: swung(8, 0, 115) },
    ),
    flatBench(-36, 62, 58),
    [rod([66, 42, -30], [66, 42, 30], 1.8, STEEL), rod([66, 42, 0], [52, 44, 0], 1.8, STEEL)],
    shinLever('calf'),
    weightStack(50, -52, 120),
  ),
  'sliding-leg-curl': demo(
    [14, 12],
    shownAt(
      0.2,
      lasting(
        3.6,
        rep(
          {
            ...SUPINE,
            at: [-48, 13, 0],
            pivot: 48,
            lean: -113,
            nod: 40,
            legs: foot(38, 10, { heel: -20, y: 1.5 }),
          },
          { lean: -96, nod: 12, legs: foot(88, 10, { heel: -65, y: 1.5 }) },
        ),
      ),
    ),
    towelUnderHeels,
  ),
  'nordic-curl': demo(
    [-10],
    lasting(
      4,
      rep(
        {
          ...KNEELING,
          at: [0, 5.5, 0],
          pivot: -43,
          arms: near(24, -14, 20),
          legs: at(-40.6, 16.5, 9, { heel: 84 }),
        },
        { lean: 62, arms: near(42, 0, 22) },
      ),
    ),
    mat(-60, 100),
    [roller([-34, 24, 0], LOAD), ...post([-34, 26, -25], 12), ...post([-34, 26, 25], 12)],
  ),
  'hip-abduction': demo(
    [64, 14],
    rep({ ...IN_MACHINE, legs: swung(80, 2, 85) }, { legs: swung(80, 40, 85) }),
    seatWithBack(IN_MACHINE),
    kneePads,
    weightStack(-44),
  ),
  'cable-kickback': demo(
    [-16],
    rep(
      standing({
        at: [-4, 92, -2],
        lean: 38,
        nod: -14,
        arms: at(66, 118, 17),
        legs: [swung(66, 0, 58, 0, { point: -10 }), foot(0, 8)],
      }),
      { legs: [swung(-10, 0, 14), foot(0, 8)] },
    ),
    cable([54, 14, 6], [70, 0], 'ankle'),
  ),
  'band-side-step': demo(
    [68],
    sequence(
      1,
      [0.25, LIFTED, 'speeding'],
      [0.25, STEP_OUT, 'slowing'],
      [0.3, mirrored(LIFTED), 'speeding'],
      [0.3, mirrored(TOGETHER), 'slowing'],
      [0.25, mirrored(LIFTED), 'speeding'],
      [0.25, STEP_OUT, 'slowing'],
      [0.3, LIFTED, 'speeding'],
      [0.3, TOGETHER, 'slowing'],
    ),
    bandRoundKnees,
  ),
  'calf-raise': demo([-24], calfRaise(at(34, 96, 17)), chair(54)),
  'single-leg-calf-raise': demo(
    [-24],
    calfRaise(palm(49, 22, 128, 15, UP), { oneLeg: true }),
    wall(52),
  ),
  'machine-calf-raise': demo(
    [-28],
    calfRaise(near(24, 9, 20, { joint: [0.3, -1, 0.4] }), { y: 14, from: -16 }),
    block(10, 36, 14),
    shoulderPads,
    shoulderLever(66, 170),
    weightStack(66, 0, 170),
  ),
} satisfies Area;
