import { authoringApi } from '@gym/domain/contracts/authoring';
import { create, edit, editDay, listOwn, showOwn } from '../controllers/authoring';
import { creator } from '../middleware/guards';
import { routeTable } from './routeTable';

export const studioRoutes = routeTable(authoringApi, {
  'GET /me/programs': [creator, listOwn],
  'GET /me/programs/:id': [creator, showOwn],
  'POST /programs': [creator, create],
  'PATCH /programs/:id': [creator, edit],
  'PATCH /programs/:id/days/:dayId': [creator, editDay],
});
