import { randomUUID } from 'node:crypto';
import { isFinished } from '@gym/domain/rules/progress';
import type { ClientSession } from 'mongoose';
import { ProgramDay } from '../models/ProgramDay';
import { found, notFound } from '../utils/apiError';
import { Queues } from '../utils/Queues';
import { findProgram, refreshProgram } from './catalogue';
import { enrolmentsIn, type Following, ownEnrolment, saveEnrolment } from './enrolmentStore';
import { clearFutureSlots } from './programPlans';
import { inMemberTransaction } from './transactions';

/** Each new follower writes the program's row. Queueing for it is quicker than conflicting. */
const programQueues = new Queues();

function inFollowersTurn<Result>(
  userId: string,
  programId: string,
  work: (session: ClientSession) => Promise<Result>,
): Promise<Result> {
  return programQueues.acquire(programId, () => inMemberTransaction(userId, work));
}

async function dayIdsOf(programId: string, session: ClientSession): Promise<string[]> {
  const days = await ProgramDay.find({ programId }, '_id')
    .sort({ week: 1, day: 1 })
    .session(session)
    .lean();
  return days.map(({ _id }) => _id);
}

/** Following twice changes nothing, following after leaving resumes, and after finishing restarts. */
export async function follow(
  userId: string,
  programId: string,
  { now, today }: { now: Date; today: string },
): Promise<{ enrolment: Following; isNew: boolean }> {
  const program = found(await findProgram(programId), 'Program');
  const followed = await inFollowersTurn(userId, programId, async (session) => {
    const runs = await enrolmentsIn(userId, programId, session);
    const [newest] = runs;
    if (!newest && !program.published && program.creatorId !== userId) throw notFound('Program');
    const resumes = newest !== undefined && !isFinished(newest);
    const enrolment: Following = resumes
      ? { ...newest, status: 'active' }
      : {
          id: randomUUID(),
          userId,
          programId,
          startedAt: today,
          status: 'active',
          dayIds: await dayIdsOf(programId, session),
          completedDayIds: [],
          weekdays: [],
          // Later than the last run even if this process's clock is behind.
          createdAt: new Date(
            Math.max(now.getTime(), newest ? Date.parse(newest.createdAt) + 1 : 0),
          ).toISOString(),
        };
    await saveEnrolment(runs, enrolment, session);
    return { enrolment, isNew: !resumes };
  });
  await refreshProgram(programId);
  return followed;
}

export async function leave(userId: string, id: string, today: string): Promise<Following> {
  const left = await inMemberTransaction(userId, async (session) => {
    const enrolment: Following = { ...(await ownEnrolment(userId, id, session)), status: 'left' };
    const runs = await enrolmentsIn(userId, enrolment.programId, session);
    await saveEnrolment(runs, enrolment, session);
    // Leaving an old run must not empty the plan of the one under way.
    await clearFutureSlots(runs[0]?.id === id ? runs : [enrolment], today, session);
    return enrolment;
  });
  await refreshProgram(left.programId);
  return left;
}
