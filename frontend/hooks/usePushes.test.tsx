import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { NewsNotificationsRow } from '@/components/news/NewsNotificationsRow';
import { notifications } from '@/services/notifications';
import { clearToasts } from '@/stores/toasts';
import { renderSignedIn, sam } from '@/testing/renderSignedIn';
import { usePushes } from './usePushes';

const mockCall = jest.fn(async () => undefined);
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('@/services/api', () => ({
  identifyCalls() {},
  callerFor:
    () =>
    (...call) =>
      mockCall(...call),
}));
jest.mock('@/services/socket', () => ({ openSocket: async () => ({ on() {} }) }));
jest.mock('@/services/push/backgroundFetch', () => ({ scheduleBackgroundFetch() {} }));
jest.mock('@/services/notifications', () => ({
  notifications: {
    allowed: jest.fn(),
    askPermission: jest.fn(),
    show: jest.fn(),
    onTap: jest.fn(() => () => {}),
  },
}));

function Settings() {
  usePushes();
  return <NewsNotificationsRow />;
}

async function open({ notifyNews, permitted, appState = 'active' }) {
  AppState.currentState = appState;
  jest.mocked(notifications.allowed).mockResolvedValue(permitted);
  jest.mocked(notifications.askPermission).mockResolvedValue(permitted);
  const news = {
    pages: [{ items: [{ id: 'pool' }], page: 1, pageSize: 20, total: 1 }],
    pageParams: [1],
  };
  mockCall.mockImplementation(async (route) => (route === 'GET /news' ? news.pages[0] : undefined));
  renderSignedIn(<Settings />, { user: { ...sam, notifyNews }, cached: [[['news'], news]] });
  await act(() => new Promise((settled) => setTimeout(settled)));
}

const press = (name) =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
    await new Promise((settled) => setTimeout(settled, 20));
  });

beforeEach(() => {
  jest.clearAllMocks();
  clearToasts();
});

test('in front, a push is a banner that opens its item', async () => {
  await open({ notifyNews: true, permitted: true });
  await press('Fire a scripted notification');
  await press('Open');
  expect(router.push).toHaveBeenCalledWith('/news/pool');
  expect(notifications.show).not.toHaveBeenCalled();
});

test('in the background, it is a system notification that opens its item', async () => {
  await open({ notifyNews: true, permitted: true, appState: 'background' });
  await press('Fire a scripted notification');
  const [[{ data }]] = jest.mocked(notifications.show).mock.calls;
  const [[tap]] = jest.mocked(notifications.onTap).mock.calls;
  tap(data);
  expect(router.push).toHaveBeenCalledWith('/news/pool');
});

test('a refused permission leaves the setting off', async () => {
  await open({ notifyNews: false, permitted: false });
  await press(/News notifications/);
  expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();
  expect(mockCall).not.toHaveBeenCalled();
});
