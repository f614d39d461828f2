import type { GroupClass } from '@gym/domain/contracts/classes';
import { barToBooking, BOOKING_BARS, endOf, placesLeft } from '@gym/domain/rules/bookings';
import { dateIn, daysBetween } from '@gym/domain/rules/calendar';
import type { Accent } from '@/constants/theme';
import { formatDate } from './dates';
import { counted, dotted } from './words';

const FEW_PLACES = 3;

export interface Standing {
  label: string;
  accent: Accent;
}

/** What a member needs to know first: their own place, or else whether there is one. */
export function standingOf(groupClass: GroupClass, now: number): Standing {
  const bar = barToBooking(groupClass, now);
  if (bar === 'class_cancelled') return { label: BOOKING_BARS[bar], accent: 'danger' };
  if (bar === 'class_started') {
    return {
      label: endOf(groupClass).getTime() > now ? 'Under way' : 'Finished',
      accent: 'secondary',
    };
  }
  const left = placesLeft(groupClass);
  const places = `${counted(left, 'place')} left`;
  if (groupClass.bookingId) return { label: dotted('Booked', places), accent: 'success' };
  if (bar) return { label: BOOKING_BARS[bar], accent: 'danger' };
  return { label: places, accent: left <= FEW_PLACES ? 'warning' : 'primary' };
}

/** "Today", "Tomorrow" or the date, by the club's calendar. */
export function dayName(date: string, zone: string, now: number, style: 'day' | 'longDay'): string {
  return ['Today', 'Tomorrow'][daysBetween(dateIn(zone, now), date)] ?? formatDate(date, style);
}

/** "Spin, Thu 7 Jan, 18:00": enough to tell one class from its repeats. */
export function classTitle({ name, startAt }: GroupClass, zone: string): string {
  return `${name}, ${formatDate(startAt, 'dayAndTime', zone)}`;
}
