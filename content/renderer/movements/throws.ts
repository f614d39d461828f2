import { at, foot, near } from '../figure/limbs';
import { sequence } from '../figure/motion';
import type { Pose } from '../figure/pose';
import { wall } from '../props/furniture';
import { MEDICINE_BALL, medicineBall } from '../props/weights';
import { demo } from '../scene';
import { type Area, STAGGERED, TALL } from './stances';

const holding = (forward: number, up: number): Pose['arms'] =>
  near(forward, up, 15.5, { flare: 25 });

/** Carries how far the ball is from the hands as the pose's effort. */
const releasing = (pose: Pose, effort: number): Pose => ({ ...pose, effort });
const SLAMMED: Pose = { ...TALL, at: [-22, 64, 0], lean: 56, nod: -10, arms: at(40, 42, 15.5) };
const LIFTED: Pose = { ...TALL, at: [-4, 91, 0], lean: 6, arms: holding(30, -18) };
const slam = sequence(
  2,
  [0.6, LIFTED, 'speeding'],
  [0.22, { ...TALL, arms: holding(42, 28) }, 'steady'],
  [
    0.4,
    { ...TALL, at: [4, 97, 0], lean: -4, arms: holding(4, 58), legs: foot(0, 13, { heel: 24 }) },
    'slowing',
  ],
  [0.18, { ...TALL, at: [-10, 84, 0], lean: 26, arms: holding(56, 16) }, 'speeding'],
  [0.12, releasing(SLAMMED, 1), 'steady'],
  [0.6, releasing({ ...SLAMMED, at: [-20, 48, 0], lean: 64, arms: at(42, 13, 15.5) }, 1)],
);

const CATCHING: Pose = { ...STAGGERED, arms: holding(26, -12) };
const THROWN: Pose = { ...STAGGERED, at: [6, 87, 0], lean: 14, arms: holding(60, 10) };

export const throws = {
  'medicine-ball-slam': demo([30], slam, medicineBall([42, MEDICINE_BALL, 0])),
  'medicine-ball-chest-pass': demo(
    [-14],
    sequence(
      0,
      [0.18, THROWN, 'speeding'],
      [0.2, releasing(THROWN, 1), 'steady'],
      [0.35, THROWN, 'steady'],
      [0.45, CATCHING, 'slowing'],
      [0.5, CATCHING],
    ),
    wall(165),
    medicineBall([165 - MEDICINE_BALL, 138, 0]),
  ),
} satisfies Area;
