import { z } from 'zod';
import { weekdayOf } from '../rules/calendar';
import { CalendarDate, ClockTime, Id, pageOf, Paging, wholeNumber } from './common';
import type { Api } from './endpoint';
import { Weekday } from './programs';
import { LogId } from './sessionLogs';

export const MAX_SLOTS_A_DAY = 4;
/** The `pageSize` that holds any week. */
export const MAX_SLOTS_A_WEEK = MAX_SLOTS_A_DAY * 7;

const WeekStart = CalendarDate.refine((date) => weekdayOf(date) === 0, 'A week starts on a Monday');

/** A position past the end of the day means last. */
const Position = wholeNumber('Position', 0, 999);

export const PlanSlot = z.object({
  id: Id,
  userId: Id,
  weekStart: CalendarDate,
  weekday: z.int(),
  position: z.int(),
  programDayId: Id,
  time: ClockTime.nullable(),
  programId: Id,
  enrolmentId: Id,
  programTitle: z.string(),
  dayTitle: z.string(),
  week: z.int(),
  day: z.int(),
  minutes: z.int(),
  done: z.boolean(),
  /** The log that ticked the slot. */
  sessionLogId: z.string().nullable(),
});
export type PlanSlot = z.infer<typeof PlanSlot>;

export const NewPlanSlot = z.object({
  weekStart: WeekStart,
  weekday: Weekday,
  programDayId: Id,
  time: ClockTime.nullish(),
  /** Undoing a delete sends back the slot's position and its tick. */
  position: Position.optional(),
  sessionLogId: LogId.nullish(),
});
export type NewPlanSlot = z.infer<typeof NewPlanSlot>;

export const PlanSlotChange = z.object({
  weekStart: WeekStart.optional(),
  weekday: Weekday.optional(),
  position: Position.optional(),
  /** `null` clears it. */
  time: ClockTime.nullish(),
});
export type PlanSlotChange = z.infer<typeof PlanSlotChange>;

export const planSlotApi = {
  'GET /plan-slots': {
    summary: "A week's slots by weekday and position; this week unless given",
    query: Paging.extend({ weekStart: WeekStart.optional() }),
    response: pageOf(PlanSlot),
  },
  'POST /plan-slots': {
    summary: 'Add a day of a followed program',
    body: NewPlanSlot,
    response: PlanSlot,
    status: 201,
  },
  'PATCH /plan-slots/:id': {
    summary: 'Move a slot or change its time',
    body: PlanSlotChange,
    response: PlanSlot,
  },
  'DELETE /plan-slots/:id': { summary: 'Delete a slot' },
} satisfies Api;
