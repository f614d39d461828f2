import { TIME_ZONE_HEADER } from '@gym/domain/contracts/account';
import { splitRoute } from '@gym/domain/contracts/endpoint';
import { clientFor } from '../client';

export interface Caller {
  token?: string;
  user?: { email: string };
}

export interface Call {
  /** Written into the path as they are. */
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Buffer;
  timeZone?: string;
}

/** As browsers and `qs` write them: a list repeats its name, and an object uses brackets. */
function queryPairs(name: string, value: unknown): string[][] {
  if (Array.isArray(value)) return value.flatMap((item) => queryPairs(name, item));
  if (value === undefined) return [];
  if (value === null || typeof value !== 'object') return [[name, String(value)]];
  return Object.entries(value).flatMap(([key, item]) => queryPairs(`${name}[${key}]`, item));
}

export function send(url: string, key: string, { token }: Caller, call: Call) {
  const { method, path } = splitRoute(key);
  const query = new URLSearchParams(
    Object.entries(call.query ?? {}).flatMap(([name, value]) => queryPairs(name, value)),
  );
  const address = `${path.replace(/:(\w+)/g, (_, name) => call.params![name])}?${query}`;
  const request = clientFor(url, token)[method.toLowerCase()](address);
  if (call.timeZone) request.set(TIME_ZONE_HEADER, call.timeZone);
  if (call.file) return request.attach('file', call.file, 'upload');
  return call.body === undefined ? request : request.type('json').send(JSON.stringify(call.body));
}
