import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const FAULTS = ['dropped', 'replyLost', 'serverError', 'badToken', 'portal'] as const;
export type Fault = (typeof FAULTS)[number];

/** A loopback relay to a test server, which does to each POST whatever `faultFor` its body says. */
export async function startBadNetwork(serverUrl: string, faultFor: (body) => Fault | undefined) {
  const relay = createServer(async (request, response) => {
    try {
      const body = await text(request);
      const fault = faultFor(JSON.parse(body));
      if (fault === 'dropped') return response.destroy();
      if (fault === 'portal') return response.end('<html>Accept the terms to go on</html>');
      const headers = { 'content-type': 'application/json' };
      if (fault === 'serverError') {
        return response.writeHead(500, headers).end('{"message":"Sorry","code":"internal"}');
      }
      const authorization = fault === 'badToken' ? 'Bearer lapsed' : request.headers.authorization!;
      const answer = await fetch(serverUrl + request.url, {
        method: 'POST',
        headers: { ...headers, authorization },
        body,
      });
      const reply = await answer.text();
      if (fault === 'replyLost') return response.destroy();
      response.writeHead(answer.status, headers).end(reply);
    } catch {
      // The server is down, and the phone sees what it would see without a relay.
      response.destroy();
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    stop: () => relay.close().closeAllConnections(),
  };
}
