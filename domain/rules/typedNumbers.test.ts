import fc from 'fast-check';
import { DurationSec, Reps, WeightKg } from '../contracts/measures';
import { formatClock, orEmpty, TypedDuration, TypedReps, typedWeight } from './typedNumbers';
import { formatVolume, formatWeight, fromKg } from './weights';

const read = (field, text) => {
  const result = field.safeParse(text);
  return result.success ? result.data : result.error.issues[0].message;
};

test.each([
  ['62,5', 62.5],
  [' 62.5 ', 62.5],
  ['62 , 5', 62.5],
  ['62,5 KG', 62.5],
  ['６２．５', 62.5],
  ['62,', 62],
  [',5', 0.5],
  ['0', 0],
  ['500', 500],
  ['500,5', 'Weight must be between 0 and 500 kg'],
  ['-5', 'Weight must be between 0 and 500 kg'],
  ['1,000', '"1,000" could mean 1 or 1000: type one of those'],
  ['0.125', 'Use at most two decimals'],
  ['6 2', 'Enter a weight in kg, such as 62.5'],
  ['135 lb', 'Enter a weight in kg, such as 62.5'],
  ['1e2', 'Enter a weight in kg, such as 62.5'],
  ['', 'Enter a weight in kg, such as 62.5'],
])('the weight %j reads as %j', (text, expected) => {
  expect(read(typedWeight('kg'), text)).toBe(expected);
});

test('the limit is named in pounds to a member who types pounds', () => {
  expect(read(typedWeight('lb'), '1103')).toBe('Weight must be between 0 and 1102.31 lb');
});

test.each([
  [' 12 ', 12],
  ['12,0', 12],
  ['8.5', 'Reps must be a whole number between 1 and 200'],
  ['0', 'Reps must be a whole number between 1 and 200'],
  ['201', 'Reps must be a whole number between 1 and 200'],
  ['', 'Enter the reps, from 1 to 200'],
])('the reps %j read as %j', (text, expected) => {
  expect(read(TypedReps, text)).toBe(expected);
});

test.each([
  ['45', 45],
  ['45 s', 45],
  ['1 : 30', 90],
  ['2,5 Min', 150],
  ['1.30', 'Enter seconds, or minutes and seconds such as 1:30'],
  ['1:75', 'Enter seconds, or minutes and seconds such as 1:30'],
  ['121 min', 'Time must be between 1 and 7200 seconds (120 minutes)'],
])('the time %j reads as %j', (text, expected) => {
  expect(read(TypedDuration, text)).toBe(expected);
});

test('an optional field may be empty, but not wrong', () => {
  const field = orEmpty(typedWeight('kg'));
  expect(['  ', '20', '501'].map((text) => read(field, text))).toEqual([
    undefined,
    20,
    'Weight must be between 0 and 500 kg',
  ]);
});

test('any weight typed in either unit reads back unchanged', () => {
  fc.assert(
    fc.property(fc.constantFrom('kg', 'lb'), fc.nat(110_231), (unit, hundredths) => {
      const weight = (unit === 'kg' ? hundredths % 50_001 : hundredths) / 100;
      const stored = WeightKg.parse(typedWeight(unit).parse(String(weight).replace('.', ',')));
      expect(fromKg(stored, unit)).toBe(weight);
    }),
    { numRuns: 2000 },
  );
});

test('any time that a timer shows reads back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 7200 }), (seconds) => {
      expect(TypedDuration.parse(formatClock(seconds))).toBe(seconds);
    }),
  );
});

test('whatever a field accepts, the API accepts', () => {
  const pairs = [
    [typedWeight('lb'), WeightKg],
    [TypedReps, Reps],
    [TypedDuration, DurationSec],
  ];
  fc.assert(
    fc.property(fc.stringMatching(/^[\d ,.:-]{0,6}$/), (text) => {
      for (const [field, contract] of pairs) {
        const { success, data } = field.safeParse(text);
        expect(contract.safeParse(data).success).toBe(success);
      }
    }),
    { numRuns: 1000 },
  );
});

test('weights are written with their unit', () => {
  expect(formatWeight(typedWeight('lb').parse('135'), 'lb')).toBe('135 lb');
  expect(formatVolume(12_450.4, 'kg')).toBe('12,450 kg');
});
