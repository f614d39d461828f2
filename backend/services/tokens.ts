import { createSecretKey, type KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { settings } from '../config/settings';

export const TOKEN_LIFE_MS = 90 * 24 * 3600 * 1000;

export interface Claims {
  userId: string;
  signInId: string;
  issuedAtMs: number;
}

// Given a string, jsonwebtoken first tries to read it as a public key, which is slow.
const secret = (): KeyObject => createSecretKey(settings().tokenSecret, 'utf8');

export function signToken({ userId, signInId, issuedAtMs }: Claims): string {
  const payload = { sub: userId, sid: signInId, iat: Math.floor(issuedAtMs / 1000) };
  return jwt.sign(payload, secret(), { expiresIn: TOKEN_LIFE_MS / 1000 });
}

/** Undefined for a token that is forged, damaged or expired. */
export function readToken(token: string): Claims | undefined {
  const key = secret();
  try {
    const payload = jwt.verify(token, key, { algorithms: ['HS256'] });
    const { sub, sid, iat } = payload as { sub: string; sid: string; iat: number };
    return { userId: sub, signInId: sid, issuedAtMs: iat * 1000 };
  } catch {
    return undefined;
  }
}
