import type { Muscle } from '@gym/domain/contracts/exercises';
import { type Patch, type Slice, softened } from '../geometry/solids';

export type Part = 'torso' | 'upperArm' | 'forearm' | 'thigh' | 'shin' | 'head' | 'shoe' | 'toe';

/** Each part as slices from its upper joint (the torso from the hips, the shoe from the ankle). */
// prettier-ignore
const COARSE: Record<Part, Slice[]> = {
  torso: [
    [-11, 0, 0, -1], [-11, 6, 8, -2], [-5, 11, 15.4, -2.2], [2, 11.8, 16.4, -1.8], [9, 10, 14.8, -0.2],
    [16, 8.9, 13, 0.8], [23, 9.6, 13.9, 0.8], [30, 11.2, 16, 0.8], [37, 12.8, 17.6, 1.2],
    [44, 12, 18.2, 0.8], [51, 8.6, 20.4, -0.6], [54.4, 6.4, 13, -1.2], [57.5, 5.2, 5.6, -0.6],
    [61, 5, 5, 0], [65, 4.4, 4.4, 0.4], [65.5, 0, 0, 0.4],
  ],
  upperArm: [
    [-5.2, 0, 0], [-5, 3.2, 3], [-1.4, 6.4, 6], [4.5, 6.9, 6.4], [10, 5.3, 4.9], [16, 5.9, 4.8, 0.2],
    [23, 4.6, 4.1], [28, 3.9, 3.9], [31, 3.7, 3.7], [32.8, 1.8, 1.8], [32.9, 0, 0],
  ],
  forearm: [
    [-3.8, 0, 0], [-3.6, 2, 2], [-1.5, 3.8, 3.8], [3, 4.3, 4.2], [8, 4.7, 4.4], [16, 3.5, 3.3],
    [24, 2.6, 2.4], [29, 2.7, 2.5], [32, 2.5, 2.3], [33, 0, 0],
  ],
  thigh: [
    [-9, 0, 0], [-8.6, 4.5, 4], [-4, 8.6, 7.4, -0.5], [4, 9.6, 8.5, -0.3], [13, 9.3, 8.3, 0.5],
    [23, 8.3, 7.4, 0.7], [33, 6.6, 6.1, 0.4], [41, 5.4, 5.3], [45.5, 5.1, 5.1], [48.2, 2.6, 2.6],
    [48.3, 0, 0],
  ],
  shin: [
    [-5.2, 0, 0], [-5, 2.6, 2.6], [-2, 5.1, 5.1], [4, 5.2, 5], [12, 6.5, 5.8, -1.3],
    [20, 5.5, 5, -1], [29, 3.8, 3.6, -0.3], [38, 3.1, 2.9], [44, 3.4, 3.1], [45, 0, 0],
  ],
  head: [
    [-1.6, 0, 0, 5.5], [-1.5, 3, 2.6, 5.2], [2, 6.8, 5.6, 3.4], [7, 9, 7.3, 1.6], [12, 10.1, 8, 0.6],
    [17, 9.8, 7.8, 0.5], [20.6, 7, 5.6, 0.5], [22, 3, 2.4, 0.5], [22.1, 0, 0, 0.5],
  ],
  shoe: [
    [-6.4, 0, 0, -4.4], [-6.3, 3, 2.6, -4.4], [-4, 4.6, 4.1, -3.4], [2, 5, 4.3, -3],
    [8, 3.8, 4.6, -4.2], [14, 2.8, 4.9, -5.2], [16, 2.2, 4.4, -5.4], [16.1, 0, 0, -5.4],
  ],
  toe: [[-2.4, 0, 0], [-2.3, 2.4, 4.4], [1, 2.7, 4.9], [5, 2.2, 4, -0.4], [7, 1.2, 2, -0.8], [7.1, 0, 0, -0.8]],
};

export const shapeOf = (part: Part): Slice[] => softened(COARSE[part]);

type Patches = Partial<Record<Part, Patch[]>>;

const ALL_ROUND = 9999;
const eitherSide = (...[from, to, around, halfWidth]: Patch): Patch[] => [
  [from, to, around, halfWidth],
  [from, to, -around, halfWidth],
];

export const SHORTS: Patches = {
  torso: [[-30, 10, 0, ALL_ROUND]],
  thigh: [[-30, 21, 0, ALL_ROUND]],
};
export const HAIRLINE: Patches = {
  head: [
    [16.5, 40, 0, ALL_ROUND],
    [4.5, 30, 180, 98],
  ],
};
export const SOLES: Patches = { shoe: [[-30, 40, 180, 62]], toe: [[-30, 40, 180, 72]] };

/** Drawn a little wider than in life, so that each shows from the side. A limb's are for the left one. */
export const MUSCLES: Record<Muscle, Patches> = {
  chest: { torso: eitherSide(31.5, 50, 42, 40.5) },
  back: { torso: [...eitherSide(16, 46, 128, 44), ...eitherSide(34, 55, 152, 27)] },
  shoulders: { upperArm: [[-20, 10.5, 0, ALL_ROUND]] },
  quadriceps: { thigh: [[3, 40, 0, 100]] },
  hamstrings: { thigh: [[9, 40, 180, 104]] },
  glutes: { torso: eitherSide(-18, 9.5, 120, 60), thigh: [[-20, 10, 135, 100]] },
  biceps: { upperArm: [[9, 27.5, 0, 96]] },
  triceps: { upperArm: [[7, 27.5, 180, 96]] },
  forearms: { forearm: [[2, 21, 0, ALL_ROUND]] },
  calves: { shin: [[3, 28, 180, 112]] },
  core: {
    torso: [
      ...[9, 16.6, 24.2].flatMap((from) => eitherSide(from, from + 7.2, 18, 16.8)),
      ...eitherSide(9, 31, 72, 35),
    ],
  },
};
