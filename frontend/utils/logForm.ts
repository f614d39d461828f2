import type { WeightUnit } from '@gym/domain/contracts/measures';
import {
  LogNote,
  MAX_LOG_ENTRIES,
  type LogEntry,
  type SessionLog,
  type SessionLogChange,
} from '@gym/domain/contracts/sessionLogs';
import { dateIn, momentIn } from '@gym/domain/rules/calendar';
import { setsByExercise } from '@gym/domain/rules/loggedSets';
import { partsOfDate, TypedDate, type DateParts } from '@gym/domain/rules/typedDates';
import { orEmpty, TypedDuration, TypedReps, typedWeight } from '@gym/domain/rules/typedNumbers';
import { fromKg } from '@gym/domain/rules/weights';
import { z } from 'zod';
import { formatDate } from './dates';
import { fieldText, type SetField } from './setText';

/** A row of the editor: its text, and the entry that it came from. */
export type TypedSet = Record<SetField, string> & { entry: LogEntry };

export interface TypedLog {
  date: DateParts;
  note: string;
  exercises: { sets: TypedSet[] }[];
}

interface Reader {
  unit: WeightUnit;
  zone: string;
  today: string;
}

export function typedSetOf(entry: LogEntry, unit: WeightUnit): TypedSet {
  return {
    entry,
    weightKg: fieldText('weightKg', entry.weightKg, unit),
    reps: fieldText('reps', entry.reps, unit),
    durationSec: fieldText('durationSec', entry.durationSec, unit),
  };
}

export function typedLogOf(log: SessionLog, { unit, zone }: Reader): TypedLog {
  return {
    date: partsOfDate(dateIn(zone, log.doneAt)),
    note: log.note ?? '',
    exercises: setsByExercise(log.entries).map(({ sets }) => ({
      sets: sets.map((entry) => typedSetOf(entry, unit)),
    })),
  };
}

/** An emptied row is no set, so this gives one entry or none. */
function setForm(unit: WeightUnit): z.ZodType<LogEntry[], TypedSet> {
  const shown = (weightKg?: number): number | undefined => weightKg && fromKg(weightKg, unit);
  return z
    .object({
      entry: z.custom<LogEntry>(),
      weightKg: orEmpty(typedWeight(unit)),
      reps: orEmpty(TypedReps),
      durationSec: orEmpty(TypedDuration),
    })
    .transform(({ entry, weightKg, reps, durationSec }, context) => {
      if (reps === undefined && durationSec === undefined) {
        if (weightKg === undefined) return [];
        const [field, message] = entry.reps
          ? ['reps', 'Enter the reps']
          : ['durationSec', 'Enter the time'];
        context.addIssue({ code: 'custom', path: [field], message });
      }
      // A weight that was only converted for display must not drift by being saved.
      const kept = shown(weightKg) === shown(entry.weightKg) ? entry.weightKg : weightKg;
      return [{ ...entry, weightKg: kept, reps, durationSec }];
    });
}

/** Reads the editor's text as a correction of `log`. A new date keeps the time of day. */
export function logForm(
  log: SessionLog,
  { unit, zone, today }: Reader,
): z.ZodType<SessionLogChange, TypedLog> {
  const loggedDate = dateIn(zone, log.doneAt);
  return z
    .object({
      date: TypedDate.refine(
        (date) => date <= today || date === loggedDate,
        'This date is in the future',
      ),
      note: LogNote,
      exercises: z.array(z.object({ sets: z.array(setForm(unit)) })),
    })
    .transform(({ date, note, exercises }, context) => {
      const entries = exercises.flatMap(({ sets }) => sets.flat());
      if (entries.length === 0 || entries.length > MAX_LOG_ENTRIES) {
        const message = `Keep between 1 and ${MAX_LOG_ENTRIES} sets, or delete the session instead`;
        context.addIssue({ code: 'custom', path: ['exercises'], message });
      }
      const moved = momentIn(zone, date, formatDate(log.doneAt, 'time', zone)).toISOString();
      return { entries, note, ...(date !== loggedDate && { doneAt: moved }) };
    });
}
