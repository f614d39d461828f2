import { ClockTime } from '@gym/domain/contracts/common';
import { z } from 'zod';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const SPAN = /^([a-z]{3})(?:-([a-z]{3}))? (\d\d:\d\d)-(\d\d:\d\d)$/;

/** Reads "mon-fri 06:00-22:00, sat 08:00-20:00" into one row for each day and span. */
export const OpeningHours = z.string().transform((written, context) => {
  const rows = written.split(',').flatMap((span) => {
    const tidy = span
      .toLowerCase()
      .replace(/\s*[-–]\s*/g, '-')
      .replace(/\s+/g, ' ')
      .replace(/\b(?=\d:)/g, '0')
      .trim();
    const [, from = '', to = from, open = '', close = ''] = SPAN.exec(tidy) ?? [];
    const [first, last] = [DAYS.indexOf(from), DAYS.indexOf(to)];
    const timesExist = [open, close].every((time) => ClockTime.safeParse(time).success);
    if (first < 0 || last < first || !timesExist) {
      context.addIssue(`Cannot read "${span.trim()}": write hours like "mon-fri 06:00-22:00"`);
      return [];
    }
    return DAYS.slice(first, last + 1).map((name) => ({ day: DAYS.indexOf(name), open, close }));
  });
  return rows.sort((a, b) => a.day - b.day || a.open.localeCompare(b.open));
});
