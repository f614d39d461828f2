import { randomUUID } from 'node:crypto';
import {
  barToBooking,
  BOOKING_BARS,
  type BookingBar,
  endOf,
  hasStarted,
} from '@gym/domain/rules/bookings';
import type { ClientSession, QueryFilter } from 'mongoose';
import { Booking, type BookingRow, runningBetween } from '../models/Booking';
import { GroupClass, type GroupClassRow } from '../models/GroupClass';
import { type ApiError, conflict, found } from '../utils/apiError';
import { clubClass, inClassQueue } from './classes';
import { standInSwitches } from './standInSwitches';
import { inMemberTransaction } from './transactions';

interface Booked {
  booking: BookingRow;
  isNew: boolean;
}

const barred = (bar: BookingBar): ApiError => conflict(BOOKING_BARS[bar], bar);

/** Classes that touch end to start do not overlap. */
async function refuseOverlap(
  userId: string,
  wanted: GroupClassRow,
  session: ClientSession,
): Promise<void> {
  const overlapping = runningBetween(wanted.startAt, endOf(wanted));
  const clash = await Booking.findOne({ userId, status: 'booked', ...overlapping })
    .session(session)
    .lean();
  if (!clash) return;
  const { name } = found(await GroupClass.findById(clash.classId).session(session).lean(), 'Class');
  throw conflict(`This overlaps your booking for ${name}`, 'booking_overlap');
}

function heldBooking(
  userId: string,
  classId: string,
  session: ClientSession | null = null,
): Promise<BookingRow | null> {
  return Booking.findOne({ classId, userId, status: 'booked' }).session(session).lean();
}

/** The guard across processes: the member's lock covers overlaps, and the class's row its places. */
function takePlace(userId: string, classId: string, now: Date): Promise<Booked> {
  return inMemberTransaction(userId, async (session, member) => {
    const groupClass = await clubClass(member.homeClubId, classId, session);
    const held = await heldBooking(userId, classId, session);
    if (held) return { booking: held, isNew: false };
    const bar = barToBooking(groupClass, now);
    if (bar) throw barred(bar);
    await refuseOverlap(userId, groupClass, session);

    const times = { startAt: groupClass.startAt, endAt: endOf(groupClass), createdAt: now };
    const booking: BookingRow = { _id: randomUUID(), classId, userId, status: 'booked', ...times };
    await GroupClass.updateOne({ _id: classId }, { $inc: { bookedCount: 1 } }, { session });
    await Booking.create([booking], { session });
    return { booking, isNew: true };
  });
}

export async function book(
  member: { id: string; homeClubId: string },
  classId: string,
  now: Date,
): Promise<Booked> {
  if (standInSwitches.forceConflict) throw barred('class_full');
  // In a rush nearly everyone is too late, and one plain read tells them so.
  const outcome = await inClassQueue(
    classId,
    async () =>
      barToBooking(await clubClass(member.homeClubId, classId), now) ??
      takePlace(member.id, classId, now),
  );
  if (typeof outcome !== 'string') return outcome;
  const held = await heldBooking(member.id, classId);
  if (!held) throw barred(outcome);
  return { booking: held, isNew: false };
}

/** Cancels those of a member's bookings that match. The caller holds the member's lock. */
export async function freePlaces(
  userId: string,
  which: QueryFilter<BookingRow>,
  session: ClientSession,
): Promise<void> {
  const held: QueryFilter<BookingRow> = { ...which, userId, status: 'booked' };
  const classIds = await Booking.distinct('classId', held).session(session);
  await Booking.updateMany(held, { status: 'cancelled' }, { session });
  await GroupClass.updateMany(
    { _id: { $in: classIds } },
    { $inc: { bookedCount: -1 } },
    { session },
  );
}

/** Cancelling again changes nothing. */
export function cancelBooking(userId: string, _id: string, now: Date): Promise<BookingRow> {
  return inMemberTransaction(userId, async (session) => {
    const booking = found(
      await Booking.findOne({ _id, userId }).session(session).lean(),
      'Booking',
    );
    if (booking.status === 'cancelled') return booking;
    if (hasStarted(booking, now)) throw barred('class_started');
    await freePlaces(userId, { _id }, session);
    return { ...booking, status: 'cancelled' };
  });
}
