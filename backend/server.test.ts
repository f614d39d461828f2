import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer, type Socket } from 'node:net';
import { eventually } from './testing/eventually';
import { addProgram } from './testing/programs';
import { testApi } from './testing/testApi';

jest.setTimeout(90_000);

const api = testApi();

/** A wire to the test database that can be cut, since other test files share the database itself. */
async function wireToDatabase() {
  const uri = new URL(api.mongoUri);
  const databasePort = Number(uri.port);
  const pairs: [near: Socket, far: Socket][] = [];
  let cut = false;
  const relay = createServer((near) => {
    const far = connect(databasePort, '127.0.0.1');
    for (const socket of [near, far]) socket.unref().on('error', () => socket.destroy());
    pairs.push([near, far]);
    if (!cut) near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  relay.unref();
  Object.assign(uri, { port: relay.address()!.port, search: 'directConnection=true' });
  return {
    uri: uri.href,
    /** Nothing is refused and nothing answers, as when the network fails. */
    cut() {
      cut = true;
      for (const socket of pairs.flat()) socket.unpipe();
    },
    /** What was sent meanwhile arrives late. */
    resume() {
      cut = false;
      for (const [near, far] of pairs) near.pipe(far).pipe(near);
    },
    mend() {
      cut = false;
      for (const socket of pairs.splice(0).flat()) socket.destroy();
    },
  };
}

test('while the database is away the API answers 503, never 401, and then recovers', async () => {
  const wire = await wireToDatabase();
  const server = await api.anotherProcess({ MONGO_URI: wire.uri });
  const [known, unseen, leaver] = await Promise.all([api.account(), api.account(), api.account()]);
  await Promise.all([known, leaver].map((member) => member.at(server).get('/me').expect(200)));

  wire.cut();
  await leaver.post('/auth/logout').expect(204);
  await Promise.all([
    server.nobody.get('/health').expect(503),
    known.at(server).patch('/me', { notifyNews: true }).expect(503),
    unseen.at(server).get('/me').expect(503),
  ]);
  wire.mend();

  await eventually(() => unseen.at(server).get('/me').expect(200), 60_000);
  await eventually(() => leaver.at(server).get('/me').expect(401), 60_000);
});

test('a leave that was answered 503 does not run once the database is back', async () => {
  const wire = await wireToDatabase();
  const server = await api.anotherProcess({ MONGO_URI: wire.uri });
  const member = await api.account();
  const { id: programId } = await addProgram();
  const { body: enrolment } = await member.post('/enrolments', { programId });
  await member.at(server).get('/me').expect(200);

  wire.cut();
  await member.at(server).post(`/enrolments/${enrolment.id}/leave`).expect(503);
  wire.resume();
  // One member's writes take turns, so this one ends after the leave.
  await eventually(() => member.at(server).post('/enrolments/none/leave').expect(404), 60_000);

  expect((await member.get('/enrolments')).body.items).toMatchObject([{ status: 'active' }]);
}, 90_000);

test('local mode prints the code, and a stop lets the request under way finish', async () => {
  const server = await api.anotherProcess({ MODE: 'local' });
  await server.nobody.post('/stand-in/accounts').expect(404);
  const headers = { expect: '100-continue' };
  const slow = request(`${server.url}/api/auth/otp/request`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = server.stop();
  await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
  const [answer] = await once(slow.end('{"email":"sam@example.com"}'), 'response');
  await stopped;

  expect(answer.resume().statusCode).toBe(202);
  expect(server.output()).toMatch(/Sign-in code for sam@example.com: \d{6}/);
});
