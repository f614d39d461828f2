import { pelvisOf, type Pose } from '../figure/pose';
import { arc, pipe, rod, slab, type Solid } from '../geometry/solids';
import { add, atY, atZ, FORWARD, UP, type Vec, within } from '../geometry/vector';
import { FRAME, LOAD, PAD, RUBBER, STEEL } from '../palette';
import type { Prop } from '../scene';

export const bothWays = (build: (side: number) => Solid[]): Solid[] => [1, -1].flatMap(build);
export const beam = (from: Vec, to: Vec): Solid => slab(from, to, [5.5, 5.5], FRAME);

/** An upright under a point, on a foot that lies across the figure. */
export function post(top: Vec, footWidth = 44): Solid[] {
  const base = atY(top, 2.8);
  return [
    beam(base, top),
    beam(add(base, [0, 0, -footWidth / 2]), add(base, [0, 0, footWidth / 2])),
  ];
}

/** The figure's floor is at 0, so a mat lies just under it. */
export const mat = (from: number, to: number, width = 76): Solid[] => [
  { ...slab([from, -0.9, 0], [to, -0.9, 0], [1.8, width], RUBBER), isFlooring: true },
];

export const block = (from: number, to: number, height: number, width = 60): Solid[] => [
  slab([from, (height - 3) / 2, 0], [to, (height - 3) / 2, 0], [height - 3, width - 2], PAD),
  slab([from - 1, height - 1.5, 0], [to + 1, height - 1.5, 0], [3, width], FRAME),
];

/** A wall whose face is at `x`, ahead of the figure if `x` is positive. */
export function wall(x: number, height = 185, width = 110): Solid[] {
  const middle = x + 3 * Math.sign(x);
  return [slab([middle, 0, 0], [middle, height, 0], [6, width], RUBBER)];
}

export const sideWall = (z: number, width = 120): Solid[] => [
  slab([10, 0, z - 3], [10, 185, z - 3], [width, 6], RUBBER),
];

export const doorFrame = (x: number, halfWidth = 36): Solid[] => [
  ...bothWays((side) => [
    slab([x, 0, side * halfWidth], [x, 195, side * halfWidth], [9, 6], FRAME),
  ]),
  slab([x, 192, -halfWidth], [x, 192, halfWidth], [6, 9], FRAME),
];

export const door = (x: number): Solid[] => [
  ...doorFrame(x + 3 * Math.sign(x)),
  ...wall(x, 190, 68),
  rod([x, 95, 25], [x - 6 * Math.sign(x), 95, 25], 2.4, STEEL),
];

const SEAT_HEIGHT = 44;

/** A chair that faces forward. */
export function chair(x: number, z = 0): Solid[] {
  const back = x - 20;
  const leg = (legX: number, out: number, top: number): Solid =>
    slab([legX, 0, z + out], [legX, top, z + out], [3.6, 3.6], FRAME);
  return [
    slab([x - 22, SEAT_HEIGHT - 2, z], [x + 22, SEAT_HEIGHT - 2, z], [4, 46], PAD),
    slab([back, 70, z], [back, 92, z], [4.4, 46], PAD),
    ...bothWays((side) => [leg(back, side * 20, 88), leg(x + 19, side * 20, 41)]),
  ];
}

export const table = (from: number, to: number, height: number): Solid[] => [
  slab([from, height - 2, 0], [to, height - 2, 0], [4, 100], PAD),
  ...[from + 8, to - 8].flatMap((x) =>
    bothWays((side) => [beam([x, 0, side * 45], [x, height - 4, side * 45])]),
  ),
];

export const flatBench = (from: number, to: number, height = 42, z = 0, width = 29): Solid[] => [
  slab([from, height - 3.5, z], [to, height - 3.5, z], [7, width], PAD),
  ...[from + 10, to - 10].flatMap((x) => post([x, height - 7, z], width + 10)),
];

