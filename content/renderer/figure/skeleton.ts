import * as v from '../geometry/vector';
import type { Frame, Vec } from '../geometry/vector';
import { BONES, bothSides, type Limb, type Pair, pelvisOf, type Pose } from './pose';

const SHOULDER_SPREAD = 18.5;
const HIP_SPREAD = 8.6;
const VERTEBRA = 4;

/** A solved arm or leg: shoulder, elbow and grip, or hip, knee and ankle. */
export interface Chain {
  root: Vec;
  joint: Vec;
  end: Vec;
  /** The axis on which the elbow or knee bends. */
  hinge: Vec;
  /** 1 on the right, -1 on the left. */
  side: number;
  /** How far the end falls short of its target. */
  miss: number;
  aim: Aim;
}

export interface Skeleton {
  pose: Pose;
  pelvis: Frame;
  /** Its origin lies between the shoulders. */
  chest: Frame;
  head: Frame;
  /** The spine's frame at a height above the hips. */
  spineAt: (height: number) => Frame;
  arms: Pair<Chain>;
  legs: Pair<Chain>;
}

interface Socket {
  frame: Frame;
  root: Vec;
  side: number;
  bones: readonly [number, number];
  /** Knees fold the opposite way to elbows. */
  fold: 1 | -1;
}

interface Aim {
  target: Vec;
  pole: Vec;
  /** 1 when the foot is set against the floor, 0 when it follows the shin. */
  planted: number;
  heel: number;
  point: number;
  toeOut: number;
  fingers?: Vec;
}

type Reach = Pick<Aim, 'target' | 'pole'>;
const sided = ([x, y, out]: Vec, side: number): Vec => [x, y, out * side];

function reachByAngles(limb: Extract<Limb, { kind: 'angles' }>, socket: Socket): Reach {
  const { frame, root, side, bones, fold } = socket;
  const plane = v.heading(frame, [v.cos(limb.out), 0, v.sin(limb.out) * side]);
  const pointing = (angle: number): Vec =>
    v.move(v.scale(plane, v.sin(angle)), frame.up, -v.cos(angle));
  const upper = pointing(limb.raise);
  const inside = v.rotate(pointing(limb.raise + 90 * fold), upper, limb.rotate * side);
  const lower = v.move(v.scale(upper, v.cos(limb.bend)), inside, v.sin(limb.bend));
  const target = v.move(v.move(root, upper, bones[0]), lower, bones[1]);
  return { target, pole: v.move(v.scale(inside, -1), upper, 0.5) };
}

function reachByTarget(limb: Extract<Limb, { to: Vec }>, socket: Socket): Reach {
  const { frame, root, side, bones, fold } = socket;
  const offset = sided(limb.to, side);
  const drop = Math.sqrt(Math.max(0, (bones[0] + bones[1] - 0.1) ** 2 - v.dot(offset, offset)));
  const target = {
    world: offset,
    body: v.within(frame, offset),
    hanging: v.add(root, v.atY(offset, -drop)),
  }[limb.kind];
  if (limb.joint) return { target, pole: v.unit(v.heading(frame, sided(limb.joint, side))) };
  const line = v.direction(root, target);
  const natural = v.unit(v.scale(v.cross(line, frame.right), fold));
  return { target, pole: v.rotate(natural, line, -(limb.flare ?? 8) * side * fold) };
}

function aimOf(limb: Limb, socket: Socket): Aim {
  if (limb.kind !== 'between') {
    const { heel, point = 12, toeOut = 0, fingers } = limb;
    const reach =
      limb.kind === 'angles' ? reachByAngles(limb, socket) : reachByTarget(limb, socket);
    return {
      ...reach,
      planted: heel === undefined ? 0 : 1,
      heel: heel ?? 0,
      point,
      toeOut,
      fingers,
    };
  }
  const [from, to] = [aimOf(limb.from, socket), aimOf(limb.to, socket)];
  const between = (name: 'planted' | 'heel' | 'point' | 'toeOut'): number =>
    v.lerp(from[name], to[name], limb.share);
  const nearer = limb.share < 0.5 ? from : to;
  return {
    target: v.mix(from.target, to.target, limb.share),
    pole: v.mix(from.pole, to.pole, limb.share),
    planted: between('planted'),
    heel: between('heel'),
    point: between('point'),
    toeOut: between('toeOut'),
    fingers: nearer.fingers,
  };
}

