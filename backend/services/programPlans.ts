import type { ProgramPlan } from '@gym/domain/contracts/enrolments';
import { MAX_SLOTS_A_DAY } from '@gym/domain/contracts/planSlots';
import { addDays, weekStartOf } from '@gym/domain/rules/calendar';
import { moveOn, planDates } from '@gym/domain/rules/planning';
import { remainingDayIds } from '@gym/domain/rules/progress';
import { insertSlot, planDayOf, removeSlot, slotDate } from '@gym/domain/rules/slots';
import { DateTime } from 'luxon';
import type { ClientSession } from 'mongoose';
import { Enrolment } from '../models/Enrolment';
import { badField, conflict } from '../utils/apiError';
import { type Following, ownEnrolment } from './enrolmentStore';
import { newSlot, requireEditable, requireRoom } from './planSlots';
import { findSlots, saveSlots, type Slot } from './slotStore';
import { inMemberTransaction } from './transactions';

const undoneOf = (slots: Slot[], { id }: Following): Slot[] =>
  slots.filter((slot) => slot.enrolmentId === id && slot.sessionLogId === null);

const without = (slots: Slot[], unwanted: Slot[]): Slot[] =>
  unwanted.reduce((rest, { id }) => removeSlot(rest, id), slots);

/** The member's whole plan from this week on, or from the enrolment's first undone slot if earlier. */
async function planAround(
  enrolment: Following,
  today: string,
  session: ClientSession,
): Promise<Slot[]> {
  const undone = await findSlots({ enrolmentId: enrolment.id, sessionLogId: null }, session);
  const [from] = [weekStartOf(today), ...undone.map(({ weekStart }) => weekStart)].sort();
  return findSlots({ userId: enrolment.userId, weekStart: { $gte: from } }, session);
}

export async function clearFutureSlots(
  enrolments: Following[],
  today: string,
  session: ClientSession,
): Promise<void> {
  for (const enrolment of enrolments) {
    const before = await planAround(enrolment, today, session);
    const future = undoneOf(before, enrolment).filter((slot) => slotDate(slot) >= today);
    await saveSlots(before, without(before, future), session);
  }
}

/** Rearranges an active enrolment's slots in one transaction, and answers its undone ones. */
function replan(
  { userId, id, today }: { userId: string; id: string; today: string },
  rearrange: (
    enrolment: Following,
    slots: Slot[],
    session: ClientSession,
  ) => Slot[] | Promise<Slot[]>,
): Promise<Slot[]> {
  return inMemberTransaction(userId, async (session) => {
    const enrolment = await ownEnrolment(userId, id, session);
    if (enrolment.status !== 'active') {
      throw conflict('Follow this program to plan it', 'not_following');
    }
    const before = await planAround(enrolment, today, session);
    const after = await rearrange(enrolment, before, session);
    await saveSlots(before, after, session);
    return undoneOf(after, enrolment);
  });
}

function fullDayMessage(date: string): string {
  const day = DateTime.fromISO(date, { locale: 'en-GB' }).toFormat('cccc d LLLL');
  return `${day} already holds ${MAX_SLOTS_A_DAY} sessions. Free a place or choose other days`;
}

export function planProgram(
  userId: string,
  id: string,
  { startDate, weekdays, time }: ProgramPlan,
  today: string,
): Promise<Slot[]> {
  return replan({ userId, id, today }, async (enrolment, slots, session) => {
    requireEditable(weekStartOf(startDate), today);
    if (startDate > addDays(today, 366)) throw badField('startDate', 'Start within a year');
    await Enrolment.updateOne({ _id: id }, { weekdays }, { session });
    const dayIds = remainingDayIds(enrolment);
    const dates = planDates(startDate, weekdays, dayIds.length);
    return dayIds.reduce(
      (plan, programDayId, index) => {
        const date = dates[index] ?? startDate;
        const slot = newSlot(enrolment, { ...planDayOf(date), programDayId, time });
        return requireRoom(insertSlot(plan, slot, planDayOf(date)), fullDayMessage(date));
      },
      without(slots, undoneOf(slots, enrolment)),
    );
  });
}

export function moveProgramOn(userId: string, id: string, today: string): Promise<Slot[]> {
  return replan({ userId, id, today }, (enrolment, slots) => {
    const own = slots.filter((slot) => slot.enrolmentId === id);
    const waiting = undoneOf(own, enrolment).filter(
      (slot) => slotDate(slot) >= today || !enrolment.completedDayIds.includes(slot.programDayId),
    );
    const trainedToday = own.some((slot) => slot.sessionLogId && slotDate(slot) === today);
    return moveOn(slots, {
      waiting,
      weekdays:
        enrolment.weekdays.length > 0 ? enrolment.weekdays : own.map((slot) => slot.weekday),
      from: trainedToday ? addDays(today, 1) : today,
    });
  });
}
