import { z } from 'zod';
import { Id, oneOf, pageOf, Paging, queryNumber } from './common';
import type { Api } from './endpoint';
import { Equipment } from './exercises';
import { Goal, Level, Location, Program, ProgramDay, ProgramSummary } from './programs';

export const MAX_SEARCH_LENGTH = 200;

export const ProgramSort = oneOf('sort', ['recommended', 'most_followed', 'newest', 'shortest']);
export type ProgramSort = z.infer<typeof ProgramSort>;

/** A form sends `level=` for a choice left open, which is no filter. */
function unlessBlank<Output>(
  schema: z.ZodType<Output>,
): z.ZodOptional<z.ZodType<Output | undefined, string | number>> {
  return z
    .union([z.string().trim(), z.number()], 'Give this filter once')
    .transform((value): unknown => (value === '' ? undefined : value))
    .pipe(schema.optional())
    .optional();
}

const OwnedEquipment = z
  .string()
  .transform((list) =>
    list
      .split(',')
      .map((name) => name.trim())
      .filter((name) => name !== '' && name !== 'none'),
  )
  .pipe(z.array(Equipment));

export const ProgramFilters = z.object({
  level: unlessBlank(Level),
  goal: unlessBlank(Goal),
  location: unlessBlank(Location),
  creatorId: unlessBlank(Id),
  q: unlessBlank(
    z.string().max(MAX_SEARCH_LENGTH, `Search for at most ${MAX_SEARCH_LENGTH} characters`),
  ),
  daysPerWeek: unlessBlank(queryNumber('daysPerWeek', 1, 7)),
  /** "Equipment I have", comma-separated, or `none`: a program may need nothing else. */
  equipment: unlessBlank(OwnedEquipment),
  maxMinutes: unlessBlank(queryNumber('maxMinutes', 1, 1440)),
});
export type ProgramFilters = z.infer<typeof ProgramFilters>;

export const ProgramQuery = ProgramFilters.extend({
  sort: unlessBlank(ProgramSort),
  ...Paging.shape,
});
export type ProgramQuery = z.infer<typeof ProgramQuery>;

export const Catalogue = z.object({
  version: z.string(),
  /** Left out when the caller's version has the same programs. */
  programs: z.array(ProgramSummary).optional(),
  /** Sent in their place when only these have moved, in the order of the caller's programs. */
  followerCounts: z.array(z.int()).optional(),
});
export type Catalogue = z.infer<typeof Catalogue>;

export const catalogueApi = {
  'GET /catalogue': {
    summary: 'Every published program in brief, with an ETag, to keep and filter offline',
    // A phone's HTTP cache may drop a large answer, so the app names the version that it kept.
    query: z.object({ have: z.string().max(100).optional() }),
    response: Catalogue,
  },
  'GET /programs': {
    summary: 'Published programs, filtered and sorted',
    query: ProgramQuery,
    response: pageOf(Program),
  },
  'GET /programs/:id': { summary: 'One program', response: Program },
  'GET /programs/:id/days': {
    summary: "A program's days, in order",
    query: Paging,
    response: pageOf(ProgramDay),
  },
} satisfies Api;
