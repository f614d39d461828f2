import { z } from 'zod';
import { Id, Instant, MediaUrl, pageOf, Paging, text } from './common';
import type { Api } from './endpoint';

export const NewsItem = z.object({
  id: Id,
  /** Null for the whole network. */
  clubId: Id.nullable(),
  title: z.string(),
  body: z.string(),
  imageUrl: MediaUrl.nullable(),
  publishedAt: Instant,
});
export type NewsItem = z.infer<typeof NewsItem>;

export const NewsPost = z.object({
  /** Made by the sender, so that a retry cannot post or notify twice. */
  id: Id.optional(),
  title: text('Title', 1, 120),
  body: text('Text', 1, 10_000),
  imageUrl: MediaUrl.nullish(),
  network: z.boolean().default(false),
});

export const newsApi = {
  'GET /news': {
    summary: 'Network and home-club news, newest first',
    query: Paging,
    response: pageOf(NewsItem),
  },
  'GET /news/:id': { summary: 'One news item', response: NewsItem },
  'POST /news': {
    summary: 'Post news for your club or the network',
    body: NewsPost,
    response: NewsItem,
    status: 201,
  },
} satisfies Api;
