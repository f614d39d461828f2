import type { NewSessionLog, SessionLog as Log } from '@gym/domain/contracts/sessionLogs';
import { slotToTick } from '@gym/domain/rules/slots';
import type { ClientSession } from 'mongoose';
import { PlanSlot } from '../models/PlanSlot';
import { logRowId, SessionLog } from '../models/SessionLog';
import { findSlots, type Slot } from './slotStore';

/** Answers the id of the log's slot, if it has one. A slot keeps its first tick. */
export async function tickSlot(
  userId: string,
  log: NewSessionLog,
  session: ClientSession,
): Promise<string | undefined> {
  const ofDay = await findSlots({ userId, programDayId: log.programDayId }, session);
  // What an earlier run of the program left undone is not this run's to tick.
  const candidates = ofDay.filter(
    ({ id, enrolmentId }) => enrolmentId === log.enrolmentId || id === log.planSlotId,
  );
  const slot = slotToTick(candidates, log);
  if (slot?.sessionLogId === null) {
    await PlanSlot.updateOne({ _id: slot.id }, { sessionLogId: log.id }, { session });
  }
  return slot?.id;
}

/** After a log is deleted, its slot passes to another log made from it, or is undone again. */
export async function untickSlot(log: Log, session: ClientSession): Promise<void> {
  const { userId, programDayId, planSlotId } = log;
  if (!planSlotId) return;
  const heir = await SessionLog.findOne({ userId, programDayId, planSlotId })
    .session(session)
    .lean();
  await PlanSlot.updateOne(
    { _id: planSlotId, sessionLogId: log.id },
    { sessionLogId: heir?.logId ?? null },
    { session },
  );
}

/** Gives a restored slot its tick back, if the log is this member's, of this day, and ticks no other. */
export async function restoreTick(
  slot: Slot,
  logId: string,
  session: ClientSession,
): Promise<Slot> {
  const { userId, programDayId } = slot;
  if (await PlanSlot.exists({ userId, programDayId, sessionLogId: logId }).session(session))
    return slot;
  const log = { _id: logRowId(userId, logId), programDayId };
  const { matchedCount } = await SessionLog.updateOne(log, { planSlotId: slot.id }, { session });
  return matchedCount > 0 ? { ...slot, sessionLogId: logId } : slot;
}
