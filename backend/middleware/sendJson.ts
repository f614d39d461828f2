import { RENEWED_TOKEN_HEADER } from '@gym/domain/contracts/account';
import type { Request, Response } from 'express';
import { PreparedJson } from '../utils/preparedJson';

const WORTH_COMPRESSING_BYTES = 1024;

function sendPrepared(req: Request, res: Response, json: PreparedJson<unknown>): void {
  // A stored answer would hand its renewed token to the next account on the same phone.
  if (!res.hasHeader(RENEWED_TOKEN_HEADER)) {
    res.setHeader('Cache-Control', 'private, no-cache');
    res.setHeader('ETag', json.etag);
    if (req.headers['if-none-match']?.includes(json.etag)) {
      res.status(304).end();
      return;
    }
  }
  const compress = json.bytes.length > WORTH_COMPRESSING_BYTES && req.acceptsEncodings('gzip');
  const bytes = compress ? json.gzipped : json.bytes;
  if (compress) res.setHeader('Content-Encoding', 'gzip');
  res.setHeader('Content-Length', bytes.length);
  res.end(bytes);
}

export function sendJson(req: Request, res: Response, body: unknown): void {
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (body instanceof PreparedJson) sendPrepared(req, res, body);
  else res.end(JSON.stringify(body));
}
