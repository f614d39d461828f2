import { setTimeout as sleep } from 'node:timers/promises';
import { connectDatabase, disconnectDatabase } from '../config/database';
import { SchemaVersion, StartUpLease } from '../models/Bookkeeping';
import { dropDatabase, emptyDatabase } from '../testing/databases';
import { migrate } from './migrations';
import { prepareDatabase } from './preparation';

const uri = emptyDatabase();

beforeAll(() => connectDatabase(uri));
afterEach(() => dropDatabase(uri));
afterAll(disconnectDatabase);

const storedVersion = async () => (await SchemaVersion.findOne().orFail()).version;

test('a new database starts at the latest version, with nothing to migrate', async () => {
  const migration = jest.fn();

  await migrate([migration]);

  expect(migration).not.toHaveBeenCalled();
  expect(await storedVersion()).toBe(2);
});

test('an upgrade that fails half way resumes at the step that failed', async () => {
  await migrate([]);
  const steps = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('power cut'))];

  await expect(migrate(steps)).rejects.toThrow('power cut');
  await migrate(steps);

  expect(steps.map((step) => step.mock.calls.length)).toEqual([1, 2]);
  expect(await storedVersion()).toBe(3);
});

test('a database from a newer release is refused and left alone', async () => {
  await SchemaVersion.create({ _id: 'schema', version: 99 });

  await expect(prepareDatabase()).rejects.toThrow('The database has schema version 99');

  expect(await storedVersion()).toBe(99);
  expect(await StartUpLease.countDocuments()).toBe(0);
});

test('starts that coincide take turns, even after one was killed holding the lease', async () => {
  await StartUpLease.create({ _id: 'start-up', holder: 'killed', expiresAt: new Date(0) });
  const events: string[] = [];
  const step = async () => {
    events.push('in');
    await sleep(150);
    events.push('out');
  };

  await Promise.all([1, 2, 3].map(() => prepareDatabase([step])));

  expect(events.join(' ')).toBe('in out in out in out');
});
