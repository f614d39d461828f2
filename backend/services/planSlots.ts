import { randomUUID } from 'node:crypto';
import type { NewPlanSlot, PlanSlotChange } from '@gym/domain/contracts/planSlots';
import {
  DAY_FULL_MESSAGE,
  insertSlot,
  isEditableWeek,
  moveSlot,
  type PlanDay,
  removeSlot,
} from '@gym/domain/rules/slots';
import type { ClientSession } from 'mongoose';
import { conflict, found } from '../utils/apiError';
import { enrolmentsIn, type Following } from './enrolmentStore';
import { dayWithProgram } from './programDays';
import { findSlots, saveSlots, type Slot } from './slotStore';
import { restoreTick } from './slotTicks';
import { inMemberTransaction } from './transactions';

export function requireEditable(weekStart: string, today: string): void {
  if (!isEditableWeek(weekStart, today)) throw conflict('Past weeks are read-only', 'past_week');
}

export function requireRoom(slots: Slot[] | null, message = DAY_FULL_MESSAGE): Slot[] {
  if (!slots) throw conflict(message, 'day_full');
  return slots;
}

/** A slot that is yet to be given its position by `insertSlot`. */
export function newSlot(
  { id: enrolmentId, userId, programId }: Following,
  {
    weekStart,
    weekday,
    programDayId,
    time = null,
  }: PlanDay & Pick<NewPlanSlot, 'programDayId' | 'time'>,
): Slot {
  const place = { weekStart, weekday, position: 0, time };
  return {
    id: randomUUID(),
    userId,
    programId,
    enrolmentId,
    programDayId,
    sessionLogId: null,
    ...place,
  };
}

const slotIn = (slots: Slot[], id: string): Slot =>
  found(
    slots.find((slot) => slot.id === id),
    'Slot',
  );

async function editableSlot(
  userId: string,
  id: string,
  today: string,
  session: ClientSession,
): Promise<Slot> {
  const slot = slotIn(await findSlots({ _id: id, userId }, session), id);
  requireEditable(slot.weekStart, today);
  return slot;
}

export async function addSlot(userId: string, wanted: NewPlanSlot, today: string): Promise<Slot> {
  const { weekStart, weekday, programDayId, sessionLogId } = wanted;
  requireEditable(weekStart, today);
  const { program } = await dayWithProgram(programDayId);
  return inMemberTransaction(userId, async (session) => {
    const [enrolment] = await enrolmentsIn(userId, program.id, session);
    if (!enrolment || enrolment.status === 'left') {
      throw conflict('Follow this program to add it to your week', 'not_following');
    }
    const undone = newSlot(enrolment, wanted);
    const slot = sessionLogId ? await restoreTick(undone, sessionLogId, session) : undone;
    const before = await findSlots({ userId, weekStart, weekday }, session);
    const after = requireRoom(insertSlot(before, slot, wanted));
    await saveSlots(before, after, session);
    return slotIn(after, slot.id);
  });
}

export function changeSlot(
  userId: string,
  id: string,
  { time, ...place }: PlanSlotChange,
  today: string,
): Promise<Slot> {
  return inMemberTransaction(userId, async (session) => {
    const { weekStart } = await editableSlot(userId, id, today, session);
    const toWeek = place.weekStart ?? weekStart;
    requireEditable(toWeek, today);
    const before = await findSlots({ userId, weekStart: { $in: [weekStart, toWeek] } }, session);
    const after = requireRoom(moveSlot(before, id, place)).map((slot) =>
      slot.id === id && time !== undefined ? { ...slot, time } : slot,
    );
    await saveSlots(before, after, session);
    return slotIn(after, id);
  });
}

export function deleteSlot(userId: string, id: string, today: string): Promise<void> {
  return inMemberTransaction(userId, async (session) => {
    const { weekStart, weekday } = await editableSlot(userId, id, today, session);
    const before = await findSlots({ userId, weekStart, weekday }, session);
    await saveSlots(before, removeSlot(before, id), session);
  });
}
