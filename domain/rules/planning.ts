import { addDays, weekdayOf } from './calendar';
import {
  hasRoom,
  inPlanOrder,
  insertSlot,
  type Placed,
  planDayOf,
  removeSlot,
  slotDate,
} from './slots';

/** The first date on or after `from` that falls on one of the weekdays. */
function nextDateOn(weekdays: readonly number[], from: string): string {
  const start = weekdayOf(from);
  return addDays(from, Math.min(...weekdays.map((weekday) => (weekday - start + 7) % 7)));
}

/** The dates of `count` sessions on those weekdays, from `startDate` on. */
export function planDates(startDate: string, weekdays: readonly number[], count: number): string[] {
  const dates: string[] = [];
  for (let from = startDate; dates.length < count;) {
    const date = nextDateOn(weekdays, from);
    dates.push(date);
    from = addDays(date, 1);
  }
  return dates;
}

interface MoveOn {
  /** One program's slots that are still to do. */
  waiting: readonly Placed[];
  weekdays: readonly number[];
  from: string;
}

/**
 * Gives each waiting slot that has fallen behind the next of the weekdays with room, keeping their
 * order. The first slot that nothing has caught up with stays where it is, and so do those after it.
 */
export function moveOn<S extends Placed>(
  slots: readonly S[],
  { waiting, weekdays, from }: MoveOn,
): S[] {
  const ids = new Set(waiting.map(({ id }) => id));
  let plan = [...slots];
  let earliest = from;
  for (const slot of inPlanOrder(slots.filter(({ id }) => ids.has(id)))) {
    if (slotDate(slot) >= earliest) break;
    const others = removeSlot(plan, slot.id);
    let date = nextDateOn(weekdays, earliest);
    while (!hasRoom(others, planDayOf(date))) date = nextDateOn(weekdays, addDays(date, 1));
    plan = insertSlot(others, slot, planDayOf(date)) ?? plan;
    earliest = addDays(date, 1);
  }
  return plan;
}
