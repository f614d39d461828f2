import { slotDate } from '@gym/domain/rules/slots';
import { addProgram } from '../testing/programs';
import { testApi } from '../testing/testApi';
import { aFollower, NEXT_WEEK, NOW, THIS_WEEK } from '../testing/training';

const api = testApi();
beforeEach(() => api.setClock(NOW));

const planAll = (member, changes = {}) =>
  member.post(`/enrolments/${member.enrolmentId}/plan`, {
    startDate: '2027-01-06',
    weekdays: [0, 3],
    ...changes,
  });
const moveOn = (member) => member.post(`/enrolments/${member.enrolmentId}/move-on`);
const datesIn = ({ body }) => body.slots.map(slotDate);
const missedBy = async (member) => (await member.enrolments())[0].missedDayIds;

test('the whole program goes on the chosen weekdays, in order and at the chosen time', async () => {
  const sam = await aFollower(api);

  const answer = await planAll(sam, { weekdays: [3, 0, 3], time: '18:30' }).expect(200);

  expect(datesIn(answer)).toEqual(['2027-01-07', '2027-01-11', '2027-01-14', '2027-01-18']);
  expect(answer.body.slots).toMatchObject(
    sam.dayIds.map((programDayId) => ({ programDayId, time: '18:30' })),
  );
  expect((await sam.enrolments())[0].weekdays).toEqual([0, 3]);
});

test('planning again replaces the undone slots and keeps the done one', async () => {
  const sam = await aFollower(api);
  await planAll(sam).expect(200);
  await sam.log(0);

  const answer = await planAll(sam, { startDate: NEXT_WEEK, weekdays: [1, 2, 5] }).expect(200);

  expect(await sam.week()).toMatchObject([{ programDayId: sam.dayIds[0], done: true }]);
  expect(await sam.week(NEXT_WEEK)).toEqual(answer.body.slots);
  expect(datesIn(answer)).toEqual(['2027-01-12', '2027-01-13', '2027-01-16']);
});

test('a plan that meets a full day names it and changes nothing', async () => {
  const [sam, other] = await Promise.all([aFollower(api), addProgram()]);
  await sam.post('/enrolments', { programId: other.id }).expect(201);
  for (const { id } of other.days) await sam.plan(0, 3, { weekStart: NEXT_WEEK, programDayId: id });
  const slot = await sam.plan(0, 5);

  const { body } = await planAll(sam).expect(409);

  expect(body.message).toMatch(/^Thursday 14 January already holds 4 sessions/);
  expect(await sam.week()).toEqual([slot]);
});

test('a plan needs weekdays, an editable week and an active enrolment', async () => {
  const sam = await aFollower(api);
  await planAll(sam, { weekdays: [] }).expect(400);
  await planAll(sam, { startDate: '2027-01-03' }).expect(409);
  await planAll(sam, { startDate: '9999-12-31' }).expect(400);
  await sam.leave();
  await planAll(sam).expect(409);
  await moveOn(sam).expect(409);
});

test('a day missed last week waits, until one call moves it and the rest on', async () => {
  const sam = await aFollower(api);
  await planAll(sam).expect(200);
  expect(await missedBy(sam)).toEqual([]);
  api.setClock('2027-01-11T08:00:00Z');
  expect(await missedBy(sam)).toEqual([sam.dayIds[0]]);

  const answer = await moveOn(sam).expect(200);

  expect(datesIn(answer)).toEqual(['2027-01-11', '2027-01-14', '2027-01-18', '2027-01-21']);
  expect(answer.body.slots.map((slot) => slot.programDayId)).toEqual(sam.dayIds);
  expect([await missedBy(sam), await sam.week(THIS_WEEK)]).toEqual([[], []]);
  await moveOn(sam).expect(200, answer.body);
});

test('slots planned one by one move along their own weekdays, and not onto a session done today', async () => {
  const sam = await aFollower(api);
  await sam.plan(0, 0);
  await sam.plan(1, 2);
  await sam.plan(2, 4);
  await sam.log(1);

  expect(datesIn(await moveOn(sam).expect(200))).toEqual(['2027-01-08', '2027-01-11']);
});
