import { Exercise } from '@gym/domain/contracts/exercises';
import { exerciseById, exercises, isHomeEquipment } from './library';

const idsWhere = (isWrong) => exercises.filter(isWrong).map(({ id }) => id);

test('the library has at least 150 exercises, each of which fits the contract', () => {
  expect(exercises.length).toBeGreaterThanOrEqual(150);
  expect(Exercise.array().parse(exercises)).toEqual(exercises);
});

test('no two exercises share a name, a set-up or a cue', () => {
  const texts = exercises.flatMap(({ name, setUp, cues }) => [name, setUp, ...cues]);
  expect(texts.filter((text, index) => texts.indexOf(text) < index)).toEqual([]);
});

test('every exercise has a main muscle and two or three cues', () => {
  expect(
    idsWhere(({ muscles, cues }) => !muscles.length || cues.length < 2 || cues.length > 3),
  ).toEqual([]);
});

test('every exercise has a substitute for the gym and one that can be done at home', () => {
  expect(idsWhere(({ substitutes: { gym, home } }) => !gym.length || !home.length)).toEqual([]);
  expect(idsWhere(({ id, substitutes }) => substitutes.gym.includes(id))).toEqual([]);
  expect(
    idsWhere(({ substitutes }) =>
      substitutes.home.some((id) => !exerciseById[id].equipment.every(isHomeEquipment)),
    ),
  ).toEqual([]);
});

test('the load follows from the equipment, unless the exercise says otherwise', () => {
  expect(exerciseById['back-squat']).toMatchObject({ load: 'barbell', stepKg: 2.5 });
  expect(exerciseById['lateral-raise']).toMatchObject({ load: 'dumbbell', stepKg: 1 });
  expect(exerciseById['assisted-pull-up']).toMatchObject({ load: 'assisted' });
  expect(exerciseById['inverted-row']).toMatchObject({ load: 'none', stepKg: 0 });
});
