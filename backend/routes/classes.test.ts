import { addClass, aClass, placesTaken, tomorrow } from '../testing/club';
import { testApi } from '../testing/testApi';

const api = testApi();

let clubs = 0;
async function aClub() {
  const clubId = `club-${(clubs += 1)}`;
  const join = () => api.account({ linked: true, clubId });
  return { staff: await api.account({ role: 'staff', clubId }), member: await join(), join };
}

const book = (member, { id }) => member.post(`/classes/${id}/bookings`);
const itemsOf = async (request) => (await request.expect(200)).body.items;

test("the timetable is the home club's next 14 days, soonest first", async () => {
  const [{ staff, member }, other] = [await aClub(), await aClub()];
  const later = await addClass(staff, { startAt: tomorrow(12 * 24) });
  const sooner = await addClass(staff);
  const distant = await addClass(staff, { startAt: tomorrow(14 * 24) });
  const elsewhere = await addClass(other.staff);

  expect(await itemsOf(member.get('/classes'))).toEqual([sooner, later]);
  expect(await itemsOf(staff.get('/staff/classes'))).toEqual([sooner, later, distant]);
  await member.get(`/classes/${elsewhere.id}`).expect(404);
  await book(member, elsewhere).expect(404);
  await staff.post(`/classes/${elsewhere.id}/cancel`).expect(404);
  await staff.get(`/classes/${elsewhere.id}/bookings`).expect(404);
});

test('booking again returns the booking already held, even once the class is full', async () => {
  const { staff, member, join } = await aClub();
  const spin = await addClass(staff, { capacity: 1 });

  const { body: booking } = await book(member, spin).expect(201);

  expect(booking.groupClass).toMatchObject({ bookedCount: 1, bookingId: booking.id });
  await book(member, spin).expect(200, booking);
  await book(await join(), spin).expect(409, { message: 'Class full', code: 'class_full' });
  expect(await itemsOf(staff.get(`/classes/${spin.id}/bookings`))).toEqual([
    { id: member.id, displayName: member.user.displayName, membershipNo: member.user.membershipNo },
  ]);
});

test('an overlap is refused by name, and classes that touch are not', async () => {
  const { staff, member } = await aClub();
  await book(member, await addClass(staff)).expect(201);

  const refused = await book(member, await addClass(staff, { startAt: tomorrow(0.5) })).expect(409);

  expect(refused.body.message).toBe('This overlaps your booking for Spin');
  await book(member, await addClass(staff, { startAt: tomorrow(1) })).expect(201);
  await book(member, await addClass(staff, { startAt: tomorrow(-1) })).expect(201);
});

test('the longest class still overlaps one that starts in its last minutes', async () => {
  const { staff, member } = await aClub();
  await book(member, await addClass(staff, { durationMin: 600 })).expect(201);
  await book(member, await addClass(staff, { startAt: tomorrow(9.9) })).expect(409);
});

test("cancelling frees the place, and an old booking's cancel leaves a new one alone", async () => {
  const { staff, member, join } = await aClub();
  const spin = await addClass(staff);
  const cancel = `/bookings/${(await book(member, spin)).body.id}/cancel`;

  await (await join()).post(cancel).expect(404);
  const { body } = await member.post(cancel).expect(200);
  expect(body).toMatchObject({
    status: 'cancelled',
    groupClass: { bookedCount: 0, bookingId: null },
  });

  await book(member, spin).expect(201);
  await member.post(cancel).expect(200);
  expect(await placesTaken(spin.id)).toEqual({ counted: 1, booked: 1 });
  expect(await itemsOf(member.get('/bookings?group=cancelled'))).toHaveLength(1);
});

test('from its start a class can be neither booked nor given up, and after its end it is past', async () => {
  const { staff, member, join } = await aClub();
  const spin = await addClass(staff);
  const { body: booking } = await book(member, spin);
  const started = { message: 'This class has already started', code: 'class_started' };

  api.setClock(tomorrow());
  await book(await join(), spin).expect(409, started);
  await member.post(`/bookings/${booking.id}/cancel`).expect(409, started);
  expect(await itemsOf(member.get('/bookings?group=upcoming'))).toHaveLength(1);
  expect(await itemsOf(staff.get('/staff/classes'))).toHaveLength(1);

  api.setClock(tomorrow(1));
  expect(await itemsOf(member.get('/bookings?group=upcoming'))).toEqual([]);
  expect(await itemsOf(member.get('/bookings?group=past'))).toHaveLength(1);
  expect(await itemsOf(staff.get('/staff/classes'))).toEqual([]);
  await staff.post(`/classes/${spin.id}/cancel`).expect(409);
});

test('a cancelled class cancels its bookings and tells those members once, whatever their setting', async () => {
  const { staff, member, join } = await aClub();
  const bystander = await join();
  const spin = await addClass(staff);
  await book(member, spin);

  await staff.post(`/classes/${spin.id}/cancel`).expect(200);
  await staff.post(`/classes/${spin.id}/cancel`).expect(200);

  expect(await itemsOf(member.get('/bookings'))).toMatchObject([{ status: 'cancelled' }]);
  expect(await itemsOf(member.post('/me/pushes/collect'))).toMatchObject([
    { title: 'Class cancelled', payload: { type: 'classCancelled', id: spin.id } },
  ]);
  expect(await itemsOf(bystander.post('/me/pushes/collect'))).toEqual([]);
  await book(member, spin).expect(409, { message: 'Class cancelled', code: 'class_cancelled' });
});

test('the forced conflict answers "Class full" until it is switched off', async () => {
  const { staff, member } = await aClub();
  const spin = await addClass(staff);
  await api.nobody.put('/stand-in/force-conflict', { on: true });
  await book(member, spin).expect(409, { message: 'Class full', code: 'class_full' });
  await api.nobody.put('/stand-in/force-conflict', { on: false });
  await book(member, spin).expect(201);
});

test("a retried class is created once, and its id cannot change a booked class or another club's", async () => {
  const [{ staff, member }, other] = [await aClub(), await aClub()];
  const spin = await addClass(staff, { id: 'retried' });
  await staff.post('/classes', aClass({ id: 'retried' })).expect(200, spin);
  await other.staff.post('/classes', aClass({ id: 'retried', name: 'Taken' })).expect(404);
  await book(member, spin);
  await staff.post('/classes', aClass({ id: 'retried', startAt: tomorrow(3) })).expect(200);

  expect(await itemsOf(staff.get('/classes'))).toEqual([{ ...spin, bookedCount: 1 }]);
});

test.each([
  ['startAt', tomorrow(-48)],
  ['capacity', 0],
  ['name', ' '],
])('a class with a bad %s is refused by field', async (field, value) => {
  const staff = await api.account({ role: 'staff' });
  const { body } = await staff.post('/classes', aClass({ [field]: value })).expect(400);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('the demo club has a class on every coming day, wherever the clock is moved', async () => {
  const member = await api.account({ linked: true });
  for (const now of [null, '2031-10-20T00:00:00Z']) {
    await api.nobody.put('/stand-in/clock', { now }).expect(200);
    const classes = await itemsOf(member.get('/classes?pageSize=500'));
    const days = new Set(classes.map(({ startAt }) => startAt.slice(0, 10)));
    expect(days.size).toBeGreaterThanOrEqual(14);
  }
});
