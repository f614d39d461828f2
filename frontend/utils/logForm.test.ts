import { aStoredLog, squat } from '@/testing/logs';
import { logForm, typedLogOf, type TypedLog } from './logForm';

const log = aStoredLog();

function afterEditing(edit: (typed: TypedLog) => unknown, unit: 'kg' | 'lb' = 'kg') {
  const reader = { unit, zone: 'Europe/Paris', today: '2027-01-12' };
  const typed = typedLogOf(log, reader);
  edit(typed);
  const { data, error } = logForm(log, reader).safeParse(typed);
  return data ?? error.issues.map(({ path, message }) => `${path.at(-1) as string}: ${message}`);
}

const firstSet = (texts) => (typed: TypedLog) => Object.assign(typed.exercises[0]!.sets[0]!, texts);
const one = { ...squat, sets: 1 };

test('saving in pounds with nothing typed changes no weight and no date', () => {
  expect(afterEditing(() => {}, 'lb')).toEqual({ entries: [one, one], note: '' });
});

test('a decimal comma is read, and a weight past the limit names it', () => {
  expect(afterEditing(firstSet({ weightKg: ' 65,5 ' }))).toMatchObject({
    entries: [{ weightKg: 65.5 }, one],
  });
  expect(afterEditing(firstSet({ weightKg: '500,5' }))).toEqual([
    'weightKg: Weight must be between 0 and 500 kg',
  ]);
});

test('an emptied row is dropped, a weight alone is not, and one set must remain', () => {
  expect(afterEditing(firstSet({ weightKg: '', reps: ' ' }))).toMatchObject({ entries: [one] });
  expect(afterEditing(firstSet({ reps: '' }))).toEqual(['reps: Enter the reps']);
  expect(afterEditing((typed) => typed.exercises[0]!.sets.splice(0))).toEqual([
    expect.stringMatching(/^exercises: Keep between 1/),
  ]);
});

test('a new date keeps the local time of day, and cannot be in the future', () => {
  const onDay = (day: string) => afterEditing((typed) => (typed.date.day = day));
  expect(onDay('9')).toMatchObject({ doneAt: '2027-01-08T23:30:00.000Z' });
  expect(onDay('13')).toEqual(['date: This date is in the future']);
  expect(onDay('32')).toEqual([expect.stringMatching(/no such date/)]);
});
