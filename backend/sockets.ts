import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { serveCalls } from './services/callSocket';
import { servePushes } from './services/pushSocket';

const MAX_MESSAGE_BYTES = 100_000;

/** Serves the sockets beside the API, and gives the function that closes them. */
export async function attachSockets(httpServer: HttpServer): Promise<() => Promise<void>> {
  // Without long polling, a load balancer needs no sticky sessions.
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  io.use((_socket, next) => next(new Error('not_found')));
  await Promise.all([servePushes(io), serveCalls(io)]);
  return async () => void io.engine.close();
}