/** A bench set crosswise, to rest the shoulders on. */
export const benchAcross = (x: number): Solid[] => [
  slab([x, 37, -55], [x, 37, 55], [7, 30], PAD),
  ...bothWays((side) => [
    beam([x, 3, side * 42], [x, 34, side * 42]),
    beam([x - 20, 2.8, side * 42], [x + 18, 2.8, side * 42]),
  ]),
];

/** A pad along the spine of a pose: behind it, or in front when `side` is 1. */
export function spinePad(pose: Pose, side = -1, [from, to] = [-4, 78]): Solid[] {
  const onPad = (height: number): Vec => within(pelvisOf(pose), [side * 15, height, 0]);
  const strut = within(pelvisOf(pose), [side * 19, (from + to) / 2, 0]);
  return [slab(onPad(from), onPad(to), [7, 29], PAD), ...post(strut)];
}

export function seat({ at: [x, y] }: Pose, length = 28): Solid[] {
  const under = y - 13;
  return [
    slab([x - 12, under, 0], [x + length, under, 0], [7, 34], PAD),
    ...post([x + 8, under - 3, 0]),
  ];
}

export const seatWithBack = (pose: Pose): Solid[] => [...seat(pose), ...spinePad(pose)];

export const uprights = (x: number, height: number, halfWidth = 52): Solid[] =>
  bothWays((side) => [
    beam([x, 3, side * halfWidth], [x, height, side * halfWidth]),
    beam([x - 26, 2.8, side * halfWidth], [x + 26, 2.8, side * halfWidth]),
  ]);

export const fixedBar = (x: number, height: number): Solid[] => [
  ...uprights(x, height + 5, 58),
  rod([x, height, -58], [x, height, 58], 1.7, STEEL),
];

export const benchRack = (x: number, height: number): Solid[] => [
  ...uprights(x, height + 10),
  ...bothWays((side) =>
    pipe(
      [
        [x, height, side * 52],
        [x + 9, height, side * 52],
        [x + 11, height + 5, side * 52],
      ],
      1.6,
      STEEL,
    ),
  ),
];

/** Dip bars or, when low, parallettes. */
export const parallelBars = (height: number, halfLength: number): Solid[] =>
  bothWays((side) => {
    const corner = (x: number, y: number): Vec => [x * halfLength, y, side * 27];
    const feet = [-1, 1].map((x) =>
      rod(atZ(corner(x, 2), side * 18), atZ(corner(x, 2), side * 38), 2.1, FRAME),
    );
    return [
      ...pipe([corner(-1, 2), corner(-1, height), corner(1, height), corner(1, 2)], 2.1, STEEL),
      ...feet,
    ];
  });

/** A ring in each hand, on straps from a beam above. */
export function rings(x: number, height: number): Prop {
  return ({ arms }) => [
    beam([x, height, -45], [x, height, 45]),
    ...arms.flatMap(({ end, side }) => {
      const centre = add(end, [0, 9, side * 2]);
      const hoop = arc(centre, [0, 10, 0], [10, 0, 0]);
      const strap = slab(add(centre, [0, 10, 0]), [x, height, side * 32], [3, 1], STEEL, FORWARD);
      return [...pipe(hoop, 1.7, LOAD), strap];
    }),
  ];
}

/** Dashes that slide back by `travel` each loop, so that a figure moving on the spot covers ground. */
export function passingGround(travel: number, slope = 0, reach = 95, width = 56): Prop {
  const spacing = travel / Math.max(1, Math.round(travel / 55));
  return ({ pose }) => {
    const offset = ((pose.effort ?? 0) * travel) % spacing;
    const places = Array.from({ length: 9 }, (_, index) => (index - 4) * spacing - offset);
    return places
      .filter((x) => Math.abs(x) < reach - 1)
      .map((x) => {
        const half = (width / 2) * Math.min(1, (reach - Math.abs(x)) / 14);
        return slab([x, x * slope, -half], [x, x * slope, half], [0.8, 3], FRAME, UP);
      });
  };
}
