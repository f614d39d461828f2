import { type Canvas, createCanvas } from '@napi-rs/canvas';
import type { Solid } from '../geometry/solids';
import { distance } from '../geometry/vector';
import { LOAD } from '../palette';
import { type Scene, sceneAt, type Subject, type View } from '../scene';
import { type PatternName, PATTERNS } from './backdrops';
import { type Box, framing } from './camera';
import { Raster } from './raster';
import { drawScene, glow } from './stage';

const [WIDTH, HEIGHT] = [800, 500];
/** Clear of the badge, the title and the edges that a card may crop. */
const FIGURE_AREA = { left: 270, top: 56, right: 720, bottom: 400 };
const UPRIGHT_HEAD_HEIGHT = 135;
const MIDDLE = [(FIGURE_AREA.left + FIGURE_AREA.right) / 2, 215] as const;

export interface CoverStyle {
  hue: number;
  /** The hue at the far corner. */
  secondHue: number;
  pattern: PatternName;
  view: View;
  isMirrored: boolean;
}

const raster = new Raster(WIDTH, HEIGHT);

/** The figure and what it holds. A machine may run off the edge. */
function focusOf({ body, equipment, skeleton }: Scene): Solid[] {
  const isHeld = ({ colour, sections }: Solid): boolean =>
    colour === LOAD &&
    sections.every(({ centre }) => skeleton.arms.some(({ end }) => distance(centre, end) < 70));
  return [...body, ...equipment.filter(isHeld)];
}

/** An upright figure is narrow, so its shins may reach down behind the title to keep it large. */
function areaFor({ skeleton }: Scene, isMirrored: boolean): Box {
  const { left, top, right, bottom } = FIGURE_AREA;
  const across = isMirrored ? { left: WIDTH - right, right: WIDTH - left } : { left, right };
  return {
    ...across,
    top,
    bottom: skeleton.head.origin[1] > UPRIGHT_HEAD_HEIGHT ? bottom + 55 : bottom,
  };
}

export function drawCover(subject: Subject, style: CoverStyle): Canvas {
  const { hue, secondHue, pattern, view, isMirrored } = style;
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');

  // Greens look lighter than reds and blues of the same lightness.
  const lightness = hue > 120 && hue < 200 ? 20 : 27;
  const wash = context.createLinearGradient(WIDTH, 0, 0, HEIGHT);
  wash.addColorStop(0, `hsl(${hue}, 74%, ${lightness}%)`);
  wash.addColorStop(0.55, `hsl(${secondHue}, 62%, ${lightness * 0.62}%)`);
  wash.addColorStop(1, 'hsl(222, 47%, 11%)');
  context.fillStyle = wash;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  glow(
    context,
    MIDDLE,
    [400, 330],
    (alpha) => `hsla(${hue}, 85%, ${lightness + 19}%, ${(alpha * 0.3).toFixed(3)})`,
  );

  context.save();
  context.translate(...MIDDLE);
  context.fillStyle = context.strokeStyle = `hsla(${hue}, 90%, 62%, 0.1)`;
  PATTERNS[pattern](context);
  context.restore();

  const scene = sceneAt(subject, subject.motion.telling);
  const camera = framing(focusOf(scene), view, areaFor(scene, isMirrored));
  if (isMirrored) context.transform(-1, 0, 0, 1, WIDTH, 0);
  drawScene(context, scene, camera, raster);
  return canvas;
}
