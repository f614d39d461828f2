import type {
  LogEntry,
  NewSessionLog,
  SessionLog as Log,
  SessionLogChange,
} from '@gym/domain/contracts/sessionLogs';
import { exercises } from '@gym/content/exercises/library';
import type { ClientSession } from 'mongoose';
import { DeletedLog } from '../models/DeletedLog';
import { logRowId, SessionLog, toLog, toLogRow } from '../models/SessionLog';
import { found } from '../utils/apiError';
import { refreshProgram } from './catalogue';
import { creditLog, withdrawCredit } from './dayCredits';
import { addToRecords, rebuildRecords } from './exerciseRecords';
import { tallyChange } from './logTally';
import { dayWithProgram } from './programDays';
import { tickSlot, untickSlot } from './slotTicks';
import { inMemberTransaction } from './transactions';

type Times = Pick<Log, 'startedAt' | 'doneAt'>;

const ASSISTED_IDS = new Set(
  exercises.filter(({ load }) => load === 'assisted').map(({ id }) => id),
);

function markAssisted(entries: LogEntry[]): LogEntry[] {
  return entries.map((entry) =>
    ASSISTED_IDS.has(entry.exerciseId ?? '') ? { ...entry, assisted: true } : entry,
  );
}

/** The session with the same length, ending at `end` or now, whichever is earlier. */
function endingAt({ startedAt, doneAt }: Times, end: string, now: Date): Times {
  // Nothing starts before 1970, which keeps every year at four digits.
  const endMs = Math.max(0, Math.min(Date.parse(end), now.getTime()));
  const lengthMs = startedAt ? Math.max(0, Date.parse(doneAt) - Date.parse(startedAt)) : 0;
  return {
    startedAt: startedAt && new Date(Math.max(0, endMs - lengthMs)).toISOString(),
    doneAt: new Date(endMs).toISOString(),
  };
}

export async function ownLog(
  userId: string,
  id: string,
  session: ClientSession | null = null,
): Promise<Log> {
  return toLog(
    found(await SessionLog.findById(logRowId(userId, id)).session(session).lean(), 'Session'),
  );
}

export async function storeLog(
  userId: string,
  sent: NewSessionLog,
  now: Date,
): Promise<{ log: Log; isNew: boolean }> {
  const { program, day } = await dayWithProgram(sent.programDayId);
  const received: Log = {
    ...sent,
    ...endingAt(sent, sent.doneAt, now),
    entries: markAssisted(sent.entries),
    userId,
    programId: program.id,
    programTitle: program.title,
    dayTitle: day.title,
    week: day.week,
    day: day.day,
    easy: day.easy ?? false,
  };
  const _id = logRowId(userId, sent.id);
  return inMemberTransaction(userId, async (session) => {
    const stored = await SessionLog.findById(_id).session(session).lean();
    if (stored) return { log: toLog(stored), isNew: false };
    // Answered as delivered, so that the outbox lets go of it.
    if (await DeletedLog.exists({ _id }).session(session)) return { log: received, isNew: false };

    const credited = { ...received, enrolmentId: await creditLog(received, session) };
    const log = { ...credited, planSlotId: await tickSlot(userId, credited, session) };
    await SessionLog.create([toLogRow(log)], { session });
    await addToRecords(log, session);
    await tallyChange(userId, { sessions: 1, moments: [log.doneAt] }, session);
    return { log, isNew: true };
  });
}

export function correctLog(
  userId: string,
  id: string,
  change: SessionLogChange,
  now: Date,
): Promise<Log> {
  return inMemberTransaction(userId, async (session) => {
    const before = await ownLog(userId, id, session);
    const log = {
      ...before,
      ...(change.doneAt && endingAt(before, change.doneAt, now)),
      entries: markAssisted(change.entries ?? before.entries),
      note: (change.note ?? before.note) || undefined,
    };
    const row = toLogRow(log);
    await SessionLog.replaceOne({ _id: row._id }, row, { session, ignoreUndefined: true });
    await rebuildRecords(before, log, session);
    await tallyChange(userId, { sessions: 0, moments: [before.doneAt, log.doneAt] }, session);
    return log;
  });
}

export async function deleteLog(userId: string, id: string): Promise<void> {
  const { programId } = await inMemberTransaction(userId, async (session) => {
    const log = await ownLog(userId, id, session);
    const _id = logRowId(userId, id);
    await SessionLog.deleteOne({ _id }, { session });
    await DeletedLog.create([{ _id, userId }], { session });
    await withdrawCredit(log, session);
    await untickSlot(log, session);
    await rebuildRecords(log, undefined, session);
    await tallyChange(userId, { sessions: -1, moments: [log.doneAt] }, session);
    return log;
  });
  // Reopening an old run can cost the program a follower.
  await refreshProgram(programId);
}
