import { stillUrl } from '@gym/content/mediaUrls';
import { NewsItem } from '../models/NewsItem';
import { now } from '../utils/clock';
import { DEMO_CLUB_ID } from './demoClub';

const DAY_MS = 24 * 3600 * 1000;

const DEMO_NEWS = [
  {
    _id: 'demo-new-racks',
    clubId: DEMO_CLUB_ID,
    title: 'Two new squat racks upstairs',
    body: 'The free-weights floor has two more racks, so the evening queue should be shorter.\n\nAsk a coach to show you how the safety arms adjust before your first set.',
    imageUrl: stillUrl('back-squat'),
  },
  {
    _id: 'demo-live-coaching',
    clubId: null,
    title: 'Train live from your living room',
    body: 'Our coaches lead short live sessions that need only a mat.\n\nOpen Live home from the Home tab. You can join ten minutes before the start, with your camera on or off.',
    imageUrl: stillUrl('push-up'),
  },
  {
    _id: 'demo-showers',
    clubId: DEMO_CLUB_ID,
    title: 'The showers are open again',
    body: 'The work on the ground-floor showers is finished. Thank you for your patience.',
    imageUrl: null,
  },
];

/** The demo's news. Runs at every start outside production. */
export async function seedDemoNews(): Promise<void> {
  await NewsItem.bulkWrite(
    DEMO_NEWS.map(({ _id, ...item }, index) => {
      const publishedAt = new Date(now().getTime() - (2 * index + 1) * DAY_MS);
      return {
        updateOne: {
          filter: { _id },
          update: { $setOnInsert: { ...item, publishedAt } },
          upsert: true,
        },
      };
    }),
  );
}
