import { createHmac } from 'node:crypto';
import { applySettings, readSettings, settings } from '../config/settings';
import { LiveSession } from '../models/LiveSession';
import { eventually } from '../testing/eventually';
import { dial, inMinutes, scheduleIn } from '../testing/liveCalls';
import { testApi } from '../testing/testApi';

const api = testApi();
let other;

jest.setTimeout(60_000);
beforeAll(async () => void (other = await api.anotherProcess()), 90_000);

const newMember = () => api.account({ linked: true });

async function sessionIn(minutes) {
  const coach = await api.account({ role: 'creator' });
  return { coach, ...(await scheduleIn(minutes, coach)) };
}

function send(from, to, sdp) {
  from.socket.emit('signal', { peerId: to.id, attempt: 1, message: { type: 'offer', sdp } });
}

const heardBy = (phone) => phone.signals.map(({ peerId, message }) => [peerId, message.sdp]);
const becomes = (phone, state) => eventually(() => expect(phone.state).toBe(state));

test("only a linked member inside the window, or the session's coach, is admitted", async () => {
  const { coach, channel } = await sessionIn(15);
  const member = await newMember();
  const answerTo = async (account, asked = channel) => (await dial(api, account, asked)).state;

  expect(await answerTo(member)).toBe('early');
  api.setClock(inMinutes(6));
  expect(await answerTo({ token: 'expired' })).toBe('not_signed_in');
  expect(await answerTo(await api.account())).toBe('not_allowed');
  expect(await answerTo(await api.account({ role: 'creator' }))).toBe('not_allowed');
  expect(await answerTo(member, { not: 'a channel' })).toBe('not_allowed');
  expect(await answerTo(member, 'no-such-session')).toBe('ended');
  expect(await answerTo(member)).toBe('admitted');
  expect(await answerTo(coach)).toBe('admitted');
  api.setClock(inMinutes(46));
  expect(await answerTo(await newMember())).toBe('ended');
});

test('across two processes, signals pass between coach and member and nowhere else', async () => {
  const [call, elsewhere] = [await sessionIn(5), await sessionIn(5)];
  const coach = await dial(api, call.coach, call.channel);
  const ann = await dial(other, await newMember(), call.channel);
  const bob = await dial(api, await newMember(), call.channel);
  const otherCoach = await dial(api, elsewhere.coach, elsewhere.channel);
  const otherMember = await dial(api, await newMember(), elsewhere.channel);

  send(bob, ann, 'member to member');
  send(otherCoach, ann, "another call's coach");
  send(otherMember, coach, "another call's member");
  send(coach, ann, 'x'.repeat(50_001));
  coach.socket.emit('signal', null);
  ann.socket.emit('camera', 'yes');
  send(ann, coach, 'to the coach');
  await eventually(() => expect(heardBy(coach)).toEqual([[ann.id, 'to the coach']]));
  send(coach, ann, 'to Ann');
  bob.socket.emit('camera', true);

  await eventually(() => {
    expect(heardBy(ann)).toEqual([[coach.id, 'to Ann']]);
    expect(ann.peers).toEqual([{ id: coach.id, name: call.coachName, camera: false }]);
    expect(coach.peers).toMatchObject([
      { id: ann.id, camera: false },
      { id: bob.id, camera: true },
    ]);
  });
  expect(bob.signals).toEqual([]);
});

test('of ten members racing on two processes six get in, and the coach still does', async () => {
  const { coach, channel } = await sessionIn(5);
  const members = await Promise.all(Array.from({ length: 10 }, newMember));

  const phones = await Promise.all(
    members.map((member, index) => dial(index % 2 ? api : other, member, channel)),
  );

  const states = phones.map(({ state }) => state).sort();
  expect(states).toEqual([...Array(6).fill('admitted'), ...Array(4).fill('full')]);
  const coachPhone = await dial(other, coach, channel);
  await eventually(() => expect(coachPhone.peers).toHaveLength(6));
});

test('a seat waits for a dropped member, follows them to another phone, and is freed by leaving', async () => {
  const { coach, channel } = await sessionIn(5);
  const [seventh, eighth, ...six] = await Promise.all(Array.from({ length: 8 }, newMember));
  const coachPhone = await dial(api, coach, channel);
  const phones = await Promise.all(six.map((member) => dial(api, member, channel)));
  const coachSees = (count) => eventually(() => expect(coachPhone.peers).toHaveLength(count));
  await coachSees(6);

  phones[0].socket.io.engine.close();
  await coachSees(5);
  expect((await dial(other, seventh, channel)).state).toBe('full');
  const back = await dial(other, six[0], channel);
  expect(back.state).toBe('admitted');

  const tablet = await dial(api, six[0], channel);
  await becomes(back, 'replaced');
  await coachSees(6);
  tablet.socket.disconnect();
  await coachSees(5);
  expect((await dial(other, seventh, channel)).state).toBe('admitted');

  await coachSees(6);
  phones[1].socket.io.engine.close();
  await coachSees(5);
  await LiveSession.updateOne(
    { _id: channel, 'seats.userId': six[1].id },
    { 'seats.$.heldUntil': inMinutes(-1) },
  );
  expect((await dial(api, eighth, channel)).state).toBe('admitted');
});

test.each(['end', 'cancel'])("the coach's %s ends the call on every process", async (verb) => {
  const { coach, channel, id } = await sessionIn(5);
  const phones = [await dial(api, coach, channel), await dial(other, await newMember(), channel)];

  await coach.post(`/live-sessions/${id}/${verb}`);

  for (const phone of phones) await becomes(phone, 'ended');
});

test('signing out puts a member out, and the window closing ends the call', async () => {
  const { coach, channel } = await sessionIn(5);
  const member = await newMember();
  const [coachPhone, phone] = [await dial(api, coach, channel), await dial(api, member, channel)];

  await member.post('/auth/logout');
  await becomes(phone, 'not_allowed');
  api.setClock(inMinutes(36));
  await becomes(coachPhone, 'ended');
});

test('there is no relay server until the owner sets one, and its secret stays on the server', async () => {
  const { coach, channel } = await sessionIn(5);
  expect((await dial(api, coach, channel)).iceServers).toEqual([]);

  const env = { MODE: 'stand-in', MONGO_URI: api.mongoUri, ICE_URLS: 'turn:relay.invalid:3478' };
  expect(() => readSettings(env)).toThrow('TURN_SECRET is missing');
  expect(() => readSettings({ ...env, ICE_URLS: 'relay.invalid' })).toThrow('ICE_URLS: must list');
  const { iceUrls, turnSecret } = readSettings({ ...env, TURN_SECRET: 'shared' });
  applySettings({ ...settings(), iceUrls, turnSecret });

  const [{ username, ...relay }] = (await dial(api, coach, channel)).iceServers;
  const credential = createHmac('sha1', 'shared').update(username).digest('base64');
  expect(relay).toEqual({ urls: [env.ICE_URLS], credential });
  expect(parseInt(username) * 1000).toBeGreaterThan(inMinutes(145).getTime());
});
