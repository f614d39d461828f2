import { bodyOf, type Highlight } from './figure/body';
import type { Motion } from './figure/motion';
import { type Skeleton, solve } from './figure/skeleton';
import type { Solid } from './geometry/solids';

/** Equipment: fixed in the room, or built each frame round the figure that holds it. */
export type Prop = Solid[] | ((figure: Skeleton) => Solid[]);

/** Degrees round the figure (0 sees its right side, 90 its front) and above the level. */
export type View = readonly [round: number, above?: number];

export interface Demonstration {
  motion: Motion;
  view: View;
  props: Prop[];
}

export const demo = (view: View, motion: Motion, ...props: Prop[]): Demonstration => ({
  view,
  motion,
  props,
});

/** A demonstration with the muscles to mark. */
export type Subject = Demonstration & Highlight;

export interface Scene {
  skeleton: Skeleton;
  body: Solid[];
  equipment: Solid[];
}

export function sceneAt(subject: Subject, phase: number): Scene {
  const skeleton = solve(subject.motion.poseAt(phase));
  const equipment = subject.props.flatMap((prop) => (Array.isArray(prop) ? prop : prop(skeleton)));
  return { skeleton, body: bodyOf(skeleton, subject), equipment };
}

export const evenPhases = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => index / count);
