import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';

const MONGO_URI = 'must be the address of a MongoDB replica set, such as mongodb://db1/gym';
const TOKEN_SECRET = 'must be at least 32 random characters: try `openssl rand -hex 32`';
const SMTP_URL = 'must be a mail server, such as smtps://user:password@mail.example.com';
const MAIL_FROM = 'must be the sender of sign-in codes, such as "Gym Club <hello@example.com>"';
const ICE_URLS = 'must list stun:, turn: or turns: addresses, such as turn:relay.example.com:3478';
const TURN_SECRET = "must be the relay's static-auth-secret when ICE_URLS has a turn: address";

const Folder = z.string().transform((path) => resolve(path));
const List = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const common = {
  MONGO_URI: z.string(MONGO_URI).regex(/^mongodb(\+srv)?:\/\//, MONGO_URI),
  TOKEN_SECRET: z.string(TOKEN_SECRET).min(32, TOKEN_SECRET),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: SMTP_URL }),
  MAIL_FROM: z.string(MAIL_FROM).includes('@', MAIL_FROM),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(4000),
  TRUST_PROXY: z.coerce.number('must be the number of proxies in front').int().min(0).default(0),
  CORS_ORIGINS: List.default([]),
  ICE_URLS: List.pipe(z.array(z.string().regex(/^(stun|turn)s?:[^\s/@]+$/, ICE_URLS))).default([]),
  TURN_SECRET: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  WEB_DIR: Folder.optional(),
  MEDIA_DIR: Folder.prefault('content/media'),
};

const withoutMail = {
  ...common,
  SMTP_URL: common.SMTP_URL.optional(),
  MAIL_FROM: common.MAIL_FROM.default('Gym Club Workout <no-reply@localhost>'),
};

const Environment = z
  .discriminatedUnion(
    'MODE',
    [
      z.object({ ...common, MODE: z.literal('production') }),
      z.object({ ...withoutMail, MODE: z.literal('local') }),
      z.object({
        ...withoutMail,
        MODE: z.literal('stand-in'),
        TOKEN_SECRET: common.TOKEN_SECRET.default(() => randomBytes(32).toString('hex')),
      }),
    ],
    'must be local, stand-in or production',
  )
  .refine((env) => env.TURN_SECRET || env.ICE_URLS.every((url) => url.startsWith('stun')), {
    path: ['TURN_SECRET'],
    error: TURN_SECRET,
  });

export type Mode = z.infer<typeof Environment>['MODE'];

export interface Settings {
  mode: Mode;
  mongoUri: string;
  tokenSecret: string;
  smtpUrl?: string;
  mailFrom: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  trustedProxies: number;
  corsOrigins: string[];
  /** The owner's STUN and TURN servers. Without any, live calls need a direct route. */
  iceUrls: string[];
  turnSecret?: string;
  logLevel: string;
  /** The exported web build. Without it, only the API and the media are served. */
  webDir?: string;
  mediaDir: string;
}

/** Its message lists every setting at fault, and is meant to be printed as it is. */
export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = Environment.safeParse({ MODE: 'production', ...given });
  if (error) {
    const faults = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in given ? `  ${name}: ${message}` : `  ${name} is missing: it ${message}`;
    });
    throw new SettingsError(['The server cannot start with these settings:', ...faults].join('\n'));
  }
  return {
    mode: env.MODE,
    mongoUri: env.MONGO_URI,
    tokenSecret: env.TOKEN_SECRET,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    host: env.HOST,
    port: env.PORT,
    trustedProxies: env.TRUST_PROXY,
    corsOrigins: env.CORS_ORIGINS,
    iceUrls: env.ICE_URLS,
    turnSecret: env.TURN_SECRET,
    // Request lines would scroll a printed sign-in code out of sight.
    logLevel: env.LOG_LEVEL ?? (env.MODE === 'production' ? 'info' : 'warn'),
    webDir: env.WEB_DIR,
    mediaDir: env.MEDIA_DIR,
  };
}

let inUse: Settings | undefined;

export function applySettings(chosen: Settings): void {
  inUse = chosen;
}

/** The running server's settings. A process runs one server. */
export function settings(): Settings {
  if (!inUse) throw new Error('The server has not been started');
  return inUse;
}
