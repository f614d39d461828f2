import { PUSH_NAMESPACE } from '@gym/domain/contracts/push';
import { io, type Socket } from 'socket.io-client';

const sockets: Socket[] = [];

afterEach(() => sockets.splice(0).forEach((socket) => socket.disconnect()));

/** A phone on the push socket. It rejects when the server turns it away. */
export async function pushDevice(
  { url }: { url: string },
  token: string,
  { acknowledges = true } = {},
) {
  const socket = io(url + PUSH_NAMESPACE, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token },
  });
  sockets.push(socket);
  const received = [];
  socket.on('push', (push, acknowledge) => {
    received.push(push.payload);
    if (acknowledges) acknowledge();
  });
  await new Promise((connected, refused) =>
    socket.on('connect', connected).on('connect_error', refused),
  );
  return { socket, received };
}
