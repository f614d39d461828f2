import { MAX_SLOTS_A_DAY, type PlanSlot } from '../contracts/planSlots';
import type { NewSessionLog } from '../contracts/sessionLogs';
import { addDays, weekdayOf, weekStartOf } from './calendar';

export type PlanDay = Pick<PlanSlot, 'weekStart' | 'weekday'>;
/** Without a position, a slot goes last. */
export type Place = PlanDay & { position?: number };
export type Placed = PlanDay & Pick<PlanSlot, 'id' | 'position'>;
type Tickable = Placed & Pick<PlanSlot, 'programDayId' | 'sessionLogId'>;
type Tick = Pick<NewSessionLog, 'id' | 'programDayId' | 'planSlotId'>;

export const DAY_FULL_MESSAGE = `A day holds at most ${MAX_SLOTS_A_DAY} sessions`;

export function slotDate({ weekStart, weekday }: PlanDay): string {
  return addDays(weekStart, weekday);
}

export function planDayOf(date: string): PlanDay {
  return { weekStart: weekStartOf(date), weekday: weekdayOf(date) };
}

/** Earlier days of this week stay editable; past weeks do not. */
export function isEditableWeek(weekStart: string, today: string): boolean {
  return weekStart >= weekStartOf(today);
}

export function isSameDay(a: PlanDay, b: PlanDay): boolean {
  return a.weekStart === b.weekStart && a.weekday === b.weekday;
}

export function inPlanOrder<S extends Placed>(slots: readonly S[]): S[] {
  return [...slots].sort(
    (a, b) =>
      a.weekStart.localeCompare(b.weekStart) || a.weekday - b.weekday || a.position - b.position,
  );
}

export function slotsOn<S extends Placed>(slots: readonly S[], day: PlanDay): S[] {
  return inPlanOrder(slots.filter((slot) => isSameDay(slot, day)));
}

export function hasRoom(slots: readonly Placed[], day: PlanDay): boolean {
  return slotsOn(slots, day).length < MAX_SLOTS_A_DAY;
}

/** Makes `ordered` the whole of that day. A slot that stays where it was keeps its identity. */
function withDay<S extends Placed>(slots: readonly S[], day: PlanDay, ordered: readonly S[]): S[] {
  const { weekStart, weekday } = day;
  const numbered = ordered.map((slot, position) =>
    slot.position === position && isSameDay(slot, day)
      ? slot
      : { ...slot, weekStart, weekday, position },
  );
  return inPlanOrder([...slots.filter((slot) => !isSameDay(slot, day)), ...numbered]);
}

/** Answers `null` when the day is full. */
export function insertSlot<S extends Placed>(
  slots: readonly S[],
  slot: S,
  place: Place,
): S[] | null {
  if (!hasRoom(slots, place)) return null;
  const day = slotsOn(slots, place);
  day.splice(place.position ?? day.length, 0, slot);
  return withDay(slots, place, day);
}

export function removeSlot<S extends Placed>(slots: readonly S[], id: string): S[] {
  const slot = slots.find((each) => each.id === id);
  if (!slot) return [...slots];
  const others = slotsOn(slots, slot).filter((each) => each !== slot);
  return withDay(slots, slot, others);
}

/** `position` is where the slot ends up. Answers `null` when the day it goes to is full. */
export function moveSlot<S extends Placed>(
  slots: readonly S[],
  id: string,
  to: Partial<Place>,
): S[] | null {
  const slot = slots.find((each) => each.id === id);
  if (!slot) return [...slots];
  const day = { weekStart: to.weekStart ?? slot.weekStart, weekday: to.weekday ?? slot.weekday };
  const position = to.position ?? (isSameDay(slot, day) ? slot.position : undefined);
  return insertSlot(removeSlot(slots, id), slot, { ...day, position });
}

/** The slot that a log names, else the earliest undone slot of its day. */
export function slotToTick<S extends Tickable>(slots: readonly S[], log: Tick): S | undefined {
  const ofDay = inPlanOrder(slots.filter((slot) => slot.programDayId === log.programDayId));
  return (
    ofDay.find((slot) => slot.sessionLogId === log.id) ??
    ofDay.find((slot) => slot.id === log.planSlotId) ??
    ofDay.find((slot) => slot.sessionLogId === null)
  );
}

/** The slots as they will be once these logs are stored. A log already stored changes nothing. */
export function tickSlots(slots: readonly PlanSlot[], logs: readonly Tick[]): PlanSlot[] {
  return logs.reduce(
    (current, log) => {
      const ticked = slotToTick(current, log);
      return current.map((slot) =>
        slot === ticked && !slot.done ? { ...slot, done: true, sessionLogId: log.id } : slot,
      );
    },
    [...slots],
  );
}
