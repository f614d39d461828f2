import { expect, type Locator, type Page, type WebSocketRoute } from '@playwright/test';
import { chromiumOptions } from '../../scripts/support/chromium';
import type { StandInApi } from './api';

/** Without the switch that says yes to everything, Chromium refuses what a context was not granted. */
export function askingChromium() {
  const { args = [], ...options } = chromiumOptions();
  const asking = args.filter((arg) => !arg.startsWith('--use-fake-'));
  // Half the fake camera's usual frames, so half the encoding.
  const camera = '--use-fake-device-for-media-stream=fps=10';
  return { ...options, args: [...asking, camera, '--deny-permission-prompts'] };
}

export const ALLOWED = { permissions: ['camera', 'microphone'] };
export const CAMERA_DENIED = { permissions: ['microphone'] };

/** A new coach with one session, under a title that no other test has. */
export async function sessionIn(minutes: number, api: StandInApi) {
  const coach = await api.account({ role: 'creator' });
  const session = await coach.post<{ id: string; title: string; coachName: string }>(
    '/live-sessions',
    {
      title: `Core at home ${coach.user.referralCode}`,
      startAt: new Date(Date.now() + minutes * 60_000),
      durationMin: 30,
    },
  );
  return { coach, ...session };
}

export const buttonOn = (page: Page, title: string, name: string) =>
  page.getByRole('group', { name: title }).getByRole('button', { name });

export async function expectAdvancingFrames(video: Locator) {
  const frames = () =>
    video.evaluate(
      (element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames,
    );
  await expect(video).toBeVisible({ timeout: 30_000 });
  await expect.poll(frames).toBeGreaterThan((await frames()) + 5);
}

/** Socket.IO's greeting, then the refusal that the server gives while its database is away. */
export function answerAsInAnOutage(socket: WebSocketRoute) {
  socket.send('0{"sid":"outage","upgrades":[],"pingInterval":25000,"pingTimeout":20000}');
  socket.onMessage(() => socket.send('44/live,{"message":"unavailable"}'));
}

/** Call before joining. It notes the devices and sockets that the page opens from then on. */
export async function watchCall(page: Page) {
  const opened = await page.evaluateHandle(() => {
    const seen = { tracks: [] as MediaStreamTrack[], sockets: new Set<WebSocket>() };
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      const stream = await getUserMedia.call(this, constraints);
      seen.tracks.push(...stream.getTracks());
      return stream;
    };
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (data) {
      seen.sockets.add(this);
      send.call(this, data);
    };
    return seen;
  });
  return {
    devicesInUse: () =>
      opened.evaluate(({ tracks }) =>
        tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind),
      ),
    dropSockets: () =>
      opened.evaluate(({ sockets }) => sockets.forEach((socket) => socket.close())),
  };
}
