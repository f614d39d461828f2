import { RECORD_KINDS, type RecordKind } from '@gym/domain/contracts/history';
import type { SessionLog as Log } from '@gym/domain/contracts/sessionLogs';
import { exercisesIn, markOf, scoreOf } from '@gym/domain/rules/records';
import { figuresOf, type SessionFigures } from '@gym/domain/rules/trainingWeeks';
import { defineModel, required, type Row } from './defineModel';

/** How good a log's best set of one exercise is, for one kind of record. */
interface Score {
  key: string;
  kind: RecordKind;
  score: number;
}

/** The index that lists a member's logs of one exercise and kind from the best down. */
export const BEST_FIRST = {
  userId: 1,
  'scores.key': 1,
  'scores.kind': 1,
  'scores.score': -1,
  doneAt: 1,
  logId: 1,
} as const;

export interface SessionLogRow
  extends Row, SessionFigures, Omit<Log, 'id' | 'startedAt' | 'doneAt'> {
  startedAt?: Date;
  exerciseKeys: string[];
  /** Written for `BEST_FIRST`, and left out of reads. */
  scores?: Score[];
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
    scores: { type: Object, select: false },
    volumeKg: required(Number),
    minutes: required(Number),
  },
  [
    // The figures at its end let the training weeks be read from the index alone.
    [{ userId: 1, doneAt: -1, _id: -1, logId: 1, volumeKg: 1, minutes: 1 }],
    [{ userId: 1, exerciseKeys: 1, doneAt: -1, logId: -1 }],
    [BEST_FIRST],
    [{ userId: 1, programDayId: 1 }],
  ],
);

/** The app makes a log's id, so it is unique for one member only. */
export function logRowId(userId: string, logId: string): string {
  return `${userId}:${logId.toLowerCase()}`;
}

function scoresOf(log: Log): Score[] {
  return exercisesIn(log).flatMap(({ key, assisted, performance }) =>
    RECORD_KINDS.flatMap((kind) => {
      const mark = markOf(performance, kind, assisted);
      return mark ? [{ key, kind, score: scoreOf(kind, assisted, mark) }] : [];
    }),
  );
}

export function toLogRow(log: Log): SessionLogRow {
  const { id, startedAt, ...fields } = log;
  return {
    ...fields,
    ...figuresOf(log),
    _id: logRowId(log.userId, id),
    startedAt: startedAt ? new Date(startedAt) : undefined,
    exerciseKeys: exercisesIn(log).map(({ key }) => key),
    scores: scoresOf(log),
  };
}

export function toLog(row: SessionLogRow): Log {
  const { _id, logId, startedAt, doneAt, exerciseKeys, scores, volumeKg, minutes, ...fields } = row;
  return {
    id: logId,
    ...fields,
    startedAt: startedAt?.toISOString(),
    doneAt: doneAt.toISOString(),
  };
}
