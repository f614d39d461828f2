import { randomUUID } from 'node:crypto';
import type { NewClass } from '@gym/domain/contracts/classes';
import { endOf, hasStarted } from '@gym/domain/rules/bookings';
import { DateTime } from 'luxon';
import type { ClientSession } from 'mongoose';
import { Booking } from '../models/Booking';
import { Club } from '../models/Club';
import { GroupClass, type GroupClassRow } from '../models/GroupClass';
import { badField, conflict, found } from '../utils/apiError';
import { isDuplicateKey } from '../utils/databaseErrors';
import { Queues } from '../utils/Queues';
import { sendPush } from './pushes';
import { inTransaction } from './transactions';

const classQueues = new Queues();

/** Writes to one class take turns in this process, which is much quicker than conflicting. */
export function inClassQueue<Result>(
  classId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return classQueues.acquire(classId, work);
}

/** Another club's class is a 404. */
export async function clubClass(
  clubId: string | null,
  _id: string,
  session: ClientSession | null = null,
): Promise<GroupClassRow> {
  const row = await GroupClass.findById(_id).session(session).lean();
  return found(row?.clubId === clubId ? row : null, 'Class');
}

/** A retry under the same id replaces the class while nobody has booked it, and never adds one. */
export async function createClass(
  clubId: string,
  { id: _id = randomUUID(), ...details }: NewClass,
  now: Date,
): Promise<{ groupClass: GroupClassRow; isNew: boolean }> {
  if (hasStarted(details, now)) throw badField('startAt', 'A class must start in the future');
  const untouched = { _id, clubId, status: 'open', bookedCount: 0 } as const;
  const isNew = await GroupClass.updateOne(untouched, details, { upsert: true }).then(
    ({ upsertedCount }) => upsertedCount > 0,
    (error: unknown) => (isDuplicateKey(error) ? false : Promise.reject(error)),
  );
  return { groupClass: await clubClass(clubId, _id), isNew };
}

async function tellOfCancellation(
  { _id, clubId, name, startAt }: GroupClassRow,
  userIds: string[],
  session: ClientSession,
): Promise<void> {
  const club = found(await Club.findById(clubId).session(session).lean(), 'Club');
  const when = DateTime.fromJSDate(startAt, { zone: club.timeZone }).setLocale('en-US');
  const body = `${name}, ${when.toFormat("ccc d LLL 'at' HH:mm")}`;
  await sendPush(
    userIds,
    { title: 'Class cancelled', body, payload: { type: 'classCancelled', id: _id } },
    session,
  );
}

/** Every booking writes the class's row too, so none can slip in beside this. */
export function cancelClass(clubId: string, classId: string, now: Date): Promise<GroupClassRow> {
  return inClassQueue(classId, () =>
    inTransaction(async (session) => {
      const groupClass = await clubClass(clubId, classId, session);
      if (groupClass.status === 'cancelled') return groupClass;
      if (endOf(groupClass) <= now) throw conflict('This class is already over', 'class_over');
      const cancelled = { status: 'cancelled', bookedCount: 0 } as const;
      await GroupClass.updateOne({ _id: classId }, cancelled, { session });
      const held = { classId, status: 'booked' } as const;
      await tellOfCancellation(
        groupClass,
        await Booking.distinct('userId', held).session(session),
        session,
      );
      await Booking.updateMany(held, { status: 'cancelled' }, { session });
      return { ...groupClass, ...cancelled };
    }),
  );
}
