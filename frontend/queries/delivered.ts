import type { Query, QueryClient } from '@tanstack/react-query';
import { Refusal } from '@/utils/errors';

const COUNT_LOGS: unknown[] = ['enrolments', 'planSlots', 'history'];

const countsLogs = ({ queryKey }: Query): boolean => COUNT_LOGS.includes(queryKey[0]);

// A query restored from the offline cache has no way to fetch until a screen uses it.
const canFetch = (query: Query): boolean =>
  countsLogs(query) && query.options.queryFn !== undefined && !query.isDisabled();

const isSettled = ({ state: { isInvalidated, error } }: Query): boolean =>
  !isInvalidated || (error instanceof Refusal && error.status === 404);

/** Fetches everything that a stored log changes, and answers whether all of it arrived. */
export async function refreshAfterDelivery(client: QueryClient): Promise<boolean> {
  // A fetch already under way may have left before the log arrived.
  await client.cancelQueries({ predicate: countsLogs });
  await client.invalidateQueries({ predicate: countsLogs, refetchType: 'none' });
  await client.refetchQueries({ predicate: canFetch });
  return client.getQueryCache().findAll({ predicate: canFetch }).every(isSettled);
}
