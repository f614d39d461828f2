import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

type CachedQuery = DehydratedState['queries'][number];

const PREFIX = 'cache:';
// Android gives AsyncStorage 6 MB in all and about 2 MB a key, and the outbox must always fit.
const MAX_QUERY_CHARS = 1_900_000;
const MAX_TOTAL_CHARS = 3_500_000;

const cacheKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** Drops every cached read. The server still has them all, so this is the way to make room. */
export async function clearOfflineCache(): Promise<void> {
  await AsyncStorage.multiRemove(await cacheKeys());
}

/** One key a query, so that ticking a slot does not rewrite the catalogue. */
export function offlineCacheFor(
  userId: string,
  client: QueryClient,
  onFailure: (error: unknown) => void,
): Persister {
  // Another release may shape its answers differently.
  const ownPrefix = `${PREFIX}${Constants.expoConfig?.version}:${userId}:`;
  const written = new Map<string, { data: unknown; chars: number }>();
  let waiting: CachedQuery[] | undefined;
  let writing = Promise.resolve();

  const inUse = ({ queryHash }: CachedQuery): number =>
    Math.sign(client.getQueryCache().get(queryHash)?.getObserversCount() ?? 0);

  async function write(queries: CachedQuery[]): Promise<void> {
    const changes: [string, string][] = [];
    const dropped = new Set(written.keys());
    let room = MAX_TOTAL_CHARS;
    queries.sort((a, b) => inUse(b) - inUse(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    for (const query of queries) {
      const key = ownPrefix + query.queryHash;
      const { data } = query.state;
      const before = written.get(key);
      const json = before?.data === data ? undefined : JSON.stringify(query);
      const chars = json?.length ?? before?.chars ?? 0;
      if (chars > Math.min(room, MAX_QUERY_CHARS)) continue;
      room -= chars;
      dropped.delete(key);
      written.set(key, { data, chars });
      if (json) changes.push([key, json]);
    }
    dropped.forEach((key) => written.delete(key));
    if (dropped.size > 0) await AsyncStorage.multiRemove([...dropped]);
    if (changes.length > 0) await AsyncStorage.multiSet(changes);
  }

  function revive(key: string, json: string): CachedQuery {
    const query = JSON.parse(json) as CachedQuery;
    written.set(key, { data: query.state.data, chars: json.length });
    // Shown at once, and fetched again whatever its age.
    return {
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchStatus: 'idle',
        isInvalidated: true,
      },
    };
  }

  return {
    persistClient({ clientState }) {
      const scheduled = waiting !== undefined;
      waiting = clientState.queries;
      if (scheduled) return;
      writing = writing
        .then(() => {
          const latest = waiting ?? [];
          waiting = undefined;
          return write(latest);
        })
        .catch(onFailure);
    },
    async restoreClient(): Promise<PersistedClient> {
      const keys = await cacheKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(ownPrefix)));
      const stored = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(ownPrefix)));
      const queries = stored.flatMap(([key, json]) => (json ? [revive(key, json)] : []));
      return { timestamp: Date.now(), buster: '', clientState: { mutations: [], queries } };
    },
    removeClient: clearOfflineCache,
  };
}
