import { classApi } from '@gym/domain/contracts/classes';
import { clubApi } from '@gym/domain/contracts/club';
import { membershipApi } from '@gym/domain/contracts/memberships';
import { bookPlace, giveUpPlace, listBookings } from '../controllers/bookings';
import {
  addClass,
  callOffClass,
  listAttendees,
  listForStaff,
  listTimetable,
  showClass,
} from '../controllers/classes';
import { listDebits, listVisits, showClub } from '../controllers/club';
import {
  addMembership,
  listMemberships,
  recordDebit,
  recordVisit,
  release,
  takeImport,
} from '../controllers/memberships';
import { listReferrals, noteInvitation } from '../controllers/referrals';
import { clubSystem, linked, staff } from '../middleware/guards';
import { routeTable } from './routeTable';

export const clubRoutes = [
  ...routeTable(classApi, {
    'GET /classes': [linked, listTimetable],
    'GET /classes/:id': [linked, showClass],
    'POST /classes/:id/bookings': [linked, bookPlace],
    'GET /bookings': [linked, listBookings],
    'POST /bookings/:id/cancel': [linked, giveUpPlace],
    'GET /staff/classes': [staff, listForStaff],
    'POST /classes': [staff, addClass],
    'POST /classes/:id/cancel': [staff, callOffClass],
    'GET /classes/:id/bookings': [staff, listAttendees],
  }),
  ...routeTable(clubApi, {
    'GET /clubs/:id': [linked, showClub],
    'GET /visits': [linked, listVisits],
    'GET /debits': [linked, listDebits],
    'GET /referrals': [linked, listReferrals],
    'POST /referrals': [linked, noteInvitation],
  }),
  ...routeTable(membershipApi, {
    'GET /memberships': [staff, listMemberships],
    'POST /memberships': [staff, addMembership],
    'POST /memberships/:id/release': [staff, release],
    'POST /visits': [staff, recordVisit],
    'POST /debits': [staff, recordDebit],
    'POST /imports': [clubSystem, takeImport],
  }),
];
