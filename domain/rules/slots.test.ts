import fc from 'fast-check';
import type { PlanSlot } from '../contracts/planSlots';
import { anySlotEdit, aSlot, expectWellFormed } from '../testing/slots';
import { insertSlot, isEditableWeek, moveSlot, removeSlot, tickSlots } from './slots';

const MONDAY = '2027-01-04';
const fullMonday = [...'abcd'].map((id, position) => aSlot(id, MONDAY, { position }));
const layout = (slots: PlanSlot[] | null) =>
  slots?.map(({ id, weekday, position }) => `${id} ${weekday}:${position}`);

test('a slot dragged from Wednesday to an empty Monday lands at position 0', () => {
  expect(layout(moveSlot([aSlot('a', '2027-01-06')], 'a', { weekday: 0 }))).toEqual(['a 0:0']);
});

test('a full day can be reordered, and takes no fifth slot', () => {
  const reordered = moveSlot(fullMonday, 'a', { position: 2 });
  expect(layout(reordered)).toEqual(['b 0:0', 'c 0:1', 'a 0:2', 'd 0:3']);
  const fifth = aSlot('e', '2027-01-05');
  expect(moveSlot([...fullMonday, fifth], 'e', { weekday: 0 })).toBeNull();
  expect(insertSlot(fullMonday, fifth, { weekStart: MONDAY, weekday: 0 })).toBeNull();
});

test('putting a deleted slot back at its position restores the day', () => {
  const deleted = fullMonday[1]!;
  expect(insertSlot(removeSlot(fullMonday, 'b'), deleted, deleted)).toEqual(fullMonday);
});

test('on a Sunday the week is still editable, and on Monday it is not', () => {
  expect(isEditableWeek(MONDAY, '2027-01-10')).toBe(true);
  expect(isEditableWeek(MONDAY, '2027-01-11')).toBe(false);
});

describe('ticking a day that is planned twice', () => {
  const slots = [
    aSlot('friday', '2027-01-08', { programDayId: 'legs' }),
    aSlot('monday', MONDAY, { programDayId: 'legs' }),
  ];
  const log = { id: 'log', programDayId: 'legs' };
  const done = (ticked: PlanSlot[]) => ticked.filter((slot) => slot.done).map((slot) => slot.id);

  test('a log ticks the slot it names, else the earliest', () => {
    expect(done(tickSlots(slots, [{ ...log, planSlotId: 'friday' }]))).toEqual(['friday']);
    expect(done(tickSlots(slots, [{ ...log, planSlotId: 'deleted' }]))).toEqual(['monday']);
  });

  test('a log that is both stored and still queued ticks one slot', () => {
    expect(done(tickSlots(tickSlots(slots, [log]), [log]))).toEqual(['monday']);
  });
});

test('any sequence of edits leaves at most four slots a day, numbered from 0, and loses none', () => {
  fc.assert(
    fc.property(fc.array(anySlotEdit, { maxLength: 60, size: 'max' }), (edits) => {
      let slots: PlanSlot[] = [];
      edits.forEach(({ kind, pick, ...to }, step) => {
        const id = slots[pick % slots.length]?.id ?? 'none';
        const edited = {
          add: () => insertSlot(slots, aSlot(`slot-${step}`, MONDAY), { weekStart: MONDAY, ...to }),
          move: () => moveSlot(slots, id, to),
          delete: () => removeSlot(slots, id),
        }[kind]();
        if (!edited) return;
        expect(edited).toHaveLength(
          Math.max(0, slots.length + { add: 1, move: 0, delete: -1 }[kind]),
        );
        expectWellFormed(edited);
        slots = edited;
      });
    }),
  );
});
