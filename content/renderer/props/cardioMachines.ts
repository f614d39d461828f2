import { type Chain, footOf } from '../figure/skeleton';
import { disc, pipe, rod, slab, type Solid } from '../geometry/solids';
import * as v from '../geometry/vector';
import type { Vec } from '../geometry/vector';
import { FRAME, LOAD, LOAD_DARK, PAD, RUBBER, STEEL } from '../palette';
import type { Prop } from '../scene';
import { wire } from './cables';
import { beam, bothWays, post } from './furniture';
import { betweenHands } from './weights';

function display(centre: Vec, width: number): Solid[] {
  const frame = v.leaning(centre, 28);
  const panel = (forward: number, half: number, across: number, colour: Solid['colour']): Solid =>
    slab(
      v.within(frame, [forward, -half, 0]),
      v.within(frame, [forward, half, 0]),
      [4, across],
      colour,
    );
  return [panel(0, 12, width, PAD), panel(-1, 8.5, width - 8, LOAD)];
}

const flywheel = (centre: Vec, radius: number, thick: number): Solid[] => [
  disc(centre, v.RIGHT, radius, thick, LOAD),
  disc(centre, v.RIGHT, radius * 0.62, thick + 2, LOAD_DARK),
  disc(centre, v.RIGHT, 3.5, thick + 6, STEEL),
];

const underSole = (leg: Chain, forward: number): Vec => v.within(footOf(leg), [forward, -9.6, 0]);

/** Its belt passes through the origin, so the machine stands a little below the figure's floor. */
export function treadmill(slope: number): Solid[] {
  const deck = (x: number, y: number, z = 0): Vec => [x, y + x * slope, z];
  return [
    slab(deck(-88, -4), deck(84, -4), [8, 58], RUBBER),
    slab(deck(72, -3), deck(98, -3), [18, 72], PAD),
    ...display(deck(78, 124), 62),
    ...bothWays((side) => [
      slab(deck(-90, -4, side * 33), deck(84, -4, side * 33), [10, 8], FRAME),
      beam(deck(88, 0, side * 33), deck(74, 114, side * 33)),
      rod(deck(76, 100, side * 33), deck(34, 96, side * 33), 2.2, STEEL),
    ]),
  ];
}

export const CRANK: Vec = [20, 31, 0];

export const bike: Prop = ({ legs, arms: [{ end: grip }] }) => [
  slab([-19, 92, 0], [8, 92, 0], [5, 15], PAD),
  beam([-6, 90, 0], [18, 3, 0]),
  beam([-26, 2.8, 0], [84, 2.8, 0]),
  beam(CRANK, [58, 72, 0]),
  beam([72, 3, 0], [54, grip[1] - 4, 0]),
  ...[-26, 84].map((x) => beam([x, 2.8, -26], [x, 2.8, 26])),
  ...flywheel([68, 32, 0], 24, 7),
  disc(CRANK, v.RIGHT, 10, 8, PAD),
  ...bothWays((side) =>
    pipe(
      [
        [54, grip[1] - 3, 0],
        [grip[0] - 6, grip[1] - 1, side * grip[2]],
        [grip[0] + 14, grip[1] + 4, side * grip[2]],
      ],
      1.9,
      STEEL,
    ),
  ),
  ...legs.flatMap((leg) => {
    const pedal = underSole(leg, 11);
    return [
      rod(v.atZ(CRANK, leg.side * 6), v.atZ(pedal, leg.side * 6), 1.7, STEEL),
      disc(pedal, v.RIGHT, 2.2, 13, STEEL),
    ];
  }),
];

export const rower: Prop = (figure) => {
  const [x] = figure.pelvis.origin;
  return [
    slab([-62, 23, 0], [78, 23, 0], [6, 9], FRAME),
    ...post([-56, 21, 0]),
    ...post([112, 40, 0]),
    beam([76, 23, 0], [112, 44, 0]),
    slab([x - 15, 29.5, 0], [x + 13, 29.5, 0], [6, 30], PAD),
    ...figure.legs.map((leg) => slab(underSole(leg, -8), underSole(leg, 22), [3, 13], PAD)),
    ...flywheel([116, 48, 0], 24, 18),
    beam([108, 68, 0], [102, 92, 0]),
    ...display([102, 98, 0], 24),
    wire(betweenHands(figure), [104, 62, 0]),
    disc(betweenHands(figure), v.RIGHT, 1.8, 52, LOAD),
  ];
};

export const elliptical: Prop = ({ arms, legs }) => [
  beam([-84, 2.8, 0], [70, 2.8, 0]),
  beam([-84, 2.8, -28], [-84, 2.8, 28]),
  ...post([62, 132, 0], 56),
  ...display([62, 140, 0], 30),
  ...flywheel([-62, 28, 0], 23, 10),
  rod([58, 96, -27], [58, 96, 27], 2.2, STEEL),
  ...arms.flatMap((arm, index) => {
    const leg = legs[index] ?? legs[0];
    const pedal = underSole(leg, 6);
    const hinge: Vec = [pedal[0] + 52, 24, arm.side * 20];
    const crank: Vec = [-62 + (pedal[0] - 6) * 0.7, 28 + (pedal[1] - 22) * 2, arm.side * 9];
    return [
      slab(underSole(leg, -11), underSole(leg, 25), [3, 15], PAD),
      ...pipe(
        [
          crank,
          v.move(pedal, v.UP, -3),
          hinge,
          [58, 96, arm.side * 26],
          arm.end,
          v.move(arm.end, v.UP, 14),
        ],
        2.1,
        STEEL,
      ),
    ];
  }),
];

export const STAIR = { run: 27, rise: 17, level: 46 };

/** Stairs that sink by two steps each loop. A step `n` places up from the level is at `n` runs. */
export function stairClimber(firstStep: number): Prop {
  return ({ pose }) => {
    const steps = [-2, -1, 0, 1, 2].flatMap((index) => {
      const place = index + firstStep - ((2 * (pose.effort ?? 0)) % 1);
      const [from, to] = [-7, 20].map((edge) => v.clamp(place * STAIR.run + edge, -46, 58));
      const top = STAIR.level + place * STAIR.rise;
      if (from === undefined || to === undefined || to - from < 1) return [];
      return [
        slab([from, top / 2 - 1, 0], [to, top / 2 - 1, 0], [top - 2, 54], RUBBER),
        slab([from, top - 1, 0], [to, top - 1, 0], [2, 55], LOAD_DARK),
      ];
    });
    return [
      ...steps,
      slab([66, 0, 0], [66, 92, 0], [18, 62], PAD),
      slab([-52, 7, 0], [66, 7, 0], [14, 62], PAD),
      ...display([62, 172, 0], 50),
      ...bothWays((side) =>
        pipe(
          [
            [66, 90, side * 29],
            [62, 162, side * 29],
            [-4, 128, side * 31],
          ],
          2.2,
          STEEL,
        ),
      ),
    ];
  };
}
