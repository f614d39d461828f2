import { PushReceipt } from '../models/Push';
import { SignIn } from '../models/SignIn';
import { eventually } from '../testing/eventually';
import { pushDevice } from '../testing/pushDevice';
import { testApi } from '../testing/testApi';

const api = testApi();

async function subscriber(options = {}) {
  const member = await api.account({ linked: true, ...options });
  await member.patch('/me', { notifyNews: true }).expect(200);
  return member;
}

async function postNews(post = {}, where = {}) {
  const staff = await api.account({ role: 'staff', networkNews: true, ...where });
  const { body } = await staff
    .post('/news', { title: 'Pool closed', body: 'x', ...post })
    .expect(201);
  return { type: 'news', id: body.id };
}

const collect = async (member) =>
  (await member.post('/me/pushes/collect').expect(200)).body.items.map(({ payload }) => payload);

test('a push posted through one process reaches a member connected to the other', async () => {
  const other = await api.anotherProcess();
  const { received } = await pushDevice(other, (await subscriber()).token);
  const news = await postNews();
  await eventually(() => expect(received).toContainEqual(news));
});

test('news reaches only its own club or the whole network, and only with the setting on', async () => {
  const silent = await api.account({ linked: true });
  const away = await subscriber({ clubId: 'away' });
  const [off, elsewhere] = await Promise.all([
    pushDevice(api, silent.token),
    pushDevice(api, away.token),
  ]);
  await postNews();
  const network = await postNews({ network: true });

  await eventually(() => expect(elsewhere.received).toContainEqual(network));
  expect(elsewhere.received.filter(({ id }) => id !== network.id)).toEqual([]);
  expect(off.received).toEqual([]);
  await silent.patch('/me', { notifyNews: true });
  expect(await collect(silent)).toEqual([]);
});

test('what was missed arrives once, at the next connection', async () => {
  const member = await subscriber();
  const missed = [await postNews(), await postNews()];
  const { received } = await pushDevice(api, member.token);
  await eventually(() => expect(received).toEqual(expect.arrayContaining(missed)));
  await eventually(async () =>
    expect(await PushReceipt.countDocuments({ _id: { $regex: `^${member.id}` } })).toBe(2),
  );
  expect(await collect(member)).toEqual([]);
});

test('a push that was never acknowledged is handed to one of two background fetches', async () => {
  const member = await subscriber();
  const { received } = await pushDevice(api, member.token, { acknowledges: false });
  const news = await postNews();
  await eventually(() => expect(received).toContainEqual(news));
  expect((await Promise.all([collect(member), collect(member)])).flat()).toEqual([news]);
});

test('the socket turns away a bad token, and sends nothing after sign-out', async () => {
  await expect(pushDevice(api, 'not a token')).rejects.toThrow('not_signed_in');
  const member = await subscriber();
  const { socket, received } = await pushDevice(api, member.token);
  await member.post('/auth/logout').expect(204);
  await postNews();
  await eventually(() => expect(socket.connected).toBe(false));
  expect(received).toEqual([]);
});

test('a push token belongs to the account that registered it last, until sign-out', async () => {
  const [first, second] = [await api.account(), await api.account()];
  const owners = () => SignIn.distinct('userId', { pushToken: 'shared phone' });
  await first.put('/me/push-token', { token: 'shared phone' }).expect(204);
  await second.put('/me/push-token', { token: 'shared phone' }).expect(204);
  expect(await owners()).toEqual([second.id]);
  await second.post('/auth/logout');
  expect(await owners()).toEqual([]);
});
