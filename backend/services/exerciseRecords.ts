import type { ExerciseRecord as Record } from '@gym/domain/contracts/history';
import type { SessionLog as Log } from '@gym/domain/contracts/sessionLogs';
import { exercisesIn, foldLogs } from '@gym/domain/rules/records';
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

/** A record cannot be unfolded, so after an edit or a delete these exercises are counted afresh. */
export async function rebuildRecords(
  userId: string,
  keys: string[],
  session: ClientSession,
): Promise<void> {
  const rows = await SessionLog.find({ userId, exerciseKeys: { $in: keys } })
    .session(session)
    .lean();
  const records = foldLogs([], rows.map(toLog)).filter(({ key }) => keys.includes(key));
  const ids = keys.map((key) => recordRowId(userId, key));
  await ExerciseRecord.deleteMany({ _id: { $in: ids } }, { session });
  await saveRecords(userId, records, session);
}
