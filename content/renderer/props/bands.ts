import type { Skeleton } from '../figure/skeleton';
import { arc, ball, pipe, rod, type Solid } from '../geometry/solids';
import { add, atY, cos, mix, scale, sin, type Vec, within } from '../geometry/vector';
import { LOAD, STEEL } from '../palette';
import type { Prop } from '../scene';
import { betweenHands } from './weights';

export const band = (...points: Vec[]): Solid[] => pipe(points, 1.3, LOAD);

function underFeet({ legs }: Skeleton): [right: Vec, left: Vec] {
  return [atY(add(legs[0].end, [7, 0, 6]), 1.4), atY(add(legs[1].end, [7, 0, -6]), 1.4)];
}

export const bandUnderFeet: Prop = (figure) =>
  band(figure.arms[0].end, ...underFeet(figure), figure.arms[1].end);

export const bandRoundNeck: Prop = (figure) => {
  const [right, left] = underFeet(figure);
  const over = (forward: number, up: number, out: number): Vec =>
    within(figure.chest, [forward, up, out]);
  const [near, far] = figure.arms;
  return band(
    right,
    near.end,
    over(3, 8, 10),
    over(-7, 8, 0),
    over(3, 8, -10),
    far.end,
    left,
    right,
  );
};

export const bandBehindBack: Prop = ({ arms, chest }) => {
  const round = [
    [-6, 18],
    [-13, 9],
    [-13, -9],
    [-6, -18],
  ] as const;
  return band(arms[0].end, ...round.map(([x, z]) => within(chest, [x, -11, z])), arms[1].end);
};

export const bandBetweenHands: Prop = ({ arms }) => band(arms[0].end, arms[1].end);

export const bandFrom =
  (anchor: Vec): Prop =>
  ({ arms }) => [ball(anchor, 3, STEEL), ...band(arms[0].end, anchor, arms[1].end)];

export const bandRoundKnees: Prop = ({ legs }) => {
  const loops = legs.flatMap(({ root, joint, side }) =>
    arc(mix(joint, root, 0.2), [7.4 * side, 3 * side, 0], [0, 0, 7.4 * side], 180, 6),
  );
  return pipe([...loops, ...loops.slice(0, 1)], 1.9, LOAD);
};

export const bandUnderOneFoot =
  (bar: Vec): Prop =>
  ({ legs }) =>
    [-5, 5].flatMap((z) => band(add(bar, [0, 0, z / 3]), add(legs[0].end, [7, -7, z])));

export const towel: Prop = ({ arms }) => [rod(arms[0].end, arms[1].end, 2.4, LOAD)];

/** Passes under the feet when the loop is half done. */
export const skippingRope: Prop = (figure) => {
  const angle = 360 * (figure.pose.effort ?? 0);
  const centre = betweenHands(figure);
  const reach = centre[1] - 2 + 5 * (1 + cos(angle));
  const outward = scale([sin(angle), cos(angle), 0], reach);
  return pipe(arc(centre, [0, 0, figure.arms[0].end[2]], outward, 180, 24), 0.9, LOAD);
};
