import { type Canvas, createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Solid } from '../geometry/solids';
import { atY, clamp, type Vec } from '../geometry/vector';
import { GROUND } from '../palette';
import { evenPhases, type Scene, sceneAt, type Subject } from '../scene';
import { boundsOf, type Camera, framing } from './camera';
import { Raster } from './raster';

export const CLIP = { width: 640, height: 480, framesPerSecond: 24 } as const;
const SAFE_AREA = { left: 44, top: 26, right: CLIP.width - 44, bottom: CLIP.height - 40 };

const clipRaster = new Raster(CLIP.width, CLIP.height);

export const solidsOf = (scene: Scene): Solid[] => [...scene.body, ...scene.equipment];

/** An oval of one colour that fades to nothing at its edge. */
export function glow(
  context: SKRSContext2D,
  [x, y]: readonly [number, number, ...number[]],
  [across, down]: readonly [number, number],
  colour: (alpha: number) => string,
): void {
  const fade = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  for (const stop of [...evenPhases(8), 1]) fade.addColorStop(stop, colour((1 - stop ** 2) ** 2));
  context.save();
  context.transform(across, 0, 0, down, x, y);
  context.fillStyle = fade;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

/** Soft shadows under whichever parts of the figure are near the floor. */
function drawShadows(context: SKRSContext2D, { skeleton }: Scene, camera: Camera): void {
  const { pelvis, chest, head, arms, legs } = skeleton;
  const limbs = [...arms, ...legs].flatMap(({ joint, end }): Vec[] => [joint, end]);
  for (const point of [pelvis.origin, chest.origin, head.origin, ...limbs]) {
    const radius = (22 + point[1] * 0.25) * camera.pixelsPerCm;
    const strength = 0.6 * clamp(1 - point[1] / 110) ** 2;
    const flattening = Math.max(0.2, camera.axes.right[1]);
    const colour = (alpha: number): string => `rgba(8, 13, 26, ${(alpha * strength).toFixed(3)})`;
    glow(context, camera.project(atY(point, 0)), [radius, radius * flattening], colour);
  }
}

export function drawScene(
  context: SKRSContext2D,
  scene: Scene,
  camera: Camera,
  raster: Raster,
): void {
  const flooring = scene.equipment.filter((solid) => solid.isFlooring);
  const standing = solidsOf(scene).filter((solid) => !solid.isFlooring);
  if (flooring.length > 0) context.drawImage(raster.draw(flooring, camera), 0, 0);
  drawShadows(context, scene, camera);
  context.drawImage(raster.draw(standing, camera), 0, 0);
}

/** A pool of light on the floor. It ends inside the picture, whose edges stay the page's colour. */
function drawFloor(context: SKRSContext2D, solids: Solid[], camera: Camera): void {
  const grounded = solids.map((solid) => ({
    ...solid,
    sections: solid.sections.filter(({ centre }) => centre[1] < 14),
  }));
  const { left, right, top, bottom } = boundsOf(grounded, camera);
  if (left > right) return;
  const [x, y] = [(left + right) / 2, top * 0.3 + bottom * 0.7];
  const across = Math.min((right - left) / 2 + 190, x, CLIP.width - x);
  const down = Math.min(across * 0.34, CLIP.height - 6 - y);
  glow(context, [x, y], [across, down], (alpha) => `rgba(42, 57, 86, ${alpha.toFixed(3)})`);
}

/** Fixes a camera that takes in all of `framed`, and returns what draws the subject at any phase. */
export function stage(subject: Subject, framed = evenPhases(16)): (phase: number) => Canvas {
  const everything = framed.flatMap((phase) => solidsOf(sceneAt(subject, phase)));
  const camera = framing(everything, subject.view, SAFE_AREA);
  const floor = createCanvas(CLIP.width, CLIP.height).getContext('2d');
  floor.fillStyle = GROUND;
  floor.fillRect(0, 0, CLIP.width, CLIP.height);
  drawFloor(floor, everything, camera);
  const backdrop = floor.getImageData(0, 0, CLIP.width, CLIP.height);

  return (phase) => {
    const scene = sceneAt(subject, phase);
    const canvas = createCanvas(CLIP.width, CLIP.height);
    const context = canvas.getContext('2d');
    context.putImageData(backdrop, 0, 0);
    drawScene(context, scene, camera, clipRaster);
    return canvas;
  };
}

/** Framed on its one pose, so that it reads as a thumbnail. */
export function drawStill(subject: Subject): Canvas {
  const { telling } = subject.motion;
  return stage(subject, [telling])(telling);
}
