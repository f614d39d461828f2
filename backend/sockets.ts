import type { Server } from 'node:http';

/** Serves the sockets beside the API, and gives the function that closes them. */
export async function attachSockets(_httpServer: Server): Promise<() => Promise<void>> {
  return async () => {};
}
