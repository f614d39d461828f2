import { z } from 'zod';
import { CalendarDate } from '../contracts/common';

const DateParts = z.object({ day: z.string(), month: z.string(), year: z.string() });
export type DateParts = z.infer<typeof DateParts>;

export const EMPTY_DATE: DateParts = { day: '', month: '', year: '' };

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const twoDigits = (part: string): string => part.padStart(2, '0');

function monthNumber(typed: string): string {
  const name = typed.toLowerCase().replace(/\.$/, '');
  const index = name.length < 3 ? -1 : MONTHS.findIndex((month) => month.startsWith(name));
  return index < 0 ? typed : String(index + 1);
}

/** Day, month and year fields as `YYYY-MM-DD`. The month may be a number or a name. */
export const TypedDate = DateParts.transform((typed, context) => {
  const [day, month, year] = [typed.day.trim(), typed.month.trim(), typed.year.trim()];
  const date = `${year}-${twoDigits(monthNumber(month))}-${twoDigits(day)}`;
  if (!day || !month || !year) context.addIssue('Enter the day, month and year');
  else if (!/^\d{4}$/.test(year)) context.addIssue('Write the year with four digits');
  else if (!CalendarDate.safeParse(date).success)
    context.addIssue('There is no such date: the order is day, month, year');
  return date;
});

export function partsOfDate(date: string): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { day, month, year };
}
