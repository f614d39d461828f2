import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import { log } from '../utils/log';

export const REQUEST_ID_HEADER = 'x-request-id';

/** Gives each request an id and one log line. Headers, queries and bodies are never logged. */
export const requestLog: RequestHandler = (req, res, next) => {
  const requestId = randomUUID();
  res.setHeader(REQUEST_ID_HEADER, requestId);
  if (log.isLevelEnabled('info')) {
    const { method, path } = req;
    const start = performance.now();
    res.once('finish', () => {
      const ms = Math.round(performance.now() - start);
      log.info({ requestId, method, path, status: res.statusCode, ms });
    });
  }
  next();
};
