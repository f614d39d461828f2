import type { FetchStatus } from '@tanstack/react-query';

/** The part of a query's result that a screen needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

export function mapLoadable<From, To>(
  source: Loadable<From>,
  map: (data: From) => To,
): Loadable<To> {
  const { data, error, fetchStatus, refetch } = source;
  return { data: data === undefined ? undefined : map(data), error, fetchStatus, refetch };
}

/** Several reads as one, ready once all of them are. */
export function allOf<Data extends object>(sources: {
  [Name in keyof Data]: Loadable<Data[Name]>;
}): Loadable<Data> {
  const named = Object.entries<Loadable<unknown>>(sources);
  const all = named.map(([, source]) => source);
  const missing = all.filter((source) => source.data === undefined);
  const telling = missing.length > 0 ? missing : all;
  const failed = telling.find((source) => source.error);
  return {
    data:
      missing.length > 0
        ? undefined
        : (Object.fromEntries(named.map(([name, { data }]) => [name, data])) as Data),
    error: failed?.error ?? null,
    fetchStatus: (failed ?? telling[0])?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(all.map((source) => source.refetch())),
  };
}
