import { type Request, type Response, Router } from 'express';
import { databaseAnswers } from '../config/database';
import { errorExit } from '../middleware/errorExit';
import { bodyOf, queryOf, timeZoneOf } from '../middleware/requestInput';
import { sendJson } from '../middleware/sendJson';
import { unavailable } from '../utils/apiError';
import { now } from '../utils/clock';
import { parseInput } from '../utils/parseInput';
import { onBehalfOf } from '../utils/waitingCaller';
import type { Route } from './routeTable';

/** With the ping's own two seconds, a lost database is reported in under five. */
const CHECK_DATABASE_AFTER_MS = 2500;

/** A class, because an object literal with a getter is slow to make for every request. */
class Exchange {
  readonly now = now();

  constructor(
    readonly req: Request,
    readonly res: Response,
  ) {}

  get timeZone(): string {
    return timeZoneOf(this.req);
  }
}

async function answer(
  { guard, endpoint, handler }: Route,
  req: Request,
  res: Response,
): Promise<void> {
  res.setHeader('Cache-Control', 'no-store');
  res.statusCode = endpoint.status ?? (endpoint.response ? 200 : 204);
  const caller = await guard.admit(req, res);
  const input = {
    params: req.params,
    query: endpoint.query && parseInput(endpoint.query, queryOf(req)),
    body: endpoint.body && parseInput(endpoint.body, await bodyOf(req, res)),
  };
  const response = await handler(Object.assign(new Exchange(req, res), input, caller));
  if (res.headersSent) return;
  if (endpoint.response) sendJson(req, res, response);
  else res.end();
}

/** The driver waits long for a silent database. A slow request asks whether it is still there. */
function failIfDatabaseIsAway(fail: (error: unknown) => void): NodeJS.Timeout {
  return setInterval(async () => {
    if (!(await databaseAnswers())) fail(unavailable());
  }, CHECK_DATABASE_AFTER_MS);
}

export function apiRouter(routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const verb = route.method.toLowerCase() as Lowercase<Route['method']>;
    router[verb](route.path, (req, res, next) => {
      const fail = (error: unknown): unknown => errorExit(error, req, res, next);
      const check = failIfDatabaseIsAway(fail);
      onBehalfOf(res, () => answer(route, req, res))
        .catch(fail)
        .finally(() => clearInterval(check));
    });
  }
  return router;
}
