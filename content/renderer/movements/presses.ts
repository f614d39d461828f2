import { foot, near, swung } from '../figure/limbs';
import { type Motion, rep, shownAt } from '../figure/motion';
import type { Limb, Pose } from '../figure/pose';
import { RIGHT, type Vec } from '../geometry/vector';
import { bandBehindBack, bandUnderFeet } from '../props/bands';
import { cablePair, weightStack } from '../props/cables';
import { benchRack, flatBench, mat, seatWithBack } from '../props/furniture';
import { levers } from '../props/machines';
import { barbell, dumbbells, kettlebells } from '../props/weights';
import { demo } from '../scene';
import { type Area, OVERHEAD, RACKED, SEATED, STAGGERED, STANDING, SUPINE } from './stances';

export const ON_BENCH: Pose = { ...SUPINE, at: [0, 54, 0], legs: foot(44, 24, { flare: 14 }) };
export const BENCH = flatBench(-88, 18);
export const FLOOR_MAT = mat(-96, 72);
export const UPRIGHT_SEAT: Pose = { ...SEATED, lean: -7, nod: 5 };
const INCLINED: Pose = { ...ON_BENCH, lean: -57, nod: 6, legs: foot(48, 22, { flare: 12 }) };

/** The grip's path from the chest outwards, with the elbows tucked about halfway. */
function press(body: Pose, from: Vec, to: Vec): Motion {
  const grip = (place: Vec): Limb => near(...place, { joint: [-1, -0.75, 0.8] });
  return rep({ ...body, arms: grip(from) }, { arms: grip(to) });
}

const wide = (forward: number, up: number, out: number): Limb =>
  near(forward, up, out, { joint: [0.35, -1, 0.6] });

const overheadPress = (body: Pose): Motion =>
  shownAt(
    0.3,
    rep({ ...body, arms: wide(9, 12, 38) }, { arms: wide(6, 38, 39) }, { arms: OVERHEAD }),
  );

const RESTING = swung(35, 95, 6, -90);
const BALANCING = swung(18, 90);

export const presses = {
  'band-chest-press': demo([30], press(STAGGERED, [16, -10, 27], [60, 2, 15]), bandBehindBack),
  'dumbbell-floor-press': demo(
    [34, 22],
    press(SUPINE, [27, -12, 40], [61, -2, 19]),
    FLOOR_MAT,
    dumbbells('across'),
  ),
  'kettlebell-floor-press': demo(
    [26, 20],
    rep(
      { ...SUPINE, arms: [swung(-8, -60, 98, 60), RESTING] },
      { arms: [near(61, -2, 19), RESTING] },
    ),
    FLOOR_MAT,
    kettlebells('right'),
  ),
  'dumbbell-bench-press': demo(
    [38, 22],
    press(ON_BENCH, [19, -9, 38], [61, -1, 19]),
    BENCH,
    dumbbells('across'),
  ),
  'incline-dumbbell-press': demo(
    [40, 14],
    press(INCLINED, [19, 2, 38], [52, 32, 19]),
    seatWithBack(INCLINED),
    dumbbells('across'),
  ),
  'bench-press': demo(
    [52, 26],
    press(ON_BENCH, [16, -12, 36], [59, 0, 36]),
    BENCH,
    benchRack(-76, 100),
    barbell(),
  ),
  'incline-bench-press': demo(
    [54, 16],
    press(INCLINED, [17, -2, 36], [50, 31, 36]),
    seatWithBack(INCLINED),
    benchRack(-66, 124),
    barbell(),
  ),
  'machine-chest-press': demo(
    [34],
    press(UPRIGHT_SEAT, [20, -10, 32], [59, -13, 26]),
    seatWithBack(UPRIGHT_SEAT),
    levers([22, 165, 34], -48),
    weightStack(-48, 0, 165),
  ),
  'cable-chest-press': demo(
    [34],
    press(STAGGERED, [14, -8, 35], [59, 2, 8]),
    ...cablePair(-92, 128, 48),
  ),
  'band-overhead-press': demo([55], overheadPress(STANDING), bandUnderFeet),
  'dumbbell-shoulder-press': demo([58], overheadPress(STANDING), dumbbells('across')),
  'seated-dumbbell-press': demo(
    [52],
    overheadPress(UPRIGHT_SEAT),
    seatWithBack(UPRIGHT_SEAT),
    dumbbells('across'),
  ),
  'kettlebell-press': demo(
    [58],
    rep(
      { ...STANDING, arms: [RACKED, BALANCING] },
      { arms: [wide(14, 30, 30), BALANCING] },
      { arms: [OVERHEAD, BALANCING] },
    ),
    kettlebells('right'),
  ),
  'overhead-press': demo(
    [56],
    rep(
      { ...STANDING, lean: -3, arms: wide(13, 4, 30) },
      { nod: -10, arms: wide(15, 32, 30) },
      { lean: 1, nod: 0, arms: wide(0, 60.5, 30) },
    ),
    barbell(),
  ),
  'machine-shoulder-press': demo(
    [44],
    rep({ ...UPRIGHT_SEAT, arms: wide(16, 8, 35) }, { arms: wide(14, 57, 33) }),
    seatWithBack(UPRIGHT_SEAT),
    levers([-56, 128, 44], -56, RIGHT),
    weightStack(-56, 0, 150),
  ),
} satisfies Area;
