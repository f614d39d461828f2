import { z } from 'zod';
import { Id, Instant, oneOf, pageOf, Paging, text, wholeNumber } from './common';
import type { Api } from './endpoint';

export const TIMETABLE_DAYS = 14;
export const MAX_CLASS_MINUTES = 600;

export const GroupClass = z.object({
  id: Id,
  clubId: Id,
  name: z.string(),
  coachName: z.string(),
  room: z.string(),
  startAt: Instant,
  durationMin: z.int(),
  capacity: z.int(),
  bookedCount: z.int(),
  status: z.enum(['open', 'cancelled']),
  /** The caller's own booking, while they hold a place. */
  bookingId: Id.nullable(),
});
export type GroupClass = z.infer<typeof GroupClass>;

export const NewClass = z.object({
  /** Made by the sender, so that a retry cannot create the class twice. */
  id: Id.optional(),
  name: text('Name', 1, 80),
  coachName: text('Coach', 1, 60),
  room: text('Room', 1, 60),
  startAt: Instant,
  durationMin: wholeNumber('Minutes', 1, MAX_CLASS_MINUTES),
  capacity: wholeNumber('Places', 1, 1000),
});
export type NewClass = z.infer<typeof NewClass>;

export const BookingStatus = z.enum(['booked', 'cancelled', 'attended', 'noShow']);

export const Booking = z.object({
  id: Id,
  classId: Id,
  userId: Id,
  status: BookingStatus,
  createdAt: Instant,
  groupClass: GroupClass,
});
export type Booking = z.infer<typeof Booking>;

export const BookingGroup = oneOf('group', ['upcoming', 'past', 'cancelled']);
export type BookingGroup = z.infer<typeof BookingGroup>;

export const Attendee = z.object({
  id: Id,
  displayName: z.string(),
  membershipNo: z.string().nullable(),
});
export type Attendee = z.infer<typeof Attendee>;

export const classApi = {
  'GET /classes': {
    summary: "Your club's next 14 days, soonest first",
    query: Paging,
    response: pageOf(GroupClass),
  },
  'GET /classes/:id': { summary: 'One class', response: GroupClass },
  'POST /classes/:id/bookings': { summary: 'Book a place', response: Booking, status: 201 },
  'GET /bookings': {
    summary: 'Your bookings, latest class first; upcoming ones soonest first',
    query: Paging.extend({ group: BookingGroup.optional() }),
    response: pageOf(Booking),
  },
  'POST /bookings/:id/cancel': { summary: 'Give up a place', response: Booking },
  'GET /staff/classes': {
    summary: 'Every class of your club that has not ended',
    query: Paging,
    response: pageOf(GroupClass),
  },
  'POST /classes': { summary: 'Create a class', body: NewClass, response: GroupClass, status: 201 },
  'POST /classes/:id/cancel': {
    summary: 'Cancel a class and tell those who booked',
    response: GroupClass,
  },
  'GET /classes/:id/bookings': {
    summary: 'Who holds a place, in the order they booked',
    query: Paging,
    response: pageOf(Attendee),
  },
} satisfies Api;
