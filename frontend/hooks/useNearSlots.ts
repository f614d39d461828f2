import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import { addDays, weekStartOf } from '@gym/domain/rules/calendar';
import { useWeekSlots } from '@/queries/planSlots';

/** This week's and next week's slots, as far as they are known. Both are kept on the phone. */
export function useNearSlots(today: string): PlanSlot[] {
  const thisWeek = useWeekSlots(weekStartOf(today)).data ?? [];
  const nextWeek = useWeekSlots(addDays(weekStartOf(today), 7)).data ?? [];
  return [...thisWeek, ...nextWeek];
}
