import type { Api } from '@gym/domain/contracts/endpoint';
import { SERVER_URL } from '@/utils/serverAddress';
import { checkConnection } from './connection';
import { callerOn, type Caller, type Line } from './http';

const line: Line = { baseUrl: `${SERVER_URL}/api`, onNoAnswer: () => void checkConnection() };

/** Tells the client whose token to send, and whom to tell when the server renews or rejects it. */
export function identifyCalls(
  identity: Required<Pick<Line, 'token' | 'onTokenRenewed' | 'onTokenRejected'>>,
): void {
  Object.assign(line, identity);
}

/** `const call = callerFor(enrolmentApi)`, then `call('POST /enrolments', { body })`. */
export function callerFor<A extends Api>(api: A): Caller<A> {
  return callerOn(line, api);
}
