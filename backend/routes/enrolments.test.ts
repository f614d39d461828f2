import { Enrolment } from '../models/Enrolment';
import { Program } from '../models/Program';
import { refreshProgram } from '../services/catalogue';
import { addProgram } from '../testing/programs';
import { testApi } from '../testing/testApi';
import { aFollower, NEXT_WEEK, NOW } from '../testing/training';
import { trainingRoutes } from './training';

const api = testApi();
beforeEach(() => api.setClock(NOW));

const finish = async (member) => Promise.all([0, 1, 2, 3].map((day) => member.log(day)));

test.each(trainingRoutes)('$key needs a signed-in account', async ({ method, path }) => {
  await api.nobody[method.toLowerCase()](path.replace(':id', 'any')).expect(401);
});

test('following starts at 0 %, and following twice changes nothing', async () => {
  const sam = await aFollower(api);

  const { body } = await sam.follow().expect(200);

  expect(body).toMatchObject({
    id: sam.enrolmentId,
    startedAt: '2027-01-06',
    status: 'active',
    progress: 0,
    dayIds: sam.dayIds,
    program: { title: sam.program.title, followerCount: 1 },
  });
  expect(await sam.enrolments()).toEqual([body]);
});

test('a missing id, an unknown program and a draft cannot be followed', async () => {
  const [sam, draft] = await Promise.all([api.account(), addProgram({ published: false })]);
  await sam.post('/enrolments', {}).expect(400);
  await sam.post('/enrolments', { programId: 'unknown' }).expect(404);
  await sam.post('/enrolments', { programId: draft.id }).expect(404);
});

test('leaving deletes the undone slots from today on, and closes the gaps', async () => {
  const sam = await aFollower(api);
  const other = await addProgram();
  await sam.post('/enrolments', { programId: other.id }).expect(201);
  const missed = await sam.plan(0, 0);
  const done = await sam.plan(1, 2);
  await sam.plan(2, 2);
  const kept = await sam.plan(0, 2, { programDayId: other.days[0]!.id });
  await sam.plan(3, 0, { weekStart: NEXT_WEEK });
  await sam.log(1);

  expect((await sam.leave()).body.status).toBe('left');

  expect((await sam.week()).map(({ id, position }) => [id, position])).toEqual([
    [missed.id, 0],
    [done.id, 0],
    [kept.id, 1],
  ]);
  expect(await sam.week(NEXT_WEEK)).toEqual([]);
});

test('following after leaving resumes, and the follower count goes with it', async () => {
  const sam = await aFollower(api);
  await sam.log(0);
  await sam.leave();
  await sam.leave();
  expect(await sam.followerCount()).toBe(0);

  const { body } = await sam.follow().expect(200);

  expect(body).toMatchObject({ id: sam.enrolmentId, status: 'active', progress: 25 });
  expect(await sam.followerCount()).toBe(1);
});

test('a completed program starts again as a new enrolment, and its member counts once', async () => {
  const sam = await aFollower(api);
  await finish(sam);

  const again = (await sam.follow().expect(201)).body;
  await sam.log(0);

  expect(await sam.enrolments()).toMatchObject([
    { id: again.id, status: 'active', progress: 25 },
    { id: sam.enrolmentId, status: 'completed', progress: 100 },
  ]);
  await sam.leave(again.id);
  expect(await sam.followerCount()).toBe(1);
});

test('deleting a log of a finished run never makes a second active enrolment', async () => {
  const sam = await aFollower(api);
  const [first] = await finish(sam);
  await sam.leave((await sam.follow().expect(201)).body.id);

  await sam.delete(`/session-logs/${first.id}`).expect(204);

  expect(await sam.enrolments()).toMatchObject([
    { status: 'left' },
    { status: 'left', progress: 75 },
  ]);
  expect(await sam.followerCount()).toBe(0);
});

test('followers keep a program that is unpublished', async () => {
  const sam = await aFollower(api);
  await Program.updateOne({ _id: sam.program.id }, { published: false });
  await refreshProgram(sam.program.id);

  await sam.plan(0, 3);
  await sam.log(0);

  expect(await sam.enrolments()).toMatchObject([{ progress: 25, program: { id: sam.program.id } }]);
});

test("another member's enrolment is not found", async () => {
  const [sam, alex] = await Promise.all([aFollower(api), api.account()]);
  const plan = { startDate: NEXT_WEEK, weekdays: [0] };
  for (const action of ['leave', 'plan', 'move-on']) {
    await alex.post(`/enrolments/${sam.enrolmentId}/${action}`, plan).expect(404);
  }
  expect((await alex.get('/enrolments')).body.total).toBe(0);
});

test('the follower count stays true while members follow and leave on two servers', async () => {
  const [program, second] = await Promise.all([addProgram(), api.anotherProcess()]);
  const members = await Promise.all(Array.from({ length: 8 }, () => api.account()));
  const programId = program.id;

  await Promise.all(
    members.flatMap((member, index) =>
      [member, member.at(second)].map(async (client) => {
        const { body } = await client.post('/enrolments', { programId });
        if (index % 2 === 1) await client.post(`/enrolments/${body.id}/leave`).expect(200);
      }),
    ),
  );

  expect(await Enrolment.countDocuments({ programId })).toBe(8);
  expect(await Enrolment.countDocuments({ programId, status: 'active' })).toBe(4);
  expect((await Program.findById(programId).lean())?.followerCount).toBe(4);
}, 90_000);
