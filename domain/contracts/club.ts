import { z } from 'zod';
import { CalendarDate, ClockTime, Id, Instant, oneOf, pageOf, Paging } from './common';
import type { Api } from './endpoint';

const badCurrency = 'Use a three-letter currency code such as EUR';
export const Currency = z
  .string(badCurrency)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, badCurrency);

export const Club = z.object({
  id: Id,
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  email: z.string(),
  /** Day 0 is Monday. A day that is not listed is closed. */
  hours: z.array(z.object({ day: z.int(), open: ClockTime, close: ClockTime })),
  timeZone: z.string(),
  /** Of the debits that name none. */
  currency: Currency,
});
export type Club = z.infer<typeof Club>;

/** Visits and debits belong to a membership. `userId` is the account that has linked it. */
const OfMembership = z.object({
  id: Id,
  userId: Id.nullable(),
  clubId: Id,
  membershipNo: z.string(),
});

export const Visit = OfMembership.extend({ at: Instant });
export type Visit = z.infer<typeof Visit>;

export const DebitStatus = oneOf('status', ['paid', 'pending', 'failed']);

export const Debit = OfMembership.extend({
  date: CalendarDate,
  amountCents: z.int(),
  currency: Currency,
  status: DebitStatus,
});
export type Debit = z.infer<typeof Debit>;

export const Referral = z.object({
  id: Id,
  referrerId: Id,
  code: z.string(),
  inviteeUserId: Id.nullable(),
  inviteeName: z.string().nullable(),
  status: z.enum(['sent', 'joined']),
  createdAt: Instant,
});
export type Referral = z.infer<typeof Referral>;

export const clubApi = {
  'GET /clubs/:id': { summary: "A club's hours, contacts and location", response: Club },
  'GET /visits': { summary: 'Your visits, newest first', query: Paging, response: pageOf(Visit) },
  'GET /debits': { summary: 'Your debits, newest first', query: Paging, response: pageOf(Debit) },
  'GET /referrals': {
    summary: 'Your referrals, newest first',
    query: Paging,
    response: pageOf(Referral),
  },
  'POST /referrals': { summary: 'Note that you shared your code', response: Referral },
} satisfies Api;
