import type {
  EarlierTraining,
  Totals,
  TrainingDay,
  TrainingWeek,
  TrainingWeeks,
} from '../contracts/history';
import type { NewSessionLog } from '../contracts/sessionLogs';
import { addDays, dateIn, momentIn, WEEKDAYS, weekStartOf } from './calendar';
import { volumeKg } from './records';

export const WEEKS_SHOWN = 12;

const NOTHING: Totals = { sessions: 0, volumeKg: 0, minutes: 0 };

type TimedLog = Pick<NewSessionLog, 'id' | 'startedAt' | 'doneAt' | 'entries'>;

/** 0 when the log does not say when it started. */
export function logMinutes({ startedAt, doneAt }: Pick<TimedLog, 'startedAt' | 'doneAt'>): number {
  if (!startedAt) return 0;
  return Math.max(1, Math.round((Date.parse(doneAt) - Date.parse(startedAt)) / 60_000));
}

/** What one log adds to its day. */
export interface SessionFigures extends Omit<Totals, 'sessions'> {
  logId: string;
  doneAt: Date;
}

export function figuresOf(log: TimedLog): SessionFigures {
  return {
    logId: log.id,
    doneAt: new Date(log.doneAt),
    volumeKg: volumeKg(log.entries),
    minutes: logMinutes(log),
  };
}

export function sumTotals(parts: readonly Totals[]): Totals {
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
  return { ...sumTotals(days), weekStart, days };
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
    earlier: { ...sumTotals([earlier, ...dropped]), streak: streakAfter(earlier.streak, dropped) },
    totals: sumTotals([earlier, ...all]),
    streak: streakAfter(earlier.streak, thisWeekCounts ? all : all.slice(0, -1)),
  };
}

/** Weeks in a row with a session, counted back from the week before `from`. */
export function streakBefore(from: string, zone: string, newestFirst: readonly Date[]): number {
  let streak = 0;
  let countedFrom = momentIn(zone, from);
  for (const doneAt of newestFirst) {
    if (doneAt >= countedFrom) continue;
    countedFrom = momentIn(zone, addDays(from, -7 * (streak + 1)));
    if (doneAt < countedFrom) break;
    streak += 1;
  }
  return streak;
}

/** Adds each session to its local day, unless some day counts it already. */
export function daysWithSessions(
  known: readonly TrainingDay[],
  sessions: readonly SessionFigures[],
  zone: string,
): TrainingDay[] {
  const days = new Map(known.map((day) => [day.date, day]));
  const counted = new Set(known.flatMap((day) => day.logIds));
  for (const { logId, doneAt, ...figures } of sessions) {
    if (counted.has(logId)) continue;
    const date = dateIn(zone, doneAt);
    const day = days.get(date) ?? { ...NOTHING, logIds: [] };
    const totals = sumTotals([day, { ...figures, sessions: 1 }]);
    days.set(date, { ...totals, date, logIds: [...day.logIds, logId] });
  }
  return [...days.values()];
}

/** Brings a cached answer up to today, and adds the logs that it does not count yet. */
export function weeksWithLogs(
  known: TrainingWeeks,
  logs: readonly TimedLog[],
  { zone, today }: { zone: string; today: string },
): TrainingWeeks {
  const knownDays = known.weeks.flatMap((week) => week.days);
  const days = daysWithSessions(knownDays, logs.map(figuresOf), zone);
  const from = known.weeks[0]?.weekStart ?? firstWeekShown(today);
  return summariseWeeks(known.earlier, days, { from, today });
}
