import type { ClientSession } from 'mongoose';
import { Booking } from '../models/Booking';
import { DeletedLog } from '../models/DeletedLog';
import { Enrolment } from '../models/Enrolment';
import { ExerciseRecord } from '../models/ExerciseRecord';
import { LiveSession } from '../models/LiveSession';
import { LogTally } from '../models/LogTally';
import { MailedCode } from '../models/MailedCode';
import { Membership } from '../models/Membership';
import { PlanSlot } from '../models/PlanSlot';
import { Program } from '../models/Program';
import { Push, PushReceipt } from '../models/Push';
import { Referral } from '../models/Referral';
import { SessionLog } from '../models/SessionLog';
import { SignIn } from '../models/SignIn';
import { User, type UserRow } from '../models/User';
import { freePlaces } from './bookings';
import { refreshProgram } from './catalogue';
import { forgetAccount } from './signIns';
import { inMemberTransaction } from './transactions';

const FORMER_CREATOR = 'Former coach';

/** Stops counting as a follower, and withdraws what the account published. Gives the programs' ids. */
async function leaveCatalogue(userId: string, session: ClientSession): Promise<string[]> {
  const followed = await Enrolment.distinct('programId', {
    userId,
    status: { $ne: 'left' },
  }).session(session);
  await Program.updateMany(
    { _id: { $in: followed } },
    { $inc: { followerCount: -1 } },
    { session },
  );
  const written = await Program.distinct('_id', { creatorId: userId }).session(session);
  await Program.updateMany(
    { creatorId: userId },
    { published: false, creatorName: FORMER_CREATOR },
    { session },
  );
  return [...followed, ...written];
}

/** Visits and debits are the club's, and stay. */
async function erase({ _id: userId, email }: UserRow, session: ClientSession): Promise<void> {
  const erasures = [
    Booking.deleteMany({ userId }),
    Enrolment.deleteMany({ userId }),
    PlanSlot.deleteMany({ userId }),
    SessionLog.deleteMany({ userId }),
    DeletedLog.deleteMany({ userId }),
    ExerciseRecord.deleteMany({ userId }),
    LogTally.deleteOne({ _id: userId }),
    Referral.deleteMany({ referrerId: userId }),
    Referral.deleteOne({ inviteeUserId: { $eq: userId, $gt: '' } }),
    LiveSession.deleteMany({ coachId: userId }),
    Push.updateMany({ audience: userId }, { $pull: { audience: userId } }),
    PushReceipt.deleteMany({ _id: { $regex: `^${userId}:` } }),
    MailedCode.deleteOne({ _id: email }),
    SignIn.deleteMany({ userId }),
    User.deleteOne({ _id: userId }),
  ];
  for (const erasure of erasures) await erasure.session(session);
}

/** One transaction under the member's lock: a write that races it is either erased or refused. */
export async function deleteAccount(userId: string): Promise<void> {
  const programIds = await inMemberTransaction(userId, async (session, member) => {
    const { membershipNo } = member;
    if (membershipNo) await Membership.updateOne({ membershipNo }, { userId: null }, { session });
    await freePlaces(userId, {}, session);
    const changed = await leaveCatalogue(userId, session);
    await erase(member, session);
    return changed;
  });
  forgetAccount(userId);
  await Promise.all(programIds.map(refreshProgram));
}
