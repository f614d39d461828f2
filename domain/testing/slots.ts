import fc from 'fast-check';
import type { PlanSlot } from '../contracts/planSlots';
import { planDayOf, type Placed } from '../rules/slots';

export function aSlot(id: string, date: string, changes: Partial<PlanSlot> = {}): PlanSlot {
  return {
    id,
    userId: 'sam',
    ...planDayOf(date),
    position: 0,
    programDayId: id,
    time: null,
    programId: 'strength',
    enrolmentId: 'first',
    programTitle: 'Strength',
    dayTitle: 'Full body',
    week: 1,
    day: 1,
    minutes: 30,
    done: false,
    sessionLogId: null,
    ...changes,
  };
}

/** Edits crowded onto three weekdays, so that days fill up. `pick` chooses among existing slots. */
export const anySlotEdit = fc.record({
  kind: fc.constantFrom('add', 'add', 'add', 'move', 'move', 'delete'),
  pick: fc.nat(),
  weekday: fc.nat(2),
  position: fc.option(fc.nat(5), { nil: undefined }),
});

export function expectWellFormed(slots: readonly Placed[]) {
  const days = new Map<string, number[]>();
  for (const { weekStart, weekday, position } of slots) {
    const day = `${weekStart}+${weekday}`;
    days.set(day, [...(days.get(day) ?? []), position]);
  }
  for (const positions of days.values()) {
    expect(positions.sort()).toEqual([0, 1, 2, 3].slice(0, positions.length));
  }
}
