import { randomUUID } from 'node:crypto';
import type { User } from '@gym/domain/contracts/account';
import type { newsApi } from '@gym/domain/contracts/news';
import type { QueryFilter } from 'mongoose';
import type { ClubHandler, Handler } from '../middleware/handler';
import { NewsItem, type NewsItemRow } from '../models/NewsItem';
import { findPage, toResource } from '../models/resources';
import { publishNews } from '../services/news';
import { forbidden, found } from '../utils/apiError';

type Api = typeof newsApi;

const readableBy = (user: User): QueryFilter<NewsItemRow> => ({
  clubId: { $in: [null, user.homeClubId] },
});

export const listNews: Handler<Api, 'GET /news'> = ({ user, query }) =>
  findPage(NewsItem, readableBy(user), { publishedAt: -1 }, query);

export const showNews: Handler<Api, 'GET /news/:id'> = async ({ user, params }) =>
  toResource(
    found(await NewsItem.findOne({ _id: params.id, ...readableBy(user) }).lean(), 'News item'),
  );

export const postNews: ClubHandler<Api, 'POST /news'> = async ({ user, body, now, res }) => {
  const { id: _id = randomUUID(), network, imageUrl = null, ...words } = body;
  if (network && !user.canPostNetworkNews) throw forbidden('You can post for your own club only');
  const clubId = network ? null : user.homeClubId;
  const { row, isNew } = await publishNews({ _id, ...words, imageUrl, clubId, publishedAt: now });
  if (!isNew) res.status(200);
  return toResource(row);
};
