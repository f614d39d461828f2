import { z } from 'zod';
import { CalendarDate, Id, Instant, MAX_PAGE_SIZE, pageOf, Paging, queryNumber } from './common';
import type { Api } from './endpoint';

export const PerformedSet = z.object({
  reps: z.int().optional(),
  weightKg: z.number().optional(),
  durationSec: z.int().optional(),
});
export type PerformedSet = z.infer<typeof PerformedSet>;

/** One exercise's working sets in one log. */
export const Performance = z.object({
  logId: z.string(),
  doneAt: Instant,
  sets: z.array(PerformedSet),
  targetReps: z.int().optional(),
  targetRepsMax: z.int().optional(),
});
export type Performance = z.infer<typeof Performance>;

export const RECORD_KINDS = ['weight', 'estimatedMax', 'reps', 'duration'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** A log's best set for one kind of record. `value` is in kg, reps or seconds. */
export const Mark = PerformedSet.extend({ value: z.number(), logId: z.string(), doneAt: Instant });
export type Mark = z.infer<typeof Mark>;

export const ExerciseRecord = z.object({
  /** See `exerciseKey`. */
  key: z.string(),
  exerciseId: Id.optional(),
  name: z.string(),
  assisted: z.boolean(),
  /** Easy weeks included. */
  lastDoneAt: Instant,
  /** The last two performances outside easy weeks, newest first. */
  recent: z.array(Performance),
  /** The record, then the runner-up from another log. Empty where a kind does not apply. */
  bests: z.record(z.enum(RECORD_KINDS), z.array(Mark)),
});
export type ExerciseRecord = z.infer<typeof ExerciseRecord>;

/** An exercise's latest performances, oldest first. */
export const ExerciseSeries = z.object({ performances: z.array(Performance) });
export type ExerciseSeries = z.infer<typeof ExerciseSeries>;

export const Totals = z.object({ sessions: z.int(), volumeKg: z.number(), minutes: z.int() });
export type Totals = z.infer<typeof Totals>;

/** `logIds` lets the app add a queued log without counting it twice. */
export const TrainingDay = Totals.extend({ date: CalendarDate, logIds: z.array(z.string()) });
export type TrainingDay = z.infer<typeof TrainingDay>;

/** `days` runs from Monday to Sunday. */
export const TrainingWeek = Totals.extend({ weekStart: CalendarDate, days: z.array(TrainingDay) });
export type TrainingWeek = z.infer<typeof TrainingWeek>;

/** Everything before the first listed week, and the streak that ran up to it. */
export const EarlierTraining = Totals.extend({ streak: z.int() });
export type EarlierTraining = z.infer<typeof EarlierTraining>;

export const TrainingWeeks = z.object({
  /** Oldest first; the last is this week. */
  weeks: z.array(TrainingWeek),
  earlier: EarlierTraining,
  /** Of all time. */
  totals: Totals,
  /** Weeks in a row with a session. This week breaks it only once it is over. */
  streak: z.int(),
});
export type TrainingWeeks = z.infer<typeof TrainingWeeks>;

export const historyApi = {
  'GET /exercise-records': {
    summary: "Last time's numbers and the records of each exercise I have logged, latest first",
    query: Paging,
    response: pageOf(ExerciseRecord),
  },
  'GET /exercise-series': {
    summary: "An exercise's latest performances, for its chart",
    query: z.object({
      key: z.string('Name an exercise by its key').min(1).max(400),
      limit: queryNumber('limit', 1, MAX_PAGE_SIZE).default(20),
    }),
    response: ExerciseSeries,
  },
  'GET /training-weeks': {
    summary: 'Sessions and volume of the last twelve weeks, totals and the weekly streak',
    response: TrainingWeeks,
  },
} satisfies Api;
