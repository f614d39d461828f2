import type { Chain } from '../figure/skeleton';
import { disc, pipe, rod, slab, type Solid } from '../geometry/solids';
import * as v from '../geometry/vector';
import type { Vec } from '../geometry/vector';
import { FRAME, LOAD, LOAD_DARK, PAD, STEEL } from '../palette';
import type { Prop } from '../scene';
import { beam, bothWays, post } from './furniture';

export const roller = (centre: Vec, colour = PAD): Solid => disc(centre, v.RIGHT, 5.5, 42, colour);

/** A lever from a pivot to a handle in each hand, with the pivots joined back to the frame at `frameX`. */
export function levers(pivot: Vec, frameX: number, handle: Vec = v.UP): Prop {
  const [x, y, z] = pivot;
  return ({ arms }) => [
    beam([x, y, -z], [x, y, z]),
    beam([x, y, 0], [frameX + 0.1, y, 0]),
    ...arms.flatMap(({ end, side }) => {
      const own = v.atZ(handle, handle[2] * side);
      const neck = v.move(end, own, 11);
      return [
        rod(v.move(end, own, -8), neck, 2, LOAD),
        ...pipe([[x, y, z * side], neck], 2.3, STEEL),
      ];
    }),
  ];
}

/** Arms that turn on an overhead axle and hang down to the hands. */
export function flyArms(height: number, frameX: number): Prop {
  return ({ arms }) => [
    beam([0, height, -20], [0, height, 20]),
    beam([0, height, 0], [frameX, height, 0]),
    ...arms.flatMap(({ end, side }) => [
      ...pipe([[0, height, 18 * side], v.atY(end, height), v.move(end, v.UP, 10)], 2.2, STEEL),
      disc(end, v.UP, 2.1, 22, LOAD),
    ]),
  ];
}

/** A point beside the ankle: in front of the shin, or behind it when `offset` is negative. */
function besideAnkle({ joint, end, hinge }: Chain, offset: number): Vec {
  const shin = v.direction(joint, end);
  return v.atZ(v.move(v.move(end, shin, -5), v.cross(hinge, shin), offset), 0);
}

/** A roller on a lever that turns at the knee. */
export function shinLever(against: 'shin' | 'calf'): Prop {
  return ({ legs: [leg] }) => {
    const centre = besideAnkle(leg, against === 'shin' ? 9 : -9);
    const pivot = v.atZ(leg.joint, -25);
    return [
      roller(centre, LOAD),
      ...pipe([pivot, v.atZ(centre, -25), centre], 2.2, STEEL),
      disc(pivot, v.RIGHT, 8.5, 4, FRAME),
      ...post(v.atZ(pivot, -29), 24),
    ];
  };
}

export const kneePads: Prop = ({ legs }) =>
  legs.flatMap(({ root, joint, end, hinge }, index) => {
    const outside = (point: Vec): Vec => v.move(point, hinge, index ? -9.5 : 9.5);
    const rest = v.move(end, v.UP, -9.5);
    return [
      slab(
        outside(v.mix(joint, root, 0.4)),
        outside(v.mix(joint, root, -0.08)),
        [17, 5],
        LOAD,
        v.UP,
      ),
      ...pipe(
        [
          [0, 34, 0],
          outside(v.mix(joint, end, 0.3)),
          outside(rest),
          v.move(rest, hinge, index ? 6 : -6),
        ],
        2,
        STEEL,
      ),
    ];
  });

const plateHorns = (centre: Vec): Solid[] => [
  disc(centre, v.RIGHT, 2.4, 104, STEEL),
  ...bothWays((side) => [
    disc(v.atZ(centre, side * 39), v.RIGHT, 18, 5, LOAD),
    disc(v.atZ(centre, side * 44), v.RIGHT, 12, 4, LOAD_DARK),
  ]),
];

const rails = (low: Vec, high: Vec): Solid[] =>
  bothWays((side) => [
    rod(v.atZ(low, side * 27), v.atZ(high, side * 27), 2.4, STEEL),
    beam([high[0], 3, side * 27], v.atZ(high, side * 27)),
    beam([high[0], 2.8, side * 27], [low[0], 2.8, side * 27]),
  ]);

/** A foot plate that slides up 45-degree rails. */
export const legPressSled: Prop = ({ legs: [{ end }] }) => {
  const sled = v.leaning(v.atZ(end, 0), 45);
  const point = (down: number, along: number): Vec => v.within(sled, [down, along, 0]);
  return [
    slab(point(-30, 10.5), point(30, 10.5), [5, 60], PAD),
    slab(point(30, 4), point(30, 42), [6, 58], FRAME),
    beam(point(30, 32), point(8, 32)),
    ...plateHorns(point(8, 32)),
    ...rails([16, 4, 0], [128, 116, 0]),
  ];
};

export const shoulderPads: Prop = ({ chest }) =>
  bothWays((side) => [
    slab(
      v.within(chest, [-16, 10.5, side * 15]),
      v.within(chest, [12, 10.5, side * 15]),
      [8, 11],
      LOAD,
    ),
  ]);

/** A back pad that rides on rails behind a figure leaning back by 30 degrees. */
export const hackSled: Prop = ({ pelvis }) => [
  slab(v.within(pelvis, [-15, -8, 0]), v.within(pelvis, [-15, 76, 0]), [7, 46], PAD),
  ...plateHorns(v.within(pelvis, [-34, 34, 0])),
  ...rails([27, 4, 0], [-66, 165, 0]),
];

/** Two arms from the stack to the shoulder pads. */
export const shoulderLever =
  (x: number, y: number): Prop =>
  ({ chest }) =>
    bothWays((side) => [beam(v.within(chest, [10, 11, side * 15]), [x, y, side * 15])]);

/** The counterweighted pad of an assisted pull-up, under the knees. */
export const kneelingPad =
  (frameX: number): Prop =>
  ({ legs: [{ joint }] }) => {
    const under = v.add(v.atZ(joint, 0), [0, -9, 0]);
    return [
      slab(v.add(under, [-32, 0, 0]), v.add(under, [10, 0, 0]), [7, 40], LOAD),
      beam(under, [frameX, under[1], 0]),
    ];
  };

/** A sled whose two posts are held at `x`. */
export const pushSled = (x: number): Solid[] => [
  slab([x - 4, 7, 0], [x + 66, 7, 0], [4, 50], PAD),
  rod([x + 34, 8, 0], [x + 34, 48, 0], 2.4, STEEL),
  ...[12, 19, 26].map((y) => disc([x + 34, y, 0], v.UP, 21, 6, LOAD)),
  ...bothWays((side) => [
    rod([x, 4, side * 23], [x, 108, side * 23], 2.2, STEEL),
    ...pipe(
      [
        [x - 10, 2.5, side * 25],
        [x + 70, 2.5, side * 25],
        [x + 79, 10, side * 25],
      ],
      2.5,
      FRAME,
    ),
  ]),
];
