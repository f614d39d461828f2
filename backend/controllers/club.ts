import type { clubApi } from '@gym/domain/contracts/club';
import type { ClubHandler } from '../middleware/handler';
import { Club } from '../models/Club';
import { Debit } from '../models/Debit';
import { heldBy } from '../models/membershipRecord';
import { findPage, toResource } from '../models/resources';
import { Visit } from '../models/Visit';
import { found } from '../utils/apiError';

type Api = typeof clubApi;

export const showClub: ClubHandler<Api, 'GET /clubs/:id'> = async ({ params }) =>
  toResource(found(await Club.findById(params.id).lean(), 'Club'));

export const listVisits: ClubHandler<Api, 'GET /visits'> = async ({ user, query }) => {
  const page = await findPage(Visit, { membershipNo: user.membershipNo ?? '' }, { at: -1 }, query);
  return { ...page, items: page.items.map((visit) => heldBy(user.id, visit)) };
};

export const listDebits: ClubHandler<Api, 'GET /debits'> = async ({ user, query }) => {
  const page = await findPage(
    Debit,
    { membershipNo: user.membershipNo ?? '' },
    { date: -1 },
    query,
  );
  return { ...page, items: page.items.map((debit) => heldBy(user.id, debit)) };
};
