import type { NewsItem as Published } from '@gym/domain/contracts/news';
import { defineModel, nullable, required, type Row } from './defineModel';

export interface NewsItemRow extends Row, Omit<Published, 'id' | 'publishedAt'> {
  publishedAt: Date;
}

export const NewsItem = defineModel<NewsItemRow>(
  'NewsItem',
  {
    clubId: nullable(String),
    title: required(String),
    body: required(String),
    imageUrl: nullable(String),
    publishedAt: required(Date),
  },
  [[{ clubId: 1, publishedAt: -1, _id: -1 }]],
);
