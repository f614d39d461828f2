import { foot, swung } from '../figure/limbs';
import { sequence, type Step } from '../figure/motion';
import { mirrored, type Pose } from '../figure/pose';
import { mat } from '../props/furniture';
import { demo, type Subject } from '../scene';
import { SQUAT_BOTTOM, SQUAT_TOP } from './squats';

const READY: Pose = { ...SQUAT_TOP, arms: swung(8, 80, 12) };
const PLANTED = foot(0, 17, { toeOut: 18, flare: 16 });

const SQUAT: Pose = { ...SQUAT_BOTTOM, arms: swung(118, 5) };
const KNEE_UP: Pose = {
  ...READY,
  at: [2, 92.6, -8],
  twist: -14,
  arms: [swung(-25, 0, 80), swung(55, -10, 90)],
  legs: [foot(16, 10, { y: 40, heel: 25 }), PLANTED],
};
const SIDE_REACH: Pose = {
  ...READY,
  at: [2, 91, -4],
  sideBend: 26,
  arms: [swung(24, 90, 12), swung(168, 90, 30)],
};

const outAndBack = (seconds: number, pose: Pose): Step[] => [
  [seconds, pose],
  [seconds, READY],
];
const eachSide = (seconds: number, pose: Pose): Step[] => [
  ...outAndBack(seconds, pose),
  ...outAndBack(seconds, mirrored(pose)),
];

/** A coach leading squats, knee lifts and side reaches, for live sessions in the demo. */
export const coaching: Subject = {
  ...demo(
    [68],
    sequence(
      1,
      [0, READY],
      ...outAndBack(0.9, SQUAT),
      ...outAndBack(0.9, SQUAT),
      ...eachSide(0.5, KNEE_UP),
      ...eachSide(0.85, SIDE_REACH),
    ),
    mat(-40, 50, 150),
  ),
  muscles: ['quadriceps', 'core'],
  secondaryMuscles: [],
};
