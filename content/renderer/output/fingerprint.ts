import { createHash } from 'node:crypto';
import { solve } from '../figure/skeleton';
import { evenPhases, sceneAt, type Subject } from '../scene';

/** Raise this after changing how things are lit, framed or encoded, to redraw everything. */
const LOOK_VERSION = 1;

/** Off-centre, so that a round figure never sits on the boundary where processors might disagree. */
const rounded = (_key: string, value: unknown): unknown =>
  typeof value === 'number' ? Math.floor(value * 20 + 0.371) : value;

export const fingerprint = (...inputs: unknown[]): string =>
  createHash('sha256')
    .update(JSON.stringify([LOOK_VERSION, inputs], rounded))
    .digest('hex')
    .slice(0, 8);

/** Taken from what would be drawn, not from source text or pixels: a tidy-up redraws nothing. */
export function fingerprintOf(subject: Subject): string {
  const { seconds, telling, poseAt } = subject.motion;
  const { body, equipment } = sceneAt(subject, telling);
  const path = evenPhases(11).map((phase) => {
    const { pelvis, head, arms, legs } = solve(poseAt(phase));
    return [pelvis, head, [...arms, ...legs].map(({ joint, end, aim }) => [joint, end, aim.heel])];
  });
  return fingerprint(
    subject.view,
    seconds,
    body,
    equipment,
    sceneAt(subject, 0.15).equipment,
    path,
  );
}
