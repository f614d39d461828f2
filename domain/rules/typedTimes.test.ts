import fc from 'fast-check';
import { ClockTime } from '../contracts/common';
import { TypedTime, TypedTimeOrNone } from './typedTimes';

test.each([
  [
    '18:30',
    ['18:30', '18.30', '18,30', '18 30', '18h30', '1830', ' 6:30 pm ', '630PM', '１８：３０'],
  ],
  ['18:00', ['18', '18h', '6pm', '6 p.m.', '6p', '18:00 pm', '18:00:00']],
  ['07:05', ['7:05', '705', '0705', '7.05 AM']],
  ['12:00', ['12', '12 pm', 'Noon']],
  ['00:15', ['0:15', '0015', '12:15 am']],
])('%s however it is typed', (time, spellings) => {
  for (const typed of spellings) expect([typed, TypedTime.parse(typed)]).toEqual([typed, time]);
});

test.each([
  ['25:00', 'Hours go up to 23'],
  ['18:75', 'Minutes go up to 59'],
  ['18 am', 'There is no 18 am: leave out "am"'],
  // Five past six, ten to seven or half past: only the member knows.
  ['6.5', 'Use a time such as 18:30 or 6:30 pm'],
  ['after work', 'Use a time such as 18:30 or 6:30 pm'],
  ['', 'Use a time such as 18:30 or 6:30 pm'],
])('"%s" is refused with its cause', (typed, message) => {
  expect(TypedTime.safeParse(typed).error?.issues.map((issue) => issue.message)).toEqual([message]);
});

test('an optional time may be left empty', () => {
  expect(TypedTimeOrNone.parse('  ')).toBeNull();
  expect(TypedTimeOrNone.parse('9')).toBe('09:00');
});

test('whatever is accepted is a real time, and reads back unchanged', () => {
  const anyTyping = fc.string({ unit: fc.constantFrom(...'0112359:. hapm'), maxLength: 7 });
  fc.assert(
    fc.property(anyTyping, (typed) => {
      const { data: time } = TypedTime.safeParse(typed);
      if (time !== undefined) expect(TypedTime.parse(ClockTime.parse(time))).toBe(time);
    }),
    { numRuns: 2000 },
  );
});
