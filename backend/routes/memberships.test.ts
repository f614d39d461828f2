import { addClass, placesTaken } from '../testing/club';
import { testApi } from '../testing/testApi';

const api = testApi();

const dob = '1985-04-09';
const debit = { date: '2027-01-01', amountCents: 2999, status: 'pending' };
const itemsOf = async (request) => (await request.expect(200)).body.items;

let staff, elsewhere;
beforeAll(async () => {
  staff = await api.account({ role: 'staff' });
  elsewhere = await api.account({ role: 'staff', clubId: 'north' });
});

test('visits and debits recorded before linking are there afterwards, once each', async () => {
  const membershipNo = 'A1';
  await staff.post('/memberships', { membershipNo: ' a 1', dob }).expect(201);
  await staff.post('/memberships', { membershipNo, dob }).expect(200);
  await staff.post('/visits', { id: 'v1', membershipNo }).expect(201);
  await staff.post('/visits', { id: 'v1', membershipNo }).expect(200);
  await staff.post('/debits', { id: 'd1', membershipNo, ...debit }).expect(201);
  await staff.post('/debits', { id: 'd1', membershipNo, ...debit, status: 'paid' }).expect(200);

  const member = await api.account();
  await member.post('/membership/link', { membershipNo, dob }).expect(200);

  expect(await itemsOf(member.get('/visits'))).toMatchObject([{ userId: member.id }]);
  expect(await itemsOf(member.get('/debits'))).toMatchObject([
    { ...debit, status: 'paid', currency: 'GBP' },
  ]);
  expect(await itemsOf(staff.get('/memberships?q=a'))).toMatchObject([
    { membershipNo, userId: member.id, displayName: member.user.displayName },
  ]);
  await staff.post('/memberships', { membershipNo, dob: '1999-09-09' }).expect(409);
});

test("staff cannot see, change or release another club's membership", async () => {
  const [{ id, membershipNo }] = await itemsOf(staff.get('/memberships?q=1001'));
  expect(await itemsOf(elsewhere.get('/memberships'))).toEqual([]);
  await elsewhere.post('/memberships', { membershipNo, dob }).expect(409);
  await elsewhere.post('/visits', { membershipNo }).expect(404);
  await elsewhere.post('/debits', { membershipNo, ...debit }).expect(404);
  await elsewhere.post(`/memberships/${id}/release`).expect(404);
  expect(await itemsOf(staff.get('/memberships?q=1001'))).toMatchObject([{ dob: '1990-01-15' }]);
});

test('a release makes the account a guest, frees its places and lets another link', async () => {
  const member = await api.account({ linked: true });
  const spin = await addClass(staff);
  await member.post(`/classes/${spin.id}/bookings`).expect(201);
  const [{ id, membershipNo, dob }] = await itemsOf(
    staff.get(`/memberships?q=${member.user.membershipNo}`),
  );

  await staff.post(`/memberships/${id}/release`).expect(200);

  await member.get('/classes').expect(403);
  expect(await placesTaken(spin.id)).toEqual({ counted: 0, booked: 0 });
  await (await api.account()).post('/membership/link', { membershipNo, dob }).expect(200);
});

test('membership 1001 has a history, and a fresh member has none', async () => {
  const [demo, fresh] = [await api.account(), await api.account({ linked: true })];
  await demo.post('/membership/link', { membershipNo: '1001', dob: '1990-01-15' }).expect(200);
  for (const path of ['/visits', '/debits']) {
    expect((await itemsOf(demo.get(path))).length).toBeGreaterThan(2);
    expect(await itemsOf(fresh.get(path))).toEqual([]);
  }
});

test('sharing twice keeps one open invitation, which the next join turns into joined', async () => {
  const [referrer, friend] = [await api.account({ linked: true }), await api.account()];
  await Promise.all([
    referrer.post('/referrals').expect(200),
    referrer.post('/referrals').expect(200),
  ]);
  expect(await itemsOf(referrer.get('/referrals'))).toMatchObject([{ status: 'sent' }]);

  await staff.post('/memberships', { membershipNo: 'R1', dob });
  const { referralCode } = referrer.user;
  await friend.post('/membership/link', { membershipNo: 'R1', dob, referralCode }).expect(200);

  expect(await itemsOf(referrer.get('/referrals'))).toMatchObject([
    { status: 'joined', inviteeUserId: friend.id, inviteeName: friend.user.displayName },
  ]);
});
