import {
  cos,
  cross,
  direction,
  distance,
  move,
  RIGHT,
  scale,
  sin,
  squareTo,
  UP,
  type Vec,
} from './vector';

export type Colour = readonly [red: number, green: number, blue: number];

/** A slice through a solid. `front` and `side` are its two radii. */
export interface Section {
  along: number;
  centre: Vec;
  front: Vec;
  side: Vec;
}

/** An oval on a solid's surface: a span along it, and a span round it in degrees from its front. */
export type Patch = readonly [from: number, to: number, around: number, halfWidth: number];

export interface Coat {
  colour: Colour;
  patches: readonly Patch[];
}

/** Everything drawn is a skin stretched over sections. Later coats cover earlier ones. */
export interface Solid {
  sections: Section[];
  outline: 'fine' | 'smooth' | 'round' | 'thin' | 'square';
  colour: Colour;
  coats?: Coat[];
  /** Lies under everything else, and takes shadows. */
  isFlooring?: boolean;
}

/** One section of a shape: how far along, its two radii, and how far its centre sits forward. */
export type Slice = readonly [along: number, depth: number, width: number, shift?: number];

export function sectionsAlong(
  start: Vec,
  axis: Vec,
  frontHint: Vec,
  slices: readonly Slice[],
): Section[] {
  const front = squareTo(axis, frontHint);
  const side = cross(front, axis);
  return slices.map(([along, depth, width, shift = 0]) => ({
    along,
    centre: move(move(start, axis, along), front, shift),
    front: scale(front, depth),
    side: scale(side, width),
  }));
}

/** Rounds a coarse shape off by cutting its corners, keeping both ends. */
export function softened(slices: readonly Slice[]): Slice[] {
  const between = (a: Slice, b: Slice, t: number): Slice => {
    const value = (index: number): number => (a[index] ?? 0) * (1 - t) + (b[index] ?? 0) * t;
    return [value(0), value(1), value(2), value(3)];
  };
  return slices.flatMap((slice, index) => {
    const next = slices[index + 1];
    if (!next) return [slice];
    const cuts = [between(slice, next, 0.25), between(slice, next, 0.75)];
    return index === 0 ? [slice, ...cuts] : cuts;
  });
}

const anyFront = (axis: Vec): Vec => (Math.abs(axis[2]) > 0.9 ? UP : cross(RIGHT, axis));

/** Flat ends with a small bevel, which catches the light. */
function prism(from: Vec, to: Vec, depth: number, width: number, front?: Vec): Section[] {
  const span = distance(from, to);
  const bevel = Math.min(1, depth / 3, width / 3, span / 3);
  const axis = direction(from, to);
  return sectionsAlong(from, axis, front ?? anyFront(axis), [
    [0, 0, 0],
    [0, depth - bevel, width - bevel],
    [bevel, depth, width],
    [span - bevel, depth, width],
    [span, depth - bevel, width - bevel],
    [span, 0, 0],
  ]);
}

export function rod(from: Vec, to: Vec, radius: number, colour: Colour): Solid {
  const outline = radius > 8 ? 'fine' : radius > 2 ? 'round' : 'thin';
  return { sections: prism(from, to, radius, radius), outline, colour };
}

export const disc = (
  centre: Vec,
  axis: Vec,
  radius: number,
  thick: number,
  colour: Colour,
): Solid => rod(move(centre, axis, -thick / 2), move(centre, axis, thick / 2), radius, colour);

/** A box from one point to another. Its width lies across the figure unless `front` says otherwise. */
export function slab(
  from: Vec,
  to: Vec,
  [thick, width]: readonly [number, number],
  colour: Colour,
  front?: Vec,
): Solid {
  return { sections: prism(from, to, thick / 2, width / 2, front), outline: 'square', colour };
}

export function ball(centre: Vec, radius: number, colour: Colour): Solid {
  const steps = radius > 6 ? 14 : 6;
  const slices = Array.from({ length: steps + 1 }, (_, step): Slice => {
    const angle = (180 * step) / steps;
    return [-radius * cos(angle), radius * sin(angle), radius * sin(angle)];
  });
  const outline = radius > 6 ? 'smooth' : 'round';
  return { sections: sectionsAlong(centre, UP, RIGHT, slices), outline, colour };
}

/** Tubing through several points, with rounded corners. */
export function pipe(points: readonly Vec[], radius: number, colour: Colour): Solid[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    if (!previous) return [];
    const corner = index < points.length - 1 ? [ball(point, radius, colour)] : [];
    return [rod(previous, point, radius, colour), ...corner];
  });
}

/** Points round a circle or an arc, for `pipe`. */
export function arc(centre: Vec, start: Vec, quarter: Vec, sweep = 360, steps = 16): Vec[] {
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = (sweep * step) / steps;
    return move(move(centre, start, cos(angle)), quarter, sin(angle));
  });
}
