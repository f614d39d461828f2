import mongoose, { type ClientSession } from 'mongoose';
import { User, type UserRow } from '../models/User';
import { notSignedIn, unavailable } from '../utils/apiError';
import { Queues } from '../utils/Queues';
import { callerHasMovedOn } from '../utils/waitingCaller';

/** The driver would retry for two minutes; the app gives up after 15 seconds. */
const RETRY_FOR_MS = 10_000;

/** `work` runs again after a conflict, so it must touch nothing but the database. */
export function inTransaction<Result>(
  work: (session: ClientSession) => Promise<Result>,
): Promise<Result> {
  const deadline = Date.now() + RETRY_FOR_MS;
  async function attempt(session: ClientSession): Promise<Result> {
    if (Date.now() > deadline) throw unavailable();
    const result = await work(session);
    // The caller may have made later changes through another process, which this would undo.
    if (callerHasMovedOn()) throw unavailable();
    return result;
  }
  return mongoose.connection.getClient().withSession((session) =>
    session.withTransaction(attempt, {
      readConcern: { level: 'snapshot' },
      writeConcern: { w: 'majority' },
    }),
  );
}

/**
 * As a transaction's first write, makes one member's transactions take turns. Without it, two of
 * them can each check a limit, each find room, and both commit.
 */
export async function lockMember(userId: string, session: ClientSession): Promise<UserRow> {
  const raise = { $inc: { lockCount: 1 } };
  const member = await User.findByIdAndUpdate(userId, raise, { session }).lean();
  if (!member) throw notSignedIn();
  return member;
}

const memberQueues = new Queues();

/**
 * A transaction that starts with `lockMember`. Those of one member also queue in this process,
 * which is much quicker than conflicting and retrying. Do not nest it.
 */
export function inMemberTransaction<Result>(
  userId: string,
  work: (session: ClientSession, member: UserRow) => Promise<Result>,
): Promise<Result> {
  return memberQueues.acquire(userId, () =>
    inTransaction(async (session) => work(session, await lockMember(userId, session))),
  );
}
