import { RENEWED_TOKEN_HEADER, TIME_ZONE_HEADER } from '@gym/domain/contracts/account';
import { ErrorBody } from '@gym/domain/contracts/common';
import {
  splitRoute,
  type Api,
  type Endpoint,
  type ParamsOf,
  type Parsed,
  type Sent,
} from '@gym/domain/contracts/endpoint';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { phoneZone } from '../utils/dates';
import { NoAnswer, Refusal } from '../utils/errors';

const TIMEOUT_MS = 15_000;

/** Where calls go and who makes them. No React Native here, so tests join it to a real server. */
export interface Line {
  baseUrl: string;
  token?: () => string | undefined;
  onTokenRenewed?: (old: string, renewed: string) => void;
  onTokenRejected?: (token: string) => void;
  onNoAnswer?: () => void;
}

interface Extras extends Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'> {
  /** Calls as this token's owner, whoever is signed in by now. */
  token?: string;
  /** A file upload, in place of a JSON body. */
  form?: FormData;
}

type Call<Route, E> = Extras &
  (keyof ParamsOf<Route> extends never ? unknown : { params: ParamsOf<Route> }) &
  (E extends { query: unknown } ? { query?: Sent<E, 'query'> } : unknown) &
  (E extends { body: unknown } ? { body: Sent<E, 'body'> } : unknown);

type LooseCall = Extras & { params?: Record<string, string>; query?: unknown; body?: unknown };

export type Caller<A> = <Route extends keyof A & string>(
  route: Route,
  ...call: object extends Call<Route, A[Route]> ? [Call<Route, A[Route]>?] : [Call<Route, A[Route]>]
) => Promise<Parsed<A[Route], 'response'>>;

function asNoAnswer(error: unknown): never {
  if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
  throw new NoAnswer(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
}

/** A Wi-Fi sign-in page answers 200 too, so only what matches the contract counts as an answer. */
function readAnswer(endpoint: Endpoint, { status, data }: AxiosResponse<unknown>): unknown {
  if (status >= 400) {
    const refusal = ErrorBody.safeParse(data);
    if (refusal.success) throw new Refusal(status, refusal.data);
  } else if (endpoint.response) {
    const answer = endpoint.response.safeParse(data);
    if (answer.success) return answer.data;
  } else if (status === (endpoint.status ?? 204)) {
    return undefined;
  }
  throw new NoAnswer(status >= 500 || typeof data === 'object' ? 'unavailable' : 'offline');
}

async function send(
  line: Line,
  route: string,
  endpoint: Endpoint,
  call: LooseCall,
): Promise<unknown> {
  const { params = {}, query, body, form, token = line.token?.(), ...options } = call;
  const { method, path } = splitRoute(route);
  try {
    const response = await axios
      .request<unknown>({
        baseURL: line.baseUrl,
        url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
        method,
        params: query,
        data: form ?? body,
        headers: {
          [TIME_ZONE_HEADER]: phoneZone(),
          ...(token && { authorization: `Bearer ${token}` }),
          ...(form && { 'content-type': 'multipart/form-data' }),
        },
        timeout: TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        validateStatus: null,
        ...options,
      })
      .catch(asNoAnswer);
    const answer = readAnswer(endpoint, response);
    const renewed: unknown = response.headers[RENEWED_TOKEN_HEADER];
    if (token && typeof renewed === 'string') line.onTokenRenewed?.(token, renewed);
    return answer;
  } catch (error) {
    if (error instanceof NoAnswer) line.onNoAnswer?.();
    if (token && error instanceof Refusal && error.status === 401) line.onTokenRejected?.(token);
    throw error;
  }
}

/** A typed function for one resource's routes. It throws a `Refusal` or a `NoAnswer`. */
export function callerOn<A extends Api>(line: Line, api: A): Caller<A> {
  const call = (route: keyof Api, options: LooseCall = {}): Promise<unknown> =>
    send(line, route, api[route] as Endpoint, options);
  return call as Caller<A>;
}
