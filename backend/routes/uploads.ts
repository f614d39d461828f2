import { uploadApi } from '@gym/domain/contracts/uploads';
import { download, upload } from '../controllers/uploads';
import { anyone, creator, staff } from '../middleware/guards';
import { routeTable } from './routeTable';

export const uploadRoutes = routeTable(uploadApi, {
  'POST /uploads/news-images': [staff, upload('image')],
  'POST /uploads/covers': [creator, upload('image')],
  'POST /uploads/videos': [creator, upload('video')],
  // Pictures and players send no token, so the random name is the key.
  'GET /uploads/:id': [anyone, download],
});
