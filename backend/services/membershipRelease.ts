import { Membership, type MembershipRow } from '../models/Membership';
import { User } from '../models/User';
import { found } from '../utils/apiError';
import { freePlaces } from './bookings';
import { forgetAccount } from './signIns';
import { inTransaction, lockMember } from './transactions';

/** Its account becomes a guest and gives up its places. Staff keep the club where they work. */
export async function releaseMembership(
  clubId: string,
  _id: string,
  now: Date,
): Promise<MembershipRow> {
  const membership = await inTransaction(async (session) => {
    const before = Membership.findOneAndUpdate({ _id, clubId }, { userId: null }, { session });
    const row = found(await before.lean(), 'Membership');
    if (row.userId === null) return row;
    const isStaff = (await lockMember(row.userId, session)).role === 'staff';
    const unlinked = { membershipNo: null, homeClubId: isStaff ? clubId : null };
    await User.updateOne({ _id: row.userId }, unlinked, { session });
    if (!isStaff) await freePlaces(row.userId, { startAt: { $gt: now } }, session);
    return row;
  });
  if (membership.userId) forgetAccount(membership.userId);
  return { ...membership, userId: null };
}
