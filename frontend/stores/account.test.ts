import { accountApi } from '@gym/domain/contracts/account';
import axios from 'axios';
import { callerFor } from '@/services/api';
import { readSignIn } from '@/services/savedSignIn';
import { sam } from '@/testing/renderSignedIn';
import { beginSignIn, endSignIn, restoreAccount, useAccount } from './account';

jest.mock('@/services/connection');

const call = callerFor(accountApi);
const kim = { ...sam, id: 'kim' };
const REJECTED = { status: 401, data: { message: 'Sign in to continue', code: 'not_signed_in' } };

const signedIn = () => useAccount.getState().signIn;
const serverAnswers = (answer) =>
  jest
    .spyOn(axios, 'request')
    .mockImplementationOnce(async () => ({ headers: {}, ...(await answer) }));

beforeEach(() => beginSignIn({ token: 'sams', user: sam, firstSignIn: false }));

test('a sign-in is there after a restart, with no network', async () => {
  useAccount.setState({ restored: false, signIn: undefined });
  await restoreAccount();
  expect(signedIn()).toEqual({ token: 'sams', user: sam });
});

test('a 401 clears the token', async () => {
  serverAnswers(REJECTED);
  await expect(call('GET /me')).rejects.toThrow('Sign in to continue');
  expect(useAccount.getState()).toMatchObject({ signIn: undefined, ended: 'expired' });
  await new Promise(setImmediate);
  expect(await readSignIn()).toBeUndefined();
});

test.each([
  ["a Wi-Fi portal's 401", { status: 401, data: '<html>Log in</html>' }, 'You are offline'],
  ["a Wi-Fi portal's 200", { status: 200, data: '<html>Log in</html>' }, 'You are offline'],
  ["a proxy's 502", { status: 502, data: 'Bad Gateway' }, 'not available'],
])('%s fails the call and signs nobody out', async (_name, answer, message) => {
  serverAnswers(answer);
  await expect(call('GET /me')).rejects.toThrow(message);
  expect(signedIn()?.token).toBe('sams');
});

test('a renewed token replaces the saved one', async () => {
  serverAnswers({ status: 200, data: sam, headers: { 'x-renewed-token': 'fresh' } });
  await call('GET /me');
  await new Promise(setImmediate);
  expect((await readSignIn())?.token).toBe('fresh');
});

test.each([
  ['401', REJECTED],
  ['renewal', { status: 200, data: sam, headers: { 'x-renewed-token': 'sams-fresh' } }],
])("a late %s for the last member leaves the next one's sign-in alone", async (_name, late) => {
  let arrive;
  serverAnswers(new Promise((resolve) => (arrive = resolve)));
  const slowCall = call('GET /me').catch(() => {});
  await endSignIn('signedOut');
  await beginSignIn({ token: 'kims', user: kim, firstSignIn: false });
  arrive(late);
  await slowCall;
  expect(signedIn()).toEqual({ token: 'kims', user: kim });
  expect(await readSignIn()).toEqual({ token: 'kims', user: kim });
});
