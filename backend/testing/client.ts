import { ErrorBody } from '@gym/domain/contracts/common';
import supertest, { type Response } from 'supertest';
import { routesFor } from '../routes';

const routes = routesFor('stand-in').map((route) => ({
  ...route,
  pattern: new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}/?(\\?|$)`),
}));

/** Parsing drops unknown fields, so an answer that equals its parsed self leaks none. */
function expectContract(method: string, path: string, { status, body }: Response) {
  const route = routes.find((route) => route.method === method && route.pattern.test(path));
  const contract = status >= 400 ? ErrorBody : route?.endpoint.response;
  if (contract && status !== 304) expect(body).toEqual(contract.parse(body));
}

/** Supertest requests under `/api`, whose answers are checked against the contracts. */
export function clientFor(url: string, token?: string) {
  const call = (verb) => (path: string, body?: unknown) => {
    const request: supertest.Test = supertest(`${url}/api`)[verb](path);
    if (token) request.auth(token, { type: 'bearer' });
    if (body !== undefined) request.send(body as object);
    return request.expect((response) => expectContract(verb.toUpperCase(), path, response));
  };
  return {
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}
