import type { NewDebit, NewMembership, NewVisit, Tally } from '@gym/domain/contracts/memberships';
import type { AnyBulkWriteOperation } from 'mongoose';
import { Club } from '../models/Club';
import { Debit } from '../models/Debit';
import { Membership } from '../models/Membership';
import { Visit } from '../models/Visit';
import { found } from '../utils/apiError';

interface Written {
  upsertedCount: number;
  modifiedCount: number;
}

export interface Stored<Sent> {
  tally: Tally;
  /** Left out, because the membership they name is not this club's. */
  foreign: Sent[];
}

async function sortByClub<Sent extends { membershipNo: string }>(
  clubId: string,
  records: Sent[],
): Promise<{ own: Sent[]; foreign: Sent[] }> {
  const membershipNo = { $in: records.map((record) => record.membershipNo) };
  const numbers = new Set(await Membership.distinct('membershipNo', { clubId, membershipNo }));
  return {
    own: records.filter((record) => numbers.has(record.membershipNo)),
    foreign: records.filter((record) => !numbers.has(record.membershipNo)),
  };
}

function tallyOf(total: number, written: Written): Tally {
  const { upsertedCount: created, modifiedCount: updated } = written;
  return { created, updated, unchanged: total - created - updated };
}

/** A number stays with the club that first sent it. Links to accounts are never touched. */
export async function storeMemberships(
  clubId: string,
  records: NewMembership[],
): Promise<Stored<NewMembership>> {
  const written = await Membership.bulkWrite(
    records.flatMap(({ membershipNo, dob }) => [
      {
        updateOne: {
          filter: { membershipNo },
          update: { $setOnInsert: { clubId, dob } },
          upsert: true,
        },
      },
      { updateOne: { filter: { membershipNo, clubId }, update: { $set: { dob } } } },
    ]),
  );
  const { own, foreign } = await sortByClub(clubId, records);
  return { tally: tallyOf(own.length, written), foreign };
}

/** A record that arrives again under its id replaces itself, so a repeat changes nothing. */
async function storeById<Sent extends NewVisit | NewDebit>(
  model: { bulkWrite: (writes: AnyBulkWriteOperation[]) => Promise<Written> },
  clubId: string,
  records: Sent[],
  defaults: (record: Sent) => object = () => ({}),
): Promise<Stored<Sent>> {
  const { own, foreign } = await sortByClub(clubId, records);
  const written = await model.bulkWrite(
    own.map((record) => {
      const { id: senderId, ...fields } = record;
      const update = { $set: { ...fields, ...defaults(record) } };
      return { updateOne: { filter: { clubId, senderId }, update, upsert: true } };
    }),
  );
  return { tally: tallyOf(own.length, written), foreign };
}

export function storeVisits(clubId: string, visits: NewVisit[]): Promise<Stored<NewVisit>> {
  return storeById(Visit, clubId, visits);
}

export async function storeDebits(clubId: string, debits: NewDebit[]): Promise<Stored<NewDebit>> {
  const club = found(await Club.findById(clubId).lean(), 'Club');
  return storeById(Debit, clubId, debits, ({ currency }) => ({
    currency: currency ?? club.currency,
  }));
}
