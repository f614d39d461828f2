import { defineModel, required, type Row } from './defineModel';

interface RateLimitRow extends Row {
  key: string;
  points: number;
  expire: Date;
}

/** Written by rate-limiter-flexible; declared here so that its indexes are built with the rest. */
export const RateLimit = defineModel<RateLimitRow>(
  'RateLimit',
  { key: required(String), points: required(Number), expire: required(Date) },
  [
    [{ key: 1 }, { unique: true }],
    [{ expire: 1 }, { expireAfterSeconds: 0 }],
  ],
);
