import type { clubApi } from '@gym/domain/contracts/club';
import type { ClubHandler } from '../middleware/handler';
import { Referral } from '../models/Referral';
import { findPage, toResource } from '../models/resources';
import { namesOf } from '../services/accounts';
import { inMemberTransaction } from '../services/transactions';

type Api = typeof clubApi;

export const listReferrals: ClubHandler<Api, 'GET /referrals'> = async ({ user, query }) => {
  const page = await findPage(Referral, { referrerId: user.id }, { createdAt: -1 }, query);
  const nameOf = await namesOf(page.items.map(({ inviteeUserId }) => inviteeUserId));
  const items = page.items.map((row) => ({ ...row, inviteeName: nameOf(row.inviteeUserId) }));
  return { ...page, items };
};

/** However often the code is shared, one invitation stays open. */
export const noteInvitation: ClubHandler<Api, 'POST /referrals'> = async ({ user, now }) => {
  const invitation = await inMemberTransaction(user.id, (session) =>
    Referral.findOneAndUpdate(
      { referrerId: user.id, status: 'sent' },
      { code: user.referralCode, createdAt: now },
      { upsert: true, returnDocument: 'after', session },
    ).lean(),
  );
  return { ...toResource(invitation), inviteeName: null };
};
