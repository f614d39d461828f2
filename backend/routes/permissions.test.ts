import { aScene, type Scene } from '../testing/everyRoute/scene';
import { type Caller, send } from '../testing/everyRoute/send';
import { CHANGE_THE_CALLER, rightfulCaller, validCall } from '../testing/everyRoute/validCalls';
import { testApi } from '../testing/testApi';
import { NOW } from '../testing/training';
import { routesFor } from '.';

/**
 * Each call is valid, and names a record of the demo club or of one of its people. The columns:
 * nobody, a guest, another member of the club, another creator (with no membership), another
 * club's staff, and last the rightful caller, whose success shows that the record was real.
 */
const EXPECTED = {
  'GET /health': [200, 200, 200, 200, 200, 200],
  'GET /uploads/:id': [200, 200, 200, 200, 200, 200],
  'POST /auth/otp/verify': [200, 200, 200, 200, 200, 200],
  'POST /auth/login': [200, 200, 200, 200, 200, 200],
  'POST /auth/otp/request': [202, 202, 202, 202, 202, 202],

  'POST /auth/logout': [401, 204, 204, 204, 204, 204],
  'DELETE /me': [401, 204, 204, 204, 204, 204],
  'PUT /me/push-token': [401, 204, 204, 204, 204, 204],
  'GET /me': [401, 200, 200, 200, 200, 200],
  'PATCH /me': [401, 200, 200, 200, 200, 200],
  'PUT /me/password': [401, 200, 200, 200, 200, 200],
  'GET /me/export': [401, 200, 200, 200, 200, 200],
  'POST /me/pushes/collect': [401, 200, 200, 200, 200, 200],
  'POST /membership/link': [401, 200, 409, 200, 409, 200],

  'GET /catalogue': [401, 200, 200, 200, 200, 200],
  'GET /programs': [401, 200, 200, 200, 200, 200],
  'GET /exercises': [401, 200, 200, 200, 200, 200],
  // A draft.
  'GET /programs/:id': [401, 404, 404, 404, 404, 200],
  'GET /programs/:id/days': [401, 404, 404, 404, 404, 200],

  'GET /me/programs': [401, 403, 403, 200, 403, 200],
  'GET /me/programs/:id': [401, 403, 403, 404, 403, 200],
  'PATCH /programs/:id': [401, 403, 403, 404, 403, 200],
  'PATCH /programs/:id/days/:dayId': [401, 403, 403, 404, 403, 200],
  'POST /programs': [401, 403, 403, 201, 403, 201],
  'POST /uploads/covers': [401, 403, 403, 201, 403, 201],
  'POST /uploads/videos': [401, 403, 403, 201, 403, 201],

  'GET /enrolments': [401, 200, 200, 200, 200, 200],
  'POST /enrolments': [401, 201, 201, 201, 201, 200],
  'POST /enrolments/:id/leave': [401, 404, 404, 404, 404, 200],
  'POST /enrolments/:id/plan': [401, 404, 404, 404, 404, 200],
  'POST /enrolments/:id/move-on': [401, 404, 404, 404, 404, 200],
  'GET /plan-slots': [401, 200, 200, 200, 200, 200],
  'POST /plan-slots': [401, 409, 409, 409, 409, 201],
  'PATCH /plan-slots/:id': [401, 404, 404, 404, 404, 200],
  'DELETE /plan-slots/:id': [401, 404, 404, 404, 404, 204],
  'GET /session-logs': [401, 200, 200, 200, 200, 200],
  'POST /session-logs': [401, 201, 201, 201, 201, 201],
  'GET /session-logs/:id': [401, 404, 404, 404, 404, 200],
  'PATCH /session-logs/:id': [401, 404, 404, 404, 404, 200],
  'DELETE /session-logs/:id': [401, 404, 404, 404, 404, 204],
  'GET /exercise-records': [401, 200, 200, 200, 200, 200],
  'GET /exercise-series': [401, 200, 200, 200, 200, 200],
  'GET /training-weeks': [401, 200, 200, 200, 200, 200],

  'GET /classes': [401, 403, 200, 403, 200, 200],
  'GET /classes/:id': [401, 403, 200, 403, 404, 200],
  'POST /classes/:id/bookings': [401, 403, 201, 403, 404, 201],
  'GET /bookings': [401, 403, 200, 403, 200, 200],
  'POST /bookings/:id/cancel': [401, 403, 404, 403, 404, 200],
  'GET /clubs/:id': [401, 403, 200, 403, 200, 200],
  'GET /visits': [401, 403, 200, 403, 200, 200],
  'GET /debits': [401, 403, 200, 403, 200, 200],
  'GET /referrals': [401, 403, 200, 403, 200, 200],
  'POST /referrals': [401, 403, 200, 403, 200, 200],
  'GET /news': [401, 200, 200, 200, 200, 200],
  'GET /news/:id': [401, 404, 200, 404, 404, 200],

  'GET /staff/classes': [401, 403, 403, 403, 200, 200],
  'GET /memberships': [401, 403, 403, 403, 200, 200],
  'POST /classes': [401, 403, 403, 403, 201, 201],
  'POST /memberships': [401, 403, 403, 403, 201, 201],
  'POST /news': [401, 403, 403, 403, 201, 201],
  'POST /uploads/news-images': [401, 403, 403, 403, 201, 201],
  'POST /classes/:id/cancel': [401, 403, 403, 403, 404, 200],
  'GET /classes/:id/bookings': [401, 403, 403, 403, 404, 200],
  'POST /memberships/:id/release': [401, 403, 403, 403, 404, 200],
  'POST /visits': [401, 403, 403, 403, 404, 201],
  'POST /debits': [401, 403, 403, 403, 404, 201],
  'POST /imports': [401, 401, 401, 401, 401, 200],

  'GET /live-sessions': [401, 403, 200, 403, 200, 200],
  'GET /live-sessions/:id': [401, 403, 200, 403, 200, 200],
  'GET /me/live-sessions': [401, 403, 403, 200, 403, 200],
  'POST /live-sessions': [401, 403, 403, 201, 403, 201],
  'POST /live-sessions/:id/start': [401, 403, 403, 404, 403, 200],
  'POST /live-sessions/:id/end': [401, 403, 403, 404, 403, 200],
  'POST /live-sessions/:id/cancel': [401, 403, 403, 404, 403, 204],
};

