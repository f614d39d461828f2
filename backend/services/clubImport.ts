import {
  type ImportBatch,
  type ImportList,
  type ImportReport,
  NewDebit,
  NewMembership,
  NewVisit,
  type Tally,
} from '@gym/domain/contracts/memberships';
import type { z } from 'zod';
import { type Stored, storeDebits, storeMemberships, storeVisits } from './clubRecords';

interface Kind<Sent> {
  list: ImportList;
  schema: z.ZodType<Sent>;
  /** The field that tells one record from another. */
  key: keyof Sent & string;
  store: (clubId: string, records: Sent[]) => Promise<Stored<Sent>>;
  whenForeign: string;
}

export const OTHER_CLUBS_NUMBER = 'This number belongs to another club';
export const NOT_OUR_MEMBERSHIP = 'Membership not found at this club';

const MEMBERSHIPS: Kind<NewMembership> = {
  list: 'memberships',
  schema: NewMembership,
  key: 'membershipNo',
  store: storeMemberships,
  whenForeign: OTHER_CLUBS_NUMBER,
};
const VISITS: Kind<NewVisit> = {
  list: 'visits',
  schema: NewVisit,
  key: 'id',
  store: storeVisits,
  whenForeign: NOT_OUR_MEMBERSHIP,
};
const DEBITS: Kind<NewDebit> = {
  list: 'debits',
  schema: NewDebit,
  key: 'id',
  store: storeDebits,
  whenForeign: NOT_OUR_MEMBERSHIP,
};

function reasonFor({ issues }: z.ZodError, sent: unknown): string {
  const causes = issues.map(({ path: [field], message }) => {
    if (field === undefined) return 'A record must be an object';
    const isMissing = (Object(sent)[field] ?? undefined) === undefined;
    return isMissing ? `${String(field)} is missing` : `${String(field)}: ${message}`;
  });
  return causes.join('; ');
}

async function importList<Sent>(
  { list, schema, key, store, whenForeign }: Kind<Sent>,
  clubId: string,
  batch: ImportBatch,
): Promise<{ tally: Tally; rejected: ImportReport['rejected'] }> {
  const records = batch[list] ?? [];
  const reasons = new Map<number, string>();
  const good = new Map<number, Sent>();
  const firstWithKey = new Map<unknown, number>();

  records.forEach((sent, index) => {
    const { data, error } = schema.safeParse(sent);
    if (error) return reasons.set(index, reasonFor(error, sent));
    const first = firstWithKey.get(data[key]) ?? index;
    if (first !== index && JSON.stringify(good.get(first)) !== JSON.stringify(data)) {
      return reasons.set(index, `The record at index ${first} has the same ${key} but differs`);
    }
    firstWithKey.set(data[key], first);
    return good.set(index, data);
  });

  const { tally, foreign } = await store(clubId, [...good.values()]);
  for (const [index, record] of good) if (foreign.includes(record)) reasons.set(index, whenForeign);

  const rejected = records.flatMap((sent, index) => {
    const [reason, id]: [string | undefined, unknown] = [reasons.get(index), Object(sent)[key]];
    const isNamed = typeof id === 'string' || typeof id === 'number';
    return reason ? [{ list, index, id: isNamed ? String(id) : null, reason }] : [];
  });
  return { tally, rejected };
}

/** Memberships go first, so that a call can bring a member together with their visits. */
export async function importBatch(clubId: string, batch: ImportBatch): Promise<ImportReport> {
  const memberships = await importList(MEMBERSHIPS, clubId, batch);
  const visits = await importList(VISITS, clubId, batch);
  const debits = await importList(DEBITS, clubId, batch);
  return {
    memberships: memberships.tally,
    visits: visits.tally,
    debits: debits.tally,
    rejected: [...memberships.rejected, ...visits.rejected, ...debits.rejected],
  };
}
