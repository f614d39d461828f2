import { once } from 'node:events';
import { standInApi } from '@gym/domain/contracts/standIn';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { startApiProcess } from './testing/apiProcess';
import { clientFor } from './testing/client';
import { dropDatabase, emptyDatabase } from './testing/databases';
import { eventually } from './testing/eventually';

const MONGO_URI = emptyDatabase();
const inbox: ParsedMail[] = [];

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) =>
    password === 'post-secret' ? done(null, { user: username }) : done(new Error('Who?')),
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith('bounce') ? new Error('No such mailbox') : undefined),
  onData: (stream, _, done) =>
    simpleParser(stream).then((mail) => {
      inbox.push(mail);
      done();
    }),
});

let servers, first, second;

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const env = {
    MODE: 'production',
    MONGO_URI,
    LOG_LEVEL: 'info',
    SMTP_URL: `smtp://gym:post-secret@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Gym Club <hello@example.com>',
  };
  // Both start at once, on an empty database.
  servers = await Promise.all([startApiProcess(env), startApiProcess(env)]);
  [first, second] = servers.map(({ url }) => clientFor(url));
}, 120_000);

afterAll(async () => {
  await Promise.all(servers.map(({ stop }) => stop()));
  await dropDatabase(MONGO_URI);
  await new Promise((closed) => smtp.close(closed));
});

/** Asks one process for the code, and gives it to the other. */
async function signIn(email) {
  await first.post('/auth/otp/request', { email }).expect(202);
  const [code] = inbox.at(-1)!.text!.match(/\d{6}/)!;
  const { body } = await second.post('/auth/otp/verify', { email, code }).expect(200);
  const [here, there] = servers.map(({ url }) => clientFor(url, body.token));
  return { code, token: body.token, here, there };
}

test('a code arrives by SMTP and signs in, and the logs hold no secret', async () => {
  const { code, token, there } = await signIn('sam@example.com');
  const { headers } = await there.get('/me').expect(200);

  expect(inbox.at(-1)).toMatchObject({
    subject: `${code} is your Gym Club Workout code`,
    from: { value: [{ address: 'hello@example.com' }] },
    to: { text: 'sam@example.com' },
  });
  await eventually(() => expect(servers[1].output()).toContain(headers['x-request-id']));
  const printed = servers.map(({ output }) => output()).join();
  expect(printed).not.toMatch(new RegExp(`\\b${code}\\b|${token}|post-secret|sam@example`));
});

test('a mail that the server refuses is reported, not passed off as sent', async () => {
  const { body } = await first
    .post('/auth/otp/request', { email: 'bounce@example.com' })
    .expect(503);

  expect(body.message).toContain('could not send the e-mail');
});

test('sign-out through one process reaches the other', async () => {
  const { here, there } = await signIn('alex@example.com');
  await there.get('/me').expect(200);

  await here.post('/auth/logout').expect(204);

  await here.get('/me').expect(401);
  await eventually(() => there.get('/me').expect(401));
});

test('the processes share one rate limit', async () => {
  const ask = (server) => server.post('/auth/otp/request', { email: 'keen@example.com' });

  const answers = await Promise.all([1, 2, 3, 4, 5, 6].flatMap(() => [ask(first), ask(second)]));

  expect(answers.filter(({ status }) => status === 202)).toHaveLength(10);
});

test.each(Object.keys(standInApi))('%s does not exist', async (route) => {
  const [method, path] = route.split(' ');

  await first[method.toLowerCase()](path).expect(404, {
    message: 'Route not found',
    code: 'not_found',
  });
});

test('the demo membership does not exist', async () => {
  const { here } = await signIn('kim@example.com');

  await here.post('/membership/link', { membershipNo: '1001', dob: '1990-01-15' }).expect(404);
});
