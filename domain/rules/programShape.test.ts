import fc from 'fast-check';
import { placesOf, shapeFault, spacedWeekdays } from './programShape';

const sizes = [fc.integer({ min: 2, max: 16 }), fc.integer({ min: 1, max: 7 }), fc.nat()] as const;

test('a full grid of days is sound in any order; one day more or fewer is not', () => {
  fc.assert(
    fc.property(...sizes, (weeks, daysPerWeek, pick) => {
      const days = placesOf(weeks, daysPerWeek);
      const chosen = days[pick % days.length];
      expect(shapeFault(weeks, days.toReversed())).toBeUndefined();
      expect(shapeFault(weeks, [...days, chosen])).toMatch(/twice/);
      expect(
        shapeFault(
          weeks,
          days.filter((day) => day !== chosen),
        ),
      ).toContain(`Week ${chosen.week} has no day ${chosen.day}`);
      expect(shapeFault(weeks - 1, days)).toContain(`in week ${weeks}`);
    }),
  );
});

test.each([1, 2, 3, 4, 5, 6, 7])('%i days a week get that many different weekdays', (days) => {
  expect(new Set(spacedWeekdays(days)).size).toBe(days);
});
