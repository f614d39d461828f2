import type { PlanSlot, PlanSlotChange } from '../contracts/planSlots';
import { insertSlot, moveSlot, removeSlot } from './slots';

/** One change to the plan. It carries its slot, which may be on its way from another week. */
export type SlotEdit =
  | { kind: 'add'; slot: PlanSlot }
  | { kind: 'change'; slot: PlanSlot; change: PlanSlotChange }
  | { kind: 'delete'; slot: PlanSlot };

/** The week that the slot is in once the edit is made. */
export function weekAfter(edit: SlotEdit): string {
  return (edit.kind === 'change' && edit.change.weekStart) || edit.slot.weekStart;
}

/** One week as the server will have it after the edit. An edit that it will refuse changes nothing. */
export function applySlotEdit(
  weekStart: string,
  slots: readonly PlanSlot[],
  edit: SlotEdit,
): PlanSlot[] {
  const { slot } = edit;
  const others = removeSlot(slots, slot.id);
  if (edit.kind === 'delete' || weekAfter(edit) !== weekStart) return others;
  if (edit.kind === 'add') return insertSlot(others, slot, slot) ?? [...slots];

  const { time, ...place } = edit.change;
  const arrives = slot.weekStart !== weekStart;
  const moved = moveSlot(arrives ? [...others, slot] : slots, slot.id, place) ?? slots;
  return moved.map((each) =>
    each.id === slot.id && time !== undefined ? { ...each, time } : each,
  );
}
