import { z } from 'zod';
import { MediaUrl, pageOf, Paging, text, wholeNumber } from './common';
import type { Api } from './endpoint';
import {
  DayExercise,
  Goal,
  Level,
  Location,
  MAX_EXERCISES_A_DAY,
  MAX_WEEKS,
  Program,
  ProgramDay,
} from './programs';

export const MAX_DAYS_A_WEEK = 7;

export const AuthoredExercise = DayExercise.refine(
  ({ reps, repsMax }) => repsMax === undefined || (reps !== undefined && repsMax >= reps),
  {
    path: ['repsMax'],
    error: 'The top of the range must be at least the reps',
  },
);

export const DayContent = z.object({
  title: text('Day title', 1, 80),
  exercises: z
    .array(AuthoredExercise)
    .min(1, 'Add at least one exercise')
    .max(MAX_EXERCISES_A_DAY, `A day holds at most ${MAX_EXERCISES_A_DAY} exercises`),
});
export type DayContent = z.infer<typeof DayContent>;

export const AuthoredDay = DayContent.extend({
  week: wholeNumber('Week', 1, MAX_WEEKS),
  day: wholeNumber('Day', 1, MAX_DAYS_A_WEEK),
});
export type AuthoredDay = z.infer<typeof AuthoredDay>;

export const ProgramDetails = z.object({
  title: text('Title', 3, 80),
  description: text('Description', 0, 4000),
  level: Level,
  goal: Goal,
  location: Location,
  coverUrl: MediaUrl.nullish(),
});

const ProgramContent = ProgramDetails.extend({
  weeks: wholeNumber('Weeks', 1, MAX_WEEKS),
  published: z.boolean(),
  days: z
    .array(AuthoredDay)
    .min(1, 'Add at least one day')
    .max(
      MAX_WEEKS * MAX_DAYS_A_WEEK,
      `A program has at most ${MAX_WEEKS} weeks of ${MAX_DAYS_A_WEEK} days`,
    ),
});

export const NewProgram = ProgramContent.extend({
  /** Made by the app, so that sending again after a lost reply changes the same program. */
  id: z.uuid().optional(),
  description: ProgramDetails.shape.description.default(''),
  published: z.boolean().default(false),
});
export type NewProgram = z.infer<typeof NewProgram>;

export const ProgramChanges = ProgramContent.partial();
export type ProgramChanges = z.infer<typeof ProgramChanges>;

export const OwnProgram = z.object({
  program: Program,
  days: z.array(ProgramDay),
  /** Someone has followed it, so no day can be added or removed. */
  daysFixed: z.boolean(),
});
export type OwnProgram = z.infer<typeof OwnProgram>;

export const authoringApi = {
  'GET /me/programs': {
    summary: 'The programs I wrote, drafts included, newest first',
    query: Paging,
    response: pageOf(Program),
  },
  'GET /me/programs/:id': {
    summary: 'One of my programs, whole, for editing',
    response: OwnProgram,
  },
  'POST /programs': {
    summary: 'Write a program',
    body: NewProgram,
    response: Program,
    status: 201,
  },
  'PATCH /programs/:id': {
    summary: 'Change, publish or unpublish my program',
    body: ProgramChanges,
    response: Program,
  },
  'PATCH /programs/:id/days/:dayId': {
    summary: 'Change one day of my program',
    body: DayContent.partial(),
    response: ProgramDay,
  },
} satisfies Api;
