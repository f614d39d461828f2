import { newsApi } from '@gym/domain/contracts/news';
import { listNews, postNews, showNews } from '../controllers/news';
import { signedIn, staff } from '../middleware/guards';
import { routeTable } from './routeTable';

export const newsRoutes = routeTable(newsApi, {
  'GET /news': [signedIn, listNews],
  'GET /news/:id': [signedIn, showNews],
  'POST /news': [staff, postNews],
});
