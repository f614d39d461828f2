import type { Coat, Colour, Patch, Solid } from '../geometry/solids';

const ROWS_PER_CM = 5;
const FIRST_CM = -12;
const ROWS = 80 * ROWS_PER_CM;

/** The colour at a distance along a solid and an angle round it. */
export type Texture = (along: number, angle: number) => Colour;

function covers([from, to, around, halfWidth]: Patch, along: number, angle: number): boolean {
  if (along < from || along > to) return false;
  const lengthwise = Math.abs((2 * along - from - to) / (to - from));
  const crosswise = Math.abs(((angle - around + 540) % 360) - 180) / halfWidth;
  return lengthwise ** 3 + crosswise ** 3 < 1;
}

/** For each place, one more than the index of its top coat, or 0 where it is bare. */
function chartOf(coats: Coat[]): Uint8Array {
  return new Uint8Array(ROWS * 360).map((_, index) => {
    const along = FIRST_CM + Math.floor(index / 360) / ROWS_PER_CM;
    const isOver = (patch: Patch): boolean => covers(patch, along, index % 360);
    return coats.findLastIndex((coat) => coat.patches.some(isOver)) + 1;
  });
}

const charts = new Map<string, Uint8Array>();

export function textureOf({ colour, coats = [] }: Solid): Texture {
  const key = JSON.stringify(coats);
  const chart = charts.get(key) ?? chartOf(coats);
  charts.set(key, chart);
  const colours = [colour, ...coats.map((coat) => coat.colour)];
  return (along, angle) => {
    const row = Math.floor((along - FIRST_CM) * ROWS_PER_CM);
    return colours[chart[row * 360 + Math.floor(angle)] ?? 0] ?? colour;
  };
}
