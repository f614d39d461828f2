import { RENEWED_TOKEN_HEADER } from '@gym/domain/contracts/account';
import jwt from 'jsonwebtoken';
import { MailedCode } from '../models/MailedCode';
import { SignIn } from '../models/SignIn';
import { User } from '../models/User';
import { readToken, signToken } from '../services/tokens';
import { clientFor } from '../testing/client';
import { accountAt, testApi } from '../testing/testApi';

const api = testApi();

const DAY_MS = 24 * 3600 * 1000;

let addresses = 0;
const newAddress = () => `lifter${(addresses += 1)}@example.com`;

async function mailedCode(email) {
  await api.nobody.post('/auth/otp/request', { email }).expect(202, '');
  const { body } = await api.nobody.get('/stand-in/mail').query({ to: email }).expect(200);
  return body.code;
}

const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const verify = (email, code) => api.nobody.post('/auth/otp/verify', { email, code });
const logIn = (email, password) => api.nobody.post('/auth/login', { email, password });

async function signIn(email) {
  const { body } = await verify(email, await mailedCode(email)).expect(200);
  return accountAt(api.url, body);
}

describe('a mailed code', () => {
  test('creates the account the first time, and finds it afterwards however it is typed', async () => {
    const email = 'sam.taylor92+gym@example.com';
    const code = await mailedCode(' Sam.Taylor92+Gym@Example.com ');
    expect(await User.exists({ email })).toBeNull();

    const first = await verify(email, `${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
    const second = await verify(email.toUpperCase(), await mailedCode(email)).expect(200);

    expect(first.body).toMatchObject({
      firstSignIn: true,
      user: { email, displayName: 'Sam Taylor', role: 'member', notifyNews: false },
    });
    expect(first.body.user.referralCode).toMatch(/^[^01258BILOSUVZ]{8}$/);
    expect(second.body).toMatchObject({ firstSignIn: false, user: first.body.user });
  });

  test('is not stored as it was sent', async () => {
    const email = newAddress();
    await mailedCode(email);

    expect((await MailedCode.findById(email))!.hash).toMatch(/^[0-9a-f]{64}$/);
  });

  test('works once, even when sent four times at the same moment', async () => {
    const email = newAddress();
    const code = await mailedCode(email);

    const answers = await Promise.all([1, 2, 3, 4].map(() => verify(email, code)));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test('still works at the fifth try', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    for (let tries = 0; tries < 4; tries += 1) await verify(email, otherThan(code)).expect(400);

    await verify(email, code).expect(200);
  });

  test('is refused after five wrong tries, however many were sent together', async () => {
    const email = newAddress();
    const code = await mailedCode(email);

    const guesses = Array.from({ length: 20 }, () => verify(email, otherThan(code)).expect(400));
    const compared = (await Promise.all(guesses)).filter(({ body }) => body.code === 'wrong_code');
    const { body } = await verify(email, code).expect(400);

    expect(compared).toHaveLength(5);
    expect(body.fields).toEqual({ code: 'That code no longer works. Ask for a new one' });
    await signIn(email);
  });

  test('lasts ten minutes', async () => {
    const [early, late] = [newAddress(), newAddress()];
    api.setClock('2027-01-11T10:00:00Z');
    const codes = [await mailedCode(early), await mailedCode(late)];

    api.setClock('2027-01-11T10:09:00Z');
    await verify(early, codes[0]).expect(200);
    api.setClock('2027-01-11T10:11:00Z');
    await verify(late, codes[1]).expect(400);
  });

  test('is sent ten times an hour to one address, without holding up its neighbours', async () => {
    const email = newAddress();
    for (let sent = 0; sent < 10; sent += 1) await mailedCode(email);

    await api.nobody.post('/auth/otp/request', { email }).expect(429);
    await signIn(newAddress());
  });
});

describe('a password', () => {
  async function choosePassword(account, password) {
    const code = await mailedCode(account.user.email);
    return account.put('/me/password', { code, password }).expect(200);
  }

  test('needs a fresh code, and then signs out the other devices', async () => {
    const email = newAddress();
    const [phone, tablet] = [await signIn(email), await signIn(email)];
    await tablet.get('/me').expect(200);
    await phone.put('/me/password', { code: '123456', password: 'café crème' }).expect(400);

    const { body } = await choosePassword(phone, 'café crème');

    expect(body.hasPassword).toBe(true);
    await phone.get('/me').expect(200);
    await tablet.get('/me').expect(401);
    await logIn(email, 'café crème'.normalize('NFD')).expect(200);
  });

  test('that is wrong, unset or for nobody gets one answer, and not a 401', async () => {
    const [withPassword, without] = await Promise.all([api.account(), api.account()]);
    await choosePassword(withPassword, 'heavy squats');

    const { body } = await logIn(withPassword.user.email, 'light squats').expect(400);

    await logIn(without.user.email, 'light squats').expect(400, body);
    await logIn(newAddress(), 'light squats').expect(400, body);
  });

  test('is locked after ten wrong guesses, while a code still gets its owner in', async () => {
    const member = await api.account();
    const { email } = member.user;
    await choosePassword(member, 'heavy squats');
    await logIn(email, 'heavy squats').expect(200);
    for (let guess = 0; guess < 10; guess += 1) await logIn(email, `guess ${guess}`).expect(400);

    await logIn(email, 'heavy squats').expect(429);
    await signIn(email);
  });
});

describe('a token', () => {
  const aged = (token, days) =>
    signToken({ ...readToken(token)!, issuedAtMs: Date.now() - days * DAY_MS });

  test('is revoked by sign-out, on that device only', async () => {
    const email = newAddress();
    const [phone, tablet] = [await signIn(email), await signIn(email)];

    await phone.post('/auth/logout').expect(204);

    await phone.get('/me').expect(401);
    await tablet.get('/me').expect(200);
  });

  test('is renewed with use, and sign-out revokes the old and the new alike', async () => {
    const member = await api.account();
    await SignIn.updateOne({ userId: member.id }, { expiresAt: new Date(Date.now() + DAY_MS) });
    const old = clientFor(api.url, aged(member.token, 89));

    const { headers } = await old.get('/me').expect(200);
    const renewed = clientFor(api.url, headers[RENEWED_TOKEN_HEADER]);

    expect((await renewed.get('/me').expect(200)).headers).not.toHaveProperty(RENEWED_TOKEN_HEADER);
    const { expiresAt } = await SignIn.findOne({ userId: member.id }).orFail();
    expect(expiresAt.getTime()).toBeGreaterThan(Date.now() + 89 * DAY_MS);
    await renewed.post('/auth/logout').expect(204);
    await old.get('/me').expect(401);
  });

  test('that is missing, damaged, forged or expired is a 401', async () => {
    const { token } = await api.account();
    const claims = jwt.decode(token)!;
    const forged = [
      jwt.sign(claims, 'another secret'),
      jwt.sign(claims, '', { algorithm: 'none' }),
    ];

    for (const bad of [undefined, 'x.y.z', token.slice(0, -4), aged(token, 91), ...forged]) {
      await clientFor(api.url, bad).get('/me').expect(401);
    }
  });

  test("outlives a move of the stand-in's clock", async () => {
    const member = await api.account();

    await api.nobody.put('/stand-in/clock', { now: '2040-01-01T00:00:00Z' }).expect(200);

    await member.get('/me').expect(200);
  });
});

test('a member changes their name and settings, and nothing else', async () => {
  const member = await api.account();
  const allowed = { displayName: '$Zoë <b>', weightUnit: 'lb', notifyNews: true };

  await member.patch('/me', { ...allowed, role: 'staff', homeClubId: 'demo-club' }).expect(200);

  await member.patch('/me', {}).expect(200, { ...member.user, ...allowed });
});
