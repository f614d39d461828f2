import pino from 'pino';

/** Writes are buffered, so a slow terminal or log shipper does not hold up requests. */
export const log = pino({ level: 'warn' }, pino.destination({ sync: false }));
