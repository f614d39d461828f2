import type { NewSessionLog, SessionLog as Log } from '@gym/domain/contracts/sessionLogs';
import { creditDay, enrolmentToCredit, withdrawDay } from '@gym/domain/rules/progress';
import type { ClientSession } from 'mongoose';
import { SessionLog } from '../models/SessionLog';
import { enrolmentsIn, saveEnrolment } from './enrolmentStore';

/** Answers the id of the enrolment that the log counts for, if the member has one. */
export async function creditLog(
  log: NewSessionLog & Pick<Log, 'userId' | 'programId'>,
  session: ClientSession,
): Promise<string | undefined> {
  const runs = await enrolmentsIn(log.userId, log.programId, session);
  const enrolment = enrolmentToCredit(runs, log);
  if (!enrolment) return undefined;
  const credited = creditDay(enrolment, log.programDayId);
  if (credited !== enrolment) await saveEnrolment(runs, credited, session);
  return enrolment.id;
}

/** After a log is deleted, its day stays done only if another log of that run says so. */
export async function withdrawCredit(log: Log, session: ClientSession): Promise<void> {
  const { userId, programId, programDayId, enrolmentId } = log;
  const runs = await enrolmentsIn(userId, programId, session);
  const enrolment = runs.find(({ id }) => id === enrolmentId);
  if (!enrolment) return;
  if (await SessionLog.exists({ userId, programDayId, enrolmentId }).session(session)) return;
  await saveEnrolment(runs, withdrawDay(enrolment, programDayId, enrolment === runs[0]), session);
}
