import { at, foot, near, palm, swung } from '../figure/limbs';
import { alternating, hold, rep, shownAt } from '../figure/motion';
import type { Limb, Pose } from '../figure/pose';
import { bandFrom } from '../props/bands';
import { cable } from '../props/cables';
import { chair, mat, parallelBars, sideWall } from '../props/furniture';
import { demo } from '../scene';
import { HANGING, PULL_UP_BAR } from './pullDowns';
import {
  type Area,
  inLine,
  KNEELING,
  ON_TOES,
  SEATED,
  SHIN_DOWN,
  standing,
  SUPINE,
} from './stances';

const FOREARMS = at(163, 4.6, 12, { joint: [1, -1, 0.1] });
const PLANK = inLine(ON_TOES, 33.5, FOREARMS);
const STRAIGHT = swung(0, 0, 1);
const TABLE_TOP = swung(90, 0, 90);
const REACHING = swung(90, 0, 3);
const HAND = palm(46, 19, 0, 10);
const PLANK_HAND = palm(121, 17, 0, 10);
const BACK_MAT = mat(-112, 100);

export const ALL_FOURS: Pose = { ...KNEELING, lean: 71, nod: 4, arms: HAND };

const SIDE_PLANK: Pose = {
  at: [0, 15, 0],
  pivot: -84.9,
  spin: -90,
  lean: 74,
  arms: [swung(106, 90), swung(74, 90, 90, -90)],
  legs: STRAIGHT,
};

const ATHLETIC = standing({ at: [-5, 87, 0], lean: 6, legs: foot(0, 19, { flare: 10 }) });
const together = (forward: number, up: number, right = 0): [Limb, Limb] => [
  near(forward, up, right + 3.5, { flare: 30 }),
  near(forward, up, 3.5 - right, { flare: 30 }),
];
const pallofPress = rep({ ...ATHLETIC, arms: together(20, -16) }, { arms: together(58, -6) });

export const trunk = {
  plank: demo(
    [18, 12],
    hold({ ...PLANK, at: [79, 26, 0], pivot: 0, lean: 81 }, PLANK),
    mat(-20, 180),
  ),
  'side-plank': demo(
    [8, 12],
    hold(
      { ...SIDE_PLANK, lean: 80, sideBend: 30, arms: [swung(30, 90), swung(50, 90, 90, -90)] },
      { ...SIDE_PLANK, sideBend: 0 },
    ),
    mat(-20, 175, 90),
  ),
  'hollow-hold': demo(
    [16, 14],
    hold(
      { ...SUPINE, arms: swung(176, 0), legs: swung(-2, 0, 0, 0, { point: 45 }) },
      { curl: 26, nod: 14, arms: swung(172, 0), legs: swung(20, 0, 0, 0, { point: 45 }) },
    ),
    BACK_MAT,
  ),
  'l-sit': demo(
    [30],
    hold(
      { at: [-4, 28, 0], lean: 4, arms: at(0, 24, 27), legs: at(76, 9, 7, { point: 30 }) },
      { at: [-8, 37.5, 0], lean: 2, curl: 12, legs: at(76.8, 41, 7, { point: 55 }) },
    ),
    parallelBars(24, 20),
  ),
  'dead-bug': demo(
    [22, 20],
    alternating(
      rep(
        { ...SUPINE, arms: REACHING, legs: TABLE_TOP },
        { arms: [REACHING, swung(172)], legs: [swung(10, 0, 4), TABLE_TOP] },
      ),
      5.5,
    ),
    BACK_MAT,
  ),
  'bird-dog': demo(
    [18, 14],
    alternating(
      rep(
        ALL_FOURS,
        { arms: [HAND, near(34, 44, 19)], legs: [at(-68, 30, 9, { heel: 135 }), SHIN_DOWN] },
        { arms: [HAND, near(16, 59.5, 19)], legs: [at(-84.7, 52, 9, { heel: 110 }), SHIN_DOWN] },
      ),
      5.5,
    ),
    mat(-76, 90),
  ),
  'seated-knee-lift': demo(
    [36],
    alternating(
      rep(
        { ...SEATED, lean: -4, arms: at(-4, 45, 25), legs: foot(44, 11) },
        { curl: 6, legs: [at(44, 34, 11), foot(44, 11)] },
      ),
    ),
    chair(-6),
  ),
  'reverse-crunch': demo(
    [14, 14],
    rep(
      { ...SUPINE, legs: swung(85, 0, 95) },
      { at: [-7, 29, 0], lean: -138, curl: 58, nod: -6, legs: swung(104, 0, 105) },
    ),
    mat(-96, 60),
  ),
  'plank-shoulder-tap': demo(
    [48, 12],
    alternating(
      rep(
        { ...inLine(ON_TOES, 64.5, PLANK_HAND), legs: at(0, 15.2, 17, { heel: 80 }) },
        { arms: [near(13, -1, -12, { joint: [1, -0.8, 0.5] }), PLANK_HAND] },
      ),
      3.4,
    ),
  ),
  'pallof-press': demo([42, 14], pallofPress, cable([30, 122, -84], [30, -104], 'rope')),
  'band-pallof-press': demo([42, 14], pallofPress, sideWall(-100, 80), bandFrom([26, 122, -99])),
  'cable-woodchop': demo(
    [72],
    shownAt(
      0.14,
      rep(
        { ...ATHLETIC, twist: 42, arms: together(44, 30, -8) },
        { twist: 0, arms: together(56, -10) },
        { at: [-10, 80, 5], lean: 16, twist: -46, arms: together(38, -40, 8) },
      ),
    ),
    cable([20, 195, -92], [20, -112], 'rope'),
  ),
  'cable-crunch': demo(
    [12],
    shownAt(
      0.27,
      rep(
        { ...KNEELING, at: [-6, 48, 0], lean: 22, arms: near(14, 17, 12, { joint: [1, -1, 0.1] }) },
        { at: [-10, 47, 0], lean: 44, curl: 68, nod: 10 },
      ),
    ),
    mat(-70, 66),
    cable([62, 175, 0], [92, 0], 'rope'),
  ),
  'hanging-knee-raise': demo(
    [38],
    rep(
      { ...HANGING, legs: swung(8, 0, 30) },
      { at: [-8, HANGING.at[1] + 0.6, 0], lean: -24, curl: 26, legs: swung(88, 0, 105) },
    ),
    PULL_UP_BAR,
  ),
} satisfies Area;
