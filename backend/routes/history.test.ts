import { exercises } from '@gym/content/exercises/library';
import { addDays } from '@gym/domain/rules/calendar';
import { foldLogs } from '@gym/domain/rules/records';
import fc from 'fast-check';
import { ProgramDay } from '../models/ProgramDay';
import { testApi } from '../testing/testApi';
import { aFollower, NOW, squats } from '../testing/training';

const api = testApi();
beforeEach(() => api.setClock(NOW));

const daysAgo = (days: number) => `${addDays('2027-01-06', -days)}T09:00:00.000Z`;
const recordsOf = async (member) => (await member.get('/exercise-records').expect(200)).body.items;
const weeksOf = async (member, zone = 'Europe/Paris') =>
  (await member.get('/training-weeks').set('X-Time-Zone', zone).expect(200)).body;

test('records equal a fresh count of the logs after late arrivals, edits and deletes', async () => {
  const sam = await aFollower(api);
  const expectTrue = async () => {
    const records = await recordsOf(sam);
    expect(records).toEqual(foldLogs([], (await sam.get('/session-logs')).body.items));
    return records;
  };
  const plank = { exercise: 'Plank', durationSec: 45 };
  const mistyped = await sam.log(1, { doneAt: daysAgo(1), entries: [...squats(8, 500), plank] });
  await sam.log(0, { doneAt: daysAgo(3), entries: squats(8, 45) });
  expect(await expectTrue()).toHaveLength(2);

  await sam.patch(`/session-logs/${mistyped.id}`, { entries: squats(8, 50) }).expect(200);
  expect(await expectTrue()).toMatchObject([{ bests: { weight: [{ value: 50 }, { value: 45 }] } }]);

  await sam.delete(`/session-logs/${mistyped.id}`).expect(204);
  expect(await expectTrue()).toMatchObject([{ bests: { weight: [{ value: 45 }] } }]);
});

test('records stay true as a long history with ties and easy days is corrected and deleted', async () => {
  const sam = await aFollower(api);
  const aChange = fc.record({
    doneAt: fc.integer({ min: 1, max: 5 }).map(daysAgo),
    entries: fc.array(
      fc.constantFrom(
        ...[40, 50, 60].flatMap((weightKg) => [
          ...squats(5, weightKg),
          ...squats(12, weightKg),
          { exercise: 'Dip', reps: 8, weightKg, assisted: true },
          { exercise: 'Plank', durationSec: weightKg },
        ]),
      ),
      { minLength: 1, maxLength: 4 },
    ),
  });
  const changes = fc.sample(aChange, 32);
  await ProgramDay.updateOne({ _id: sam.dayIds[1] }, { easy: true });
  const ids: string[] = [];
  for (const change of changes.splice(16)) ids.push((await sam.log(ids.length % 2, change)).id);
  const expectTrue = async () =>
    expect(await recordsOf(sam)).toEqual(foldLogs([], (await sam.get('/session-logs')).body.items));

  for (const [index, id] of ids.entries()) {
    await sam.patch(`/session-logs/${id}`, changes[index]).expect(200);
    await expectTrue();
  }
  for (const id of ids) {
    await sam.delete(`/session-logs/${id}`).expect(204);
    await expectTrue();
  }
});

test("the library's assisted machines count as assisted even when the sender does not say so", async () => {
  const sam = await aFollower(api);
  const { id: exerciseId, name: exercise } = exercises.find(({ load }) => load === 'assisted')!;
  for (const weightKg of [30, 20, 25])
    await sam.log(0, { entries: [{ exercise, exerciseId, reps: 8, weightKg }] });

  expect((await recordsOf(sam))[0].bests.weight[0].value).toBe(20);
  expect((await weeksOf(sam)).totals.volumeKg).toBe(0);
});

test("a series holds the member's latest performances of one exercise, oldest first", async () => {
  const [sam, alex] = await Promise.all([aFollower(api), api.account()]);
  for (const ago of [1, 5, 3]) {
    await sam.log(0, {
      doneAt: daysAgo(ago),
      entries: [{ exercise: 'Row', reps: 5 }, ...squats(8, 60 - ago)],
    });
  }

  const { body } = await sam.get('/exercise-series?key=squat&limit=2').expect(200);

  expect(body.performances.map(({ sets }) => sets[0].weightKg)).toEqual([57, 59]);
  await alex.get('/exercise-series?key=squat').expect(200, { performances: [] });
  await sam.get('/exercise-series').expect(400);
  expect(await recordsOf(alex)).toEqual([]);
});

test('a session finished on Monday at 00:30 in Paris counts there on Monday, and in London on Sunday', async () => {
  const sam = await aFollower(api);
  api.setClock('2027-01-11T08:00:00Z');
  await sam.log(0, { startedAt: '2027-01-10T22:55:00Z', doneAt: '2027-01-10T23:30:00Z' });

  const [paris, london] = [await weeksOf(sam), await weeksOf(sam, 'Europe/London')];

  expect(paris.weeks.at(-1).days[0]).toMatchObject({
    date: '2027-01-11',
    sessions: 1,
    minutes: 35,
    volumeKg: 1200,
  });
  expect(london.weeks.at(-2).days[6]).toMatchObject({ date: '2027-01-10', sessions: 1 });
  await sam.get('/training-weeks').set('X-Time-Zone', 'Mars/Olympus').expect(400);
});

test('totals and the streak reach back past the weeks shown, and follow changes made there', async () => {
  const sam = await aFollower(api);
  const weekly = await Promise.all(
    Array.from({ length: 16 }, (_, ago) => sam.log(0, { doneAt: daysAgo(7 * ago) })),
  );
  const figures = async () => {
    const { streak, totals } = await weeksOf(sam);
    return [streak, totals.sessions];
  };
  expect(await figures()).toEqual([16, 16]);

  await sam.delete(`/session-logs/${weekly[14].id}`).expect(204);
  expect(await figures()).toEqual([14, 15]);

  await sam.patch(`/session-logs/${weekly[0].id}`, { doneAt: daysAgo(7 * 14) }).expect(200);
  expect(await figures()).toEqual([15, 15]);

  api.setClock('2027-01-11T08:00:00Z');
  expect(await figures()).toEqual([0, 15]);
});
