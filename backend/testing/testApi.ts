import type { User } from '@gym/domain/contracts/account';
import type { StandInAccount } from '@gym/domain/contracts/standIn';
import { readSettings } from '../config/settings';
import { startServer } from '../server';
import { standInSwitches } from '../services/standInSwitches';
import { setClock } from '../utils/clock';
import { startApiProcess, TEST_ENV } from './apiProcess';
import { clientFor } from './client';
import { dropDatabase, seededDatabase } from './databases';

const START_TIMEOUT_MS = 90_000;

export type TestAccount = ReturnType<typeof accountAt>;

export function accountAt(url: string, { token, user }: { token: string; user: User }) {
  return {
    ...clientFor(url, token),
    token,
    user,
    id: user.id,
    /** The same sign-in, talking to another API process. */
    at: (other: { url: string }) => clientFor(other.url, token),
  };
}

/**
 * Call once at the top of a test file: a real server in stand-in mode, on a database of its own.
 * It runs in the test's process, so models and services can be used directly too.
 */
export function testApi(environment: () => Record<string, string> = () => ({})) {
  const stops: (() => Promise<unknown>)[] = [];

  const api = {
    url: '',
    mongoUri: '',
    /** Not signed in. */
    nobody: clientFor(''),

    /** A fresh signed-in account: a guest unless `linked` or given a `role`. */
    async account(options: Partial<StandInAccount> = {}) {
      const { body } = await api.nobody.post('/stand-in/accounts', options).expect(201);
      return accountAt(api.url, body);
    },

    /** Moves this process's clock until the end of the test. */
    setClock: (moment: string | Date) => setClock(new Date(moment)),

    /** One more API process on the same database, stopped with the file's last test. */
    async anotherProcess(env: Record<string, string> = {}) {
      const server = await startApiProcess({ MONGO_URI: api.mongoUri, ...env });
      stops.push(server.stop);
      return { ...server, nobody: clientFor(server.url) };
    },
  };

  beforeAll(async () => {
    const mongoUri = await seededDatabase();
    stops.push(() => dropDatabase(mongoUri));
    const env = { ...TEST_ENV, MONGO_URI: mongoUri, PORT: '0', ...environment() };
    const { url, stop } = await startServer(readSettings(env));
    stops.push(stop);
    Object.assign(api, { url, mongoUri, nobody: clientFor(url) });
  }, START_TIMEOUT_MS);

  afterEach(() => {
    setClock(null);
    standInSwitches.forceConflict = false;
  });

  afterAll(async () => {
    for (const stop of stops.reverse()) await stop();
  }, START_TIMEOUT_MS);

  return api;
}
