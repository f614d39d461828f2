import { type Canvas, createCanvas, ImageData } from '@napi-rs/canvas';
import type { Colour, Solid } from '../geometry/solids';
import { type Camera, CAMERA_DISTANCE } from './camera';
import { meshOf, type Vertex } from './mesh';
import { type Texture, textureOf } from './texture';

/** How much of each channel is left in full shade. Blue keeps most, so shadows suit the navy ground. */
const SHADE: Colour = [0.44, 0.47, 0.57];
/** A surface this many centimetres behind its neighbour gets a contour line. */
const CONTOUR_GAP = 4.5;
const CONTOUR_STRENGTH = 0.5;

/**
 * Draws solids through a depth buffer, at twice the size in each direction to smooth their edges.
 * Painting whole shapes far to near cannot put a bar behind the neck and in front of the hands.
 */
export class Raster {
  private readonly stride: number;
  private readonly nearness: Float32Array;
  private readonly samples: Uint8Array;
  private readonly layer: Canvas;

  constructor(
    private readonly width: number,
    private readonly height: number,
  ) {
    this.stride = width * 2;
    this.nearness = new Float32Array(width * height * 4);
    this.samples = new Uint8Array(this.nearness.length * 3);
    this.layer = createCanvas(width, height);
  }

  /** The solids on a transparent canvas, which the next call draws over. */
  draw(solids: Solid[], camera: Camera): Canvas {
    this.nearness.fill(0);
    for (const solid of solids) {
      const rings = meshOf(solid, camera);
      const texture = textureOf(solid);
      rings.forEach((ring, row) =>
        ring.forEach((a, column) => {
          const b = ring[column + 1];
          const c = rings[row + 1]?.[column + 1];
          const d = rings[row + 1]?.[column];
          if (!b || !c || !d) return;
          this.fill(a, b, c, texture);
          this.fill(a, c, d, texture);
        }),
      );
    }
    this.layer.getContext('2d').putImageData(this.resolve(), 0, 0);
    return this.layer;
  }

  private fill(a: Vertex, b: Vertex, c: Vertex, texture: Texture): void {
    const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
    if (area <= 1e-9) return;
    const { nearness, samples, stride } = this;
    const left = Math.max(0, Math.ceil(2 * Math.min(a.x, b.x, c.x)));
    const right = Math.min(stride - 1, 2 * Math.max(a.x, b.x, c.x));
    const top = Math.max(0, Math.ceil(2 * Math.min(a.y, b.y, c.y)));
    const bottom = Math.min(this.height * 2 - 1, 2 * Math.max(a.y, b.y, c.y));
    const [bx, by] = [(c.y - a.y) / area, (a.x - c.x) / area];
    const [cx, cy] = [(a.y - b.y) / area, (b.x - a.x) / area];
    for (let row = top; row <= bottom; row++) {
      const y = row / 2 - a.y;
      for (let column = left, entered = false; column <= right; column++) {
        const x = column / 2 - a.x;
        const wb = x * bx + y * by;
        const wc = x * cx + y * cy;
        const wa = 1 - wb - wc;
        if (wa < -1e-9 || wb < -1e-9 || wc < -1e-9) {
          if (entered) break;
          continue;
        }
        entered = true;
        const index = row * stride + column;
        const near = wa * a.nearness + wb * b.nearness + wc * c.nearness;
        if (near <= (nearness[index] ?? 0)) continue;
        nearness[index] = near;
        const along = wa * a.along + wb * b.along + wc * c.along;
        const paint = texture(along, wa * a.angle + wb * b.angle + wc * c.angle);
        const light = wa * a.light + wb * b.light + wc * c.light;
        samples[index * 3] = paint[0] * (light + SHADE[0] * (1 - light));
        samples[index * 3 + 1] = paint[1] * (light + SHADE[1] * (1 - light));
        samples[index * 3 + 2] = paint[2] * (light + SHADE[2] * (1 - light));
      }
    }
  }

  /** Whether the depth jumps beside a sample. An even slope, however steep, cancels out. */
  private isBehindEdge(index: number, near: number, step: number): boolean {
    const before = this.nearness[index - step] || near;
    const after = this.nearness[index + step] || near;
    return before + after - 2 * near > CONTOUR_GAP / CAMERA_DISTANCE;
  }

  /** Averages each four samples into a pixel, adding the contours. */
  private resolve(): ImageData {
    const { nearness, samples, stride, width, height } = this;
    const pixels = new Uint8ClampedArray(width * height * 4);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const first = y * 2 * stride + x * 2;
        if (!nearness[first] && !nearness[first + stride + 1]) continue;
        let red = 0;
        let green = 0;
        let blue = 0;
        let count = 0;
        for (let sample = 0; sample < 4; sample++) {
          const index = first + (sample >> 1) * stride + (sample & 1);
          const near = nearness[index];
          if (!near) continue;
          const isContour =
            this.isBehindEdge(index, near, 2) || this.isBehindEdge(index, near, 2 * stride);
          const kept = isContour ? 1 - CONTOUR_STRENGTH : 1;
          red += (samples[index * 3] ?? 0) * kept;
          green += (samples[index * 3 + 1] ?? 0) * kept;
          blue += (samples[index * 3 + 2] ?? 0) * kept;
          count++;
        }
        const pixel = (y * width + x) * 4;
        pixels[pixel] = red / count;
        pixels[pixel + 1] = green / count;
        pixels[pixel + 2] = blue / count;
        pixels[pixel + 3] = count * 64;
      }
    }
    return new ImageData(pixels, width, height);
  }
}
