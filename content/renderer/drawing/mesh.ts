import type { Section, Solid } from '../geometry/solids';
import {
  clamp,
  cos,
  cross,
  dot,
  length,
  mix,
  move,
  sin,
  subtract,
  unit,
  type Vec,
} from '../geometry/vector';
import type { Camera } from './camera';

export interface Vertex {
  x: number;
  y: number;
  nearness: number;
  light: number;
  /** Its place on the solid's texture. */
  along: number;
  angle: number;
}

const SIDES = { fine: 44, smooth: 22, round: 12, thin: 8 };
const KEY_LIGHT = unit([-0.3, 0.68, 0.67]);

function ringOf({ centre, front, side }: Section, outline: Solid['outline']): Vec[] {
  const point = (ahead: number, aside: number): Vec =>
    move(move(centre, front, ahead), side, aside);
  if (outline !== 'square') {
    const step = 360 / SIDES[outline];
    return Array.from({ length: SIDES[outline] }, (_, i) => point(cos(i * step), sin(i * step)));
  }
  const inset = (radius: Vec): number => Math.max(0.7, 1 - 1 / (length(radius) || 1));
  const [f, s] = [inset(front), inset(side)];
  const half = [point(1, s), point(f, 1), point(-f, 1), point(-1, s)];
  return [...half, ...half.map((corner) => mix(corner, centre, 2))];
}

/** A soft key light from above the viewer's shoulder, and a faint rim that lifts edges off the ground. */
function lightOn(normal: Vec, { axes }: Camera): number {
  const seen: Vec = [dot(normal, axes.forward), dot(normal, axes.up), dot(normal, axes.right)];
  const key = clamp((dot(seen, KEY_LIGHT) + 0.4) / 1.3);
  const rim = (1 - Math.abs(seen[2])) ** 2 * clamp(seen[0]);
  return clamp(key + 0.45 * rim);
}

/** A solid's skin as closed rings of lit, projected vertices. */
export function meshOf({ sections, outline }: Solid, camera: Camera): Vertex[][] {
  const rings = sections.map((section) => ringOf(section, outline));
  return rings.map((ring, row) => {
    const [before = ring, after = ring] = [rings[row - 1], rings[row + 1]];
    const isEnd = before === ring || after === ring;
    // An end is a single point, so it borrows its direction from the ring beside it.
    const guide = isEnd ? (before === ring ? after : before) : ring;
    const along = sections[row]?.along ?? 0;
    const vertices = ring.map((point, column) => {
      const lengthwise = subtract(after[column] ?? point, before[column] ?? point);
      const next = guide[(column + 1) % ring.length] ?? point;
      const round = subtract(next, guide.at(column - 1) ?? point);
      const [x, y, nearness] = camera.project(point);
      const light = lightOn(unit(cross(lengthwise, round)), camera);
      const angle = (360 * column) / ring.length;
      return { x, y, nearness, light, along, angle };
    });
    return [...vertices, ...vertices.slice(0, 1).map((first) => ({ ...first, angle: 360 }))];
  });
}
