import type { BookingGroup, classApi } from '@gym/domain/contracts/classes';
import type { QueryFilter } from 'mongoose';
import type { ClubHandler } from '../middleware/handler';
import { Booking, type BookingRow, runningBetween } from '../models/Booking';
import { findPage } from '../models/resources';
import { book, cancelBooking } from '../services/bookings';
import { bookingView, bookingViews } from '../services/classViews';

type Api = typeof classApi;

const groupsAt = (now: Date): Record<BookingGroup, QueryFilter<BookingRow>> => ({
  upcoming: { status: 'booked', ...runningBetween(now) },
  past: { status: { $ne: 'cancelled' }, endAt: { $lte: now } },
  cancelled: { status: 'cancelled' },
});

export const listBookings: ClubHandler<Api, 'GET /bookings'> = async ({ user, query, now }) => {
  const filter = { userId: user.id, ...(query.group && groupsAt(now)[query.group]) };
  const page = await findPage(
    Booking,
    filter,
    { startAt: query.group === 'upcoming' ? 1 : -1 },
    query,
  );
  return { ...page, items: await bookingViews(user.id, page.items) };
};

export const bookPlace: ClubHandler<Api, 'POST /classes/:id/bookings'> = async ({
  user,
  params,
  now,
  res,
}) => {
  const { booking, isNew } = await book(user, params.id, now);
  if (!isNew) res.status(200);
  return bookingView(booking);
};

export const giveUpPlace: ClubHandler<Api, 'POST /bookings/:id/cancel'> = async ({
  user,
  params,
  now,
}) => bookingView(await cancelBooking(user.id, params.id, now));
