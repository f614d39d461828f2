import { DateTime } from 'luxon';

// A date is `YYYY-MM-DD`. Its arithmetic runs in UTC, where no clock change can skip or repeat one.
const midnight = (date: string): DateTime => DateTime.fromISO(date, { zone: 'utc' });
const written = (moment: DateTime): string => moment.toFormat('yyyy-MM-dd', { locale: 'en-US' });

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** The date that a wall calendar in `zone` shows at that moment. */
export function dateIn(zone: string, moment: Date | string | number): string {
  return written(DateTime.fromJSDate(new Date(moment), { zone }));
}

/** The moment at which a wall clock in `zone` shows that date and `HH:mm`. */
export function momentIn(zone: string, date: string, time = '00:00'): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone }).toJSDate();
}

export function addDays(date: string, days: number): string {
  return written(midnight(date).plus({ days }));
}

export function daysBetween(from: string, to: string): number {
  return midnight(to).diff(midnight(from), 'days').days;
}

/** 0 is Monday. */
export function weekdayOf(date: string): number {
  return midnight(date).weekday - 1;
}

/** The Monday of the date's week, whatever the locale. */
export function weekStartOf(date: string): string {
  return addDays(date, -weekdayOf(date));
}
