import { clubApi } from '@gym/domain/contracts/club';
import { listDebits, listVisits, showClub } from '../controllers/club';
import { listReferrals, noteInvitation } from '../controllers/referrals';
import { linked } from '../middleware/guards';
import { routeTable } from './routeTable';

export const clubRoutes = [
  ...routeTable(clubApi, {
    'GET /clubs/:id': [linked, showClub],
    'GET /visits': [linked, listVisits],
    'GET /debits': [linked, listDebits],
    'GET /referrals': [linked, listReferrals],
    'POST /referrals': [linked, noteInvitation],
  }),
];
