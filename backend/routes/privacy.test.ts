import { randomUUID } from 'node:crypto';
import { database } from '../config/database';
import { SessionLog, toLogRow } from '../models/SessionLog';
import { addClass, placesTaken } from '../testing/club';
import { testApi } from '../testing/testApi';
import { aFollower, NOW } from '../testing/training';

const api = testApi();

/** A member with something of everything. */
async function aRegular() {
  api.setClock(NOW);
  const [member, staff, referrer] = await Promise.all([
    aFollower(api),
    api.account({ role: 'staff' }),
    api.account({ linked: true }),
  ]);
  const membership = { membershipNo: randomUUID().slice(0, 8), dob: '1985-04-09' };
  await staff.post('/memberships', membership).expect(201);
  await member
    .post('/membership/link', { ...membership, referralCode: referrer.user.referralCode })
    .expect(200);
  await staff.post('/visits', membership).expect(201);
  await staff
    .post('/debits', { ...membership, date: '2027-01-01', amountCents: 2999, status: 'paid' })
    .expect(201);
  const [spin, yoga] = await Promise.all(
    ['07', '08'].map((day) => addClass(staff, { startAt: `2027-01-${day}T18:00:00Z` })),
  );
  for (const { id } of [spin, yoga]) await member.post(`/classes/${id}/bookings`).expect(201);
  await staff.post(`/classes/${yoga.id}/cancel`).expect(200);
  await member.post('/me/pushes/collect');
  await member.post('/referrals');
  await member.plan(1, 4);
  await member.delete(`/session-logs/${(await member.log(1)).id}`);
  return { member, membership, spin, referrer, log: await member.log(0) };
}

test("the export holds all of a member's records, 2,000 sessions included, and nobody else's", async () => {
  const { member, log } = await aRegular();
  await aRegular();
  const more = Array.from({ length: 1999 }, () => toLogRow({ ...log, id: randomUUID() }));
  await SessionLog.insertMany(more, { lean: true });

  const { exportedAt, account, ...lists } = (await member.get('/me/export').expect(200)).body;

  expect(account).toEqual((await member.get('/me')).body);
  expect(lists.sessionLogs).toContainEqual(log);
  const counts = Object.entries<unknown[]>(lists).map(([name, rows]) => [name, rows.length]);
  expect(Object.fromEntries(counts.filter(([, count]) => count))).toEqual({
    memberships: 1,
    visits: 1,
    debits: 1,
    bookings: 2,
    referrals: 2,
    enrolments: 1,
    planSlots: 1,
    sessionLogs: 2000,
    exerciseRecords: 1,
  });
}, 30_000);

test('deletion corrects the counts, releases the membership and leaves no row that names the account', async () => {
  const { member, membership, spin, referrer } = await aRegular();

  await member.delete('/me').expect(204);

  await member.get('/enrolments').expect(401);
  expect(await placesTaken(spin.id)).toEqual({ counted: 0, booked: 0 });
  expect((await referrer.get(`/programs/${member.program.id}`)).body.followerCount).toBe(0);
  const naming = [];
  for (const collection of await database().collections()) {
    // Counts of guesses lapse within the hour, and program days are many and name nobody.
    if (['ratelimits', 'programdays'].includes(collection.collectionName)) continue;
    const stored = JSON.stringify(await collection.find().toArray());
    if (stored.includes(member.id) || stored.includes(member.user.email))
      naming.push(collection.collectionName);
  }
  expect(naming).toEqual([]);

  const next = await api.account();
  await next.post('/membership/link', membership).expect(200);
  expect((await next.get('/visits')).body.total).toBe(1);
}, 30_000);

test("a deleted creator's program leaves the catalogue, and its followers keep it", async () => {
  api.setClock(NOW);
  const creator = await api.account({ role: 'creator' });
  const follower = await aFollower(api, { creatorId: creator.id });
  expect((await creator.get('/me/export')).body.programDays).toHaveLength(4);

  await creator.delete('/me').expect(204);

  expect((await follower.get(`/programs?creatorId=${creator.id}`)).body.total).toBe(0);
  const { body } = await follower.get(`/programs/${follower.program.id}`).expect(200);
  expect(body).toMatchObject({ published: false, followerCount: 1, creatorName: 'Former coach' });
  await follower.log(0);
});
