import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

const ASSETS = join(__dirname, '../../../frontend/assets');

interface Icon {
  file: string;
  size: number;
  /** The dumbbell's length as a share of the icon's side. */
  span: number;
  ground?: 'square' | 'rounded';
  white?: boolean;
}

const ICONS: Icon[] = [
  { file: 'icon.png', size: 1024, span: 0.78, ground: 'square' },
  // Android masks all but a central circle of 61 %.
  { file: 'adaptive-icon.png', size: 1024, span: 0.54 },
  { file: 'splash-icon.png', size: 1024, span: 0.96 },
  { file: 'favicon.png', size: 48, span: 0.92, ground: 'rounded' },
  { file: 'notification-icon.png', size: 96, span: 0.98, white: true },
];

/** A rising dumbbell, 100 units long and centred on the origin. */
function drawMark(context: SKRSContext2D, white: boolean): void {
  const block = (x: number, width: number, height: number, colour: string): void => {
    context.fillStyle = white ? '#FFFFFF' : colour;
    context.beginPath();
    context.roundRect(x - width / 2, -height / 2, width, height, Math.min(width, height) * 0.38);
    context.fill();
  };
  context.rotate(-Math.PI / 5);
  block(0, 100, 11, '#F8FAFC');
  for (const side of [-1, 1]) {
    block(side * 37.5, 12, 38, '#0EA5E9');
    block(side * 24, 16, 58, '#38BDF8');
  }
}

for (const { file, size, span, ground, white = false } of ICONS) {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d', { alpha: ground !== 'square' });
  if (ground) {
    const glow = context.createRadialGradient(
      size / 2,
      size / 2,
      0,
      size / 2,
      size / 2,
      size * 0.7,
    );
    glow.addColorStop(0, '#1B2D4D');
    glow.addColorStop(1, '#0F172A');
    context.fillStyle = glow;
    context.roundRect(0, 0, size, size, ground === 'rounded' ? size * 0.22 : 0);
    context.fill();
  }
  context.translate(size / 2, size / 2);
  context.scale((size * span) / 100, (size * span) / 100);
  drawMark(context, white);
  writeFileSync(join(ASSETS, file), canvas.encodeSync('png'));
}
