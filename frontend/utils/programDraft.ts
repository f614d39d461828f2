import {
  DayContent,
  MAX_DAYS_A_WEEK,
  ProgramDetails,
  type AuthoredDay,
  type OwnProgram,
} from '@gym/domain/contracts/authoring';
import { MediaUrl, wholeNumber } from '@gym/domain/contracts/common';
import { DayExercise, Goal, Level, Location, MAX_WEEKS } from '@gym/domain/contracts/programs';
import { placeKey, placesOf } from '@gym/domain/rules/programShape';
import { z } from 'zod';

const DraftDay = z.object({ title: z.string(), exercises: z.array(DayExercise) });
export type DraftDay = z.infer<typeof DraftDay>;

/** A program as far as it has been written. */
export const ProgramDraft = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  level: Level.optional(),
  goal: Goal.optional(),
  location: Location.optional(),
  coverUrl: MediaUrl.nullable(),
  weeks: wholeNumber('Weeks', 1, MAX_WEEKS),
  daysPerWeek: wholeNumber('Days a week', 1, MAX_DAYS_A_WEEK),
  /** By `placeKey`. Days outside the present size stay, so shrinking by mistake loses nothing. */
  days: z.record(z.string(), DraftDay),
});
export type ProgramDraft = z.infer<typeof ProgramDraft>;

const EVERY_PLACE = placesOf(MAX_WEEKS, MAX_DAYS_A_WEEK);

export function blankDraft(id: string): ProgramDraft {
  const days = Object.fromEntries(
    EVERY_PLACE.map((place) => [placeKey(place), { title: `Day ${place.day}`, exercises: [] }]),
  );
  return { id, title: '', description: '', coverUrl: null, weeks: 4, daysPerWeek: 3, days };
}

export function draftOf({ program, days }: OwnProgram): ProgramDraft {
  const written = Object.fromEntries(days.map((day) => [placeKey(day), day]));
  return ProgramDraft.parse({ ...program, days: { ...blankDraft(program.id).days, ...written } });
}

export function copyWeek({ days, weeks }: ProgramDraft, week: number): ProgramDraft['days'] {
  const copies = placesOf(weeks, MAX_DAYS_A_WEEK).map(
    (place) => [placeKey(place), DraftDay.parse(days[placeKey({ ...place, week })])] as const,
  );
  return { ...days, ...Object.fromEntries(copies) };
}

export type FinishedProgram = z.infer<typeof ProgramDetails> & {
  id: string;
  weeks: number;
  days: AuthoredDay[];
};

/** Checks a draft by the API's own rules, and puts each objection at the draft's field. */
export const FinishedDraft = ProgramDraft.transform((draft, context): FinishedProgram => {
  function checked<Value>(schema: z.ZodType<Value>, value: unknown, at: string[]): Value {
    const { data, error } = schema.safeParse(value);
    for (const { message, path } of error?.issues ?? [])
      context.addIssue({ code: 'custom', message, path: [...at, ...path] });
    return data ?? z.NEVER;
  }
  const details = checked(ProgramDetails, draft, []);
  const days = placesOf(draft.weeks, draft.daysPerWeek).map((place) => ({
    ...place,
    ...checked(DayContent, draft.days[placeKey(place)], ['days', placeKey(place)]),
  }));
  return { ...details, id: draft.id, weeks: draft.weeks, days };
});