/** These would change what the strangers may do on another route. */
const NEED_NEW_STRANGERS = new Set([...CHANGE_THE_CALLER, 'POST /enrolments']);

const api = testApi();
const routes = routesFor('production');

const newStrangers = (): Promise<Caller[]> =>
  Promise.all([
    {},
    api.account(),
    api.account({ linked: true }),
    api.account({ role: 'creator' }),
    api.account({ role: 'staff', clubId: 'across-town' }),
  ]);

let scene: Scene;
let strangers: Caller[];
beforeAll(async () => {
  [scene, strangers] = await Promise.all([aScene(api), newStrangers()]);
});
beforeEach(() => api.setClock(NOW));

test('the table names every route, and no other', () => {
  expect(Object.keys(EXPECTED).sort()).toEqual(routes.map(({ key }) => key).sort());
});

test.each(routes)('$key answers each caller as the table says', async (route) => {
  const { key } = route;
  await scene.enrolment();
  const callers = [
    ...(NEED_NEW_STRANGERS.has(key) ? await newStrangers() : strangers),
    await rightfulCaller(route, scene),
  ];
  const statuses = [];
  // Everyone tries the same record, while a body such as a mailed code is good only once.
  const onRecord = route.path.includes(':') && (await validCall(key, scene, {}));
  for (const caller of callers) {
    const call = onRecord || (await validCall(key, scene, caller));
    statuses.push((await send(api.url, key, caller, call)).status);
  }
  expect(statuses).toEqual(EXPECTED[key]);
});
