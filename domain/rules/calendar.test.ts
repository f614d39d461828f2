import fc from 'fast-check';
import {
  addDays,
  dateIn,
  daysBetween,
  momentIn,
  weekdayOf,
  WEEKDAYS,
  weekStartOf,
} from './calendar';

test('half past midnight on a Monday in Paris belongs to that Monday and its week', () => {
  const date = dateIn('Europe/Paris', '2027-01-10T23:30:00Z');
  expect([date, weekStartOf(date)]).toEqual(['2027-01-11', '2027-01-11']);
});

test('a Sunday is the last day of the week that began on Monday', () => {
  expect([weekStartOf('2027-01-10'), weekdayOf('2027-01-10')]).toEqual(['2027-01-04', 6]);
});

test('the week of a clock change has seven different dates', () => {
  expect(new Set(WEEKDAYS.map((weekday) => addDays('2027-10-25', weekday))).size).toBe(7);
  expect(addDays('2027-10-25', 7)).toBe('2027-11-01');
});

test('a local time falls on its own date, in a week that starts on a Monday', () => {
  const zones = fc.constantFrom('Europe/Paris', 'America/Los_Angeles', 'Pacific/Auckland');
  fc.assert(
    fc.property(zones, fc.integer({ min: 0, max: 4000 }), (zone, offset) => {
      const date = addDays('2024-01-01', offset);
      expect(daysBetween('2024-01-01', date)).toBe(offset);
      expect(dateIn(zone, momentIn(zone, date, '23:59'))).toBe(date);
      expect(weekdayOf(weekStartOf(date))).toBe(0);
    }),
  );
});
