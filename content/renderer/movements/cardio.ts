import { at, foot, near, palm, swung } from '../figure/limbs';
import {
  alternating,
  cycle,
  type Motion,
  rep,
  sequence,
  shownAt,
  type Step,
} from '../figure/motion';
import type { Limb, Pair, Pose } from '../figure/pose';
import { clamp, cos, lerp, sin } from '../geometry/vector';
import { bike, CRANK, elliptical, rower, STAIR, stairClimber } from '../props/cardioMachines';
import { block } from '../props/furniture';
import { demo } from '../scene';
import { type Area, inLine, ON_TOES, standing } from './stances';

/** The right limb at an angle, and the left one half a turn later. */
const opposed = (limb: (angle: number) => Limb, angle: number): Pair<Limb> => [
  limb(angle),
  limb((angle + 180) % 360),
];

function pedalling(seconds: number, lean: number): Motion {
  const pedal = (angle: number): Limb =>
    at(CRANK[0] - 12 + 16 * cos(angle), CRANK[1] + 12 - 16 * sin(angle), 11, {
      heel: 12,
      flare: 0,
    });
  return cycle(seconds, (angle) => ({
    at: [-7, 104, 0],
    lean,
    curl: 14,
    nod: -lean * 0.7,
    arms: at(64, 110, 20),
    legs: opposed(pedal, angle),
  }));
}

function rowing(pace: number): Motion {
  const legs = at(60, 25, 11, { heel: -45, flare: 6 });
  const stroke = (x: number, lean: number, handle: number, height = 65): Pose => ({
    at: [x, 43, 0],
    lean,
    nod: -lean / 2,
    arms: at(handle, height, 20, { flare: 22 }),
    legs,
  });
  return sequence(
    1,
    [0.55 * pace, stroke(-19, 10, 45), 'speeding'],
    [0.45 * pace, stroke(-22, -22, -16, 70), 'slowing'],
    [0.65 * pace, stroke(-21, 20, 52), 'speeding'],
    [0.95 * pace, stroke(18, 24, 94), 'slowing'],
  );
}

const gliding = cycle(1.5, (angle) => ({
  at: [0, 109.5, 0],
  lean: 5,
  arms: opposed((turn) => at(38 - 14 * cos(turn), 136, 26), angle),
  legs: opposed(
    (turn) => at(22 * cos(turn), 31.6 - 6 * sin(turn), 11, { heel: 5 - 6 * cos(turn) }),
    angle,
  ),
}));

const FIRST_STEP = 0.6;

function onStairs(angle: number): Limb {
  const swing = clamp((angle / 360 - FIRST_STEP) / (1 - FIRST_STEP));
  const place = swing
    ? lerp(-FIRST_STEP, FIRST_STEP, (1 - cos(180 * swing)) / 2)
    : FIRST_STEP - angle / 180;
  return foot(place * STAIR.run, 10, {
    y: STAIR.level + place * STAIR.rise + 17 * sin(180 * swing),
    heel: 18 * sin(180 * swing),
  });
}

const climbing = cycle(1.75, (angle) => ({
  at: [-7, 127, 0],
  lean: 14,
  nod: -8,
  arms: at(28, 146, 30),
  legs: opposed(onStairs, angle),
}));

const pumping = (angle: number, reach: number): Pair<Limb> =>
  opposed((turn) => swung(4 - reach * sin(turn), 0, 85, -8), angle);

function kneesUp(seconds: number, lift: number, hop: number): Motion {
  const leg = (angle: number): Limb => {
    const rise = Math.max(0, sin(angle));
    return foot(10 * rise, 9, { y: lift * rise, heel: hop * 4 + 22 * rise, flare: 2 });
  };
  return shownAt(
    0.25,
    cycle(seconds, (angle) => ({
      at: [0, 91.5 + hop * Math.abs(sin(angle)), 0],
      arms: pumping(angle, 38),
      legs: opposed(leg, angle),
    })),
  );
}

