import type { User as Account } from '@gym/domain/contracts/account';
import type { Model, QueryFilter } from 'mongoose';
import { Booking } from '../models/Booking';
import { Debit } from '../models/Debit';
import type { Row } from '../models/defineModel';
import { Enrolment } from '../models/Enrolment';
import { ExerciseRecord } from '../models/ExerciseRecord';
import { LiveSession } from '../models/LiveSession';
import { Membership } from '../models/Membership';
import { PlanSlot } from '../models/PlanSlot';
import { Program, toProgram } from '../models/Program';
import { ProgramDay } from '../models/ProgramDay';
import { Referral } from '../models/Referral';
import { toResource } from '../models/resources';
import { SessionLog, toLog } from '../models/SessionLog';
import { Visit } from '../models/Visit';
import { bookingViews } from './classViews';

const ROWS_A_READ = 100;

async function* batchesOf<Stored extends Row>(
  model: Model<Stored>,
  filter: QueryFilter<Stored>,
): AsyncGenerator<Stored[]> {
  const batch: Stored[] = [];
  for await (const row of model.find(filter).lean().cursor({ batchSize: ROWS_A_READ })) {
    if (batch.push(row as Stored) === ROWS_A_READ) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/** The inside of a JSON array. */
async function* listOf<Stored extends Row>(
  model: Model<Stored>,
  filter: QueryFilter<Stored>,
  show: (rows: Stored[]) => unknown[] | Promise<unknown[]> = (rows) => rows.map(toResource),
): AsyncGenerator<string> {
  let separator = '';
  for await (const rows of batchesOf(model, filter)) {
    yield separator + JSON.stringify(await show(rows)).slice(1, -1);
    separator = ',';
  }
}

/** One JSON document, written a batch at a time so that a long history never sits in memory. */
export async function* accountExport(account: Account, now: Date): AsyncGenerator<string> {
  const userId = account.id;
  const membershipNo = account.membershipNo ?? '';
  const programIds = await Program.distinct('_id', { creatorId: userId });
  const lists = {
    memberships: listOf(Membership, { membershipNo }),
    visits: listOf(Visit, { membershipNo }),
    debits: listOf(Debit, { membershipNo }),
    bookings: listOf(Booking, { userId }, (rows) => bookingViews(userId, rows.map(toResource))),
    referrals: listOf(Referral, {
      $or: [{ referrerId: userId }, { inviteeUserId: { $eq: userId, $gt: '' } }],
    }),
    enrolments: listOf(Enrolment, { userId }),
    planSlots: listOf(PlanSlot, { userId }),
    sessionLogs: listOf(SessionLog, { userId }, (rows) => rows.map(toLog)),
    exerciseRecords: listOf(ExerciseRecord, { userId }, (rows) => rows.map(({ record }) => record)),
    programs: listOf(Program, { creatorId: userId }, (rows) => rows.map(toProgram)),
    programDays: listOf(ProgramDay, { programId: { $in: programIds } }),
    liveSessions: listOf(LiveSession, { coachId: userId }, (rows) =>
      rows.map(({ seats, ...row }) => toResource(row)),
    ),
  };
  yield `{"exportedAt":${JSON.stringify(now)},"account":${JSON.stringify(account)}`;
  for (const [name, rows] of Object.entries(lists)) {
    yield `,"${name}":[`;
    yield* rows;
    yield ']';
  }
  yield '}';
}
