import type { z } from 'zod';

export interface Endpoint {
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes a multipart form with one `file` in place of a JSON body. */
  upload?: boolean;
  /** Absent when the answer has no JSON body. */
  response?: z.ZodType;
  /** The usual success status: 200 with a response and 204 without, unless given. */
  status?: number;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One resource's routes, keyed like `'POST /enrolments/:id/leave'`. Server and app both read it. */
export type Api = Record<`${Method} /${string}`, Endpoint>;

type ParamNames<Route> = Route extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<Route> = Record<ParamNames<Route>, string>;

type Part = 'query' | 'body' | 'response';

/** A part of an endpoint as its sender writes it. */
export type Sent<E, P extends Part> = E extends Record<P, z.ZodType> ? z.input<E[P]> : undefined;

/** A part of an endpoint as its receiver reads it, after parsing. */
export type Parsed<E, P extends Part> = E extends Record<P, z.ZodType> ? z.output<E[P]> : undefined;

export function splitRoute(route: string): { method: Method; path: string } {
  const [method, path] = route.split(' ') as [Method, string];
  return { method, path };
}
