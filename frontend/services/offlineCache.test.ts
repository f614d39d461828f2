import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from '@/queries/client';
import { offlineCacheFor } from './offlineCache';

function phoneOf(userId) {
  const client = createQueryClient();
  const onFailure = jest.fn();
  const cache = offlineCacheFor(userId, client, onFailure);
  return {
    client,
    onFailure,
    async keep(name, data, updatedAt = Date.now()) {
      client.setQueryData([name], data, { updatedAt });
      cache.persistClient({ clientState: dehydrate(client) });
      await new Promise(setImmediate);
    },
    restoredNames: async () =>
      (await cache.restoreClient()).clientState.queries.map(({ queryKey }) => queryKey[0]).sort(),
  };
}

beforeEach(() => AsyncStorage.clear());

test("the next member on the phone gets none of the last one's reads, and their logs stay", async () => {
  await AsyncStorage.setItem('outbox:sam:1', 'a log');
  await phoneOf('sam').keep('history', ['squats']);
  expect(await phoneOf('sam').restoredNames()).toEqual(['history']);
  expect(await phoneOf('kim').restoredNames()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['outbox:sam:1']);
});

test('only the read that changed is written again', async () => {
  const phone = phoneOf('sam');
  await phone.keep('catalogue', ['many programs']);
  await phone.keep('week', ['a slot']);
  const [[lastWrite]] = jest.mocked(AsyncStorage.multiSet).mock.calls.slice(-1);
  expect(lastWrite.map(([key]) => key)).toEqual([expect.stringContaining('week')]);
});

test('when it is full, the oldest read that is not in use goes', async () => {
  const phone = phoneOf('sam');
  const megabyte = 'x'.repeat(1_000_000);
  await phone.keep('followed', megabyte, 1);
  new QueryObserver(phone.client, { queryKey: ['followed'], enabled: false }).subscribe(() => {});
  for (const age of [2, 3, 4]) await phone.keep(`browsed ${age}`, megabyte, age);
  expect(await phoneOf('sam').restoredNames()).toEqual(['browsed 3', 'browsed 4', 'followed']);
});

test('a failed write is reported', async () => {
  const phone = phoneOf('sam');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));
  await phone.keep('week', ['a slot']);
  expect(phone.onFailure).toHaveBeenCalledTimes(1);
});
