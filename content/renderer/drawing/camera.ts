import type { Solid } from '../geometry/solids';
import * as v from '../geometry/vector';
import type { Vec } from '../geometry/vector';
import type { View } from '../scene';

/** Far enough for gentle perspective. */
export const CAMERA_DISTANCE = 800;
const LOOKS_AT: Vec = [0, 80, 0];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Camera {
  /** Its `right` points at the viewer and its `forward` across the picture. */
  axes: v.Frame;
  pixelsPerCm: number;
  /** Pixels across and down, and the reciprocal of the distance, which varies evenly across a face. */
  project: (point: Vec) => Vec;
}

function cameraOf(axes: v.Frame, pixelsPerCm: number, x: number, y: number): Camera {
  const project = (point: Vec): Vec => {
    const offset = v.subtract(point, LOOKS_AT);
    const nearness = CAMERA_DISTANCE / (CAMERA_DISTANCE - v.dot(offset, axes.right));
    const zoom = nearness * pixelsPerCm;
    return [x + v.dot(offset, axes.forward) * zoom, y - v.dot(offset, axes.up) * zoom, nearness];
  };
  return { axes, pixelsPerCm, project };
}

export function boundsOf(solids: Solid[], { project }: Camera): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { centre, front, side } of solids.flatMap((solid) => solid.sections)) {
    for (const radius of [front, side, v.scale(front, -1), v.scale(side, -1)]) {
      const [x, y] = project(v.add(centre, radius));
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x);
      box.top = Math.min(box.top, y);
      box.bottom = Math.max(box.bottom, y);
    }
  }
  return box;
}

/** The camera that shows all of `solids` as large as `frame` allows, in its middle. */
export function framing(solids: Solid[], [round, above = 10]: View, frame: Box): Camera {
  const axes = v.turned(v.turned(v.WORLD, 'up', round), 'forward', -above);
  const seen = boundsOf(solids, cameraOf(axes, 1, 0, 0));
  const zoom = Math.min(
    (frame.right - frame.left) / (seen.right - seen.left),
    (frame.bottom - frame.top) / (seen.bottom - seen.top),
  );
  const x = (frame.left + frame.right - (seen.left + seen.right) * zoom) / 2;
  const y = (frame.top + frame.bottom - (seen.top + seen.bottom) * zoom) / 2;
  return cameraOf(axes, zoom, x, y);
}
