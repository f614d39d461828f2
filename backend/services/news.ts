import { NewsItem, type NewsItemRow } from '../models/NewsItem';
import { conflict } from '../utils/apiError';
import { newsTopic, sendPush } from './pushes';
import { inTransaction } from './transactions';

const WRITTEN_BY_STAFF = ['clubId', 'title', 'body', 'imageUrl'] as const;

/** A retry answers with the item already posted. With other words it is refused: they have been read. */
export function publishNews(item: NewsItemRow): Promise<{ row: NewsItemRow; isNew: boolean }> {
  return inTransaction(async (session) => {
    const posted = await NewsItem.findById(item._id).session(session).lean();
    if (posted) {
      if (WRITTEN_BY_STAFF.every((field) => posted[field] === item[field])) {
        return { row: posted, isNew: false };
      }
      throw conflict('This was already posted, without your last changes', 'already_posted');
    }
    const row = (await new NewsItem(item).save({ session })).toObject();
    const title = row.clubId ? 'News from your club' : 'Gym Club news';
    await sendPush(
      [newsTopic(row.clubId)],
      { title, body: row.title, payload: { type: 'news', id: row._id } },
      session,
    );
    return { row, isNew: true };
  });
}
