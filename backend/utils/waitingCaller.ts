import { AsyncLocalStorage } from 'node:async_hooks';
import type { ServerResponse } from 'node:http';

const responses = new AsyncLocalStorage<ServerResponse>();

/** Lets `work`, and all that it starts, ask whether its caller still waits. */
export function onBehalfOf<Result>(res: ServerResponse, work: () => Result): Result {
  return responses.run(res, work);
}

/** The request was answered 503, or its connection closed. Outside a request, never. */
export function callerHasMovedOn(): boolean {
  const res = responses.getStore();
  return res !== undefined && (res.writableEnded || res.destroyed);
}
