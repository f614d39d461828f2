import { randomUUID } from 'node:crypto';
import { testApi } from '../testing/testApi';
import { aFollower, aLog, NEXT_WEEK, NOW, squats } from '../testing/training';

const api = testApi();
beforeEach(() => api.setClock(NOW));

const logsOf = async (member, query = '') =>
  (await member.get(`/session-logs${query}`).expect(200)).body;
const progressOf = async (member) => (await member.enrolments())[0].progress;
const ticksOf = async (member) => (await member.week()).map((slot) => slot.done);

test('a log is stored as sent, credits its day and ticks its slot', async () => {
  const sam = await aFollower(api);
  const slot = await sam.plan(0, 2);
  const sent = aLog(sam.dayIds[0], { startedAt: '2027-01-06T08:15:00.000Z', note: '=Felt strong' });

  const { body } = await sam.post('/session-logs', sent).expect(201);

  expect(body).toMatchObject({
    ...sent,
    dayTitle: 'Full body 1',
    enrolmentId: sam.enrolmentId,
    planSlotId: slot.id,
  });
  await sam.get(`/session-logs/${sent.id}`).expect(200, body);
  expect([await progressOf(sam), await ticksOf(sam)]).toEqual([25, [true]]);
});

test('a replay answers 200 with the stored log, whatever its case or content', async () => {
  const sam = await aFollower(api);
  const stored = await sam.log(0);

  await sam
    .post('/session-logs', aLog(sam.dayIds[1], { id: stored.id.toUpperCase() }))
    .expect(200, stored);

  expect([(await logsOf(sam)).total, await progressOf(sam)]).toEqual([1, 25]);
});

test('a log sent many times at once, to two servers, is stored once', async () => {
  const [sam, second] = await Promise.all([aFollower(api), api.anotherProcess()]);
  const sent = aLog(sam.dayIds[0]);
  const clients = [sam, sam.at(second), sam, sam.at(second), sam.at(second)];

  const answers = await Promise.all(clients.map((client) => client.post('/session-logs', sent)));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
  expect(await logsOf(sam)).toMatchObject({ total: 1, items: [{ id: sent.id }] });
}, 90_000);

test('a replay does not bring a deleted log back', async () => {
  const sam = await aFollower(api);
  const log = await sam.log(0);
  await sam.delete(`/session-logs/${log.id}`).expect(204);

  await sam.post('/session-logs', log).expect(200);

  expect([await logsOf(sam), await progressOf(sam)]).toMatchObject([{ items: [], total: 0 }, 0]);
});

test('another member neither sees a log nor is blocked by its id', async () => {
  const [sam, alex] = await Promise.all([aFollower(api), api.account()]);
  const slot = await sam.plan(1, 3);
  const log = await sam.log(0);
  const path = `/session-logs/${log.id}`;
  await alex.get(path).expect(404);
  await alex.patch(path, { note: 'Mine' }).expect(404);
  await alex.delete(path).expect(404);

  const same = aLog(sam.dayIds[1], {
    id: log.id,
    enrolmentId: sam.enrolmentId,
    planSlotId: slot.id,
  });
  const { body } = await alex.post('/session-logs', same).expect(201);

  expect([body.userId, body.enrolmentId, body.planSlotId]).toEqual([alex.id, undefined, undefined]);
  await sam.get(path).expect(200, log);
  expect([await progressOf(sam), await ticksOf(sam)]).toEqual([25, [false]]);
});

test('a stale enrolment or slot id falls back on the current ones', async () => {
  const sam = await aFollower(api);
  await sam.plan(0, 0, { weekStart: NEXT_WEEK });
  const earliest = await sam.plan(0, 4);

  const log = await sam.log(0, { enrolmentId: 'gone', planSlotId: 'gone' });

  expect(log).toMatchObject({ enrolmentId: sam.enrolmentId, planSlotId: earliest.id });
});

