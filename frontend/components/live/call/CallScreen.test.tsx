import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { isRunningInExpoGo } from 'expo';
import { Camera } from 'expo-camera';
import { openURL } from 'expo-linking';
import { openSocket } from '@/services/socket';
import { useCallEntry } from '@/stores/callEntry';
import { renderSignedIn, sam } from '@/testing/renderSignedIn';
import { standInSocket, webRtcStandIn } from '@/testing/webRtcStandIn';
import { CallScreen } from './CallScreen';

let mockSession;
let mockLibrary;

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ id: 'core' }) }));
jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
// As in Expo Go, any use of the library throws until a test provides it.
jest.mock('react-native-webrtc', () => new Proxy({}, { get: (_, name) => mockLibrary[name] }));
jest.mock('@/services/socket');
jest.mock('@/queries/liveSessions', () => ({ useLiveSession: () => ({ data: mockSession }) }));

function join({ expoGo = false, clipUrl = null, granted = ['audio', 'video'] }) {
  const now = new Date().toISOString();
  const timing = { startAt: now, asOf: now, clockLeadMs: 0, durationMin: 30, status: 'live' };
  mockSession = {
    id: 'core',
    channel: 'core',
    title: 'Core',
    coachName: 'Maya',
    clipUrl,
    ...timing,
  };
  mockLibrary = expoGo ? undefined : webRtcStandIn(granted);
  const socket = standInSocket();
  jest.mocked(openSocket).mockResolvedValue(socket);
  jest.mocked(isRunningInExpoGo).mockReturnValue(expoGo);
  useCallEntry.setState({ sessionId: 'core' });
  renderSignedIn(<CallScreen />, { user: { ...sam, homeClubId: 'club' } });
  return socket;
}

async function admitted(socket) {
  await waitFor(() => expect(socket.listensTo('admitted')).toBe(true));
  await act(async () => socket.hear('admitted', { isCoach: false, iceServers: [] }));
  act(() => socket.hear('peers', []));
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

jest.setTimeout(30_000);

test('Expo Go offers the browser for a real call', async () => {
  join({ expoGo: true });

  await press('Open in browser');

  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^http.*\/live\/core$/));
});

test("Expo Go plays a demo beside the member's own camera, once that is allowed", async () => {
  jest.spyOn(axios, 'head').mockResolvedValue({});
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  join({ expoGo: true, clipUrl: '/media/clip.mp4' });
  await screen.findByText(/Your camera is not available/);
  expect(screen.getByText('Maya')).toBeOnTheScreen();

  await press('Turn camera on');

  expect(screen.getByLabelText('Your video')).toBeOnTheScreen();
});

test('a development build answers the coach, shows them, and frees every native object', async () => {
  const socket = join({});
  await admitted(socket);
  const from = (message) => socket.hear('signal', { peerId: 'coach', attempt: 1, message });
  await act(async () => {
    // Through another API process, these can arrive in any order.
    from({ type: 'candidate', candidate: 'early' });
    from({ type: 'offer', sdp: 'offer' });
    socket.hear('peers', [{ id: 'coach', name: 'Maya', camera: true }]);
  });
  const [connection] = mockLibrary.connections;
  const sending = () => connection.getTransceivers().map(({ sender }) => sender.track?.kind);
  expect(socket.emit).toHaveBeenCalledWith('signal', {
    peerId: 'coach',
    attempt: 1,
    message: { type: 'answer', sdp: 'answer' },
  });
  expect(connection.candidates).toEqual(['early']);
  expect(sending()).toEqual(['audio', 'video']);

  act(() => connection.connect());
  expect(screen.getByLabelText("Maya's video")).toHaveProp('streamURL', 'stream:remote video');

  await press('Turn camera off');
  expect(sending()).toEqual(['audio', undefined]);
  expect(socket.emit).toHaveBeenLastCalledWith('camera', false);

  screen.unmount();
  expect(connection.connectionState).toBe('closed');
  expect([...mockLibrary.unreleased]).toEqual([]);
});

test('a refused microphone joins with the camera off, and a seventh member is told why not', async () => {
  const socket = join({ granted: ['video'] });
  await admitted(socket);
  expect(screen.getByText('Waiting for the coach')).toBeOnTheScreen();
  expect(screen.getByText('Camera off')).toBeOnTheScreen();

  act(() => socket.hear('dismissed', 'full'));

  expect(screen.getByText('This session is full')).toBeOnTheScreen();
});

test("a member whom the coach's video never reaches is not left waiting", async () => {
  jest.useFakeTimers();
  const socket = join({});
  await admitted(socket);
  act(() => socket.hear('peers', [{ id: 'coach', name: 'Maya', camera: true }]));

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByText('Could not join')).toBeOnTheScreen();
  expect([...mockLibrary.unreleased]).toEqual([]);
  screen.unmount();
  jest.useRealTimers();
});
