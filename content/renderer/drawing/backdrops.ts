import type { SKRSContext2D } from '@napi-rs/canvas';
import { cos, sin } from '../geometry/vector';

/** Draws round the origin, which is the middle of the figure, with the fill and stroke already set. */
type Pattern = (context: SKRSContext2D) => void;

const times = (count: number, draw: (index: number) => void): void =>
  Array.from({ length: count }).forEach((_, index) => draw(index));

function polygon(context: SKRSContext2D, corners: [number, number][]): void {
  context.beginPath();
  for (const [x, y] of corners) context.lineTo(x, y);
  context.fill();
}

function circle(context: SKRSContext2D, x: number, y: number, radius: number): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

export const PATTERNS = {
  rings: (context) => times(5, (ring) => circle(context, 0, 0, 130 + ring * 85)),
  rays: (context) =>
    times(10, (ray) => {
      const edge = (angle: number): [number, number] => [900 * cos(angle), 900 * sin(angle)];
      polygon(context, [[0, 0], edge(ray * 36), edge(ray * 36 + 18)]);
    }),
  stripes: (context) => {
    context.rotate(0.42);
    times(4, (band) => context.fillRect(-90 - band * 105, -700, 190 + band * 150, 1400));
  },
  chevrons: (context) =>
    times(5, (index) => {
      const x = index * 190 - 480;
      context.beginPath();
      for (const y of [-400, 0, 400]) context.lineTo(x + 130 - Math.abs(y) * 0.7, y);
      context.lineWidth = 40 + index * 14;
      context.stroke();
    }),
  dots: (context) =>
    times(15 * 9, (index) => {
      const [x, y] = [(index % 15) * 64 - 560, Math.floor(index / 15) * 64 - 256];
      circle(context, x, y, Math.max(0, 30 - Math.hypot(x, y) / 20));
    }),
  bars: (context) =>
    times(8, (bar) => {
      context.beginPath();
      context.roundRect(bar * 100 - 480, 130 - bar * 52, 76, 800, 22);
      context.fill();
    }),
  lanes: (context) =>
    times(6, (lane) => {
      context.beginPath();
      context.arc(330, 420, 300 + lane * 84, 0, 2 * Math.PI);
      context.lineWidth = 52;
      context.stroke();
    }),
  hills: (context) => {
    circle(context, 40, -50, 165);
    times(3, (hill) => circle(context, hill * 380 - 480, 760 - hill * 30, 700));
  },
  diamonds: (context) => {
    context.rotate(Math.PI / 4);
    times(4, (index) => {
      const half = 120 + index * 85;
      context.beginPath();
      context.roundRect(-half, -half, half * 2, half * 2, 36);
      context.fill();
    });
  },
} satisfies Record<string, Pattern>;

export type PatternName = keyof typeof PATTERNS;
