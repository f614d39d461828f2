import { LIVE_NAMESPACE } from '@gym/domain/contracts/liveCalls';
import { io, type Socket } from 'socket.io-client';
import type { TestAccount } from './testApi';

const sockets: Socket[] = [];

afterEach(() => sockets.splice(0).forEach((socket) => socket.disconnect()));

export const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000);

export const planIn = (minutes: number) => ({
  title: 'Core at home',
  startAt: inMinutes(minutes).toISOString(),
  durationMin: 30,
});

export async function scheduleIn(minutes: number, coach: TestAccount) {
  return (await coach.post('/live-sessions', planIn(minutes)).expect(201)).body;
}

/** A phone on a call's channel, once the server has admitted it or turned it away. */
export async function dial({ url }: { url: string }, { token }: { token: string }, channel) {
  const socket = io(url + LIVE_NAMESPACE, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token, channel },
  });
  sockets.push(socket);
  const phone = { socket, id: '', state: '', iceServers: [], peers: [], signals: [] };
  socket.on('peers', (peers) => (phone.peers = peers));
  socket.on('signal', (signal) => phone.signals.push(signal));
  await new Promise((answered) => {
    const note = (state, more = {}) => answered(Object.assign(phone, { state }, more));
    socket.on('admitted', ({ iceServers }) => note('admitted', { id: socket.id, iceServers }));
    socket.on('dismissed', note).on('connect_error', ({ message }) => note(message));
  });
  return phone;
}
