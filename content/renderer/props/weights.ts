import type { Chain, Skeleton } from '../figure/skeleton';
import { ball, disc, pipe, rod, slab, type Solid } from '../geometry/solids';
import * as v from '../geometry/vector';
import type { Vec } from '../geometry/vector';
import { LOAD, LOAD_DARK, STEEL } from '../palette';
import type { Prop } from '../scene';

export type Hands = 'both' | 'right' | 'left';

export const armsOf = ({ arms }: Skeleton, hands: Hands): readonly Chain[] =>
  ({ both: arms, right: [arms[0]], left: [arms[1]] })[hands];

export const betweenHands = ({ arms }: Skeleton): Vec => v.mix(arms[0].end, arms[1].end);
const forearmOf = (arm: Chain): Vec => v.direction(arm.joint, arm.end);
const DOWN = v.scale(v.UP, -1);

function dumbbellAt(centre: Vec, axis: Vec): Solid[] {
  const ends = [-1, 1].flatMap((end) => [
    disc(v.move(centre, axis, end * 10), axis, 8.1, 5.5, LOAD),
    disc(v.move(centre, axis, end * 14.5), axis, 6, 3.5, LOAD_DARK),
  ]);
  return [disc(centre, axis, 1.6, 34, STEEL), ...ends];
}

/** Which way a dumbbell's handle lies. */
const GRIPS = {
  across: (_arm, { chest }) => chest.right,
  neutral: (arm, { chest }) => v.cross(chest.right, forearmOf(arm)),
  pointingAhead: (_arm, { chest }) => chest.forward,
  alongSpine: (_arm, { chest }) => chest.up,
} satisfies Record<string, (arm: Chain, figure: Skeleton) => Vec>;

export function dumbbells(grip: keyof typeof GRIPS, hands: Hands = 'both'): Prop {
  return (figure) =>
    armsOf(figure, hands).flatMap((arm) => dumbbellAt(arm.end, v.unit(GRIPS[grip](arm, figure))));
}

/** One dumbbell in both hands: cupped against the chest, hanging from the palms, or across the hips. */
export function sharedDumbbell(lie: 'upright' | 'hanging' | 'across'): Prop {
  return (figure) => {
    const axis = { upright: figure.chest.up, hanging: v.UP, across: v.RIGHT }[lie];
    return dumbbellAt(v.move(betweenHands(figure), axis, lie === 'across' ? 0 : -4), axis);
  };
}

export const FULL_PLATE = 22.5;

function sleeves(centre: Vec, from: number, plate: number): Solid[] {
  return [-1, 1].flatMap((side) => {
    const along = (z: number): Vec => v.move(centre, v.RIGHT, side * (from + z));
    return [
      rod(along(0), along(24), 2.5, STEEL),
      rod(along(3), along(8), plate, LOAD),
      rod(along(8), along(12), plate * 0.68, LOAD_DARK),
    ];
  });
}

export function barbell(plate = 18): Prop {
  return (figure) => {
    const centre = betweenHands(figure);
    return [disc(centre, v.RIGHT, 1.5, 124, STEEL), ...sleeves(centre, 61, plate)];
  };
}

export const trapBar: Prop = (figure) => {
  const point = (x: number, z: number): Vec => v.add(betweenHands(figure), [x, 0, z]);
  const halves = [-1, 1].flatMap((side) => [
    ...pipe([point(0, -54), point(side * 34, -24), point(side * 34, 24), point(0, 54)], 1.7, STEEL),
    rod(point(-28, side * 29), point(28, side * 29), 1.5, STEEL),
  ]);
  return [...halves, ...sleeves(betweenHands(figure), 53, FULL_PLATE)];
};

function kettlebellAt(grip: Vec, hang: Vec, across: Vec): Solid[] {
  const side = v.squareTo(hang, across);
  const point = (down: number, out: number): Vec => v.move(v.move(grip, hang, down), side, out);
  const handle = [
    point(13, -6),
    point(4, -9),
    point(0, -6),
    point(0, 6),
    point(4, 9),
    point(13, 6),
  ];
  return [ball(point(18, 0), 10.5, LOAD), ...pipe(handle, 1.7, LOAD_DARK)];
}

/** In both hands: hanging, in line with the arms, or held by the sides of its handle. */
export function sharedKettlebell(hold: 'hanging' | 'swung' | 'horns'): Prop {
  return (figure) => {
    const shoulders = figure.chest.origin;
    const grip = v.move(betweenHands(figure), v.UP, hold === 'horns' ? 5 : 0);
    return kettlebellAt(grip, hold === 'swung' ? v.direction(shoulders, grip) : DOWN, v.RIGHT);
  };
}

/** Hangs from a lowered hand, and comes to rest on the outside of a raised forearm. */
export function kettlebells(hands: Hands): Prop {
  return (figure) =>
    armsOf(figure, hands).flatMap((arm) => {
      const forearm = forearmOf(arm);
      const racked = v.move(v.scale(forearm, -0.7), v.RIGHT, arm.side * 0.7);
      const hang = v.unit(v.mix(DOWN, racked, v.clamp(forearm[1] * 1.5 + 0.3)));
      return kettlebellAt(arm.end, hang, v.FORWARD);
    });
}

function packAt(frame: v.Frame): Solid[] {
  const point = (forward: number, up: number): Vec => v.within(frame, [forward, up, 0]);
  return [
    slab(point(0, -19), point(0, 13), [16, 28], LOAD, frame.forward),
    disc(point(0, 13), frame.right, 8.01, 28, LOAD),
    slab(point(-9, -16), point(-9, 2), [6, 21], LOAD_DARK, frame.forward),
  ];
}

export const wornBackpack: Prop = ({ spineAt }) => {
  const path: Vec[] = [
    [-13, 17, 9],
    [-4, 23.5, 11],
    [5, 22, 11.5],
    [12, 13, 12],
    [12.5, 3, 13],
    [2, -7, 15.5],
    [-12, -12, 12],
  ];
  const back = spineAt(32);
  const straps = [-1, 1].flatMap((side) =>
    pipe(
      path.map(([x, y, z]) => v.within(back, [x, y, z * side])),
      1.7,
      LOAD_DARK,
    ),
  );
  return [...packAt({ ...back, origin: v.within(back, [-19, 0, 0]) }), ...straps];
};

export const heldBackpack: Prop = (figure) =>
  packAt(v.turned({ ...v.WORLD, origin: v.add(betweenHands(figure), [2, -13, 0]) }, 'up', 180));

export const MEDICINE_BALL = 13;

/** Leaves the hands for `target` as the effort rises. */
export function medicineBall(target: Vec): Prop {
  return (figure) => [
    ball(v.mix(betweenHands(figure), target, figure.pose.effort ?? 0), MEDICINE_BALL, LOAD),
  ];
}
