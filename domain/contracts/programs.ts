import { z } from 'zod';
import { Id, Instant, MediaUrl, oneOf, text, wholeNumber } from './common';
import { Equipment } from './exercises';
import { DurationSec, Reps, Sets } from './measures';

export const MAX_WEEKS = 16;
export const MAX_EXERCISES_A_DAY = 40;

export const Level = oneOf('level', ['beginner', 'intermediate', 'advanced']);
export type Level = z.infer<typeof Level>;

export const Goal = oneOf('goal', ['lose_weight', 'gain_muscle', 'stay_fit']);
export type Goal = z.infer<typeof Goal>;

export const Location = oneOf('location', ['gym', 'home']);
export type Location = z.infer<typeof Location>;

/** 0 is Monday. */
export const Weekday = wholeNumber('Weekday', 0, 6);

export const DayExercise = z.object({
  name: text('Exercise name', 1, 80),
  exerciseId: Id.optional(),
  sets: Sets.optional(),
  /** With `repsMax`, the bottom of a range. */
  reps: Reps.optional(),
  repsMax: Reps.optional(),
  durationSec: DurationSec.optional(),
  restSec: wholeNumber('Rest', 0, 900).optional(),
  perSide: z.boolean().optional(),
  /** Neighbours with the same group alternate set by set: a superset or a circuit. */
  group: text('Group', 1, 10).optional(),
  warmUp: z.boolean().optional(),
  note: text('Note', 1, 200).optional(),
  videoUrl: MediaUrl.optional(),
});
export type DayExercise = z.infer<typeof DayExercise>;

export const ProgramDay = z.object({
  id: Id,
  programId: Id,
  week: z.int(),
  day: z.int(),
  title: z.string(),
  /** Part of a planned easy week, which says nothing about the next load. */
  easy: z.boolean().optional(),
  exercises: z.array(DayExercise),
});
export type ProgramDay = z.infer<typeof ProgramDay>;

/** What a card shows and a filter reads. The app keeps one of these for every published program. */
export const ProgramSummary = z.object({
  id: Id,
  creatorId: Id,
  creatorName: z.string(),
  /** Editions of one idea share it. */
  familyId: Id,
  title: z.string(),
  level: Level,
  goal: Goal,
  location: Location,
  weeks: z.int(),
  daysPerWeek: z.int(),
  minutes: z.int(),
  equipment: z.array(Equipment),
  followerCount: z.int(),
  coverUrl: MediaUrl.nullable(),
  createdAt: Instant,
});
export type ProgramSummary = z.infer<typeof ProgramSummary>;

export const Program = ProgramSummary.extend({
  description: z.string(),
  published: z.boolean(),
  /** One weekday for each day of a week, spaced for recovery. */
  suggestedWeekdays: z.array(Weekday),
});
export type Program = z.infer<typeof Program>;
