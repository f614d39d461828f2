import { RENEWED_TOKEN_HEADER } from '@gym/domain/contracts/account';
import { Paging } from '@gym/domain/contracts/common';
import express from 'express';
import supertest from 'supertest';
import { z } from 'zod';
import { errorExit } from '../middleware/errorExit';
import { anyone, creator, linked, signedIn, staff } from '../middleware/guards';
import { findPage } from '../models/resources';
import { SignIn } from '../models/SignIn';
import { User } from '../models/User';
import { authenticate } from '../services/signIns';
import { readToken, signToken } from '../services/tokens';
import { eventually } from '../testing/eventually';
import { testApi } from '../testing/testApi';
import { log } from '../utils/log';
import { prepareJson } from '../utils/preparedJson';
import { apiRouter } from './apiRouter';
import { routeTable } from './routeTable';

const api = testApi();

const LIST = Array.from({ length: 500 }, (_, index) => index);
const prepared = prepareJson(LIST);
const open = { summary: '', response: z.unknown() };

const routes = routeTable(
  {
    'GET /linked': open,
    'GET /creator': open,
    'GET /staff': open,
    'GET /zone': open,
    'GET /prepared': open,
    'GET /broken': open,
    'GET /users/:role': { ...open, query: Paging },
  },
  {
    'GET /linked': [linked, ({ user }) => user.homeClubId],
    'GET /creator': [creator, ({ user }) => user.id],
    'GET /staff': [staff, ({ user }) => user.homeClubId],
    'GET /zone': [anyone, ({ timeZone }) => ({ timeZone })],
    'GET /prepared': [signedIn, () => prepared],
    'GET /broken': [anyone, () => Promise.reject(new Error('a detail for the log'))],
    'GET /users/:role': [anyone, ({ params, query }) => findPage(User, params, { role: 1 }, query)],
  },
);
const app = express().use(apiRouter(routes), errorExit);

const get = (path, token = '') => supertest(app).get(path).auth(token, { type: 'bearer' });

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a guest', {}, [403, 403, 403]],
  ['a member', { linked: true }, [200, 403, 403]],
  ['a creator', { role: 'creator' }, [403, 200, 403]],
  ['staff', { role: 'staff' }, [200, 403, 200]],
])('%s at the linked, creator and staff guards', async (_, kind, statuses) => {
  const { token } = await api.account(kind);

  const answers = await Promise.all(['/linked', '/creator', '/staff'].map((at) => get(at, token)));

  expect(answers.map(({ status }) => status)).toEqual(statuses);
});

test('a role given behind the cache works at once, and one taken away soon stops', async () => {
  const { id, token } = await api.account();
  await get('/creator', token).expect(403);

  await User.updateOne({ _id: id }, { role: 'creator' });
  await get('/creator', token).expect(200);

  await User.updateOne({ _id: id }, { role: 'member' });
  await eventually(() => get('/creator', token).expect(403));
});

test('a known token is checked without reading the database', async () => {
  const { id, token } = await api.account();
  await authenticate(token);
  const reads = [jest.spyOn(User, 'findById'), jest.spyOn(SignIn, 'exists')];

  expect((await authenticate(token)).user.id).toBe(id);

  for (const read of reads) expect(read).not.toHaveBeenCalled();
});

test("the phone's zone is UTC unless sent, and a bad one is refused where it matters", async () => {
  await get('/zone').expect(200, { timeZone: 'UTC' });
  await get('/zone').set('X-Time-Zone', 'Europe/Paris').expect(200, { timeZone: 'Europe/Paris' });
  await get('/zone').set('X-Time-Zone', 'Mars/Olympus').expect(400);
  await get('/users/staff').set('X-Time-Zone', 'Mars/Olympus').expect(200);
});

test('a prepared answer is compressed on request and revalidated by its tag', async () => {
  const { token } = await api.account();

  const { headers } = await get('/prepared', token).expect(200, LIST);

  expect(headers['content-encoding']).toBe('gzip');
  await get('/prepared', token).set('Accept-Encoding', 'identity').expect(200, LIST);
  await get('/prepared', token).set('If-None-Match', headers.etag).expect(304);
});

test('an answer that carries a renewed token is never stored', async () => {
  const { token } = await api.account();
  const weekOld = signToken({ ...readToken(token)!, issuedAtMs: Date.now() - 7 * 86_400_000 });

  await get('/prepared', weekOld)
    .set('If-None-Match', prepared.etag)
    .expect(200)
    .expect(RENEWED_TOKEN_HEADER, /./)
    .expect('Cache-Control', 'no-store');
});

test('a fault is logged, and its detail kept from the caller', async () => {
  const logged = jest.spyOn(log, 'error').mockImplementation(() => {});

  const { text } = await get('/broken').expect(500);

  expect(text).not.toContain('detail');
  expect(logged.mock.calls[0][0].err.message).toBe('a detail for the log');
});

test('pages of rows that tie never repeat or drop one', async () => {
  await Promise.all([1, 2, 3, 4, 5].map(() => api.account()));
  const ids = await User.distinct('_id', { role: 'member' });

  const seen: string[] = [];
  for (let page = 1; page <= ids.length; page += 1) {
    const { body } = await get(`/users/member?pageSize=2&page=${page}`).expect(200);
    expect(body.total).toBe(ids.length);
    seen.push(...body.items.map(({ id }) => id));
  }

  expect(seen).toEqual(ids.sort());
});

test('an empty query value counts as not given, and a bad one is named', async () => {
  expect((await get('/users/member?page=&pageSize=')).body).toMatchObject({
    page: 1,
    pageSize: 20,
  });
  expect((await get('/users/member?pageSize=501')).body.message).toContain('between 1 and 500');
  await get('/users/%E0%A4%A').expect(400);
});
