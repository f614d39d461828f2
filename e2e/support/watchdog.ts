import type { BrowserContext } from '@playwright/test';

/** An HTTP status, or `'offline'` for a request that never got an answer. */
export type Failure = number | 'offline';

// Chromium itself logs these lines for a failed request, however well the app handles it.
const REFUSED = /^Failed to load resource: the server responded with a status of (\d+)/;
const UNANSWERED = /^(Failed to load resource|WebSocket connection to .* failed):.* net::ERR_/;

function failureIn(line: string): Failure | undefined {
  if (UNANSWERED.test(line)) return 'offline';
  const status = REFUSED.exec(line)?.[1];
  return status ? Number(status) : undefined;
}

/** Collects what no page may do: log an error, throw, or call any host but its own server. */
export class Watchdog {
  private readonly seen: { text: string; failure?: Failure }[] = [];
  private readonly expected = new Set<Failure | undefined>();

  watch(context: BrowserContext, serverUrl: string): void {
    const checkHost = (url: string): void => {
      if (!/^(http|ws)/.test(url) || new URL(url).host === new URL(serverUrl).host) return;
      this.seen.push({ text: `Request to another host: ${url}` });
    };
    context.on('request', (request) => checkHost(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
    context.on('weberror', (thrown) => {
      this.seen.push({ text: `Page error: ${thrown.error().stack || thrown.error().message}` });
    });
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      const text = `Console error: ${message.text()} (${message.location().url})`;
      this.seen.push({ text, failure: failureIn(message.text()) });
    });
  }

  allow(...failures: Failure[]): void {
    for (const failure of failures) this.expected.add(failure);
  }

  faults(): string[] {
    return this.seen.filter(({ failure }) => !this.expected.has(failure)).map(({ text }) => text);
  }
}
