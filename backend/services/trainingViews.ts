import type { Enrolment } from '@gym/domain/contracts/enrolments';
import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import { ProgramSummary } from '@gym/domain/contracts/programs';
import { progressOf } from '@gym/domain/rules/progress';
import { dayMinutes } from '@gym/domain/rules/sessionLength';
import { inPlanOrder, slotDate } from '@gym/domain/rules/slots';
import { ProgramDay } from '../models/ProgramDay';
import { found } from '../utils/apiError';
import { findProgram } from './catalogue';
import type { Following } from './enrolmentStore';
import { findSlots, type Slot } from './slotStore';

async function missedDayIds(enrolment: Following, today: string): Promise<string[]> {
  if (enrolment.status !== 'active') return [];
  const undone = await findSlots({
    enrolmentId: enrolment.id,
    sessionLogId: null,
    weekStart: { $lt: today },
  });
  const dayIds = inPlanOrder(undone)
    .filter((slot) => slotDate(slot) < today)
    .map((slot) => slot.programDayId);
  return [...new Set(dayIds)].filter((id) => !enrolment.completedDayIds.includes(id));
}

export async function viewEnrolment(enrolment: Following, today: string): Promise<Enrolment> {
  const { createdAt, ...fields } = enrolment;
  return {
    ...fields,
    progress: progressOf(enrolment),
    program: ProgramSummary.parse(await findProgram(enrolment.programId)),
    missedDayIds: await missedDayIds(enrolment, today),
  };
}

/** Titles are looked up, not copied, because a creator may reword them. */
export async function viewSlots(slots: readonly Slot[]): Promise<PlanSlot[]> {
  const days = await ProgramDay.find({
    _id: { $in: slots.map((slot) => slot.programDayId) },
  }).lean();
  return Promise.all(
    slots.map(async (slot) => {
      const day = found(
        days.find(({ _id }) => _id === slot.programDayId),
        'Program day',
      );
      return {
        ...slot,
        programTitle: found(await findProgram(slot.programId), 'Program').title,
        dayTitle: day.title,
        week: day.week,
        day: day.day,
        minutes: dayMinutes(day.exercises),
        done: slot.sessionLogId !== null,
      };
    }),
  );
}

export async function viewSlot(slot: Slot): Promise<PlanSlot> {
  return found((await viewSlots([slot]))[0], 'Slot');
}
