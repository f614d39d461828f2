import { clamp, cos } from '../geometry/vector';
import { blend, mirrored, type Pose } from './pose';

/** A loop: `poseAt(1)` is `poseAt(0)` again. */
export interface Motion {
  seconds: number;
  poseAt: (phase: number) => Pose;
  /** The phase that says most about the exercise, used for its still. */
  telling: number;
}

/** A pose, or only what differs from the one before. */
export type Change = Partial<Pose>;

const EASINGS = {
  smooth: (t: number): number => (1 - cos(180 * t)) / 2,
  speeding: (t: number): number => t * t,
  slowing: (t: number): number => 1 - (1 - t) ** 2,
  steady: (t: number): number => t,
};

/** Out and back along a path given as a function of effort, pausing at both ends. */
export function sweep(path: (effort: number) => Pose, seconds = 3, pause = 0.05): Motion {
  const poseAt = (phase: number): Pose => {
    const outward = 1 - Math.abs(1 - 2 * phase);
    // Rounded so that the way back repeats the way out exactly, and its frames are drawn once.
    const effort = Number(EASINGS.smooth(clamp((outward - 0.05) / (0.95 - pause))).toFixed(4));
    return { ...path(effort), effort };
  };
  return { seconds, poseAt, telling: 0.5 };
}

function pathThrough(start: Pose, changes: Change[]): (effort: number) => Pose {
  const poses = [start];
  for (const change of changes) poses.push({ ...start, ...poses.at(-1), ...change });
  return (effort) => {
    const index = Math.min(Math.floor(effort * changes.length), changes.length - 1);
    const [from = start, to = start] = poses.slice(index);
    return blend(from, to, effort * changes.length - index);
  };
}

/** One repetition: from the start, through each change without stopping, and back. */
export const rep = (start: Pose, ...changes: Change[]): Motion =>
  sweep(pathThrough(start, changes));

/** Moves into a position and stays there for most of the loop. */
export const hold = (start: Pose, ...changes: Change[]): Motion =>
  sweep(pathThrough(start, changes), 4.5, 0.6);

export const lasting = (seconds: number, motion: Motion): Motion => ({ ...motion, seconds });

/** Takes the still from another point of the loop. */
export const shownAt = (telling: number, motion: Motion): Motion => ({ ...motion, telling });

/** The motion on one side, then on the other. It must start from a symmetrical pose. */
export function alternating(motion: Motion, seconds = 4.5): Motion {
  const poseAt = (phase: number): Pose =>
    phase < 0.5 ? motion.poseAt(phase * 2) : mirrored(motion.poseAt(phase * 2 - 1));
  return { seconds, poseAt, telling: motion.telling / 2 };
}

/** A continuous movement, such as pedalling, given as a function of an angle that goes round once. */
export function cycle(seconds: number, pose: (angle: number) => Pose): Motion {
  return { seconds, telling: 0, poseAt: (phase) => ({ ...pose(phase * 360), effort: phase }) };
}

/** The seconds that it takes to reach a pose, the pose, and how it is approached. */
export type Step = readonly [seconds: number, pose: Pose, easing?: keyof typeof EASINGS];

/** Poses in order, starting from the last. The still shows the step numbered `telling`, from 0. */
export function sequence(telling: number, ...steps: [Step, ...Step[]]): Motion {
  const elapsed = (count: number): number =>
    steps.slice(0, count).reduce((sum, [seconds]) => sum + seconds, 0);
  const seconds = elapsed(steps.length);
  const poseAt = (phase: number): Pose => {
    const index = steps.findLastIndex((_, step) => elapsed(step) <= phase * seconds);
    const [duration, to, easing = 'smooth'] = steps[index] ?? steps[0];
    const [, from] = steps.at(index - 1) ?? steps[0];
    return blend(from, to, EASINGS[easing]((phase * seconds - elapsed(index)) / duration));
  };
  return { seconds, poseAt, telling: elapsed(telling + 1) / seconds };
}
