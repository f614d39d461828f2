import { at, foot, near, palm, swung } from '../figure/limbs';
import { cycle, sequence, shownAt, type Step } from '../figure/motion';
import { mirrored, type Pose, shifted } from '../figure/pose';
import { clamp, cos, sin } from '../geometry/vector';
import { skippingRope } from '../props/bands';
import { block, mat } from '../props/furniture';
import { demo } from '../scene';
import { type Area, inLine, ON_TOES, TALL } from './stances';

const LOADED: Pose = { ...TALL, at: [-20, 66, 0], lean: 44, nod: -24, arms: swung(-42, -10, 12) };
const TAKE_OFF: Pose = {
  ...TALL,
  at: [8, 99, 0],
  lean: 6,
  arms: swung(125, 10, 20),
  legs: foot(0, 13, { heel: 45 }),
};
const AIRBORNE: Pose = {
  ...TALL,
  at: [5, 127, 0],
  arms: swung(165, 15, 10),
  legs: foot(0, 12, { y: 27, heel: 48 }),
};
const landed = (x: number, y: number): Pose => ({
  ...LOADED,
  at: [x - 19, y + 66, 0],
  lean: 36,
  arms: swung(95, 8, 25),
  legs: foot(x, 13, { y }),
});
const tallAt = (x: number, y: number): Pose => ({
  ...TALL,
  at: [x, y + 92.7, 0],
  legs: foot(x, 13, { y }),
});

const BOX = { x: 62, height: 45 };
const onBox = foot(BOX.x, 13, { y: BOX.height });

const boxJump = sequence(
  2,
  [0.6, LOADED],
  [0.2, { ...TAKE_OFF, at: [14, 98, 0], lean: 14 }, 'speeding'],
  [
    0.26,
    {
      ...LOADED,
      at: [28, 124, 0],
      lean: 26,
      arms: swung(105, 8, 30),
      legs: foot(34, 13, { y: 60, heel: 18 }),
    },
    'slowing',
  ],
  [0.24, landed(BOX.x, BOX.height), 'steady'],
  [0.6, tallAt(BOX.x, BOX.height)],
  [
    0.4,
    { ...TALL, at: [48, 128, 0], lean: 14, legs: [foot(24, 13, { y: 44, heel: 20 }), onBox] },
    'speeding',
  ],
  [
    0.45,
    { ...TALL, at: [20, 93, 0], lean: 20, legs: [foot(0, 13, { heel: 14 }), onBox] },
    'slowing',
  ],
  [
    0.3,
    { ...TALL, at: [8, 92, 0], lean: 8, legs: [foot(0, 13), foot(22, 13, { y: 40, heel: 15 })] },
    'speeding',
  ],
  [0.35, TALL, 'slowing'],
);

const LEAP = 120;

/** Three steps back to the start, then feet together. */
function walkingBack(): Step[] {
  const places = [LEAP, (LEAP * 2) / 3, LEAP / 3, 0, 0];
  return [1, 2, 3, 4].flatMap((step): Step[] => {
    const [from = LEAP, planted = LEAP, to = 0] = [
      places[step - 2],
      places[step - 1],
      places[step],
    ];
    const pose = (hips: number, x: number, y: number): Pose => {
      const one: Pose = {
        ...TALL,
        at: [hips, 90, 0],
        legs: [foot(x, 13, { y }), foot(planted, 13)],
      };
      return step % 2 ? one : mirrored(one);
    };
    return [
      [0.2, pose(planted, (from + to) / 2, 7), 'steady'],
      [0.2, pose((planted + to) / 2, to, 0), 'steady'],
    ];
  });
}

const broadJump = sequence(
  2,
  [0.6, LOADED],
  [
    0.22,
    {
      ...TAKE_OFF,
      at: [42, 90, 0],
      lean: 34,
      arms: swung(150, 8, 10),
      legs: foot(0, 13, { heel: 55 }),
    },
    'speeding',
  ],
  [
    0.2,
    {
      ...LOADED,
      at: [72, 106, 0],
      lean: 22,
      arms: swung(125, 8, 15),
      legs: foot(58, 13, { y: 40, heel: 30 }),
    },
    'steady',
  ],
  [0.2, { ...landed(LEAP, 0), at: [92, 82, 0], lean: 22 }, 'steady'],
  [0.25, landed(LEAP, 0), 'slowing'],
  [0.6, tallAt(LEAP, 0)],
  ...walkingBack(),
  [0.2, TALL],
);

