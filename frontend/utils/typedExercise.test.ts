import { zodResolver } from '@hookform/resolvers/zod';
import { fieldsOf, TypedExercise } from './typedExercise';

const typed = (changes) =>
  TypedExercise.safeParse({ ...fieldsOf(), name: 'Sled push', ...changes });

test('spaces and spellings of a time make no difference', () => {
  const { data } = typed({
    name: ' Sled push ',
    sets: ' 4',
    reps: '',
    durationSec: '1,5 min',
    restSec: '0',
  });
  expect(data).toEqual({ name: 'Sled push', sets: 4, durationSec: 90, restSec: 0, perSide: false });
  expect(TypedExercise.parse(fieldsOf(data))).toEqual(data);
});

test.each([
  [{ name: ' ' }, 'name', /required/],
  [{ sets: '' }, 'sets', /between 1 and 50/],
  [{ reps: '' }, 'reps', /either reps or a time/],
  [{ repsMax: '8' }, 'repsMax', /at least the reps/],
  [{ restSec: '1.30' }, 'restSec', /such as 1:30/],
  [{ restSec: '20 min' }, 'restSec', /between 0 and 900/],
])('%j is refused at its field', (changes, field, cause) => {
  expect(typed(changes).error?.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(cause) },
  ]);
});

test('the form is told how to write a rest', async () => {
  const fields = { ...fieldsOf(), name: 'Sled push', restSec: 'short' };
  const options = { fields: {}, shouldUseNativeValidation: false };
  const { errors } = await zodResolver(TypedExercise)(fields, undefined, options);
  expect(errors).toMatchObject({ restSec: { message: expect.stringMatching(/such as 1:30/) } });
});
