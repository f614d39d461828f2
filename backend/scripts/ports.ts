import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Listens for a moment and gives the port it had. Port 0 lets the system choose. */
export async function tryPort(port: number, host = LOOPBACK): Promise<number> {
  const probe = createServer((visitor) => visitor.destroy()).listen(port, host);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

export const freePort = (): Promise<number> => tryPort(0);
