import {
  BookingStatus,
  MAX_CLASS_MINUTES,
  type Booking as Shown,
} from '@gym/domain/contracts/classes';
import type { QueryFilter } from 'mongoose';
import { defineModel, required, type Row } from './defineModel';

export interface BookingRow extends Row, Pick<Shown, 'classId' | 'userId' | 'status'> {
  /** Copies are safe: a class cannot be moved while anyone holds a place. */
  startAt: Date;
  endAt: Date;
  createdAt: Date;
}

export const Booking = defineModel<BookingRow>(
  'Booking',
  {
    classId: required(String),
    userId: required(String),
    status: { ...required(String), enum: BookingStatus.options },
    startAt: required(Date),
    endAt: required(Date),
    createdAt: required(Date),
  },
  [
    [{ userId: 1, status: 1, startAt: 1, _id: 1 }],
    [
      { classId: 1, userId: 1 },
      { unique: true, partialFilterExpression: { status: 'booked' } },
    ],
  ],
);

/** The bookings still running after `from`, and begun before `until`. It reads no older history. */
export function runningBetween(from: Date, until?: Date): QueryFilter<BookingRow> {
  const earliestStart = new Date(from.getTime() - MAX_CLASS_MINUTES * 60_000);
  return { startAt: { $gt: earliestStart, ...(until && { $lt: until }) }, endAt: { $gt: from } };
}
