import { bench, library, sessionOf } from '@gym/domain/rules/session/testing/sessions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { useSessionUpkeep } from '@/hooks/useSessionUpkeep';
import * as setForm from '@/hooks/useSetForm';
import { haptics } from '@/services/haptics';
import { useSession } from '@/stores/session';
import { renderSignedIn, sam } from '@/testing/renderSignedIn';
import { Logger } from './Logger';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));
// Each render of a row calls this hook once, which is how the tests count them.
jest.mock('@/hooks/useSetForm', () => {
  const actual = jest.requireActual('@/hooks/useSetForm');
  return { ...actual, useSetForm: jest.fn(actual.useSetForm) };
});

function App() {
  useSessionUpkeep();
  const session = useSession((state) => state.session);
  return session ? <Logger session={session} /> : null;
}

const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(0);
}

/** Opens a stored session of four bench sets, and returns the key that it is stored under. */
async function resume() {
  const user = { ...sam, id: randomUUID() };
  const session = sessionOf({ ...bench, sets: 4 });
  await AsyncStorage.setItem(`session:${user.id}`, JSON.stringify({ version: 1, session }));
  renderSignedIn(<App />, { user, cached: [[['exercises'], { row: library[1] }]] });
  await pass(0);
  return `session:${user.id}`;
}

/** The numbers of the sets whose rows render during `action`. */
async function rowsRenderedBy(action) {
  setForm.useSetForm.mockClear();
  await action();
  return [...new Set(setForm.useSetForm.mock.calls.map(([set]) => set.key))];
}

const write = AsyncStorage.setItem.getMockImplementation();

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AsyncStorage.setItem.mockImplementation(write);
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

test("ticking a set renders only its own row, and a timer's tick renders none", async () => {
  await resume();
  expect(await rowsRenderedBy(() => press('Log set 1'))).toEqual([1]);
  expect(await rowsRenderedBy(() => press('Set 3 done', 'checkbox'))).toEqual([3]);
  expect(await rowsRenderedBy(() => pass(5))).toEqual([]);
  expect(screen.getByText('1:25')).toBeOnTheScreen();
  expect(await rowsRenderedBy(() => pass(90))).toEqual([]);
});

test('a logged set that is retyped past the limit goes back to what it was', async () => {
  const key = await resume();
  await press('Log set 1');
  const field = screen.getByLabelText('Set 1 weight in kg');
  fireEvent(field, 'focus');
  for (const text of ['', '5', '500', '500,5']) fireEvent.changeText(field, text);
  await pass(0);
  expect(screen.getByText('Weight must be between 0 and 500 kg')).toBeOnTheScreen();
  const { session } = JSON.parse(await AsyncStorage.getItem(key));
  expect(session.exercises[0].sets.map(({ values }) => values.weightKg)).toEqual([30, 30, 30, 30]);
  fireEvent(field, 'blur');
  await pass(0);
  expect(field).toHaveDisplayValue('30');
});

test('a rest schedules a notification for its end, and moves or cancels it with the rest', async () => {
  await resume();
  const start = Date.now();
  await press('Log set 1');
  await press('Rest 15 seconds longer');
  await press('Skip rest');
  const scheduled = Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
  expect(scheduled).toMatchObject([
    {
      content: { title: 'Rest is over', body: 'Next: Bench Press' },
      trigger: { date: start + 90_000 },
    },
    { trigger: { date: start + 105_000 } },
  ]);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual(
    scheduled.map(({ identifier }) => [identifier]),
  );
});

test('a rest ends with haptics in the open app, and leaves its notification alone in the background', async () => {
  const buzz = jest.spyOn(haptics, 'success');
  await resume();
  await press('Log set 1');
  await pass(91);
  expect(buzz).toHaveBeenCalledTimes(1);

  await press('Log set 2');
  Notifications.dismissNotificationAsync.mockClear();
  AppState.currentState = 'background';
  await pass(120);
  expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled();
  AppState.currentState = 'active';
  await pass(1);
  expect([buzz.mock.calls.length, screen.queryByRole('timer')]).toEqual([1, null]);
});

test('with notifications refused, the rest still runs', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await resume();
  await press('Log set 1');
  expect(screen.getByRole('timer')).toHaveTextContent(/1:30/);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a full phone gives up the offline cache to keep a set', async () => {
  const key = await resume();
  await AsyncStorage.setItem('cache:catalogue', '{}');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Log set 1');
  expect(await AsyncStorage.getAllKeys()).toEqual([key]);
  expect(await AsyncStorage.getItem(key)).toContain('loggedAt');
});

test('a failing store is shown, nothing is called saved, and the sets are kept for another try', async () => {
  const key = await resume();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  await press('Log all sets');
  expect(screen.getByText(/Your phone could not save this/)).toBeOnTheScreen();
  await press('Complete');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  expect(await AsyncStorage.getAllKeys()).toEqual([key]);

  AsyncStorage.setItem.mockImplementation(write);
  await press('Complete');
  const [queued, ...others] = await AsyncStorage.getAllKeys();
  expect(JSON.parse(await AsyncStorage.getItem(queued)).log.entries).toHaveLength(4);
  expect(others).toEqual([]);
});
