import { setTally } from '@gym/domain/rules/session/model';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { savedDraft } from '@/services/savedDrafts';
import release from '@/testing/releases/1.0.0.json';
import { restoreAccount, useAccount } from './account';
import { outbox, useOutbox } from './outbox';
import { createSessionStore } from './sessionStore';

jest.mock('@/services/connection');

const stored = (key: string) => JSON.parse(release.storage[key]);
const user = stored('account');

describe('a phone that release 1.0.0 wrote to', () => {
  beforeAll(async () => {
    await AsyncStorage.multiSet(Object.entries(release.storage));
    await SecureStore.setItemAsync('token', release.keychain.token);
  });

  test('is still signed in', async () => {
    await restoreAccount();
    expect(useAccount.getState().signIn).toMatchObject({ token: release.keychain.token, user });
  });

  test('has its waiting log and its refused one, set for set', async () => {
    const [waiting, refused] = Object.keys(release.storage)
      .filter((key) => key.startsWith('outbox:'))
      .map(stored);
    expect(await outbox.reload(user.id)).toMatchObject([
      { ...waiting.log, ...waiting.day, status: 'waiting' },
      { ...refused.log, ...refused.day, status: 'refused', refusal: 'Day not found' },
    ]);
    expect(useOutbox.getState()[user.id]?.unreadable).toBe(0);
  });

  test('resumes its session', async () => {
    const { getState } = createSessionStore(user.id);
    await getState().sync();
    expect(getState()).toMatchObject({
      underWay: true,
      session: stored(`session:${user.id}`).session,
    });
    expect(setTally(getState().session)).toEqual({ logged: 1, open: 4 });
  });

  test("opens its creator's draft", async () => {
    const { draft } = stored(`draft:${user.id}:new`);
    expect(await savedDraft(user.id, 'new').read()).toMatchObject(draft);
  });
});
