import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import { randomUUID } from 'expo-crypto';

const DRAFT = 'draft-';

/** A slot that shows while it is being added. The server gives it its real id. */
export function draftOf(slot: Omit<PlanSlot, 'id'>): PlanSlot {
  return { ...slot, id: DRAFT + randomUUID() };
}

/** A draft cannot be moved or deleted yet: the server would not know which slot is meant. */
export function isDraft({ id }: PlanSlot): boolean {
  return id.startsWith(DRAFT);
}
