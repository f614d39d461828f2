import { NewsItem, type NewsItemRow } from '../models/NewsItem';
import { newsTopic, sendPush } from './pushes';
import { inTransaction } from './transactions';

export function publishNews(item: Omit<NewsItemRow, '_id'>): Promise<NewsItemRow> {
  return inTransaction(async (session) => {
    const row = (await new NewsItem(item).save({ session })).toObject();
    const title = row.clubId ? 'News from your club' : 'Gym Club news';
    await sendPush(
      [newsTopic(row.clubId)],
      { title, body: row.title, payload: { type: 'news', id: row._id } },
      session,
    );
    return row;
  });
}
