import { type Api, type Endpoint, splitRoute } from '@gym/domain/contracts/endpoint';
import type { Guard } from '../middleware/guards';
import type {
  Call,
  ClubCaller,
  ClubSystemCaller,
  Handler,
  SignedInCaller,
} from '../middleware/handler';

type Guarded<A, Key extends keyof A, Caller> = readonly [Guard<Caller>, Handler<A, Key, Caller>];

/** A handler fits only behind a guard that provides the caller it needs. */
type Entry<A, Key extends keyof A> =
  | Guarded<A, Key, object>
  | Guarded<A, Key, SignedInCaller>
  | Guarded<A, Key, ClubCaller>
  | Guarded<A, Key, ClubSystemCaller>;

export type AnyCall = Record<keyof Call<unknown, unknown>, unknown>;

export interface Route extends ReturnType<typeof splitRoute> {
  /** As in the contract: `'POST /enrolments/:id/leave'`. */
  key: string;
  endpoint: Endpoint;
  guard: Guard<object>;
  handler: (call: AnyCall) => unknown;
}

/** Gives every route of a contract its guard and handler; leaving one out does not compile. */
export function routeTable<A extends Api>(
  api: A,
  table: { [Key in keyof NoInfer<A>]: Entry<NoInfer<A>, Key> },
): Route[] {
  const entries = table as unknown as Record<string, [Route['guard'], Route['handler']]>;
  return Object.entries(entries).map(([key, [guard, handler]]) => ({
    key,
    ...splitRoute(key),
    endpoint: api[key as keyof A] as Endpoint,
    guard,
    handler,
  }));
}