test('a day done twice is two logs and one credit, which goes with the last of them', async () => {
  const sam = await aFollower(api);
  const { id: planSlotId } = await sam.plan(0, 2);
  const [first, second] = [await sam.log(0, { planSlotId }), await sam.log(0, { planSlotId })];

  await sam.delete(`/session-logs/${first.id}`).expect(204);
  expect([await progressOf(sam), await ticksOf(sam)]).toEqual([25, [true]]);

  await sam.delete(`/session-logs/${second.id}`).expect(204);
  expect([await progressOf(sam), await ticksOf(sam)]).toEqual([0, [false]]);
});

test('the last day completes the program, and deleting its log reopens it', async () => {
  const sam = await aFollower(api);
  const logs = await Promise.all([0, 1, 2, 3].map((day) => sam.log(day)));
  expect(await sam.enrolments()).toMatchObject([{ status: 'completed', progress: 100 }]);

  await sam.delete(`/session-logs/${logs[3].id}`).expect(204);

  expect(await sam.enrolments()).toMatchObject([{ status: 'active', progress: 75 }]);
});

test('a late log is credited and ticks a past week, and never undoes "left"', async () => {
  const sam = await aFollower(api);
  const { id: planSlotId } = await sam.plan(0, 6);
  api.setClock('2027-01-11T00:20:00Z');
  await sam.leave();

  await sam.log(0, {
    planSlotId,
    startedAt: '2027-01-10T23:45:00Z',
    doneAt: '2027-01-11T00:20:00Z',
  });

  expect(await sam.enrolments()).toMatchObject([{ status: 'left', progress: 25 }]);
  expect(await ticksOf(sam)).toEqual([true]);
});

test('a log from a clock that runs ahead ends now, and keeps its length', async () => {
  const sam = await aFollower(api);

  const log = await sam.log(0, {
    startedAt: '2030-01-01T10:00:00+01:00',
    doneAt: '2030-01-01T10:35:00+01:00',
  });

  expect(log.doneAt).toMatch(/^2027-01-06T10:0/);
  expect(Date.parse(log.doneAt) - Date.parse(log.startedAt)).toBe(35 * 60_000);
});

test('pages run newest first, and neither repeat nor drop logs made at one moment', async () => {
  const sam = await aFollower(api);
  const oldest = await sam.log(0, { doneAt: '2027-01-05T09:00:00Z' });
  await Promise.all([0, 1, 2, 3].map((day) => sam.log(day)));

  const pages = await Promise.all([1, 2, 3].map((page) => logsOf(sam, `?pageSize=2&page=${page}`)));

  const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
  expect([new Set(ids).size, ids.at(-1), pages[0].total]).toEqual([5, oldest.id, 5]);
});

test('a correction changes only what it names, and an empty note clears it', async () => {
  const sam = await aFollower(api);
  const log = await sam.log(0, { startedAt: '2027-01-06T08:00:00Z', note: 'Tired' });
  const path = `/session-logs/${log.id}`;
  await sam.patch(path, { entries: squats(9) }).expect(200, { ...log, entries: squats(9) });
  await sam.patch(path, { entries: [] }).expect(400);

  const { body } = await sam.patch(path, { doneAt: '2027-01-05T09:00:00Z', note: ' ' }).expect(200);

  expect([body.startedAt, body.note]).toEqual(['2027-01-05T08:00:00.000Z', undefined]);
  await sam.get(path).expect(200, body);
});

test.each([
  ['id', { id: '12345' }],
  ['doneAt', { doneAt: 'yesterday' }],
  ['entries', { entries: Array(301).fill(squats()[0]) }],
  ['entries.0.weightKg', { entries: squats(8, 500.5) }],
  ['entries.0.reps', { entries: squats(201) }],
  ['entries.0.reps', { entries: [{ exercise: 'Plank' }] }],
  ['entries.0.durationSec', { entries: [{ exercise: 'Walk', durationSec: 7201 }] }],
])('a bad %s is refused by name', async (field, changes) => {
  const sam = await api.account();
  const { body } = await sam.post('/session-logs', aLog('any', changes)).expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('an unknown day or log is not found', async () => {
  const sam = await api.account();
  await sam.post('/session-logs', aLog('unknown')).expect(404);
  await sam.get(`/session-logs/${randomUUID()}`).expect(404);
});
