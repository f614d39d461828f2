import type { Enrolment } from '../contracts/enrolments';
import type { PlanSlot } from '../contracts/planSlots';
import { nextDayId, remainingDayIds } from './progress';
import { inPlanOrder, slotDate } from './slots';

/** A day to do, with its slot if it is planned. */
export interface Upcoming {
  enrolment: Enrolment;
  dayId: string;
  slot?: PlanSlot;
}

export type Agenda =
  | { kind: 'planned'; first: Upcoming; later: PlanSlot[] }
  | { kind: 'done'; last: Upcoming; next: Upcoming }
  | { kind: 'missed' | 'next'; first: Upcoming }
  | { kind: 'finished'; enrolment: Enrolment }
  | { kind: 'nothing' };

/** Where a day stands in its program, both from 1. Every week has the same number of days. */
export function placeOfDay(
  { dayIds, program }: Enrolment,
  dayId: string,
): { week: number; day: number } {
  const index = dayIds.indexOf(dayId);
  const { daysPerWeek } = program;
  return { week: Math.floor(index / daysPerWeek) + 1, day: (index % daysPerWeek) + 1 };
}

/** The day to offer when a slot is added: the first still to do after those that are planned. */
export function dayToPlan(enrolment: Enrolment, slots: readonly PlanSlot[]): string | undefined {
  const planned = new Set(
    slots.filter((slot) => slot.enrolmentId === enrolment.id).map((slot) => slot.programDayId),
  );
  const remaining = remainingDayIds(enrolment);
  return remaining.find((id) => !planned.has(id)) ?? remaining[0] ?? enrolment.dayIds[0];
}

/** The time to offer for a program's new slots: that of its latest slot that has one. */
export function usualTime({ id }: Enrolment, slots: readonly PlanSlot[]): string | null {
  const timed = slots.filter(({ enrolmentId, time }) => enrolmentId === id && time !== null);
  return inPlanOrder(timed).at(-1)?.time ?? null;
}

/** Each active program's next day: a missed one first, then the soonest planned, then the newest. */
function nextDays(enrolments: readonly Enrolment[], undone: readonly PlanSlot[]): Upcoming[] {
  const urgency = ({ enrolment, dayId, slot }: Upcoming): number => {
    if (enrolment.missedDayIds.includes(dayId)) return -1;
    return slot ? undone.indexOf(slot) : undone.length;
  };
  return enrolments
    .flatMap((enrolment) => {
      const dayId = nextDayId(enrolment);
      if (enrolment.status !== 'active' || !dayId) return [];
      const slot = undone.find(
        ({ enrolmentId, programDayId }) => enrolmentId === enrolment.id && programDayId === dayId,
      );
      return { enrolment, dayId, slot };
    })
    .sort((a, b) => urgency(a) - urgency(b));
}

/** What Home puts first. `enrolments` is newest first, and `slots` are those around today. */
export function agendaFor(
  today: string,
  enrolments: readonly Enrolment[],
  slots: readonly PlanSlot[],
): Agenda {
  const plan = inPlanOrder(slots);
  const todays = plan.flatMap((slot) => {
    const enrolment = enrolments.find(({ id }) => id === slot.enrolmentId);
    return enrolment && slotDate(slot) === today
      ? { enrolment, dayId: slot.programDayId, slot }
      : [];
  });
  const [first, ...later] = todays.filter(({ slot }) => !slot.done);
  if (first) return { kind: 'planned', first, later: later.map(({ slot }) => slot) };

  const [next] = nextDays(
    enrolments,
    plan.filter((slot) => !slot.done),
  );
  const [newest] = enrolments.filter(({ status }) => status !== 'left');
  if (!next) return newest ? { kind: 'finished', enrolment: newest } : { kind: 'nothing' };

  const last = todays.at(-1);
  if (last) return { kind: 'done', last, next };
  return {
    kind: next.enrolment.missedDayIds.includes(next.dayId) ? 'missed' : 'next',
    first: next,
  };
}
