import type { MembershipLink, User as Account } from '@gym/domain/contracts/account';
import type { ClientSession } from 'mongoose';
import type { z } from 'zod';
import { Membership, type MembershipRow } from '../models/Membership';
import { Referral } from '../models/Referral';
import { User, type UserRow } from '../models/User';
import { badField, conflict, found } from '../utils/apiError';
import { now } from '../utils/clock';
import { allowance } from './rateLimits';
import { rereadAccount } from './signIns';
import { inMemberTransaction } from './transactions';

const guessesByAccount = allowance('link-account', { tries: 10, minutes: 60 });
const guessesByNumber = allowance('link-number', { tries: 10, minutes: 60 });

async function findReferrer(referralCode: string, inviteeId: string): Promise<UserRow> {
  const referrer = await User.findOne({ referralCode }).lean();
  if (!referrer) throw badField('referralCode', 'Referral code not found', 'bad_referral_code');
  if (referrer._id === inviteeId) {
    throw badField('referralCode', 'You cannot use your own referral code', 'own_referral_code');
  }
  return referrer;
}

/** Turns the referrer's open invitation into a join, or records a join that had none. */
async function recordJoin(
  referrer: UserRow,
  inviteeUserId: string,
  session: ClientSession,
): Promise<void> {
  if (await Referral.exists({ inviteeUserId }).session(session)) {
    throw badField('referralCode', 'You have already used a referral code', 'already_referred');
  }
  // A write, so that a referrer who is deleting their account is left with no referral.
  const { matchedCount } = await User.updateOne(
    { _id: referrer._id },
    { $inc: { lockCount: 1 } },
    { session },
  );
  if (matchedCount === 0) return;
  await Referral.updateOne(
    { referrerId: referrer._id, status: 'sent' },
    {
      $set: { status: 'joined', inviteeUserId },
      $setOnInsert: { code: referrer.referralCode, createdAt: now() },
    },
    { upsert: true, session },
  );
}

async function claim(
  { _id, membershipNo, clubId }: MembershipRow,
  member: UserRow,
  session: ClientSession,
): Promise<void> {
  if (member.membershipNo) {
    throw conflict('Your account already has a membership', 'already_linked');
  }
  // The home club is also the club that staff act on, so linking must not move it.
  if (member.role === 'staff' && member.homeClubId !== clubId) {
    throw conflict('Staff can only link a membership of their own club', 'other_club');
  }
  const free = { _id, userId: null };
  const { matchedCount } = await Membership.updateOne(free, { userId: member._id }, { session });
  if (matchedCount === 0) {
    throw conflict(
      'This membership is linked to another account. Your club can release it',
      'membership_taken',
    );
  }
  await User.updateOne({ _id: member._id }, { membershipNo, homeClubId: clubId }, { session });
}

export async function linkMembership(
  userId: string,
  { membershipNo, dob, referralCode }: z.output<typeof MembershipLink>,
): Promise<Account> {
  await guessesByAccount.spend(userId);
  const referrer = referralCode ? await findReferrer(referralCode, userId) : undefined;
  await guessesByNumber.spend(membershipNo);
  const record = found(await Membership.findOne({ membershipNo, dob }).lean(), 'Membership');
  await Promise.all([guessesByAccount.refund(userId), guessesByNumber.refund(membershipNo)]);

  await inMemberTransaction(userId, async (session, member) => {
    // A repeat, after a reply was lost.
    if (member.membershipNo === membershipNo) return;
    await claim(record, member, session);
    if (referrer) await recordJoin(referrer, userId, session);
  });
  return rereadAccount(userId);
}
