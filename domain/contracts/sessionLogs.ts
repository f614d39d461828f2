import { z } from 'zod';
import { Id, Instant, pageOf, Paging, text } from './common';
import type { Api } from './endpoint';
import { DurationSec, Reps, Sets, WeightKg } from './measures';

export const MAX_LOG_ENTRIES = 300;
export const MAX_NOTE_LENGTH = 1000;

export const LogId = z.guid('The id must be a UUID').toLowerCase();

export const LogEntry = z
  .object({
    exercise: text('Exercise name', 1, 80),
    exerciseId: Id.optional(),
    /** That many equal sets; one unless given. */
    sets: Sets.optional(),
    reps: Reps.optional(),
    weightKg: WeightKg.optional(),
    durationSec: DurationSec.optional(),
    /** The rep range that the day prescribed, which the next load is judged against. */
    targetReps: Reps.optional(),
    targetRepsMax: Reps.optional(),
    /** Kept in the log, and left out of records and last time's numbers. */
    warmUp: z.boolean().optional(),
    /** The weight is a machine's counterweight: less is better, and it adds no volume. */
    assisted: z.boolean().optional(),
  })
  .refine((entry) => entry.reps !== undefined || entry.durationSec !== undefined, {
    message: 'Enter reps or a duration',
    path: ['reps'],
  });
export type LogEntry = z.infer<typeof LogEntry>;

const entryLimits = `A log holds 1 to ${MAX_LOG_ENTRIES} entries`;
const Entries = z
  .array(LogEntry, entryLimits)
  .min(1, entryLimits)
  .max(MAX_LOG_ENTRIES, entryLimits);

export const LogNote = text('Note', 0, MAX_NOTE_LENGTH);

/** What the outbox sends. */
export const NewSessionLog = z.object({
  id: LogId,
  programDayId: Id,
  startedAt: Instant.optional(),
  doneAt: Instant,
  entries: Entries,
  note: LogNote.optional(),
  enrolmentId: Id.optional(),
  planSlotId: Id.optional(),
});
export type NewSessionLog = z.infer<typeof NewSessionLog>;

/** The day as it was when it was done. The server adds it; the outbox keeps it to show a queued log. */
export const LoggedDay = z.object({
  programId: Id,
  programTitle: z.string(),
  dayTitle: z.string(),
  week: z.int(),
  day: z.int(),
  easy: z.boolean(),
});
export type LoggedDay = z.infer<typeof LoggedDay>;

/** Here `enrolmentId` and `planSlotId` name what the log really credited and ticked. */
export const SessionLog = NewSessionLog.extend({ userId: Id, ...LoggedDay.shape });
export type SessionLog = z.infer<typeof SessionLog>;

/** A new `doneAt` moves `startedAt` with it. An empty note clears it. */
export const SessionLogChange = NewSessionLog.pick({
  doneAt: true,
  entries: true,
  note: true,
}).partial();
export type SessionLogChange = z.infer<typeof SessionLogChange>;

export const sessionLogApi = {
  'POST /session-logs': {
    summary: 'Store a log; a replayed id answers 200 and changes nothing',
    body: NewSessionLog,
    response: SessionLog,
    status: 201,
  },
  'GET /session-logs': {
    summary: 'My logs, newest first',
    query: Paging,
    response: pageOf(SessionLog),
  },
  'GET /session-logs/:id': { summary: 'One log', response: SessionLog },
  'PATCH /session-logs/:id': {
    summary: 'Correct a log',
    body: SessionLogChange,
    response: SessionLog,
  },
  'DELETE /session-logs/:id': { summary: 'Delete a log, and take back its credit and tick' },
} satisfies Api;
