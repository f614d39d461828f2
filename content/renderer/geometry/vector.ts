/** Centimetres. The figure faces +x, y is up and +z is to its right. Angles are in degrees. */
export type Vec = readonly [x: number, y: number, z: number];

export const FORWARD: Vec = [1, 0, 0];
export const UP: Vec = [0, 1, 0];
export const RIGHT: Vec = [0, 0, 1];

export const sin = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
export const cos = (degrees: number): number => Math.cos((degrees * Math.PI) / 180);
export const lerp = (a: number, b: number, t: number): number => a + (b - a) * t;
export const clamp = (value: number, low = 0, high = 1): number =>
  Math.min(high, Math.max(low, value));

export const add = (a: Vec, b: Vec): Vec => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a: Vec, b: Vec): Vec => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scale = (a: Vec, by: number): Vec => [a[0] * by, a[1] * by, a[2] * by];
export const dot = (a: Vec, b: Vec): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const length = (a: Vec): number => Math.sqrt(dot(a, a));
export const distance = (a: Vec, b: Vec): number => length(subtract(a, b));
export const unit = (a: Vec): Vec => scale(a, 1 / (length(a) || 1));
export const direction = (from: Vec, to: Vec): Vec => unit(subtract(to, from));
export const mix = (a: Vec, b: Vec, t = 0.5): Vec => move(a, subtract(b, a), t);
export const atZ = (a: Vec, z: number): Vec => [a[0], a[1], z];
export const atY = (a: Vec, y: number): Vec => [a[0], y, a[2]];

export function move(from: Vec, along: Vec, by: number): Vec {
  return [from[0] + along[0] * by, from[1] + along[1] * by, from[2] + along[2] * by];
}

export function cross(a: Vec, b: Vec): Vec {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** The direction nearest to `hint` that is square to `axis`. */
export const squareTo = (axis: Vec, hint: Vec): Vec => unit(move(hint, axis, -dot(hint, axis)));

export function rotate(a: Vec, axis: Vec, degrees: number): Vec {
  const turned = move(scale(a, cos(degrees)), cross(axis, a), sin(degrees));
  return move(turned, axis, dot(axis, a) * (1 - cos(degrees)));
}

/** A place with its own three directions, such as the pelvis or the chest. */
export interface Frame {
  origin: Vec;
  forward: Vec;
  up: Vec;
  right: Vec;
}

export const WORLD: Frame = { origin: [0, 0, 0], forward: FORWARD, up: UP, right: RIGHT };

export function turned(frame: Frame, about: 'forward' | 'up' | 'right', degrees: number): Frame {
  if (!degrees) return frame;
  const turn = (axis: Vec): Vec => rotate(axis, frame[about], degrees);
  const { origin, forward, up, right } = frame;
  return { origin, forward: turn(forward), up: turn(up), right: turn(right) };
}

/** A frame at `origin` whose top is tipped forward by `lean`. */
export const leaning = (origin: Vec, lean: number): Frame =>
  turned({ ...WORLD, origin }, 'right', -lean);

export const heading = (frame: Frame, [forward, up, right]: Vec): Vec =>
  move(move(scale(frame.forward, forward), frame.up, up), frame.right, right);

export const within = (frame: Frame, offset: Vec): Vec => add(frame.origin, heading(frame, offset));
