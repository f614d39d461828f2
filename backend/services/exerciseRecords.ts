import { isDeepStrictEqual } from 'node:util';
import { type ExerciseRecord as Record, RECORD_KINDS } from '@gym/domain/contracts/history';
import type { SessionLog as Log } from '@gym/domain/contracts/sessionLogs';
import { exercisesIn, foldLogs, type LoggedExercise } from '@gym/domain/rules/records';
import type { ClientSession } from 'mongoose';
import { ExerciseRecord, recordRowId } from '../models/ExerciseRecord';
import { BEST_FIRST, logRowId, SessionLog, toLog } from '../models/SessionLog';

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

async function recordsOf(
  userId: string,
  keys: string[],
  session: ClientSession,
): Promise<Record[]> {
  const ids = keys.map((key) => recordRowId(userId, key));
  const rows = await ExerciseRecord.find({ _id: { $in: ids } })
    .session(session)
    .lean();
  return rows.map(({ record }) => record);
}

export async function addToRecords(log: Log, session: ClientSession): Promise<void> {
  const keys = exercisesIn(log).map(({ key }) => key);
  const records = await recordsOf(log.userId, keys, session);
  await saveRecords(log.userId, foldLogs(records, [log]), session);
}

function changedKeys(before: Log, after: Log | undefined): string[] {
  const [was, is] = [exercisesIn(before), after ? exercisesIn(after) : []];
  const isIn = (exercises: LoggedExercise[], exercise: LoggedExercise): boolean =>
    exercises.some((other) => isDeepStrictEqual(other, exercise));
  const changed = [...was, ...is].filter((exercise) => !isIn(was, exercise) || !isIn(is, exercise));
  return [...new Set(changed.map(({ key }) => key))];
}

/** An exercise's latest log, and the latest two that were not easy days. */
async function latestLogIds(
  userId: string,
  key: string,
  session: ClientSession,
): Promise<string[]> {
  const latestTwo = (filter: { easy?: boolean }): Promise<{ logId: string; easy: boolean }[]> =>
    SessionLog.find({ userId, exerciseKeys: key, ...filter }, 'logId easy', { session })
      .sort({ doneAt: -1, logId: -1 })
      .limit(2)
      .lean();
  const rows = await latestTwo({});
  if (rows.some(({ easy }) => easy)) rows.push(...(await latestTwo({ easy: false })));
  return rows.map(({ logId }) => logId);
}

/** The logs with a record's best sets. Only a list that the changed log was on is looked up again. */
async function bestLogIds(
  { key, bests }: Record,
  { userId, id }: Log,
  session: ClientSession,
): Promise<string[]> {
  const holders: { logId: string }[] = [];
  for (const kind of RECORD_KINDS) {
    // The hint gives the order: a sort on a field inside an array would read every log.
    const bestTwo = SessionLog.find({ userId, scores: { $elemMatch: { key, kind } } }, 'logId')
      .hint(BEST_FIRST)
      .limit(2)
      .session(session)
      .lean();
    holders.push(...(bests[kind].some(({ logId }) => logId === id) ? await bestTwo : bests[kind]));
  }
  return holders.map(({ logId }) => logId);
}

/**
 * A record cannot be unfolded, so each exercise that an edit or a delete touched is folded afresh
 * from the few logs that can stand in it: its latest, its best and the changed one.
 */
export async function rebuildRecords(
  before: Log,
  after: Log | undefined,
  session: ClientSession,
): Promise<void> {
  const { userId } = before;
  const keys = changedKeys(before, after);
  const logIds = [before.id];
  for (const key of keys) logIds.push(...(await latestLogIds(userId, key, session)));
  for (const record of await recordsOf(userId, keys, session)) {
    logIds.push(...(await bestLogIds(record, before, session)));
  }

  const rows = await SessionLog.find({ _id: { $in: logIds.map((id) => logRowId(userId, id)) } })
    .sort({ doneAt: 1, logId: 1 })
    .session(session)
    .lean();
  const records = foldLogs([], rows.map(toLog)).filter(({ key }) => keys.includes(key));
  const ids = keys.map((key) => recordRowId(userId, key));
  await ExerciseRecord.deleteMany({ _id: { $in: ids } }, { session });
  await saveRecords(userId, records, session);
}
