import {
  enrolmentApi,
  type Enrolment,
  type PlannedSlots,
  type ProgramPlan,
} from '@gym/domain/contracts/enrolments';
import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import { creditLogs } from '@gym/domain/rules/progress';
import { slotDate } from '@gym/domain/rules/slots';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { callerFor } from '@/services/api';
import { today } from '@/utils/dates';
import { requireConnection } from './connected';
import { useCountedLogs } from './countedLogs';
import { everyPage } from './paging';
import { ENROLMENTS_KEY, PLAN_SCOPE, refreshPlan, replaceCachedSlots } from './planSlots';
import { PROGRAMS_KEY } from './programs';

const call = callerFor(enrolmentApi);

type Write<Answer, Input = void> = UseMutationResult<Answer, Error, Input>;

export const enrolmentsQuery: UseQueryOptions<Enrolment[]> = {
  queryKey: ENROLMENTS_KEY,
  queryFn: ({ signal }) => everyPage((query) => call('GET /enrolments', { query, signal })),
  meta: { offline: true },
};

/** Enrolments of every status, newest first. Their progress includes queued logs. */
export function useEnrolments(): UseQueryResult<Enrolment[]> {
  const logs = useCountedLogs();
  const select = useCallback((enrolments: Enrolment[]) => creditLogs(enrolments, logs), [logs]);
  return useQuery({ ...enrolmentsQuery, select });
}

function keepEnrolment(client: QueryClient, saved: Enrolment): void {
  client.setQueryData<Enrolment[]>(ENROLMENTS_KEY, (all) =>
    all?.some(({ id }) => id === saved.id)
      ? all.map((each) => (each.id === saved.id ? saved : each))
      : all && [saved, ...all],
  );
  // The follower count has moved.
  void client.invalidateQueries({ queryKey: PROGRAMS_KEY });
}

/** A change that waits its turn behind slot edits, and after which the plan is read again. */
function usePlanChange<Answer, Input = void>(
  send: (input: Input) => Promise<Answer>,
  keep: (client: QueryClient, answer: Answer) => void,
  formShowsError = false,
): Write<Answer, Input> {
  const client = useQueryClient();
  return useMutation({
    scope: PLAN_SCOPE,
    meta: { formShowsError },
    mutationFn(input) {
      requireConnection();
      return send(input);
    },
    onSuccess: (answer) => keep(client, answer),
    onSettled: () => refreshPlan(client),
  });
}

const isUndoneOf = (enrolmentId: string, slot: PlanSlot): boolean =>
  slot.enrolmentId === enrolmentId && !slot.done;

function keepPlan(id: string): (client: QueryClient, answer: PlannedSlots) => void {
  return (client, { slots }) => {
    replaceCachedSlots(client, (slot) => isUndoneOf(id, slot), slots);
    client.setQueryData<Enrolment[]>(ENROLMENTS_KEY, (all) =>
      all?.map((each) => (each.id === id ? { ...each, missedDayIds: [] } : each)),
    );
  };
}

/** Follows a program, resumes one that was left, or starts a completed one again. */
export function useFollowProgram(programId: string): Write<Enrolment> {
  return usePlanChange(() => call('POST /enrolments', { body: { programId } }), keepEnrolment);
}

export function useLeaveProgram(id: string): Write<Enrolment> {
  return usePlanChange(
    () => call('POST /enrolments/:id/leave', { params: { id } }),
    (client, left) => {
      keepEnrolment(client, left);
      replaceCachedSlots(client, (slot) => isUndoneOf(id, slot) && slotDate(slot) >= today());
    },
  );
}

export function usePlanProgram(id: string): Write<PlannedSlots, ProgramPlan> {
  return usePlanChange(
    (body: ProgramPlan) => call('POST /enrolments/:id/plan', { params: { id }, body }),
    keepPlan(id),
    true,
  );
}

export function useMoveOn(id: string): Write<PlannedSlots> {
  return usePlanChange(
    () => call('POST /enrolments/:id/move-on', { params: { id } }),
    keepPlan(id),
  );
}
