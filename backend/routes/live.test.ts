import { inMinutes, planIn, scheduleIn } from '../testing/liveCalls';
import { testApi } from '../testing/testApi';

const api = testApi();

const listed = async (account, path = '/live-sessions') =>
  (await account.get(`${path}?pageSize=500`).expect(200)).body.items;

test('a coach with no club schedules, starts and ends a session that every club sees', async () => {
  const coach = await api.account({ role: 'creator' });
  const member = await api.account({ linked: true, clubId: 'north' });
  const { id } = await scheduleIn(20, coach);
  const seen = async () => (await listed(member)).find((session) => session.id === id);
  expect(await seen()).toMatchObject({ coachName: coach.user.displayName, status: 'scheduled' });
  await coach.get(`/live-sessions/${id}`).expect(200);

  await coach.post(`/live-sessions/${id}/start`).expect(409);
  api.setClock(inMinutes(11));
  await coach.post(`/live-sessions/${id}/start`).expect(200);
  await coach.post(`/live-sessions/${id}/cancel`).expect(409);
  api.setClock(inMinutes(55));
  expect(await seen()).toMatchObject({ status: 'live', clipUrl: null });

  await coach.post(`/live-sessions/${id}/end`).expect(200);
  expect(await seen()).toBeUndefined();
  await coach.post(`/live-sessions/${id}/start`).expect(409);
});

test('a session that nobody starts ends by itself, and a cancelled one is gone', async () => {
  const coach = await api.account({ role: 'creator' });
  const [missed, cancelled, kept] = await Promise.all(
    [5, 60, 120].map((minutes) => scheduleIn(minutes, coach)),
  );

  await coach.post(`/live-sessions/${cancelled.id}/cancel`).expect(204);
  api.setClock(inMinutes(36));

  expect((await listed(coach, '/me/live-sessions')).map(({ id }) => id)).toEqual([kept.id]);
  expect((await coach.get(`/live-sessions/${missed.id}`)).body.status).toBe('ended');
});

test("guests see nothing, members schedule nothing, and a coach cannot touch another's", async () => {
  const { id } = await scheduleIn(5, await api.account({ role: 'creator' }));
  const [guest, member, rival] = await Promise.all(
    [{}, { linked: true }, { role: 'creator' }].map((kind) => api.account(kind)),
  );

  await api.nobody.get('/live-sessions').expect(401);
  await guest.get('/live-sessions').expect(403);
  await guest.get(`/live-sessions/${id}`).expect(403);
  await member.post('/live-sessions', planIn(5)).expect(403);
  for (const verb of ['start', 'end', 'cancel']) {
    await rival.post(`/live-sessions/${id}/${verb}`).expect(404);
  }
  expect((await member.get(`/live-sessions/${id}`)).body.status).toBe('scheduled');
});

test('a bad plan names its field, and a double tap schedules once', async () => {
  const coach = await api.account({ role: 'creator' });
  const faults = async (plan) => (await coach.post('/live-sessions', plan).expect(400)).body.fields;

  expect(await faults(planIn(-20))).toEqual({ startAt: 'That time has passed' });
  expect(await faults({ ...planIn(5), durationMin: 500 })).toHaveProperty('durationMin');
  const plan = planIn(5);
  const answers = await Promise.all([1, 2].map(() => coach.post('/live-sessions', plan)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 400]);
});

test.each([0, 9 * 24 * 60, -3 * 24 * 60])(
  'the demo club has a demo under way and two to come, %i minutes from now',
  async (minutes) => {
    api.setClock(inMinutes(minutes));
    const demosFor = async (kind) =>
      (await listed(await api.account(kind))).filter(({ clipUrl }) => clipUrl);

    const demos = await demosFor({ linked: true });

    expect(demos.map(({ startAt, asOf }) => startAt <= asOf)).toEqual([true, false, false]);
    expect(demos[0].coachName).toBe('Home Training Team');
    expect(await demosFor({ linked: true, clubId: 'north' })).toEqual([]);
  },
);