/** Two-bone inverse kinematics, by the law of cosines. */
function solveChain(limb: Limb, socket: Socket): Chain {
  const { root, side, bones } = socket;
  const [upper, lower] = bones;
  const aim = aimOf(limb, socket);
  const line = v.direction(root, aim.target);
  const span = v.clamp(v.distance(root, aim.target), Math.abs(upper - lower) + 1, upper + lower);
  const along = (upper ** 2 - lower ** 2 + span ** 2) / (2 * span);
  const bulge = v.squareTo(line, aim.pole);
  const height = Math.sqrt(Math.max(0, upper ** 2 - along ** 2));
  const joint = v.move(v.move(root, line, along), bulge, height);
  const end = v.move(root, line, span);
  const hinge = v.cross(line, bulge);
  return { root, joint, end, hinge, side, miss: v.distance(end, aim.target), aim };
}

function spineOf(pose: Pose, pelvis: Frame): (height: number) => Frame {
  const { curl = 0, twist = 0, sideBend = 0 } = pose;
  const count = BONES.torso / VERTEBRA;
  const frames = [pelvis];
  for (let below = pelvis; frames.length <= count; frames.push(below)) {
    const share = frames.length / count;
    const bent = v.turned(v.turned(pelvis, 'right', -curl * share), 'forward', sideBend * share);
    below = { ...v.turned(bent, 'up', twist * share), origin: v.within(below, [0, VERTEBRA, 0]) };
  }
  return (height) => {
    const index = v.clamp(Math.floor(height / VERTEBRA), 0, count);
    const frame = frames[index] ?? pelvis;
    return { ...frame, origin: v.within(frame, [0, height - index * VERTEBRA, 0]) };
  };
}

export function solve(pose: Pose): Skeleton {
  const pelvis = pelvisOf(pose);
  const spineAt = spineOf(pose, pelvis);
  const chest = spineAt(BONES.torso);
  const pair = (limbs: Pose['arms'], socket: (side: number) => Socket): Pair<Chain> => {
    const [right, left] = bothSides(limbs);
    return [solveChain(right, socket(1)), solveChain(left, socket(-1))];
  };
  return {
    pose,
    pelvis,
    chest,
    spineAt,
    head: v.turned(spineAt(BONES.torso + 12), 'right', -(pose.nod ?? 0)),
    arms: pair(pose.arms, (side) => ({
      frame: chest,
      root: v.within(chest, [0, pose.shrug ?? 0, SHOULDER_SPREAD * side]),
      side,
      bones: [BONES.upperArm, BONES.forearm],
      fold: 1,
    })),
    legs: pair(pose.legs, (side) => ({
      frame: pelvis,
      root: v.within(pelvis, [0, 0, HIP_SPREAD * side]),
      side,
      bones: [BONES.thigh, BONES.shin],
      fold: -1,
    })),
  };
}

/** The foot's frame, with its origin at the ankle. */
export function footOf({ joint, end, hinge, side, aim }: Chain, turn = 0): Frame {
  const free = v.rotate(v.direction(joint, end), hinge, 90 - aim.point);
  const flat = v.turned(v.WORLD, 'up', turn - aim.toeOut * side);
  const set = v.turned(flat, 'right', -aim.heel);
  const forward = v.unit(v.mix(free, set.forward, aim.planted));
  const right = v.squareTo(forward, v.mix(hinge, set.right, aim.planted));
  return { origin: end, forward, up: v.cross(right, forward), right };
}
