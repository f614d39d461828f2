import { z } from 'zod';
import { MAX_DEBIT_CENTS } from '../rules/money';
import { MembershipNo } from './account';
import { Currency, Debit, DebitStatus, Visit } from './club';
import { CalendarDate, Id, instant, pageOf, Paging, text, wholeNumber } from './common';
import type { Api } from './endpoint';

export const MAX_IMPORT_RECORDS = 1000;

export const Membership = z.object({
  id: Id,
  membershipNo: z.string(),
  dob: CalendarDate,
  clubId: Id,
  /** The account that has linked it, and its name. */
  userId: Id.nullable(),
  displayName: z.string().nullable(),
});
export type Membership = z.infer<typeof Membership>;

// Membership systems differ in what they send as a number, and in how they spell the same text.
const asText = (value: unknown): unknown => (Number.isSafeInteger(value) ? String(value) : value);

function respelt(respell: (sent: string) => unknown): (value: unknown) => unknown {
  return (value) => (typeof value === 'string' ? respell(value.normalize('NFKC').trim()) : value);
}

/** Only spellings with one meaning: the year first, a space for the `T`, an offset with no colon. */
const asIso = respelt((sent) =>
  sent
    .replace(/^(\d{4})[/.](\d\d)[/.]/, '$1-$2-')
    .replace(/^(.{10}) /, '$1T')
    .replace(/(T[\d:.]+) ?([+-]\d\d):?(\d\d)$/, '$1$2:$3'),
);

const SenderId = z.preprocess(asText, text('The id', 1, 100).normalize());
const membershipNo = z.preprocess(asText, MembershipNo);
const SentDate = z.preprocess(asIso, CalendarDate);
const SentInstant = z.preprocess(
  asIso,
  instant('Use a time with its zone, such as 2027-01-06T18:30:00Z'),
);
const SentCents = z.preprocess(
  respelt((sent) => (/^\d+$/.test(sent) ? Number(sent) : sent)),
  wholeNumber('The amount in cents', 1, MAX_DEBIT_CENTS),
);

export const NewMembership = z.object({ membershipNo, dob: SentDate });
export type NewMembership = z.infer<typeof NewMembership>;

export const NewVisit = z.object({ id: SenderId, membershipNo, at: SentInstant });
export type NewVisit = z.infer<typeof NewVisit>;

export const NewDebit = z.object({
  id: SenderId,
  membershipNo,
  date: SentDate,
  amountCents: SentCents,
  /** The club's own unless given. */
  currency: z
    .preprocess(
      respelt((sent) => sent || null),
      Currency.nullish(),
    )
    .optional(),
  status: z.string('Choose a status').trim().toLowerCase().pipe(DebitStatus),
});
export type NewDebit = z.infer<typeof NewDebit>;

const ImportList = z.enum(['memberships', 'visits', 'debits']);
export type ImportList = z.infer<typeof ImportList>;

// Records are checked one by one, so that a bad one does not hold up the rest.
const Records = z.array(z.unknown()).nullish();

export const ImportBatch = z
  .strictObject({ memberships: Records, visits: Records, debits: Records })
  .refine((batch) => Object.values(batch).some(Boolean), 'Send memberships, visits or debits')
  .refine(
    (batch) => Object.values(batch).flatMap((list) => list ?? []).length <= MAX_IMPORT_RECORDS,
    'Send at most 1,000 records a call',
  );
export type ImportBatch = z.infer<typeof ImportBatch>;

const Tally = z.object({ created: z.int(), updated: z.int(), unchanged: z.int() });
export type Tally = z.infer<typeof Tally>;

export const ImportReport = z.object({
  memberships: Tally,
  visits: Tally,
  debits: Tally,
  /** `index` counts from 0. `id` is the record's own, or a membership's number. */
  rejected: z.array(
    z.object({ list: ImportList, index: z.int(), id: z.string().nullable(), reason: z.string() }),
  ),
});
export type ImportReport = z.infer<typeof ImportReport>;

export const membershipApi = {
  'GET /memberships': {
    summary: "Your club's memberships, or those whose number starts with q",
    query: Paging.extend({ q: MembershipNo.optional() }),
    response: pageOf(Membership),
  },
  'POST /memberships': {
    summary: 'Add a membership, or correct one that is not linked yet',
    body: NewMembership,
    response: Membership,
    status: 201,
  },
  'POST /memberships/:id/release': {
    summary: 'Unlink a membership from its account',
    response: Membership,
  },
  'POST /visits': {
    summary: 'Record a visit, now unless given',
    body: NewVisit.partial({ id: true, at: true }),
    response: Visit,
    status: 201,
  },
  'POST /debits': {
    summary: 'Record a debit',
    body: NewDebit.partial({ id: true }),
    response: Debit,
    status: 201,
  },
  'POST /imports': {
    summary: "Take memberships, visits and debits from a club's system, under its key",
    body: ImportBatch,
    response: ImportReport,
  },
} satisfies Api;
