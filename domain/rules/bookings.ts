import type { GroupClass } from '../contracts/classes';

interface Timed {
  startAt: Date | string;
  durationMin: number;
}

type Bookable = Timed & Pick<GroupClass, 'status' | 'capacity' | 'bookedCount'>;

/** Why a class takes no booking, by error code. */
export const BOOKING_BARS = {
  class_cancelled: 'Class cancelled',
  class_started: 'This class has already started',
  class_full: 'Class full',
} as const;
export type BookingBar = keyof typeof BOOKING_BARS;

export function endOf({ startAt, durationMin }: Timed): Date {
  return new Date(new Date(startAt).getTime() + durationMin * 60_000);
}

export function hasStarted({ startAt }: Pick<Timed, 'startAt'>, now: Date | number): boolean {
  return new Date(startAt) <= new Date(now);
}

export function placesLeft({ capacity, bookedCount }: Bookable): number {
  return capacity - bookedCount;
}

export function barToBooking(groupClass: Bookable, now: Date | number): BookingBar | undefined {
  if (groupClass.status === 'cancelled') return 'class_cancelled';
  if (hasStarted(groupClass, now)) return 'class_started';
  return placesLeft(groupClass) > 0 ? undefined : 'class_full';
}

/** Whether the member can still book a place, or give up the one they hold. */
export function isChangeable(groupClass: GroupClass, now: Date | number): boolean {
  return groupClass.bookingId ? !hasStarted(groupClass, now) : !barToBooking(groupClass, now);
}