function quickSteps(): Motion {
  const [down, up] = [foot(-34, 10), foot(4, 10, { y: 18 })];
  const over = foot(-18, 10, { y: 23, heel: 12 });
  const key = (x: number, y: number, legs: Pair<Limb>, swing: number): Pose => ({
    at: [x, y, 0],
    lean: 7,
    arms: pumping(swing, 26),
    legs,
  });
  const move = (through: Pose, to: Pose): Step[] => [
    [0.24, through, 'speeding'],
    [0.24, to, 'slowing'],
  ];
  const [low, split] = [key(-32, 91.5, [down, down], 0), key(-20, 91, [up, down], 90)];
  return sequence(
    2,
    [0, low],
    ...move(key(-29, 92, [over, down], 45), split),
    ...move(key(-6, 106, [up, over], 0), key(3, 110, [up, up], -45)),
    ...move(key(-6, 105, [over, up], 0), key(-20, 91, [down, up], -90)),
    ...move(key(-29, 92, [down, over], -45), low),
  );
}

const GUARD = near(22, 10, 10, { joint: [0, -1, 0.15] });
const BOXER: Pose = {
  at: [0, 86, 0],
  lean: 8,
  twist: -16,
  nod: 8,
  arms: GUARD,
  legs: [foot(-28, 15, { heel: 22, toeOut: 25 }), foot(22, 11)],
};
const punch = at(83, 138, 3, { flare: 35 });

const CLIMBER_HANDS = palm(121, 20, 0, 10);
const mountainClimb = shownAt(
  0.25,
  cycle(1, (angle) => ({
    ...inLine(ON_TOES, 64.5, CLIMBER_HANDS),
    at: [75, 60, 0],
    pivot: 0,
    lean: 85,
    legs: opposed(
      (turn) => at(36 + 32 * sin(turn), 15.2 + 12 * clamp(sin(turn) + 1), 9, { heel: 80 }),
      angle,
    ),
  })),
);

export const cardio = {
  bike: demo([18], pedalling(0.92, 24), bike),
  'bike-intervals': demo([30], pedalling(0.625, 40), bike),
  rower: demo([-12, 12], rowing(1.1), rower),
  'rower-intervals': demo([20, 12], rowing(0.8), rower),
  elliptical: demo([-14], gliding, elliptical),
  'stair-climber': demo([-24], climbing, stairClimber(FIRST_STEP)),
  march: demo([32], kneesUp(1.33, 36, 0.8)),
  'high-knees': demo([28], kneesUp(0.75, 48, 6)),
  'step-jack': demo(
    [76],
    alternating(
      rep(
        standing({ arms: swung(8, 90), legs: foot(0, 9) }),
        {
          at: [0, 90, 5],
          arms: swung(85, 90, 10),
          legs: [foot(0, 30, { y: 6, heel: 10 }), foot(0, 9)],
        },
        {
          at: [-2, 87, 11],
          arms: swung(162, 90, 22),
          legs: [foot(0, 52, { heel: 22 }), foot(0, 9)],
        },
      ),
      2.8,
    ),
  ),
  'quick-step-up': demo([20], quickSteps(), block(-8, 30, 18, 80)),
  'shadow-boxing': demo(
    [30],
    sequence(
      2,
      [0.22, { ...BOXER, at: [4, 86, 0], twist: -36, arms: [GUARD, punch] }],
      [0.26, BOXER],
      [
        0.26,
        {
          ...BOXER,
          at: [7, 86, 0],
          twist: 34,
          arms: [punch, GUARD],
          legs: [foot(-28, 15, { heel: 44 }), foot(22, 11)],
        },
      ],
      [0.34, BOXER],
      [0.4, { ...BOXER, at: [-3, 78, 0], lean: 16 }],
      [0.4, BOXER],
    ),
  ),
  'mountain-climber': demo([16, 12], mountainClimb),
} satisfies Area;
