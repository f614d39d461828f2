import { setTally } from '@gym/domain/rules/session/model';
import { logSets } from '@gym/domain/rules/session/sets';
import { bench, sessionOf } from '@gym/domain/rules/session/testing/sessions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { outbox } from './outbox';
import { createSessionStore } from './sessionStore';

/** The app as it is after a start, or one more browser tab. */
async function launch(userId = 'ann') {
  const { getState } = createSessionStore(userId);
  await getState().sync();
  return getState;
}

async function logSet(app, setKey) {
  app().edit((session) => logSets(session, [setKey], Date.now()));
  await app().sync();
}

async function withOneSetLogged() {
  const app = await launch();
  app().open(sessionOf(bench));
  await logSet(app, 1);
  return app;
}

const queuedSets = async () => (await outbox.reload('ann')).map(({ entries }) => entries.length);

beforeEach(() => AsyncStorage.clear());

test('a session is stored from its first edit, for its own account only', async () => {
  (await launch())().open(sessionOf(bench));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  const app = await withOneSetLogged();
  expect((await launch())().session).toEqual(app().session);
  expect((await launch('bob'))().session).toBeUndefined();
});

test('opening another session never replaces one that is under way', async () => {
  const app = await withOneSetLogged();
  app().open(sessionOf(bench));
  expect(setTally(app().session).logged).toBe(1);
});

test.each([
  ['before the log reaches the outbox', () => jest.spyOn(outbox, 'add')],
  ['before the session is cleared', () => AsyncStorage.removeItem],
])('killed during "Complete", %s, the next start has one log and no session', async (_, step) => {
  const app = await withOneSetLogged();
  await new Promise((killed) => {
    step().mockImplementationOnce(() => new Promise(killed));
    void app().complete();
  });
  expect([(await launch())().session, await queuedSets()]).toEqual([undefined, [1]]);
});

test("two tabs that miss each other's changes keep both sets, and complete once", async () => {
  const first = await withOneSetLogged();
  const second = await launch();
  await logSet(first, 2);
  await logSet(second, 3);
  await first().complete();
  await second().complete();
  expect([second().session, await queuedSets()]).toEqual([undefined, [3]]);
});

test('a stored session that cannot be read is set aside, not overwritten', async () => {
  await AsyncStorage.setItem('session:ann', '{"version":2}');
  await withOneSetLogged();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored).toContainEqual([
    expect.stringMatching(/^unreadable:session:ann/),
    '{"version":2}',
  ]);
});
