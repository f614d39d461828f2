import { z } from 'zod';
import { MembershipNo } from '../contracts/account';
import { NewClass } from '../contracts/classes';
import { DebitStatus } from '../contracts/club';
import type { NewDebit, NewVisit } from '../contracts/memberships';
import { momentIn } from './calendar';
import { typedAmount } from './money';
import { TypedDate, type DateParts } from './typedDates';
import { TypedTime } from './typedTimes';

type Form<Sent, Typed> = z.ZodType<Omit<Sent, 'id'>, Typed>;
type Texts<Name extends string> = Record<Name, string> & { date: DateParts };

const membershipNo = z.string().trim().min(1, 'Enter the membership number').pipe(MembershipNo);
const when = { date: TypedDate, time: TypedTime };

function typedCount(limits: z.ZodInt): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed) => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN))
    .pipe(limits);
}

export const TypedMembership = z.object({ membershipNo, dob: TypedDate });

/** Staff type the time on the club's wall clock, wherever their own phone is. */
export function typedClass(
  zone: string,
): Form<NewClass, Texts<'name' | 'coachName' | 'room' | 'time' | 'durationMin' | 'capacity'>> {
  const { name, coachName, room, durationMin, capacity } = NewClass.shape;
  return z
    .object({
      name,
      coachName,
      room,
      ...when,
      durationMin: typedCount(durationMin),
      capacity: typedCount(capacity),
    })
    .transform(({ date, time, ...details }) => ({
      ...details,
      startAt: momentIn(zone, date, time).toISOString(),
    }));
}

export function typedVisit(zone: string): Form<NewVisit, Texts<'membershipNo' | 'time'>> {
  return z.object({ membershipNo, ...when }).transform(({ date, time, ...visit }) => ({
    ...visit,
    at: momentIn(zone, date, time).toISOString(),
  }));
}

export function typedDebit(
  currency: string,
): Form<NewDebit, Texts<'membershipNo' | 'amountCents'> & Pick<NewDebit, 'status'>> {
  return z.object({
    membershipNo,
    amountCents: typedAmount(currency),
    date: TypedDate,
    status: DebitStatus,
  });
}
