import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { testApi } from './testing/testApi';

const FOR_GOOD = 'public, max-age=31536000, immutable';
const PAGE = '<!doctype html><title>App</title>';
const SCRIPT = `/_expo/entry-${'0a'.repeat(16)}.js`;
const EXPO_WEB = 'http://localhost:8081';

const folder = mkdtempSync(join(tmpdir(), 'gym-club-files-'));
afterAll(() => rmSync(folder, { recursive: true }));

for (const [path, content] of Object.entries({
  'web/index.html': PAGE,
  'web/index.html.gz': gzipSync(PAGE),
  'web/sw.js': 'worker',
  [`web${SCRIPT}`]: 'plain',
  [`web${SCRIPT}.gz`]: gzipSync('packed beforehand'),
  'media/clips/squat.mp4': '0123456789',
  'private.txt': 'private',
})) {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), content);
}

const api = testApi(() => ({
  WEB_DIR: join(folder, 'web'),
  MEDIA_DIR: join(folder, 'media'),
  CORS_ORIGINS: EXPO_WEB,
}));

const get = (path) => supertest(api.url).get(path);

describe('bad input', () => {
  const post = (body) => api.nobody.post('/auth/otp/request').type('json').send(body);

  test.each([
    ['malformed JSON', '{"email": ', 400, 'The body is not valid JSON'],
    ['a form', 'email=sam@example.com', 400, 'The body is not valid JSON'],
    ['no body', undefined, 400, 'Enter an e-mail address such as sam@example.com'],
    ['a list', [], 400, 'body: Invalid input: expected object, received array'],
    ['a wrong type', { email: 7 }, 400, 'Enter an e-mail address such as sam@example.com'],
    ['a query operator', { email: { $ne: null } }, 400, 'Enter an e-mail address such as'],
    ['a second header line', { email: 'a@example.com\nBcc: b@example.com' }, 400, 'Enter an'],
    ['a body over the limit', { email: 'x'.repeat(2 ** 20) }, 413, 'at most 1 MB'],
  ])('%s gets a clear refusal', async (_, sent, status, message) => {
    const { body } = await post(sent).expect(status);

    expect(body.message).toContain(message);
  });

  test('a 400 names every bad field', async () => {
    const member = await api.account();

    const { body } = await member.patch('/me', { displayName: ' ', notifyNews: 'yes' }).expect(400);

    expect(body.message).toBe('Name is required');
    expect(Object.keys(body.fields)).toEqual(['displayName', 'notifyNews']);
  });

  test('a bad encoding of the body or the address is a 4xx', async () => {
    await post('{}').set('Content-Encoding', 'gzip').expect(400);
    await post('{}').set('Content-Encoding', 'morse').expect(415);
    await post('{}').type('application/json; charset=latin1').expect(415);
    await get('/%E0%A4%A').expect(400);
  });

  test('the guard answers before the body is read', async () => {
    await api.nobody.patch('/me').type('json').send('{').expect(401);
  });
});

test('health is at both addresses, with a request id and security headers', async () => {
  const [inApi, atRoot] = await Promise.all([get('/api/health'), get('/health')]);

  expect([inApi.body, atRoot.body]).toEqual([{ status: 'ok' }, { status: 'ok' }]);
  expect(inApi.headers['x-request-id']).not.toBe(atRoot.headers['x-request-id']);
  expect(inApi.headers['x-content-type-options']).toBe('nosniff');
  expect(inApi.headers['content-security-policy']).toContain("default-src 'self'");
});

test('only the listed origins may call from a browser', async () => {
  const allowed = async (origin) =>
    (await get('/api/health').set('Origin', origin)).headers['access-control-allow-origin'];

  expect(await allowed(EXPO_WEB)).toBe(EXPO_WEB);
  expect(await allowed('https://elsewhere.example')).toBeUndefined();
});

test('a clip comes in ranges, and is cached for good only under a versioned address', async () => {
  await get('/media/clips/squat.mp4?v=1')
    .set('Range', 'bytes=2-4')
    .expect(206)
    .expect('Content-Range', 'bytes 2-4/10')
    .expect('Cache-Control', FOR_GOOD);
  await get('/media/clips/squat.mp4').expect(200).expect('Cache-Control', 'no-cache');
  await get('/media/clips/squat.mp4?v=1').set('Range', 'bytes=50-').expect(416);
});

test('hashed files of the web build are cached for good, the page and the worker never', async () => {
  await get(SCRIPT).expect(200, 'packed beforehand').expect('Cache-Control', FOR_GOOD);
  await get(SCRIPT).set('Accept-Encoding', 'identity').expect(200, 'plain');
  await get('/sw.js').expect(200).expect('Cache-Control', 'no-cache');
  for (const appRoute of ['/', '/programs/first-steps?week=2', '/week/']) {
    await get(appRoute).expect(200, PAGE).expect('Cache-Control', 'no-cache');
  }
});

test.each(['/api/nothing', '/media/nothing', '/_expo/gone.js', '/media/..%2fprivate.txt'])(
  '%s is a 404, not the page',
  async (path) => {
    await get(path).expect(404).expect('Content-Type', /json/);
  },
);
