import type {
  EarlierTraining,
  Totals,
  TrainingDay,
  TrainingWeek,
  TrainingWeeks,
} from '../contracts/history';
import type { NewSessionLog } from '../contracts/sessionLogs';
import { addDays, dateIn, WEEKDAYS, weekStartOf } from './calendar';
import { volumeKg } from './records';

export const WEEKS_SHOWN = 12;

const NOTHING: Totals = { sessions: 0, volumeKg: 0, minutes: 0 };

type TimedLog = Pick<NewSessionLog, 'id' | 'startedAt' | 'doneAt' | 'entries'>;

/** 0 when the log does not say when it started. */
export function logMinutes({ startedAt, doneAt }: Pick<TimedLog, 'startedAt' | 'doneAt'>): number {
  if (!startedAt) return 0;
  return Math.max(1, Math.round((Date.parse(doneAt) - Date.parse(startedAt)) / 60_000));
}

function sum(parts: readonly Totals[]): Totals {
  return parts.reduce(
    (total, part) => ({
      sessions: total.sessions + part.sessions,
      volumeKg: total.volumeKg + part.volumeKg,
      minutes: total.minutes + part.minutes,
    }),
    NOTHING,
  );
}

export function firstWeekShown(today: string): string {
  return addDays(weekStartOf(today), -7 * (WEEKS_SHOWN - 1));
}

function weekOf(weekStart: string, trained: ReadonlyMap<string, TrainingDay>): TrainingWeek {
  const days = WEEKDAYS.map((weekday) => {
    const date = addDays(weekStart, weekday);
    return trained.get(date) ?? { ...NOTHING, date, logIds: [] };
  });
  return { ...sum(days), weekStart, days };
}

function streakAfter(streak: number, weeks: readonly Totals[]): number {
  return weeks.reduce((run, week) => (week.sessions > 0 ? run + 1 : 0), streak);
}

/** The weeks from `from` to today's. Those that no longer fit join `earlier`. */
export function summariseWeeks(
  earlier: EarlierTraining,
  days: readonly TrainingDay[],
  { from, today }: { from: string; today: string },
): TrainingWeeks {
  const trained = new Map(days.map((day) => [day.date, day]));
  const all: TrainingWeek[] = [];
  for (let start = from; start <= today; start = addDays(start, 7)) {
    all.push(weekOf(start, trained));
  }
  const dropped = all.slice(0, -WEEKS_SHOWN);
  const thisWeekCounts = (all.at(-1)?.sessions ?? 0) > 0;
  return {
    weeks: all.slice(-WEEKS_SHOWN),
    earlier: { ...sum([earlier, ...dropped]), streak: streakAfter(earlier.streak, dropped) },
    totals: sum([earlier, ...all]),
    streak: streakAfter(earlier.streak, thisWeekCounts ? all : all.slice(0, -1)),
  };
}

/** Brings a cached answer up to today, and adds the logs that it does not count yet. */
export function weeksWithLogs(
  known: TrainingWeeks,
  logs: readonly TimedLog[],
  { zone, today }: { zone: string; today: string },
): TrainingWeeks {
  const days = new Map(known.weeks.flatMap((week) => week.days).map((day) => [day.date, day]));
  const counted = new Set([...days.values()].flatMap((day) => day.logIds));
  for (const log of logs.filter(({ id }) => !counted.has(id))) {
    const date = dateIn(zone, log.doneAt);
    const day = days.get(date) ?? { ...NOTHING, logIds: [] };
    const added = { sessions: 1, volumeKg: volumeKg(log.entries), minutes: logMinutes(log) };
    days.set(date, { ...sum([day, added]), date, logIds: [...day.logIds, log.id] });
  }
  const from = known.weeks[0]?.weekStart ?? firstWeekShown(today);
  return summariseWeeks(known.earlier, [...days.values()], { from, today });
}
