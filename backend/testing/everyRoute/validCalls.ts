import { randomUUID } from 'node:crypto';
import { DEMO_CLUB_ID } from '../../services/demoClub';
import { now } from '../../utils/clock';
import { aLog, NEXT_WEEK, NOW, squats } from '../training';
import { aDay, aDraft, MP4, PNG, type Scene } from './scene';
import type { Call, Caller } from './send';

type Maker = (scene: Scene, caller: Caller) => Call | Promise<Call>;

const PASSWORD = 'a long enough password';
const newEmail = () => `${randomUUID()}@example.com`;

/** A call on a record that `make` creates for the scene's own people. */
const on =
  (make: (scene: Scene) => Promise<{ id: string }>, body?: unknown): Maker =>
  async (scene) => ({ params: { id: (await make(scene)).id }, body });

const aDebit = ({ desk }: Scene) => ({
  id: randomUUID(),
  membershipNo: desk.user.membershipNo,
  date: '2027-01-01',
  amountCents: 2999,
  status: 'paid',
});
const aVisit = ({ desk }: Scene) => ({
  id: randomUUID(),
  membershipNo: desk.user.membershipNo,
  at: NOW,
});
const aMembership = () => ({ membershipNo: randomUUID().slice(-12), dob: '1985-04-09' });

/** What each route needs in order to succeed. A route that is not here needs nothing. */
const MAKERS: Record<string, Maker> = {
  'POST /auth/otp/request': () => ({ body: { email: newEmail() } }),
  async 'POST /auth/otp/verify'({ codeFor }) {
    const email = newEmail();
    return { body: { email, code: await codeFor(email) } };
  },
  async 'POST /auth/login'({ api, codeFor }) {
    const { user, put } = await api.account();
    await put('/me/password', { code: await codeFor(user.email), password: PASSWORD }).expect(200);
    return { body: { email: user.email, password: PASSWORD } };
  },
  'PATCH /me': () => ({ body: { displayName: 'Sam' } }),
  'PUT /me/password': async ({ codeFor }, { user }) => ({
    body: { code: await codeFor(user?.email ?? newEmail()), password: PASSWORD },
  }),
  async 'POST /membership/link'({ membership }) {
    const { membershipNo, dob } = await membership();
    return { body: { membershipNo, dob } };
  },
  'PUT /me/push-token': () => ({ body: { token: randomUUID() } }),

  'GET /programs/:id': on((scene) => scene.draft()),
  'GET /programs/:id/days': on((scene) => scene.draft()),
  'GET /me/programs/:id': on((scene) => scene.draft()),
  'POST /programs': () => ({ body: { ...aDraft(), published: true } }),
  'PATCH /programs/:id': on((scene) => scene.draft(), aDraft()),
  async 'PATCH /programs/:id/days/:dayId'({ coach, draft }) {
    const { id } = await draft();
    const { days } = (await coach.get(`/me/programs/${id}`)).body;
    return { params: { id, dayId: days[0].id }, body: aDay() };
  },

  'POST /enrolments': ({ owner }) => ({ body: { programId: owner.program.id } }),
  'POST /enrolments/:id/leave': on((scene) => scene.enrolment()),
  'POST /enrolments/:id/plan': on((scene) => scene.enrolment(), {
    startDate: NEXT_WEEK,
    weekdays: [0, 3],
  }),
  'POST /enrolments/:id/move-on': on((scene) => scene.enrolment()),
  'POST /plan-slots': ({ freeSlot }) => ({ body: freeSlot() }),
  'PATCH /plan-slots/:id': on((scene) => scene.slot(), { weekday: 4 }),
  'DELETE /plan-slots/:id': on((scene) => scene.slot()),
  'POST /session-logs': ({ owner }) => ({
    body: aLog(owner.dayIds[0], { startedAt: '2027-01-06T08:00:00Z' }),
  }),
  'GET /session-logs/:id': on((scene) => scene.log()),
  'PATCH /session-logs/:id': on((scene) => scene.log(), { entries: squats(10) }),
  'DELETE /session-logs/:id': on((scene) => scene.log()),
  'GET /exercise-series': () => ({ query: { key: 'squat' } }),

  'GET /classes/:id': on((scene) => scene.groupClass()),
  'POST /classes/:id/bookings': on((scene) => scene.groupClass()),
  'POST /bookings/:id/cancel': on((scene) => scene.booking()),
  'POST /classes': ({ freeClass }) => ({ body: freeClass() }),
  'POST /classes/:id/cancel': on((scene) => scene.groupClass()),
  'GET /classes/:id/bookings': on(async (scene) => (await scene.booking()).groupClass),
  'GET /clubs/:id': () => ({ params: { id: DEMO_CLUB_ID } }),
  'POST /memberships': () => ({ body: aMembership() }),
  'POST /memberships/:id/release': on((scene) => scene.membership()),
  'POST /visits': (scene) => ({ body: aVisit(scene) }),
  'POST /debits': (scene) => ({ body: aDebit(scene) }),
  'POST /imports': (scene) => ({
    body: { memberships: [aMembership()], visits: [aVisit(scene)], debits: [aDebit(scene)] },
  }),
  'GET /news/:id': on((scene) => scene.news()),
  'POST /news': () => ({ body: { title: 'Open late', body: 'Until midnight on Friday.' } }),

  'POST /uploads/news-images': () => ({ file: PNG }),
  'POST /uploads/covers': () => ({ file: PNG }),
  'POST /uploads/videos': () => ({ file: MP4 }),
  'GET /uploads/:id': on(async ({ cover }) => ({ id: (await cover()).url.split('/').at(-1) })),

  'GET /live-sessions/:id': on((scene) => scene.live()),
  'POST /live-sessions': ({ livePlan }) => ({ body: livePlan() }),
  'POST /live-sessions/:id/start': on(async ({ coach, live }) => {
    // A coach leads one session at a time.
    const [current] = (await coach.get('/me/live-sessions')).body.items;
    if (current) await coach.post(`/live-sessions/${current.id}/end`).expect(200);
    return live(now().toISOString());
  }),
  'POST /live-sessions/:id/end': on((scene) => scene.live()),
  'POST /live-sessions/:id/cancel': on((scene) => scene.live()),
};

export async function validCall(key: string, scene: Scene, caller: Caller): Promise<Call> {
  return MAKERS[key]?.(scene, caller) ?? {};
}

/** These end or change the account that calls them, so each call takes a new one. */
export const CHANGE_THE_CALLER = new Set([
  'POST /auth/logout',
  'DELETE /me',
  'POST /membership/link',
]);

const DRAFT_READS = new Set(['GET /programs/:id', 'GET /programs/:id/days']);

/** Whom the route and its records are for. */
export async function rightfulCaller({ key, guard }, scene: Scene): Promise<Caller> {
  if (CHANGE_THE_CALLER.has(key)) return scene.api.account();
  if (DRAFT_READS.has(key)) return scene.coach;
  const byGuard = { creator: scene.coach, staff: scene.desk, clubSystem: scene.clubSystem };
  return byGuard[guard.name] ?? scene.owner;
}
