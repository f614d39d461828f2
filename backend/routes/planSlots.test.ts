import { anySlotEdit, expectWellFormed } from '@gym/domain/testing/slots';
import fc from 'fast-check';
import { testApi } from '../testing/testApi';
import { aFollower, NEXT_WEEK, NOW, THIS_WEEK } from '../testing/training';

const api = testApi();
beforeEach(() => api.setClock(NOW));

const layout = (slots) =>
  slots.map((slot) => `w${slot.week}d${slot.day} ${slot.weekday}:${slot.position}`);

async function withFullMonday() {
  const sam = await aFollower(api);
  for (const day of [0, 1, 2, 3]) await sam.plan(day, 0);
  return sam;
}

test('day 1 added to Wednesday and moved to Monday shows there at position 0', async () => {
  const sam = await aFollower(api);
  const slot = await sam.plan(0, 2, { time: '18:30' });
  expect(slot).toMatchObject({
    dayTitle: 'Full body 1',
    enrolmentId: sam.enrolmentId,
    done: false,
  });

  await sam.patch(`/plan-slots/${slot.id}`, { weekday: 0 }).expect(200);

  expect((await sam.get('/plan-slots')).body.items).toEqual([{ ...slot, weekday: 0, position: 0 }]);
});

test('a slot moves to another week, and its time can be cleared', async () => {
  const sam = await withFullMonday();
  const [first] = await sam.week();
  await sam
    .patch(`/plan-slots/${first.id}`, { time: '07:00' })
    .expect(200, { ...first, time: '07:00' });

  await sam
    .patch(`/plan-slots/${first.id}`, { weekStart: NEXT_WEEK, position: 3, time: null })
    .expect(200);

  expect(layout(await sam.week())).toEqual(['w1d2 0:0', 'w2d1 0:1', 'w2d2 0:2']);
  expect(await sam.week(NEXT_WEEK)).toMatchObject([{ id: first.id, position: 0, time: null }]);
});

test('a full day takes no fifth slot, added or moved', async () => {
  const sam = await withFullMonday();
  const fifth = await sam.plan(0, 1);
  const refusal = { code: 'day_full', message: 'A day holds at most 4 sessions' };

  await sam.post('/plan-slots', { ...fifth, weekday: 0 }).expect(409, refusal);
  await sam.patch(`/plan-slots/${fifth.id}`, { weekday: 0 }).expect(409, refusal);
});

test('sending a deleted slot back restores its place and its tick', async () => {
  const sam = await withFullMonday();
  const log = await sam.log(1);
  const before = await sam.week();
  await sam.delete(`/plan-slots/${before[1].id}`).expect(204);

  await sam.post('/plan-slots', before[1]).expect(201);

  expect(await sam.week()).toEqual(before.map((slot) => ({ ...slot, id: expect.any(String) })));
  await sam.delete(`/session-logs/${log.id}`).expect(204);
  expect((await sam.week())[1].done).toBe(false);
});

test("a week turns read-only at midnight on Sunday in the member's zone", async () => {
  const sam = await aFollower(api);
  const [slot, later] = [await sam.plan(0, 6), await sam.plan(1, 0, { weekStart: NEXT_WEEK })];
  api.setClock('2027-01-11T03:00:00Z');

  await sam.post('/plan-slots', slot).set('X-Time-Zone', 'America/New_York').expect(201);

  const refusal = { code: 'past_week', message: 'Past weeks are read-only' };
  await sam.post('/plan-slots', slot).set('X-Time-Zone', 'Europe/Paris').expect(409, refusal);
  await sam.patch(`/plan-slots/${slot.id}`, { weekStart: NEXT_WEEK }).expect(409, refusal);
  await sam.patch(`/plan-slots/${later.id}`, { weekStart: THIS_WEEK }).expect(409, refusal);
  await sam.delete(`/plan-slots/${slot.id}`).expect(409, refusal);
});

test.each([
  ['weekStart', '2027-01-05'],
  ['weekStart', '2027-02-30'],
  ['weekday', 7],
  ['time', '24:00'],
  ['position', -1],
])('%s %s is refused by name', async (field, value) => {
  const sam = await aFollower(api);
  const slot = await sam.plan(0, 0);
  const added = await sam.post('/plan-slots', { ...slot, [field]: value }).expect(400);
  const edited = await sam.patch(`/plan-slots/${slot.id}`, { [field]: value }).expect(400);
  expect([added, edited].map(({ body }) => Object.keys(body.fields))).toEqual([[field], [field]]);
});

test("only followed programs can be planned, and another member's slot is not found", async () => {
  const [sam, alex] = await Promise.all([aFollower(api), api.account()]);
  const slot = await sam.plan(0, 3);

  await sam.post('/plan-slots', { ...slot, programDayId: 'unknown' }).expect(404);
  expect((await alex.post('/plan-slots', slot).expect(409)).body.code).toBe('not_following');
  await alex.patch(`/plan-slots/${slot.id}`, { weekday: 1 }).expect(404);
  await alex.delete(`/plan-slots/${slot.id}`).expect(404);
  expect((await alex.get('/plan-slots')).body.items).toEqual([]);
});

test('any edits, made at once on two servers, leave at most four slots a day numbered from 0', async () => {
  const second = await api.anotherProcess();
  await second.nobody.put('/stand-in/clock', { now: NOW });
  const anyBursts = fc.array(fc.array(anySlotEdit, { minLength: 4, maxLength: 10 }), {
    minLength: 3,
    maxLength: 4,
  });

  await fc.assert(
    fc.asyncProperty(anyBursts, async (bursts) => {
      const sam = await aFollower(api);
      let slots = await sam.week();
      for (const burst of bursts) {
        const answers = await Promise.all(
          burst.map(({ kind, pick, ...place }, index) => {
            const client = index % 2 === 0 ? sam : sam.at(second);
            const path = `/plan-slots/${slots[pick % slots.length]?.id}`;
            if (kind === 'delete') return client.delete(path);
            if (kind === 'move') return client.patch(path, place);
            return client.post('/plan-slots', {
              weekStart: THIS_WEEK,
              programDayId: sam.dayIds[0],
              ...place,
            });
          }),
        );
        const count = (status) => answers.filter((answer) => answer.status === status).length;
        const expected = slots.length + count(201) - count(204);
        slots = await sam.week();
        expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
        expect(slots).toHaveLength(expected);
        expectWellFormed(slots);
      }
    }),
    { numRuns: 10, endOnFailure: true },
  );
}, 120_000);
