import { readSettings } from './settings';

const DATABASE = { MONGO_URI: 'mongodb://db1/gym' };
const PRODUCTION = {
  ...DATABASE,
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:hunter2@mail.example.com',
  MAIL_FROM: 'Gym Club <hello@example.com>',
};

test('with no settings the mode is production, which names all that it lacks', () => {
  expect(() => readSettings({ TOKEN_SECRET: '' })).toThrow(
    /MONGO_URI is missing.*TOKEN_SECRET is missing.*SMTP_URL is missing.*MAIL_FROM is missing/s,
  );
});

test('the defaults listen on loopback and trust no proxy or other origin', () => {
  expect(readSettings(PRODUCTION)).toMatchObject({
    mode: 'production',
    host: '127.0.0.1',
    trustedProxies: 0,
    corsOrigins: [],
  });
});

test.each([
  ['MODE', 'staging'],
  ['PORT', 'eighty'],
  ['TOKEN_SECRET', 'hunter2'],
  ['SMTP_URL', 'https://user:hunter2@mail.example.com'],
  ['TRUST_PROXY', 'true'],
])('a bad %s is named without its value', (name, value) => {
  const read = () => readSettings({ ...PRODUCTION, [name]: value });

  expect(read).toThrow(`${name}: must be`);
  expect(read).not.toThrow(value);
});

test('only the stand-in makes up its own secret', () => {
  const secret = (MODE) => readSettings({ ...DATABASE, MODE }).tokenSecret;

  expect(secret('stand-in')).not.toBe(secret('stand-in'));
  expect(() => secret('local')).toThrow('TOKEN_SECRET is missing');
});
