import {
  type classApi,
  type GroupClass as ClassView,
  TIMETABLE_DAYS,
} from '@gym/domain/contracts/classes';
import type { Page, Paging } from '@gym/domain/contracts/common';
import type { QueryFilter } from 'mongoose';
import type { ClubCaller, ClubHandler } from '../middleware/handler';
import { Booking } from '../models/Booking';
import { GroupClass, type GroupClassRow } from '../models/GroupClass';
import { findPage } from '../models/resources';
import { User } from '../models/User';
import { cancelClass, clubClass, createClass } from '../services/classes';
import { classView, classViews } from '../services/classViews';

type Api = typeof classApi;

const DAY_MS = 24 * 3600 * 1000;

async function classesOf(
  user: ClubCaller['user'],
  when: QueryFilter<GroupClassRow>,
  paging: Paging,
): Promise<Page<ClassView>> {
  const page = await findPage(
    GroupClass,
    { clubId: user.homeClubId, ...when },
    { startAt: 1 },
    paging,
  );
  return { ...page, items: await classViews(user.id, page.items) };
}

export const listTimetable: ClubHandler<Api, 'GET /classes'> = ({ user, query, now }) => {
  const until = new Date(now.getTime() + TIMETABLE_DAYS * DAY_MS);
  return classesOf(user, { startAt: { $gt: now, $lte: until } }, query);
};

export const listForStaff: ClubHandler<Api, 'GET /staff/classes'> = ({ user, query, now }) => {
  // The start narrows the index; no class lasts a day.
  const startAt = { $gt: new Date(now.getTime() - DAY_MS) };
  const endAt = { $add: ['$startAt', { $multiply: ['$durationMin', 60_000] }] };
  return classesOf(user, { startAt, $expr: { $gt: [endAt, now] } }, query);
};

export const showClass: ClubHandler<Api, 'GET /classes/:id'> = async ({ user, params }) =>
  classView(user.id, await clubClass(user.homeClubId, params.id));

export const addClass: ClubHandler<Api, 'POST /classes'> = async ({ user, body, now, res }) => {
  const { groupClass, isNew } = await createClass(user.homeClubId, body, now);
  if (!isNew) res.status(200);
  return classView(user.id, groupClass);
};

export const callOffClass: ClubHandler<Api, 'POST /classes/:id/cancel'> = async ({
  user,
  params,
  now,
}) => classView(user.id, await cancelClass(user.homeClubId, params.id, now));

export const listAttendees: ClubHandler<Api, 'GET /classes/:id/bookings'> = async ({
  user,
  params,
  query,
}) => {
  const { _id: classId } = await clubClass(user.homeClubId, params.id);
  const page = await findPage(Booking, { classId, status: 'booked' }, { createdAt: 1 }, query);
  const userIds = page.items.map(({ userId }) => userId);
  const members = await User.find({ _id: { $in: userIds } }, 'displayName membershipNo').lean();
  members.sort((a, b) => userIds.indexOf(a._id) - userIds.indexOf(b._id));
  const items = members.map(({ _id, displayName, membershipNo }) => ({
    id: _id,
    displayName,
    membershipNo,
  }));
  return { ...page, items };
};
