import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { mongo } from 'mongoose';
import { readSettings } from './config/settings';
import { startServer } from './server';
import { TEST_ENV } from './testing/apiProcess';
import { clientFor } from './testing/client';
import { dropDatabase, emptyDatabase, withDatabase } from './testing/databases';

const FOLDER = join(__dirname, 'testing/releases');
const RELEASES = readdirSync(FOLDER).filter((file) => file.endsWith('.json'));

/** MongoDB expires rows by its own clock, so those dates move on by the fixture's age. */
async function restore(db: mongo.Db, collections, ageMs: number) {
  for (const { name, indexes, rows } of collections) {
    const expiring = indexes
      .filter((index) => 'expireAfterSeconds' in index)
      .flatMap(({ key }) => Object.keys(key));
    for (const row of rows) {
      for (const field of expiring) row[field] = new Date(row[field].getTime() + ageMs);
    }
    await db.collection(name).createIndexes(indexes);
    if (rows.length > 0) await db.collection(name).insertMany(rows);
  }
}

describe.each(RELEASES)('the database in %s', (file) => {
  const release = mongo.BSON.EJSON.parse(readFileSync(join(FOLDER, file), 'utf8'));
  const MONGO_URI = emptyDatabase();
  let server;
  const client = (token?: string) => clientFor(server.url, token);
  const member = () => client(release.answers[0].token);

  beforeAll(async () => {
    const realNow = Date.now;
    const ageMs = realNow() - release.recordedAt.getTime();
    await withDatabase(MONGO_URI, (db) => restore(db, release.collections, ageMs));
    // Production adds no demo data. No test here sends mail.
    const mail = { SMTP_URL: 'smtp://mail.invalid', MAIL_FROM: 'hello@example.com' };
    const env = { ...TEST_ENV, ...mail, MODE: 'production', MONGO_URI, PORT: '0' };
    server = await startServer(readSettings(env));
    // Tokens and the product's rules go back to the day of the recording.
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() - ageMs);
  }, 90_000);

  afterAll(async () => {
    jest.restoreAllMocks();
    await server.stop();
    await dropDatabase(MONGO_URI);
  });

  test.each(release.answers)('answers $path as it did, to the same token', async (answer) => {
    const { body } = await client(answer.token).get(answer.path).expect(200);

    expect(body).toMatchObject(answer.body);
  });

  test('serves the upload byte for byte', async () => {
    const answer = await fetch(server.url + release.upload.url);

    expect(Buffer.from(await answer.arrayBuffer()).toString('base64')).toBe(release.upload.base64);
  });

  test("honours the password, the mailed code and the club's import key", async () => {
    await client().post('/auth/login', release.login).expect(200);
    await client().post('/auth/otp/verify', release.waitingCode).expect(200);
    await client(release.importKey).post('/imports', { visits: [] }).expect(200);
  });

  test('delivers the push that was waiting, and not the one that was received', async () => {
    const { body } = await member().post('/me/pushes/collect').expect(200);

    expect(body.items.map(({ payload }) => payload.type)).toEqual(['classCancelled']);
  });

  test('keeps a deleted log deleted, and credits a new one', async () => {
    const progress = async () => (await member().get('/enrolments')).body.items[0].progress;

    await member().post('/session-logs', release.deletedLog).expect(200);
    expect(await progress()).toBe(33);

    await member()
      .post('/session-logs', { ...release.deletedLog, id: crypto.randomUUID() })
      .expect(201);
    expect(await progress()).toBe(66);
  });
});
