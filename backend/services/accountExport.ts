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
import { bookingView } from './classViews';

const ROWS_A_READ = 100;

async function* listOf<Stored extends Row>(
  model: Model<Stored>,
  filter: QueryFilter<Stored>,
  show: (row: Stored) => unknown = toResource,
): AsyncGenerator<string> {
  let separator = '';
  for await (const row of model.find(filter).lean().cursor({ batchSize: ROWS_A_READ })) {
    yield separator + JSON.stringify(await show(row as Stored));
    separator = ',';
  }
}

/** One JSON document, written a row at a time so that a long history never sits in memory. */
export async function* accountExport(account: Account, now: Date): AsyncGenerator<string> {
  const userId = account.id;
  const membershipNo = account.membershipNo ?? '';
  const programIds = await Program.distinct('_id', { creatorId: userId });
  const lists = {
    memberships: listOf(Membership, { membershipNo }),
    visits: listOf(Visit, { membershipNo }),
    debits: listOf(Debit, { membershipNo }),
    bookings: listOf(Booking, { userId }, bookingView),
    referrals: listOf(Referral, {
      $or: [{ referrerId: userId }, { inviteeUserId: { $eq: userId, $gt: '' } }],
    }),
    enrolments: listOf(Enrolment, { userId }),
    planSlots: listOf(PlanSlot, { userId }),
    sessionLogs: listOf(SessionLog, { userId }, toLog),
    exerciseRecords: listOf(ExerciseRecord, { userId }, ({ record }) => record),
    programs: listOf(Program, { creatorId: userId }, toProgram),
    programDays: listOf(ProgramDay, { programId: { $in: programIds } }),
    liveSessions: listOf(LiveSession, { coachId: userId }, ({ seats, ...row }) => toResource(row)),
  };
  yield `{"exportedAt":${JSON.stringify(now)},"account":${JSON.stringify(account)}`;
  for (const [name, rows] of Object.entries(lists)) {
    yield `,"${name}":[`;
    yield* rows;
    yield ']';
  }
  yield '}';
}
