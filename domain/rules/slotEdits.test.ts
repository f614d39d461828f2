import fc from 'fast-check';
import type { PlanSlot } from '../contracts/planSlots';
import { anySlotEdit, aSlot, expectWellFormed } from '../testing/slots';
import { addDays } from './calendar';
import { applySlotEdit, type SlotEdit } from './slotEdits';

const MONDAY = '2027-01-04';
const NEXT_MONDAY = '2027-01-11';
const legs = aSlot('legs', '2027-01-06');
const places = (slots: PlanSlot[]) => slots.map((s) => `${s.id} ${s.weekday}.${s.position}`);

test('a slot moved to another week leaves one and goes last in the other', () => {
  const edit: SlotEdit = { kind: 'change', slot: legs, change: { weekStart: NEXT_MONDAY } };
  expect(applySlotEdit(MONDAY, [legs], edit)).toEqual([]);
  const next = applySlotEdit(NEXT_MONDAY, [aSlot('run', '2027-01-13')], edit);
  expect(places(next)).toEqual(['run 2.0', 'legs 2.1']);
});

test('a new time keeps the place, and null clears it', () => {
  const week = [legs, aSlot('run', '2027-01-06', { position: 1 })];
  const timed = applySlotEdit(MONDAY, week, {
    kind: 'change',
    slot: legs,
    change: { time: '18:30' },
  });
  expect(timed).toEqual([{ ...legs, time: '18:30' }, week[1]]);
  expect(
    applySlotEdit(MONDAY, timed, { kind: 'change', slot: legs, change: { time: null } }),
  ).toEqual(week);
});

test('undoing a delete puts the slot back where it was', () => {
  const week = [...'abc'].map((id, position) => aSlot(id, MONDAY, { position }));
  const slot = week[1]!;
  const deleted = applySlotEdit(MONDAY, week, { kind: 'delete', slot });
  expect(applySlotEdit(MONDAY, deleted, { kind: 'add', slot })).toEqual(week);
});

test('any edits leave the week well formed, and one that is shown twice counts once', () => {
  fc.assert(
    fc.property(fc.array(anySlotEdit, { maxLength: 40, size: 'max' }), (wishes) => {
      let week: PlanSlot[] = [];
      wishes.forEach(({ kind, pick, weekday, position }, index) => {
        const slot = week[pick % week.length];
        const fresh = aSlot(`slot-${index}`, addDays(MONDAY, weekday), { position: position ?? 4 });
        let edit: SlotEdit = { kind: 'add', slot: fresh };
        if (slot && kind === 'move') edit = { kind: 'change', slot, change: { weekday, position } };
        if (slot && kind === 'delete') edit = { kind, slot };
        week = applySlotEdit(MONDAY, week, edit);
        expectWellFormed(week);
        expect(applySlotEdit(MONDAY, week, edit)).toEqual(week);
      });
    }),
  );
});
