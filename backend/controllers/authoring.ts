import type { authoringApi } from '@gym/domain/contracts/authoring';
import type { Handler } from '../middleware/handler';
import { Program, toProgram } from '../models/Program';
import { findPage, toResource } from '../models/resources';
import {
  changeDay,
  changeProgram,
  createProgram,
  daysOf,
  hasBeenFollowed,
  ownProgram,
} from '../services/authoring';

type Api = typeof authoringApi;

export const listOwn: Handler<Api, 'GET /me/programs'> = async ({ user, query }) => {
  const page = await findPage(Program, { creatorId: user.id }, { createdAt: -1 }, query);
  return { ...page, items: page.items.map(({ contentHash, ...program }) => program) };
};

export const showOwn: Handler<Api, 'GET /me/programs/:id'> = async ({ user, params: { id } }) => {
  const program = toProgram(await ownProgram(user.id, id));
  const [days, daysFixed] = await Promise.all([daysOf(id), hasBeenFollowed(id)]);
  return { program, days: days.map(toResource), daysFixed };
};

export const create: Handler<Api, 'POST /programs'> = async ({ user, body, now }) =>
  toProgram(await createProgram(user, body, now));

export const edit: Handler<Api, 'PATCH /programs/:id'> = async ({ user, params, body }) =>
  toProgram(await changeProgram(user.id, params.id, body));

export const editDay: Handler<Api, 'PATCH /programs/:id/days/:dayId'> = async ({
  user,
  params,
  body,
}) => toResource(await changeDay(user.id, params.id, params.dayId, body));
