import { heading, leaning, lerp, mix, move, turned, UP, WORLD } from '../geometry/vector';
import type { Frame, Vec } from '../geometry/vector';

/** Bone lengths. The forearm runs to the middle of the grip. */
export const BONES = { torso: 48, upperArm: 29, forearm: 33, thigh: 43, shin: 42 } as const;
export const ANKLE_HEIGHT = 8;
export const ANKLE_TO_BALL = 14;

export interface LimbStyle {
  /** Swings the elbow or knee outwards from its natural plane. */
  flare?: number;
  /** Where the elbow or knee points (forward, up, out from the body), when `flare` cannot say it. */
  joint?: Vec;
  /** Sets the foot against the floor: 0 is flat, more lifts the heel. Without it, it follows the shin. */
  heel?: number;
  /** Points the toes of a foot that follows the shin. */
  point?: number;
  toeOut?: number;
  /** Opens the hand, with the fingers this way. */
  fingers?: Vec;
}

/** The last coordinate of a target is outwards, so one description serves either side. */
export type Limb =
  | (LimbStyle & { kind: 'world' | 'body' | 'hanging'; to: Vec })
  | (LimbStyle & { kind: 'angles'; raise: number; out: number; bend: number; rotate: number })
  | { kind: 'between'; from: Limb; to: Limb; share: number };

export type Pair<T> = readonly [right: T, left: T];

const ANGLES = [
  'lean',
  'roll',
  'turn',
  'spin',
  'curl',
  'twist',
  'sideBend',
  'nod',
  'shrug',
  'effort',
] as const;

export interface Pose {
  /** Where the hips are, or the point `pivot` centimetres up the body's line from them. */
  at: Vec;
  pivot?: number;
  /** The pelvis: 90 is face down and -90 is face up. */
  lean?: number;
  /** The pelvis tipped to the right, turned left about the vertical, spun left about the spine. */
  roll?: number;
  turn?: number;
  spin?: number;
  /** The spine: rounded forward, twisted left, bent right. */
  curl?: number;
  twist?: number;
  sideBend?: number;
  nod?: number;
  /** Lifts the shoulders, in centimetres. */
  shrug?: number;
  /** How far through the movement this is, from 0 to 1, for props that move with it. */
  effort?: number;
  arms: Limb | Pair<Limb>;
  legs: Limb | Pair<Limb>;
}

export const bothSides = (limbs: Limb | Pair<Limb>): Pair<Limb> =>
  'kind' in limbs ? [limbs, limbs] : limbs;

export function pelvisOf(pose: Pose): Frame {
  const { at, pivot = 0, lean = 0, roll = 0, turn = 0, spin = 0 } = pose;
  const facing = turn ? turned(turned(WORLD, 'up', turn), 'right', -lean) : leaning(at, lean);
  const frame = turned(turned(facing, 'forward', roll), 'up', spin);
  return { ...frame, origin: move(at, heading(frame, UP), -pivot) };
}

function blendLimb(from: Limb, to: Limb, share: number): Limb {
  if (from === to) return from;
  if (from.kind !== 'angles' || to.kind !== 'angles') return { kind: 'between', from, to, share };
  // Blending the angles keeps a swung limb on its arc.
  const angle = (name: 'raise' | 'out' | 'bend' | 'rotate' | 'point'): number =>
    lerp(from[name] ?? 0, to[name] ?? 0, share);
  const [raise, out, bend] = [angle('raise'), angle('out'), angle('bend')];
  return { ...from, raise, out, bend, rotate: angle('rotate'), point: angle('point') };
}

export function blend(from: Pose, to: Pose, share: number): Pose {
  const limbs = (name: 'arms' | 'legs'): Pair<Limb> => {
    const [start, end] = [bothSides(from[name]), bothSides(to[name])];
    return [blendLimb(start[0], end[0], share), blendLimb(start[1], end[1], share)];
  };
  const place =
    from.pivot === to.pivot
      ? { at: mix(from.at, to.at, share), pivot: from.pivot }
      : { at: mix(pelvisOf(from).origin, pelvisOf(to).origin, share) };
  const pose: Pose = { ...place, arms: limbs('arms'), legs: limbs('legs') };
  for (const name of ANGLES) pose[name] = lerp(from[name] ?? 0, to[name] ?? 0, share);
  return pose;
}

/** The same pose on the other side. */
export function mirrored(pose: Pose): Pose {
  const swapped = (limbs: Pose['arms']): Pair<Limb> => [bothSides(limbs)[1], bothSides(limbs)[0]];
  const [x, y, z] = pose.at;
  const other: Pose = {
    ...pose,
    at: [x, y, -z],
    arms: swapped(pose.arms),
    legs: swapped(pose.legs),
  };
  for (const name of ['roll', 'turn', 'spin', 'twist', 'sideBend'] as const) {
    other[name] = -(pose[name] ?? 0);
  }
  return other;
}

/** The same pose further forward in the room. */
export function shifted(pose: Pose, forward: number): Pose {
  const shift = (limb: Limb): Limb => {
    if (limb.kind === 'between') return { ...limb, from: shift(limb.from), to: shift(limb.to) };
    return limb.kind === 'world' ? { ...limb, to: move(limb.to, WORLD.forward, forward) } : limb;
  };
  const pair = (limbs: Pose['arms']): Pair<Limb> => [
    shift(bothSides(limbs)[0]),
    shift(bothSides(limbs)[1]),
  ];
  const at = move(pose.at, WORLD.forward, forward);
  return { ...pose, at, arms: pair(pose.arms), legs: pair(pose.legs) };
}
