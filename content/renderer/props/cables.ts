import type { Skeleton } from '../figure/skeleton';
import { ball, disc, pipe, rod, slab, type Solid } from '../geometry/solids';
import { add, direction, move, RIGHT, type Vec } from '../geometry/vector';
import { FRAME, LOAD, LOAD_DARK, PAD, STEEL } from '../palette';
import type { Prop } from '../scene';
import { beam, bothWays } from './furniture';
import { betweenHands } from './weights';

const PLATE = 5;
const STACK_TRAVEL = 30;

function stackAt(lifted: number, x: number, z: number, height: number): Solid[] {
  const rise = lifted * STACK_TRAVEL;
  const plates = Array.from({ length: 9 }, (_, index) => {
    const isLifted = index >= 3;
    const y = 7 + index * PLATE + (isLifted ? rise : 0);
    return slab([x, y, z], [x, y + PLATE - 0.6, z], [15, 25], isLifted ? LOAD : PAD);
  });
  return [
    ...plates,
    ...bothWays((side) => [beam([x, 3, z + side * 17], [x, height, z + side * 17])]),
    slab([x, height, z - 20], [x, height, z + 20], [6, 10], FRAME),
    slab([x - 17, 3, z], [x + 17, 3, z], [6, 42], FRAME),
    rod([x, 10, z], [x, height, z], 0.8, STEEL),
  ];
}

/** A stack of plates in its frame. The chosen plates rise with the effort. */
export const weightStack =
  (x: number, z = 0, height = 140): Prop =>
  (figure) =>
    stackAt(figure.pose.effort ?? 0, x, z, height);

/** An assisting stack, which sinks as the figure rises. */
export const counterweight =
  (x: number, height: number): Prop =>
  ({ pose }) =>
    stackAt(1 - (pose.effort ?? 0), x, 0, height);

export const wire = (from: Vec, to: Vec): Solid => rod(from, to, 0.7, STEEL);

/** What joins the cable to the figure. */
const ATTACHMENTS = {
  bar: (figure, pulley) => [
    wire(pulley, betweenHands(figure)),
    disc(betweenHands(figure), RIGHT, 1.7, figure.arms[0].end[2] * 2 + 26, LOAD),
  ],
  rope: (figure, pulley) => {
    const hands = betweenHands(figure);
    const knot = move(hands, direction(hands, pulley), 22);
    const ends = figure.arms.map(({ end }) =>
      ball(move(end, direction(knot, end), 6), 2.8, LOAD_DARK),
    );
    return [
      wire(pulley, knot),
      ...pipe([figure.arms[0].end, knot, figure.arms[1].end], 1.6, LOAD),
      ...ends,
    ];
  },
  nearestHand: ({ arms }, pulley) => {
    const { end } = arms[pulley[2] > 0 ? 0 : 1];
    return [wire(pulley, end), rod(end, move(end, direction(end, pulley), 14), 1.8, LOAD)];
  },
  ankle: ({ legs: [{ joint, end }] }, pulley) => [
    wire(pulley, end),
    disc(move(end, direction(end, joint), 5), direction(end, joint), 4.8, 7, LOAD),
  ],
} satisfies Record<string, (figure: Skeleton, pulley: Vec) => Solid[]>;

/** A cable column standing at `base`, with an arm out to its pulley. */
export function cable(
  pulley: Vec,
  [x, z]: readonly [number, number],
  attachment: keyof typeof ATTACHMENTS,
): Prop {
  const mount: Vec = [x, pulley[1], z];
  return (figure) => [
    ...stackAt(figure.pose.effort ?? 0, x, z, Math.max(165, pulley[1])),
    beam(add(mount, [0, 0, -17]), add(mount, [0, 0, 17])),
    beam(mount, pulley),
    disc(pulley, RIGHT, 5, 7, STEEL),
    ...ATTACHMENTS[attachment](figure, pulley),
  ];
}

/** Two columns, one for each hand. */
export const cablePair = (x: number, y: number, z: number): Prop[] =>
  [1, -1].map((side) => cable([x + 16, y, side * z], [x, side * z], 'nearestHand'));
