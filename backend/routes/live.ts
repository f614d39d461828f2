import { liveApi } from '@gym/domain/contracts/liveSessions';
import {
  cancel,
  end,
  listOwnSessions,
  listSessions,
  schedule,
  showSession,
  start,
} from '../controllers/liveSessions';
import { creator, linked, signedIn } from '../middleware/guards';
import { routeTable } from './routeTable';

export const liveRoutes = routeTable(liveApi, {
  'GET /live-sessions': [linked, listSessions],
  'GET /live-sessions/:id': [signedIn, showSession],
  'GET /me/live-sessions': [creator, listOwnSessions],
  'POST /live-sessions': [creator, schedule],
  'POST /live-sessions/:id/start': [creator, start],
  'POST /live-sessions/:id/end': [creator, end],
  'POST /live-sessions/:id/cancel': [creator, cancel],
});
