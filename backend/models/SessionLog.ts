import type { SessionLog as Log } from '@gym/domain/contracts/sessionLogs';
import { exercisesIn } from '@gym/domain/rules/records';
import { figuresOf, type SessionFigures } from '@gym/domain/rules/trainingWeeks';
import { defineModel, required, type Row } from './defineModel';

export interface SessionLogRow
  extends Row, SessionFigures, Omit<Log, 'id' | 'startedAt' | 'doneAt'> {
  startedAt?: Date;
  exerciseKeys: string[];
}

export const SessionLog = defineModel<SessionLogRow>(
  'SessionLog',
  {
    logId: required(String),
    userId: required(String),
    programDayId: required(String),
    startedAt: Date,
    doneAt: required(Date),
    entries: [
      {
        _id: false,
        exercise: required(String),
        exerciseId: String,
        sets: Number,
        reps: Number,
        weightKg: Number,
        durationSec: Number,
        targetReps: Number,
        targetRepsMax: Number,
        warmUp: Boolean,
        assisted: Boolean,
      },
    ],
    note: String,
    enrolmentId: String,
    planSlotId: String,
    programId: required(String),
    programTitle: required(String),
    dayTitle: required(String),
    week: required(Number),
    day: required(Number),
    easy: required(Boolean),
    exerciseKeys: [String],
    volumeKg: required(Number),
    minutes: required(Number),
  },
  [
    // The figures at its end let the training weeks be read from the index alone.
    [{ userId: 1, doneAt: -1, _id: -1, logId: 1, volumeKg: 1, minutes: 1 }],
    [{ userId: 1, exerciseKeys: 1, doneAt: -1 }],
    [{ userId: 1, programDayId: 1 }],
  ],
);

/** The app makes a log's id, so it is unique for one member only. */
export function logRowId(userId: string, logId: string): string {
  return `${userId}:${logId.toLowerCase()}`;
}

export function toLogRow(log: Log): SessionLogRow {
  const { id, startedAt, ...fields } = log;
  return {
    ...fields,
    ...figuresOf(log),
    _id: logRowId(log.userId, id),
    startedAt: startedAt ? new Date(startedAt) : undefined,
    exerciseKeys: exercisesIn(log).map(({ key }) => key),
  };
}

export function toLog(row: SessionLogRow): Log {
  const { _id, logId, startedAt, doneAt, exerciseKeys, volumeKg, minutes, ...fields } = row;
  return {
    id: logId,
    ...fields,
    startedAt: startedAt?.toISOString(),
    doneAt: doneAt.toISOString(),
  };
}
