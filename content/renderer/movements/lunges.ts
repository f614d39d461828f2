import { at, foot, swung } from '../figure/limbs';
import {
  alternating,
  hold,
  lasting,
  type Motion,
  rep,
  sequence,
  shownAt,
  type Step,
} from '../figure/motion';
import { mirrored, type Pose, shifted } from '../figure/pose';
import { block, chair, flatBench, mat, passingGround } from '../props/furniture';
import { dumbbells, sharedKettlebell, wornBackpack } from '../props/weights';
import { demo } from '../scene';
import {
  type Area,
  AT_SIDES,
  BY_THE_HORNS,
  CLASPED,
  ON_HIPS,
  SHIN_DOWN,
  standing,
} from './stances';

type Arms = Pose['arms'];

const FRONT = foot(0);
const LUNGE: Pose = {
  at: [-35, 52, 0],
  lean: 7,
  arms: AT_SIDES,
  legs: [FRONT, foot(-98, 11, { heel: 66 })],
};

const splitSquat = (arms: Arms): Motion =>
  rep(
    { at: [-38, 82, 0], lean: 3, arms, legs: [FRONT, foot(-98, 11, { heel: 48 })] },
    { ...LUNGE, arms },
  );

const reverseLunge = (arms: Arms): Motion =>
  alternating(
    rep(
      standing({ arms }),
      { at: [-10, 89, 0], lean: 6, legs: [FRONT, foot(-50, 11, { y: 9, heel: 35 })] },
      { at: [-30, 77, 0], legs: [FRONT, foot(-98, 11, { heel: 55 })] },
      { ...LUNGE, arms },
    ),
    6,
  );

const bulgarian = (arms: Arms): Motion =>
  rep(
    { at: [-24, 88, 0], lean: 10, arms, legs: [FRONT, at(-86, 50, 9, { heel: 156 })] },
    { at: [-34, 53, 0], lean: 18, nod: -8 },
  );

const STRIDE = 98;

function walkingLunge(): Motion {
  const trailing = foot(-STRIDE, 11, { heel: 45 });
  const passing = standing({ at: [0, 92, 0], legs: [foot(-6, 11, { y: 14, heel: 30 }), FRONT] });
  const landing = shifted(
    { ...LUNGE, at: [-50, 75, 0], legs: [foot(0, 11, { heel: -8 }), trailing] },
    STRIDE,
  );
  const stride = (turn: (pose: Pose) => Pose): Step[] => [
    [0.6, turn(landing)],
    [0.7, turn(shifted(LUNGE, STRIDE))],
    [0.9, turn(shifted(mirrored(passing), STRIDE))],
  ];
  const walk = sequence(
    2,
    [0, passing],
    ...stride((pose) => pose),
    ...stride((pose) => shifted(mirrored(pose), STRIDE)),
  );
  // The camera keeps pace with the figure.
  const poseAt = (phase: number): Pose => ({
    ...shifted(walk.poseAt(phase), -2 * STRIDE * phase),
    effort: phase,
  });
  return { ...walk, poseAt };
}

const STEP_HEIGHT = 36;
const STEP = block(-12, 32, STEP_HEIGHT);

function stepUp(arms: Arms): Motion {
  const top = foot(0, 10, { y: STEP_HEIGHT });
  return shownAt(
    0.17,
    lasting(
      3.6,
      rep(
        { at: [-36, 92, 0], lean: 8, arms, legs: [top, foot(-42, 10)] },
        { at: [-24, 100, 0], lean: 22, legs: [top, foot(-42, 10, { heel: 42 })] },
        { at: [-9, 121, 0], lean: 12, legs: [top, foot(-34, 10, { y: 36, heel: 25 })] },
        { at: [0, 128.8, 0], lean: 0, legs: top },
      ),
    ),
  );
}

const WIDE = foot(0, 46, { toeOut: 22, flare: 4 });
const HALF_KNEELING: Pose = {
  at: [0, 48.5, 0],
  arms: [swung(6, 60), ON_HIPS],
  legs: [SHIN_DOWN, foot(52)],
};

export const lunges = {
  'split-squat': demo([22], splitSquat(ON_HIPS)),
  'reverse-lunge': demo([22], reverseLunge(ON_HIPS)),
  'lateral-lunge': demo(
    [72],
    lasting(
      3.6,
      rep(
        standing({ arms: CLASPED }),
        { at: [-3, 87, 18], lean: 8, legs: [foot(0, 48, { y: 9 }), FRONT] },
        { at: [-9, 78, 40], lean: 18, legs: [foot(0, 78), FRONT] },
        { at: [-22, 58, 55], lean: 38, nod: -20 },
      ),
    ),
  ),
  'cossack-squat': demo(
    [75],
    alternating(
      rep(
        standing({ at: [0, 84, 0], arms: CLASPED, legs: WIDE }),
        { at: [-10, 66, 20], lean: 18 },
        {
          at: [-17, 36, 39],
          lean: 32,
          nod: -20,
          legs: [
            foot(0, 46, { toeOut: 25, flare: 20 }),
            foot(0, 46, { heel: -55, toeOut: 60, joint: [0.5, 1, 0] }),
          ],
        },
      ),
      6,
    ),
  ),
  'bulgarian-split-squat': demo([20], bulgarian(ON_HIPS), chair(-104)),
  'dumbbell-split-squat': demo([26], splitSquat(AT_SIDES), dumbbells('neutral')),
  'dumbbell-bulgarian-split-squat': demo(
    [24],
    bulgarian(AT_SIDES),
    flatBench(-140, -82, 44, 0, 40),
    dumbbells('neutral'),
  ),
  'dumbbell-reverse-lunge': demo([26], reverseLunge(AT_SIDES), dumbbells('neutral')),
  'dumbbell-walking-lunge': demo(
    [22],
    walkingLunge(),
    dumbbells('neutral'),
    passingGround(2 * STRIDE),
  ),
  'kettlebell-reverse-lunge': demo([28], reverseLunge(BY_THE_HORNS), sharedKettlebell('horns')),
  'step-up': demo([20], stepUp(ON_HIPS), STEP),
  'dumbbell-step-up': demo([24], stepUp(AT_SIDES), STEP, dumbbells('neutral')),
  'backpack-step-up': demo([14], stepUp(swung(5, 20, 70)), STEP, wornBackpack),
  'hip-flexor-stretch': demo(
    [18],
    hold(HALF_KNEELING, { at: [14, 46, 0], lean: -7, arms: [swung(178, 10), ON_HIPS] }),
    mat(-72, 84),
  ),
} satisfies Area;
