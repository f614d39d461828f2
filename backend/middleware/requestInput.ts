import { promisify } from 'node:util';
import { TIME_ZONE_HEADER } from '@gym/domain/contracts/account';
import express, { type Request, type Response } from 'express';
import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';
import { badField } from '../utils/apiError';

export const MAX_JSON_MB = 1;

// Whatever its declared type, a body is JSON or is refused as not being JSON.
const parseJson = promisify(express.json({ limit: `${MAX_JSON_MB}mb`, type: () => true }));

export async function bodyOf(req: Request, res: Response): Promise<unknown> {
  await parseJson(req, res);
  return req.body ?? {};
}

/** An empty value, as in `?level=&q=`, counts as not given. */
export function queryOf(req: Request): unknown {
  return Object.fromEntries(Object.entries(req.query).filter(([, value]) => value !== ''));
}

/** Checking a zone builds an `Intl` formatter, which costs more than most requests. */
const zoneChecks = new LRUCache<string, boolean>({
  max: 1000,
  memoMethod: (zone) => IANAZone.isValidZone(zone),
});

export function timeZoneOf(req: Request): string {
  const zone = req.get(TIME_ZONE_HEADER) || 'UTC';
  if (zoneChecks.memo(zone)) return zone;
  throw badField(TIME_ZONE_HEADER, 'X-Time-Zone must be a time zone such as Europe/Paris');
}
