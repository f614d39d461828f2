import { randomUUID } from 'node:crypto';
import { placesOf } from '@gym/domain/rules/programShape';
import { eventually } from '../testing/eventually';
import { testApi } from '../testing/testApi';

const api = testApi();

const SQUATS = { name: 'Back squat', exerciseId: 'back-squat', sets: 3, reps: 5, restSec: 180 };
const daysOf = (weeks, perWeek) =>
  placesOf(weeks, perWeek).map((place) => ({ ...place, title: 'Legs', exercises: [SQUATS] }));
const content = (changes = {}) => ({
  title: 'Défi squat',
  level: 'beginner',
  goal: 'gain_muscle',
  location: 'gym',
  weeks: 2,
  published: true,
  days: daysOf(2, 2),
  ...changes,
});

async function written(changes = {}) {
  const creator = await api.account({ role: 'creator' });
  const { body: program } = await creator.post('/programs', content(changes)).expect(201);
  return { creator, program, path: `/programs/${program.id}` };
}

const listedBy = async (client, creator) =>
  (await client.get(`/programs?creatorId=${creator.id}`)).body.items;

test('a published program is in the catalogue under its creator, on every process', async () => {
  const [member, other] = [await api.account(), await api.anotherProcess()];
  const { creator, program, path } = await written();
  expect(program).toMatchObject({
    daysPerWeek: 2,
    minutes: 10,
    equipment: ['barbell'],
    creatorName: creator.user.displayName,
  });
  expect(await listedBy(member, creator)).toEqual([program]);
  await eventually(async () =>
    expect(await listedBy(member.at(other), creator)).toEqual([program]),
  );
  expect((await member.get(`${path}/days`)).body.items[0].exercises[0].videoUrl).toContain(
    'back-squat',
  );

  await creator.patch('/me', { displayName: 'Coach Kim' }).expect(200);
  await eventually(async () =>
    expect(await listedBy(member, creator)).toMatchObject([{ creatorName: 'Coach Kim' }]),
  );
});

test("a draft is its creator's alone, and can change shape", async () => {
  const { creator, path } = await written({ published: undefined });
  const member = await api.account();
  expect(await listedBy(member, creator)).toEqual([]);
  await member.get(path).expect(404);
  await creator.patch(path, { weeks: 1, days: daysOf(1, 3) }).expect(200);
  expect((await creator.get(`/me${path}`)).body).toMatchObject({
    program: { weeks: 1, daysPerWeek: 3 },
    days: { length: 3 },
    daysFixed: false,
  });
  expect((await creator.get('/me/programs')).body.total).toBe(1);
});

test("a creator cannot read or change another's program, nor a built-in one", async () => {
  const { creator, program, path } = await written();
  const rival = await written();
  const [builtIn] = (await creator.get('/programs?sort=shortest&level=advanced')).body.items;
  await rival.creator.get(`/me${path}`).expect(404);
  await rival.creator.patch(path, { title: 'Mine now' }).expect(404);
  await rival.creator.patch(`${path}/days/${program.id}-w1d1`, { title: 'Mine now' }).expect(404);
  await rival.creator
    .patch(`${rival.path}/days/${program.id}-w1d1`, { title: 'Mine now' })
    .expect(404);
  await rival.creator.post('/programs', content({ id: program.id })).expect(404);
  await creator.patch(`/programs/${builtIn.id}`, { published: false }).expect(404);
  expect((await creator.get(path)).body).toEqual(program);
});

test('once followed, days keep their ids and number, and their content stays editable', async () => {
  const { creator, program, path } = await written();
  const member = await api.account();
  const { body: enrolment } = await member.post('/enrolments', { programId: program.id });
  await member.post(`/enrolments/${enrolment.id}/leave`).expect(200);

  await creator.patch(path, { weeks: 1, days: daysOf(1, 4) }).expect(409);
  await creator.patch(path, { days: daysOf(2, 3) }).expect(409);
  await creator
    .patch(`${path}/days/${enrolment.dayIds[1]}`, {
      exercises: [{ name: 'Sled push', durationSec: 3600 }],
    })
    .expect(200);
  await creator.patch(path, { published: false }).expect(200);

  const { items } = (await member.get(`${path}/days`).expect(200)).body;
  expect(items.map(({ id }) => id)).toEqual(enrolment.dayIds);
  expect(items[1]).toMatchObject({ title: 'Legs', exercises: [{ name: 'Sled push' }] });
  expect((await member.get(path)).body.minutes).toBe(25);
});

test('a first follow that races a change of shape gets the days that remain', async () => {
  for (let round = 0; round < 8; round += 1) {
    const { creator, program, path } = await written();
    const member = await api.account();
    const [followed] = await Promise.all([
      member.post('/enrolments', { programId: program.id }),
      creator.patch(path, { days: daysOf(2, 1) }),
    ]);
    expect((await member.get(`${path}/days`)).body.items.map(({ id }) => id)).toEqual(
      followed.body.dayIds,
    );
  }
});

test('sending a new program again after a lost reply leaves one program', async () => {
  const id = randomUUID();
  const { creator } = await written({ id });
  await creator.post('/programs', content({ id, title: 'Second try' })).expect(201);
  expect(await listedBy(creator, creator)).toMatchObject([{ id, title: 'Second try' }]);
});

const firstDay = (exercises) => ({
  weeks: 1,
  days: [{ week: 1, day: 1, title: 'Legs', exercises }],
});

test.each([
  [{ title: 'ab' }, 'title', /3–80/],
  [{ weeks: 17 }, 'weeks', /between 1 and 16/],
  [{ days: daysOf(2, 2).slice(1) }, 'days', /Week 1 has no day 1/],
  [firstDay(Array(41).fill(SQUATS)), 'days.0.exercises', /at most 40/],
  [firstDay([{ ...SQUATS, repsMax: 3 }]), 'days.0.exercises.0.repsMax', /at least the reps/],
  [
    firstDay([{ ...SQUATS, videoUrl: 'javascript:alert(1)' }]),
    'days.0.exercises.0.videoUrl',
    /web address/,
  ],
  [firstDay([{ ...SQUATS, exerciseId: 'constructor' }]), 'exerciseId', /no exercise/],
])('refusal %# names its field and stores nothing', async (changes, field, cause) => {
  const creator = await api.account({ role: 'creator' });
  const { body } = await creator.post('/programs', content(changes)).expect(400);
  expect(body.fields[field]).toMatch(cause);
  expect((await creator.get('/me/programs')).body.total).toBe(0);
});
