import { MAX_SLOTS_A_DAY } from '@gym/domain/contracts/planSlots';

/** A vertical stretch of the screen. */
export interface Span {
  top: number;
  height: number;
}

/** A day as it was laid out when the drag began, without the slot being dragged. */
export interface DayLayout extends Span {
  weekday: number;
  others: Span[];
}

export interface Drop {
  weekday: number;
  position: number;
  full: boolean;
}

const EDGE = 72;
const FASTEST_POINTS_A_MS = 0.7;
/** A slot lifted inside an edge scrolls nothing until it has been moved towards that edge. */
const INTENT = 12;

export const middleOf = ({ top, height }: Span): number => top + height / 2;

/** Where a slot whose middle is at `y` would land. Beyond the week it lands in the nearest day. */
export function dropAt(days: readonly DayLayout[], y: number): Drop | undefined {
  const day = days.find(({ top, height }) => y < top + height) ?? days.at(-1);
  return (
    day && {
      weekday: day.weekday,
      position: day.others.filter((slot) => middleOf(slot) < y).length,
      full: day.others.length >= MAX_SLOTS_A_DAY,
    }
  );
}

/** Points a millisecond, upwards when negative: faster the deeper `y` is in an edge of the view. */
export function edgeSpeed(view: Span, y: number, travelled: number): number {
  const depth = (distance: number): number => Math.min(1, Math.max(0, 1 - distance / EDGE));
  if (travelled < -INTENT) return -FASTEST_POINTS_A_MS * depth(y - view.top);
  if (travelled > INTENT) return FASTEST_POINTS_A_MS * depth(view.top + view.height - y);
  return 0;
}
