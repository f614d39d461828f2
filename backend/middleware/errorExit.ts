import { STATUS_CODES } from 'node:http';
import type { ErrorBody } from '@gym/domain/contracts/common';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ApiError, badRequest, notFound, tooLarge, unavailable } from '../utils/apiError';
import { isDatabaseAway } from '../utils/databaseErrors';
import { log } from '../utils/log';
import { MAX_JSON_MB } from './requestInput';
import { REQUEST_ID_HEADER } from './requestLog';
import { sendJson } from './sendJson';

/** Express and its parsers mark the caller's faults with a 4xx `status`. */
function callersFault(error: unknown): ApiError | undefined {
  const { status = 500, type } = Object(error) as { status?: number; type?: string };
  if (status < 400 || status >= 500) return undefined;
  if (type === 'entity.too.large') return tooLarge(`A request may be at most ${MAX_JSON_MB} MB`);
  if (type === 'entity.parse.failed') return badRequest('The body is not valid JSON', 'bad_json');
  if (status === 400) return badRequest('The address or body is badly encoded', 'bad_encoding');
  if (status === 404) return notFound('File');
  return new ApiError(status, 'refused', STATUS_CODES[status] ?? 'Refused');
}

function explain(err: unknown, requestId: unknown): ApiError {
  const refusal = err instanceof ApiError ? err : callersFault(err);
  if (refusal) return refusal;
  if (isDatabaseAway(err)) {
    log.warn({ requestId, cause: String(err) }, 'The database is away');
    return unavailable();
  }
  log.error({ requestId, err }, 'Request failed');
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again');
}

export const unknownRoute: RequestHandler = (_req, _res, next) => next(notFound('Route'));

/** The one place where a failure becomes an answer. */
export const errorExit: ErrorRequestHandler = (error: unknown, req, res, _next) => {
  const { status, message, code, details } = explain(error, res.getHeader(REQUEST_ID_HEADER));
  if (res.headersSent) {
    // Cutting the connection is the only way left to say that the answer is incomplete.
    if (!res.writableEnded) res.destroy();
    return;
  }
  // A file that failed may have left its own headers behind.
  for (const header of ['Content-Encoding', 'Content-Length', 'ETag']) res.removeHeader(header);
  res.status(status).setHeader('Cache-Control', 'no-store');
  if (details.retryAfterSec) res.setHeader('Retry-After', details.retryAfterSec);
  sendJson(req, res, { message, code, fields: details.fields } satisfies ErrorBody);
};
