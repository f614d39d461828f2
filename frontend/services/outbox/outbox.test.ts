import { randomUUID } from 'node:crypto';
import { NoAnswer, Refusal } from '../../utils/errors';
import { createCourier } from './courier';
import { createOutbox } from './outbox';
import { memoryStorage } from '../../testing/memoryStorage';

const day = {
  programId: 'p',
  programTitle: 'First Barbell',
  dayTitle: 'A',
  week: 1,
  day: 1,
  easy: false,
};
const aLog = () => ({
  id: randomUUID(),
  programDayId: 'p-w1d1',
  startedAt: '2027-01-04T18:00:00.000Z',
  doneAt: '2027-01-04T18:30:00.000Z',
  entries: [{ exercise: 'Squat', reps: 5, weightKg: 60 }],
});
const refusal = (status) => new Refusal(status, { message: 'Day not found', code: 'not_found' });
const signInOf = (id) => ({ token: `${id}'s token`, user: { id } });

function phone(storage = memoryStorage()) {
  const world = {
    storage,
    signedIn: jest.fn(() => signInOf('ann')),
    send: jest.fn(async (log) => log),
    onContents: jest.fn(),
    onStorageFailure: jest.fn(),
  };
  const outbox = createOutbox(world);
  return {
    ...world,
    outbox,
    queue: async (log = aLog()) => (await outbox.add('ann', log, day), log),
    deliver: (refresh = async () => true) => outbox.deliver('ann', refresh),
    statuses: async () => (await outbox.reload('ann')).map(({ status }) => status),
  };
}

test('a log is stored under its account and id, and leaves once it is delivered', async () => {
  const { storage, queue, deliver, send } = phone();
  const log = await queue();
  expect([...storage.items.keys()]).toEqual([`outbox:ann:${log.id}`]);
  expect(await deliver()).toBe(false);
  expect(send.mock.calls).toEqual([[log, "ann's token"]]);
  expect(storage.items.size).toBe(0);
});

test('a delivered log is shown until the screens are refreshed, and is not sent again', async () => {
  const { queue, deliver, statuses, send } = phone();
  await queue();
  expect([await deliver(async () => false), await statuses()]).toEqual([true, ['delivered']]);
  expect([await deliver(), await statuses()]).toEqual([false, []]);
  expect(send).toHaveBeenCalledTimes(1);
});

test.each([
  ['no answer', new NoAnswer('offline')],
  ...[401, 408, 429, 500, 503].map((status) => [status, refusal(status)]),
])('after %s the log still waits', async (_, error) => {
  const { queue, deliver, statuses, send } = phone();
  send.mockRejectedValue(error);
  await queue();
  expect([await deliver(), await statuses()]).toEqual([true, ['waiting']]);
});

test('an answer about another log delivers nothing', async () => {
  const { queue, deliver, statuses, send } = phone();
  send.mockResolvedValue(aLog());
  await queue();
  await deliver();
  expect(await statuses()).toEqual(['waiting']);
});

test('a refused log waits for the member, who can correct or discard it', async () => {
  const { outbox, queue, deliver, send } = phone();
  send.mockRejectedValueOnce(refusal(400)).mockRejectedValueOnce(refusal(404));
  const [first, second] = [await queue(), await queue()];
  await expect(outbox.discard('ann', first.id)).rejects.toThrow('already on its way');
  expect(await deliver()).toBe(false);
  expect((await outbox.reload('ann'))[0]).toMatchObject({
    status: 'refused',
    refusal: 'Day not found',
  });

  await outbox.replace('ann', first.id, { doneAt: '2027-01-03T18:30:00.000Z' });
  await outbox.discard('ann', second.id);
  await deliver();
  expect(send.mock.calls.slice(2)).toMatchObject([
    [{ id: first.id, startedAt: '2027-01-03T18:00:00.000Z' }, "ann's token"],
  ]);
  expect(await outbox.reload('ann')).toEqual([]);
});

test('a request that hangs holds up no other log, and is not sent twice meanwhile', async () => {
  const { queue, deliver, statuses, send } = phone();
  send.mockReturnValueOnce(new Promise(() => {}));
  await queue();
  await queue();
  void deliver();
  await deliver();
  await deliver();
  expect(await statuses()).toEqual(['waiting']);
  expect(send).toHaveBeenCalledTimes(2);
});

test('when the account changes mid-flight, nothing leaves under the new token', async () => {
  const { queue, deliver, send, signedIn, outbox } = phone();
  for (let count = 0; count < 10; count += 1) await queue();
  send.mockImplementation(async (log) => (signedIn.mockReturnValue(signInOf('bob')), log));
  await deliver();
  expect(send.mock.calls.map(([, token]) => token)).toEqual(["ann's token"]);
  expect([(await outbox.reload('ann')).length, await outbox.reload('bob')]).toEqual([9, []]);
});

test('an entry that cannot be read is kept and counted, and the others go', async () => {
  const { storage, queue, deliver, onContents } = phone();
  storage.items.set('outbox:ann:torn', '{"version":1,"lo').set('outbox:ann:newer', '{"version":2}');
  await queue();
  await deliver();
  expect(onContents).toHaveBeenLastCalledWith('ann', { logs: [], unreadable: 2 });
});

test('a failing store rejects a new log, and is reported during delivery', async () => {
  const beforeWrite = jest.fn();
  const { queue, deliver, statuses, onStorageFailure } = phone(
    memoryStorage(new Map(), beforeWrite),
  );
  await queue();
  beforeWrite.mockImplementation(() => {
    throw new Error('Disk full');
  });
  await expect(queue()).rejects.toThrow('Disk full');
  expect([await deliver(), await statuses()]).toEqual([true, ['waiting']]);
  expect(onStorageFailure).toHaveBeenCalledWith(new Error('Disk full'));
});

test('retries slow down, start afresh when woken, and end with the last log', async () => {
  jest.useFakeTimers();
  const deliver = jest.fn(async () => true);
  const courier = createCourier(deliver);
  const triesIn = async (seconds) => {
    deliver.mockClear();
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    return deliver.mock.calls.length;
  };
  courier.wake();
  expect(await triesIn(15)).toBe(3);
  await triesIn(600);
  expect(await triesIn(130)).toBeLessThanOrEqual(3);
  courier.wake();
  expect(await triesIn(2)).toBe(1);
  deliver.mockResolvedValue(false);
  expect(await triesIn(600)).toBe(1);
  jest.useRealTimers();
});
