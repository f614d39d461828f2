import { MAX_SLOTS_A_WEEK, planSlotApi, type PlanSlot } from '@gym/domain/contracts/planSlots';
import { applySlotEdit, weekAfter, type SlotEdit } from '@gym/domain/rules/slotEdits';
import { inPlanOrder, tickSlots } from '@gym/domain/rules/slots';
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { callerFor } from '@/services/api';
import type { Loadable } from '@/utils/loadable';
import { requireConnection } from './connected';
import { useCountedLogs } from './countedLogs';

const call = callerFor(planSlotApi);

const SLOTS_KEY = ['planSlots'];
const weekKey = (weekStart: string): string[] => [...SLOTS_KEY, weekStart];
/** Declared here because a slot's date decides which of an enrolment's days count as missed. */
export const ENROLMENTS_KEY = ['enrolments'];

/** Changes to the plan reach the server one at a time, in the order they were made. */
export const PLAN_SCOPE = { id: 'plan' };

export function weekSlotsQuery(weekStart: string): UseQueryOptions<PlanSlot[]> {
  const query = { weekStart, pageSize: MAX_SLOTS_A_WEEK };
  return {
    queryKey: weekKey(weekStart),
    queryFn: async ({ signal }) => (await call('GET /plan-slots', { query, signal })).items,
    meta: { offline: true },
  };
}

function cachedWeeks(client: QueryClient): { weekStart: string; slots: PlanSlot[] }[] {
  return client
    .getQueriesData<PlanSlot[]>({ queryKey: SLOTS_KEY })
    .flatMap(([[, weekStart], slots]) => (slots ? { weekStart: String(weekStart), slots } : []));
}

/**
 * A week as the member should see it. The cache holds only what the server has confirmed; edits
 * under way and queued logs are laid over it, so a refused edit rolls back without undoing another.
 */
export function useWeekSlots(weekStart: string): Loadable<PlanSlot[]> {
  const client = useQueryClient();
  const { data: confirmed, error, fetchStatus, refetch } = useQuery(weekSlotsQuery(weekStart));
  const logs = useCountedLogs();
  const edits = useMutationState({
    filters: { mutationKey: SLOTS_KEY, status: 'pending' },
    select: ({ state }) => state.variables as SlotEdit,
  });

  const data = useMemo(() => {
    if (!confirmed) return undefined;
    const edited = edits.reduce((slots, edit) => applySlotEdit(weekStart, slots, edit), confirmed);
    // A day may be planned in two weeks, and its log ticks only one of them.
    const elsewhere = cachedWeeks(client)
      .flatMap((week) => (week.weekStart === weekStart ? [] : week.slots))
      .filter(({ id }) => !edited.some((slot) => slot.id === id));
    return tickSlots([...edited, ...elsewhere], logs).slice(0, edited.length);
  }, [client, confirmed, edits, logs, weekStart]);

  return { data, error, fetchStatus, refetch };
}

export function refreshPlan(client: QueryClient): void {
  void client.invalidateQueries({ queryKey: SLOTS_KEY });
  void client.invalidateQueries({ queryKey: ENROLMENTS_KEY });
}

/** Puts what the server has just planned in place of the `replaced` slots, in every cached week. */
export function replaceCachedSlots(
  client: QueryClient,
  replaced: (slot: PlanSlot) => boolean,
  planned: readonly PlanSlot[] = [],
): void {
  for (const { weekStart, slots } of cachedWeeks(client)) {
    const kept = slots.filter((slot) => !replaced(slot));
    const added = planned.filter((slot) => slot.weekStart === weekStart);
    client.setQueryData(weekKey(weekStart), inPlanOrder([...kept, ...added]));
  }
}

/** Answers the edit as the server made it, which gives an added slot its id. */
async function send(edit: SlotEdit): Promise<SlotEdit> {
  requireConnection();
  const params = { id: edit.slot.id };
  if (edit.kind === 'add') {
    const { weekStart, weekday, position, programDayId, time, sessionLogId } = edit.slot;
    const body = { weekStart, weekday, position, programDayId, time, sessionLogId };
    return { kind: 'add', slot: await call('POST /plan-slots', { body }) };
  }
  if (edit.kind === 'change') await call('PATCH /plan-slots/:id', { params, body: edit.change });
  else await call('DELETE /plan-slots/:id', { params });
  return edit;
}

/** Makes an edit that shows at once. If it fails, it rolls back with a message and answers false. */
export function useEditSlot(): (edit: SlotEdit) => Promise<boolean> {
  const client = useQueryClient();
  const { mutateAsync } = useMutation({
    mutationKey: SLOTS_KEY,
    scope: PLAN_SCOPE,
    mutationFn: send,
    async onSuccess(edit) {
      const weeks = [...new Set([edit.slot.weekStart, weekAfter(edit)])];
      // A read that left before the edit would bring the old week back.
      await Promise.all(weeks.map((week) => client.cancelQueries({ queryKey: weekKey(week) })));
      for (const week of weeks) {
        client.setQueryData<PlanSlot[]>(
          weekKey(week),
          (slots) => slots && applySlotEdit(week, slots, edit),
        );
      }
    },
    onSettled() {
      const isLast = client.isMutating({ mutationKey: SLOTS_KEY }) === 1;
      if (isLast) refreshPlan(client);
    },
  });
  return (edit) =>
    mutateAsync(edit).then(
      () => true,
      () => false,
    );
}
