import { randomUUID } from 'node:crypto';
import type { membershipApi, Tally } from '@gym/domain/contracts/memberships';
import type { Response } from 'express';
import type { ClubHandler, ClubSystemCaller, Handler } from '../middleware/handler';
import { Debit } from '../models/Debit';
import { Membership } from '../models/Membership';
import { heldBy } from '../models/membershipRecord';
import { findPage, toResource } from '../models/resources';
import { Visit } from '../models/Visit';
import { namesOf } from '../services/accounts';
import { importBatch, NOT_OUR_MEMBERSHIP, OTHER_CLUBS_NUMBER } from '../services/clubImport';
import { storeDebits, storeMemberships, storeVisits } from '../services/clubRecords';
import { releaseMembership } from '../services/membershipRelease';
import { ApiError, badField, conflict, found } from '../utils/apiError';

type Api = typeof membershipApi;

function answerRepeatWith200(res: Response, { tally }: { tally: Tally }): void {
  if (tally.created === 0) res.status(200);
}

/** The account that has linked one of the club's memberships, if any has. */
async function holderOf(clubId: string, membershipNo: string): Promise<string | null> {
  const membership = await Membership.findOne({ membershipNo, clubId }).lean();
  if (membership) return membership.userId;
  throw new ApiError(404, 'not_found', NOT_OUR_MEMBERSHIP, {
    fields: { membershipNo: NOT_OUR_MEMBERSHIP },
  });
}

export const listMemberships: ClubHandler<Api, 'GET /memberships'> = async ({ user, query }) => {
  const { q = '' } = query;
  const filter = { clubId: user.homeClubId, membershipNo: { $gte: q, $lt: `${q}\u{10FFFF}` } };
  const page = await findPage(Membership, filter, { membershipNo: 1 }, query);
  const nameOf = await namesOf(page.items.map(({ userId }) => userId));
  return { ...page, items: page.items.map((row) => ({ ...row, displayName: nameOf(row.userId) })) };
};

export const addMembership: ClubHandler<Api, 'POST /memberships'> = async ({
  user,
  body,
  now,
  res,
}) => {
  const { membershipNo, dob } = body;
  if (new Date(dob) > now) throw badField('dob', 'The date of birth is in the future');
  const clubId = user.homeClubId;
  // At the desk this is more likely a mistyped number than a correction.
  if (await Membership.exists({ membershipNo, clubId, userId: { $ne: null }, dob: { $ne: dob } })) {
    throw conflict(
      'This number is already linked, with another date of birth',
      'membership_exists',
    );
  }
  const stored = await storeMemberships(clubId, [body]);
  if (stored.foreign.length > 0) throw conflict(OTHER_CLUBS_NUMBER, 'membership_exists');
  answerRepeatWith200(res, stored);
  const row = found(await Membership.findOne({ membershipNo }).lean(), 'Membership');
  return { ...toResource(row), displayName: (await namesOf([row.userId]))(row.userId) };
};

export const release: ClubHandler<Api, 'POST /memberships/:id/release'> = async ({
  user,
  params,
  now,
}) => ({
  ...toResource(await releaseMembership(user.homeClubId, params.id, now)),
  displayName: null,
});

export const recordVisit: ClubHandler<Api, 'POST /visits'> = async ({ user, body, now, res }) => {
  const { id = randomUUID(), membershipNo, at = now.toISOString() } = body;
  const clubId = user.homeClubId;
  const userId = await holderOf(clubId, membershipNo);
  answerRepeatWith200(res, await storeVisits(clubId, [{ id, membershipNo, at }]));
  return heldBy(
    userId,
    toResource(found(await Visit.findOne({ clubId, senderId: id }).lean(), 'Visit')),
  );
};

export const recordDebit: ClubHandler<Api, 'POST /debits'> = async ({ user, body, res }) => {
  const { id = randomUUID() } = body;
  const clubId = user.homeClubId;
  const userId = await holderOf(clubId, body.membershipNo);
  answerRepeatWith200(res, await storeDebits(clubId, [{ ...body, id }]));
  return heldBy(
    userId,
    toResource(found(await Debit.findOne({ clubId, senderId: id }).lean(), 'Debit')),
  );
};

export const takeImport: Handler<Api, 'POST /imports', ClubSystemCaller> = ({ clubId, body }) =>
  importBatch(clubId, body);