const LEAP_UP: [Step, Step, Step] = [
  [0.22, TAKE_OFF, 'speeding'],
  [0.26, AIRBORNE, 'slowing'],
  [0.26, { ...TAKE_OFF, at: [5, 98, 0] }, 'speeding'],
];

const BURPEE_HANDS = palm(40, 23, 0, 10);
const CROUCHED: Pose = {
  at: [-12, 46, 0],
  lean: 66,
  curl: 12,
  nod: -25,
  arms: BURPEE_HANDS,
  legs: foot(-4, 14, { heel: 28, flare: 22 }),
};
const KICKING: Pose = {
  ...CROUCHED,
  at: [-8, 74, 0],
  lean: 98,
  curl: 6,
  legs: at(-40, 32, 10, { heel: 65 }),
};
const PLANK: Pose = { ...shifted(inLine(ON_TOES, 64.5, BURPEE_HANDS), -83), arms: BURPEE_HANDS };

const jumpingJack = shownAt(
  0.5,
  cycle(1.08, (angle) => {
    const [open, hop] = [(1 - cos(angle)) / 2, Math.abs(sin(angle))];
    const feet = foot(0, 9 + 28 * clamp(open * 1.3 - 0.15), {
      y: 8 * hop ** 2,
      heel: 10 + 22 * hop,
      toeOut: 14 * open,
    });
    return {
      at: [2, 90 - 4 * open + 12 * hop, 0],
      arms: swung(10 + 156 * open, 90, 8 + 18 * open),
      legs: feet,
    };
  }),
);

const skipping = shownAt(
  0.04,
  cycle(0.75, (angle) => {
    const hop = (1 - cos(angle)) / 2;
    return {
      at: [3, 90 + 17 * hop, 0],
      arms: near(18 + 2.5 * sin(angle), -46 + 2.5 * cos(angle), 37, { joint: [-1, 0, 0.1] }),
      legs: foot(0, 8, { y: 11 * clamp(hop * 1.5 - 0.5), heel: 12 + 22 * hop }),
    };
  }),
);

const SKATER: Pose = {
  at: [-16, 70, 48],
  lean: 42,
  nod: -24,
  twist: -18,
  arms: [swung(-40, -30, 20), swung(50, -20, 70, -40)],
  legs: [foot(0, 54), at(-50, 22, -88, { point: 30 })],
};
const MID_HOP: Pose = {
  at: [-6, 100, 0],
  lean: 20,
  nod: -10,
  arms: swung(15, 40, 30),
  legs: at(-10, 27, 24, { point: 30 }),
};

export const jumps = {
  'box-jump': demo([14], boxJump, block(BOX.x - 20, BOX.x + 34, BOX.height)),
  'broad-jump': demo([12], broadJump, mat(-24, LEAP + 40)),
  'jump-squat': demo(
    [32],
    sequence(
      1,
      ...LEAP_UP,
      [0.45, { ...LOADED, at: [-20, 58, 0] }, 'slowing'],
      [0.25, { ...LOADED, at: [-20, 60, 0] }],
    ),
    mat(-36, 46, 90),
  ),
  burpee: demo(
    [18],
    sequence(
      1,
      [0.5, CROUCHED, 'slowing'],
      [0.2, KICKING, 'speeding'],
      [0.22, PLANK, 'slowing'],
      [0.3, PLANK],
      [0.22, KICKING, 'speeding'],
      [0.22, CROUCHED, 'slowing'],
      [0.3, { ...LOADED, arms: swung(50, 8, 20) }, 'speeding'],
      ...LEAP_UP,
    ),
  ),
  'jumping-jack': demo([76], jumpingJack),
  'jump-rope': demo([50], skipping, skippingRope),
  'skater-hop': demo(
    [86],
    sequence(
      1,
      [0.3, MID_HOP, 'speeding'],
      [0.5, SKATER, 'slowing'],
      [0.3, MID_HOP, 'speeding'],
      [0.5, mirrored(SKATER), 'slowing'],
    ),
  ),
} satisfies Area;
