import fc from 'fast-check';
import { addDays } from './calendar';
import { partsOfDate, TypedDate } from './typedDates';

test.each([
  ['15', '1', '1990'],
  [' 15 ', '01', ' 1990'],
  ['15', 'Jan.', '1990'],
  ['15', 'JANUARY', '1990'],
])('%j %j %j is 15 January 1990', (day, month, year) => {
  expect(TypedDate.parse({ day, month, year })).toBe('1990-01-15');
});

test.each([
  ['', '1', '1990', /day, month and year/],
  ['15', '1', '90', /four digits/],
  ['1', '15', '1990', /no such date/],
  ['29', '2', '1990', /no such date/],
])('%j %j %j is refused with its cause', (day, month, year, cause) => {
  expect(TypedDate.safeParse({ day, month, year }).error?.issues[0]?.message).toMatch(cause);
});

test('any date reads back from its parts', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50_000 }), (offset) => {
      const date = addDays('1920-01-01', offset);
      expect(TypedDate.parse(partsOfDate(date))).toBe(date);
    }),
  );
});
