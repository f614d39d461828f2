import type { Enrolment } from '@gym/domain/contracts/enrolments';
import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import { router } from 'expo-router';
import { sessionLink } from './sessionLink';

export function openDay({ id, programId }: Enrolment, dayId: string, slotId?: string): void {
  router.push(sessionLink({ programId, dayId, enrolmentId: id, slotId }));
}

export function openSlot({ id, programId, programDayId, enrolmentId }: PlanSlot): void {
  router.push(sessionLink({ programId, dayId: programDayId, enrolmentId, slotId: id }));
}

export function openEnrolment(id: string): void {
  router.push(`/following/${id}`);
}

/** Goes back to the tabs, rather than stacking a second set of them. */
export function openWeek(weekStart: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/week', params: { weekStart } });
}
