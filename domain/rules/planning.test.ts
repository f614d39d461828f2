import fc from 'fast-check';
import type { PlanSlot } from '../contracts/planSlots';
import { aSlot, expectWellFormed } from '../testing/slots';
import { addDays, weekdayOf, WEEKDAYS } from './calendar';
import { moveOn, planDates } from './planning';
import { slotDate } from './slots';

const weekdays = [0, 2, 4];
const planned = (dates: string[]) => dates.map((date, index) => aSlot(`day-${index}`, date));
const datesOf = (slots: PlanSlot[]) => slots.filter(({ id }) => id.startsWith('day')).map(slotDate);

test('a plan begun on a Wednesday starts that day and runs into the next week', () => {
  expect(planDates('2027-01-06', weekdays, 3)).toEqual(['2027-01-06', '2027-01-08', '2027-01-11']);
});

test('after a missed Monday, every session moves to the next training day', () => {
  const waiting = planned(['2027-01-04', '2027-01-06', '2027-01-08']);
  const moved = moveOn(waiting, { waiting, weekdays, from: '2027-01-05' });
  expect(datesOf(moved)).toEqual(['2027-01-06', '2027-01-08', '2027-01-11']);
});

test('a session far enough ahead stays where the member put it', () => {
  const waiting = planned(['2027-01-04', '2027-01-16']);
  const moved = moveOn(waiting, { waiting, weekdays, from: '2027-01-05' });
  expect(datesOf(moved)).toEqual(['2027-01-06', '2027-01-16']);
});

test('moving on passes over a day that is full', () => {
  const waiting = planned(['2027-01-04']);
  const others = [...'abcd'].map((id, position) => aSlot(id, '2027-01-06', { position }));
  const moved = moveOn([...waiting, ...others], { waiting, weekdays, from: '2027-01-05' });
  expect(datesOf(moved)).toEqual(['2027-01-08']);
});

test('moving on leaves nothing missed, on the same weekdays and in the same order', () => {
  const anyWeekdays = fc.subarray([...WEEKDAYS], { minLength: 1 });
  fc.assert(
    fc.property(anyWeekdays, fc.nat(12), fc.nat(30), (chosen, count, daysLater) => {
      const waiting = planned(planDates('2027-10-18', chosen, count));
      const from = addDays('2027-10-18', daysLater);
      const moved = moveOn(waiting, { waiting, weekdays: chosen, from });
      expectWellFormed(moved);
      expect(moved.map(({ id }) => id)).toEqual(waiting.map(({ id }) => id));
      for (const date of datesOf(moved)) {
        expect(date >= from).toBe(true);
        expect(chosen).toContain(weekdayOf(date));
      }
    }),
  );
});
