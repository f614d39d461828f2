import { z } from 'zod';
import { CalendarDate, ClockTime, Id, pageOf, Paging } from './common';
import type { Api } from './endpoint';
import { PlanSlot } from './planSlots';
import { ProgramSummary, Weekday } from './programs';

export const EnrolmentStatus = z.enum(['active', 'completed', 'left']);
export type EnrolmentStatus = z.infer<typeof EnrolmentStatus>;

export const Enrolment = z.object({
  id: Id,
  userId: Id,
  programId: Id,
  startedAt: CalendarDate,
  completedDayIds: z.array(Id),
  status: EnrolmentStatus,
  /** A whole percentage. */
  progress: z.int(),
  program: ProgramSummary,
  /** Every day of the program in order, so that the next one is known without loading them. */
  dayIds: z.array(Id),
  /** Days still to do whose slot lies before today, in any week. Empty unless active. */
  missedDayIds: z.array(Id),
  /** The weekdays that the member last planned the whole program on; empty until then. */
  weekdays: z.array(Weekday),
});
export type Enrolment = z.infer<typeof Enrolment>;

export const ProgramPlan = z.object({
  startDate: CalendarDate,
  weekdays: z
    .array(Weekday, 'Choose at least one weekday')
    .min(1, 'Choose at least one weekday')
    .overwrite((weekdays) => [...new Set(weekdays)].sort()),
  time: ClockTime.nullish(),
});
export type ProgramPlan = z.infer<typeof ProgramPlan>;

/** The enrolment's undone slots after a change, in date order. */
export const PlannedSlots = z.object({ slots: z.array(PlanSlot) });
export type PlannedSlots = z.infer<typeof PlannedSlots>;

export const enrolmentApi = {
  'GET /enrolments': {
    summary: 'My enrolments of every status, newest first',
    query: Paging,
    response: pageOf(Enrolment),
  },
  'POST /enrolments': {
    summary: 'Follow, resume or restart a program (200 unless the enrolment is new)',
    body: z.object({ programId: Id }),
    response: Enrolment,
    status: 201,
  },
  'POST /enrolments/:id/leave': {
    summary: 'Leave, and delete the undone slots from today on',
    response: Enrolment,
  },
  'POST /enrolments/:id/plan': {
    summary: 'Plan every remaining day, replacing the undone slots',
    body: ProgramPlan,
    response: PlannedSlots,
  },
  'POST /enrolments/:id/move-on': {
    summary: 'Move missed slots, and those they displace, on from today',
    response: PlannedSlots,
  },
} satisfies Api;
