import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { addDays, daysBetween, weekStartOf } from '@gym/domain/rules/calendar';
import { formatDate } from './dates';

const NEAR_WEEKS: Partial<Record<number, string>> = {
  [-1]: 'Last week',
  0: 'This week',
  1: 'Next week',
};
const NEAR_DAYS: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const weekAndDay = ({ week, day }: { week: number; day: number }): string =>
  `Week ${week}, day ${day}`;

export const daysDone = ({ completedDayIds, dayIds }: Enrolment): string =>
  `${completedDayIds.length} of ${dayIds.length} days done`;

/** "4 Jan – 10 Jan". */
export function weekSpan(weekStart: string): string {
  return `${formatDate(weekStart, 'dayMonth')} – ${formatDate(addDays(weekStart, 6), 'dayMonth')}`;
}

/** "This week", "In 3 weeks", "2 weeks ago". */
export function weekFromNow(weekStart: string, today: string): string {
  const weeks = daysBetween(weekStartOf(today), weekStart) / 7;
  return NEAR_WEEKS[weeks] ?? (weeks > 0 ? `In ${weeks} weeks` : `${-weeks} weeks ago`);
}

/** "Tomorrow", "Friday" within this week, else "Mon 11 Jan". */
export function dayFromNow(date: string, today: string): string {
  const thisWeek = weekStartOf(date) === weekStartOf(today);
  return NEAR_DAYS[daysBetween(today, date)] ?? formatDate(date, thisWeek ? 'weekday' : 'day');
}
