import type { ClientSession, QueryFilter } from 'mongoose';
import { PlanSlot, type PlanSlotRow } from '../models/PlanSlot';
import { type Resource, toResource } from '../models/resources';

export type Slot = Resource<PlanSlotRow>;

export async function findSlots(
  filter: QueryFilter<PlanSlotRow>,
  session: ClientSession | null = null,
): Promise<Slot[]> {
  return (await PlanSlot.find(filter).session(session).lean()).map(toResource);
}

/**
 * Writes what the slot rules changed. `before` must hold every slot of each day involved, read in
 * this member transaction: that is what keeps a day at four slots with no gap in its positions.
 */
export async function saveSlots(
  before: readonly Slot[],
  after: readonly Slot[],
  session: ClientSession,
): Promise<void> {
  const kept = new Set(after.map(({ id }) => id));
  const untouched = new Set(before);
  const writes = [
    ...before
      .filter(({ id }) => !kept.has(id))
      .map(({ id }) => ({ deleteOne: { filter: { _id: id } } })),
    ...after
      .filter((slot) => !untouched.has(slot))
      .map(({ id, ...fields }) => ({
        updateOne: { filter: { _id: id }, update: { $set: fields }, upsert: true },
      })),
  ];
  if (writes.length > 0) await PlanSlot.bulkWrite(writes, { session });
}
