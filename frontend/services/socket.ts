import { onlineManager } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';
import { SERVER_URL } from '@/utils/serverAddress';

const RETRY_AFTER_MS = 5000;

/**
 * A socket to one of the server's namespaces, connected whenever the app is online, until `signal`
 * aborts. The library loads on first use, to keep it out of the app's start.
 */
export async function openSocket(
  namespace: string,
  auth: () => object,
  signal: AbortSignal,
): Promise<Socket> {
  const { io } = await import('socket.io-client');
  const socket = io(SERVER_URL + namespace, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    auth: (send) => send(auth()),
  });
  if (signal.aborted) return socket;

  let retry: ReturnType<typeof setTimeout> | undefined;
  const followConnection = (): void =>
    void (onlineManager.isOnline() ? socket.connect() : socket.disconnect());
  socket.on('connect_error', ({ message }) => {
    // The library never retries a refusal, but this one passes.
    if (message === 'unavailable') retry = setTimeout(followConnection, RETRY_AFTER_MS);
  });
  const unsubscribe = onlineManager.subscribe(followConnection);
  signal.addEventListener('abort', () => {
    clearTimeout(retry);
    unsubscribe();
    socket.disconnect();
  });
  followConnection();
  return socket;
}
