import { isDeepStrictEqual } from 'node:util';
import type { ExerciseRecord as Record } from '@gym/domain/contracts/history';
import type { SessionLog as Log } from '@gym/domain/contracts/sessionLogs';
import { exerciseKey, exercisesIn, foldLogs, type LoggedExercise } from '@gym/domain/rules/records';
import type { ClientSession } from 'mongoose';
import { ExerciseRecord, recordRowId } from '../models/ExerciseRecord';
import { SessionLog, toLog } from '../models/SessionLog';

async function saveRecords(
  userId: string,
  records: Record[],
  session: ClientSession,
): Promise<void> {
  const writes = records.map((record) => ({
    replaceOne: {
      filter: { _id: recordRowId(userId, record.key) },
      replacement: { _id: recordRowId(userId, record.key), userId, record },
      upsert: true,
    },
  }));
  if (writes.length > 0) await ExerciseRecord.bulkWrite(writes, { session, ignoreUndefined: true });
}

export async function addToRecords(log: Log, session: ClientSession): Promise<void> {
  const ids = exercisesIn(log).map(({ key }) => recordRowId(log.userId, key));
  const rows = await ExerciseRecord.find({ _id: { $in: ids } })
    .session(session)
    .lean();
  const records = rows.map(({ record }) => record);
  await saveRecords(log.userId, foldLogs(records, [log]), session);
}

function changedKeys(before: Log, after: Log | undefined): string[] {
  const [was, is] = [exercisesIn(before), after ? exercisesIn(after) : []];
  const isIn = (exercises: LoggedExercise[], exercise: LoggedExercise): boolean =>
    exercises.some((other) => isDeepStrictEqual(other, exercise));
  const changed = [...was, ...is].filter((exercise) => !isIn(was, exercise) || !isIn(is, exercise));
  return [...new Set(changed.map(({ key }) => key))];
}

/** A record cannot be unfolded, so the exercises that an edit or a delete touched are counted afresh. */
export async function rebuildRecords(
  before: Log,
  after: Log | undefined,
  session: ClientSession,
): Promise<void> {
  const { userId } = before;
  const keys = changedKeys(before, after);
  const rows = await SessionLog.find({ userId, exerciseKeys: { $in: keys } })
    .session(session)
    .lean();
  const logs = rows.map(toLog).map((log) => ({
    ...log,
    entries: log.entries.filter((entry) =>
      keys.includes(exerciseKey(entry.exerciseId, entry.exercise)),
    ),
  }));
  const ids = keys.map((key) => recordRowId(userId, key));
  await ExerciseRecord.deleteMany({ _id: { $in: ids } }, { session });
  await saveRecords(userId, foldLogs([], logs), session);
}
