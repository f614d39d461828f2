import mongoose from 'mongoose';
import { RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimit } from '../models/RateLimit';
import { ApiError } from '../utils/apiError';

interface Allowance {
  /** Counts one try against the key, or refuses with a 429 that says how long to wait. */
  spend: (key: string) => Promise<void>;
  /** Takes back a try that turned out to be honest. */
  refund: (key: string) => Promise<unknown>;
}

function tooManyTries(waitMs: number): ApiError {
  const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  return new ApiError(429, 'too_many_tries', `Too many tries. Try again in ${wait}`, {
    retryAfterSec: Math.ceil(waitMs / 1000),
  });
}

/** A limit that all API processes share. */
export function allowance(name: string, limit: { tries: number; minutes: number }): Allowance {
  const limiter = new RateLimiterMongo({
    storeClient: mongoose.connection,
    tableName: RateLimit.collection.name,
    disableIndexesCreation: true,
    keyPrefix: name,
    points: limit.tries,
    duration: limit.minutes * 60,
  });
  return {
    async spend(key) {
      try {
        await limiter.consume(key);
      } catch (refusal) {
        throw refusal instanceof RateLimiterRes ? tooManyTries(refusal.msBeforeNext) : refusal;
      }
    },
    refund: (key) => limiter.reward(key),
  };
}
