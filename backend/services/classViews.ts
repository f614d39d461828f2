import type {
  Booking as BookingView,
  GroupClass as ClassView,
} from '@gym/domain/contracts/classes';
import { Booking, type BookingRow } from '../models/Booking';
import { GroupClass, type GroupClassRow } from '../models/GroupClass';
import { type Resource, toResource } from '../models/resources';
import { found } from '../utils/apiError';

/** Classes as one member sees them: each with the booking that they hold. */
export async function classViews(
  userId: string,
  classes: Resource<GroupClassRow>[],
): Promise<ClassView[]> {
  const classId = { $in: classes.map(({ id }) => id) };
  const held = await Booking.find({ classId, userId, status: 'booked' }, 'classId').lean();
  const bookingIds = new Map(held.map((booking) => [booking.classId, booking._id]));
  return classes.map((shown) => ({ ...shown, bookingId: bookingIds.get(shown.id) ?? null }));
}

export async function classView(userId: string, row: GroupClassRow): Promise<ClassView> {
  return found((await classViews(userId, [toResource(row)]))[0], 'Class');
}

/** One member's bookings, each with its class. */
export async function bookingViews(
  userId: string,
  bookings: Resource<BookingRow>[],
): Promise<BookingView[]> {
  const rows = await GroupClass.find({
    _id: { $in: bookings.map(({ classId }) => classId) },
  }).lean();
  const classes = new Map(
    (await classViews(userId, rows.map(toResource))).map((shown) => [shown.id, shown]),
  );
  return bookings.map(({ startAt, endAt, ...booking }) => ({
    ...booking,
    groupClass: found(classes.get(booking.classId), 'Class'),
  }));
}

export async function bookingView(row: BookingRow): Promise<BookingView> {
  return found((await bookingViews(row.userId, [toResource(row)]))[0], 'Booking');
}
