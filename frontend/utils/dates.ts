import { dateIn } from '@gym/domain/rules/calendar';
import { DateTime } from 'luxon';

const STYLES = {
  time: 'HH:mm',
  weekday: 'cccc',
  dayMonth: 'd LLL',
  day: 'ccc d LLL',
  longDay: 'cccc d LLLL',
  date: 'd LLL yyyy',
  dayAndTime: 'ccc d LLL, HH:mm',
};

/** Indexed by weekday: 0 is Monday. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

export function phoneZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function today(): string {
  return dateIn(phoneZone(), Date.now());
}

/** Writes a `YYYY-MM-DD` date as it is, or an instant as seen from `zone` (the phone's unless given). */
export function formatDate(value: string, style: keyof typeof STYLES, zone?: string): string {
  // Luxon's built-in English needs none of the Intl features that Hermes lacks.
  return DateTime.fromISO(value, { zone, locale: 'en-US' }).toFormat(STYLES[style]);
}
