import { writeFile } from 'node:fs/promises';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startServerProcess, type ServerProcess } from '../../scripts/support/serverProcess';
import { StandInApi, type Account } from './api';
import { holdServiceWorker, installServiceWorker } from './serviceWorker';
import { signedInStorage } from './session';
import { Watchdog, type Failure } from './watchdog';

export { expect };
export { expectAccessible } from './accessibility';

interface Fixtures {
  api: StandInApi;
  /**
   * Opens a page in a context of its own, like one more phone. `null` is signed out. Its service
   * worker installs only at `goOffline`, unless the options say `serviceWorkers: 'allow'`.
   */
  openApp(account: Account | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** Says which failed requests this test causes, such as `409` or `'offline'`. */
  expectFailedRequests(...failures: Failure[]): void;
  /** Cuts the page's connection, once the service worker can serve the app without one. */
  goOffline(page: Page): Promise<void>;
  goOnline(page: Page): Promise<void>;
  watchdog: Watchdog;
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  // Each worker has its own server and database, and runs one test at a time on them.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
    async ({}, use) => {
      const server = await startServerProcess(['scripts/run.mjs', 'standIn']);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  api: async ({ server }, use) => {
    const api = new StandInApi(server.url);
    await use(api);
    await api.setClock(null);
    await api.forceConflict(false);
  },

  watchdog: async ({ server }, use, testInfo) => {
    const watchdog = new Watchdog();
    await use(watchdog);
    expect.soft(watchdog.faults(), 'Console errors, page errors or foreign requests').toEqual([]);
    if (testInfo.errors.length > 0)
      await writeFile(testInfo.outputPath('server.log'), server.output());
  },

  context: async ({ context, server, watchdog }, use) => {
    watchdog.watch(context, server.url);
    await use(context);
  },

  // It names `api` so that its pages close before the server's clock is put back.
  openApp: async ({ api, browser, watchdog }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (account, path = '/', options = {}) => {
      const baseURL = options.baseURL ?? (account ?? api).serverUrl;
      const storageState = account ? signedInStorage(account) : undefined;
      const context = await browser.newContext({ baseURL, storageState, ...options });
      contexts.push(context);
      watchdog.watch(context, baseURL);
      if (!options.serviceWorkers) await holdServiceWorker(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  expectFailedRequests: ({ watchdog }, use) => use((...failures) => watchdog.allow(...failures)),

  goOffline: ({ watchdog }, use) =>
    use(async (page) => {
      watchdog.allow('offline');
      await installServiceWorker(page);
      await page.context().setOffline(true);
    }),

  // eslint-disable-next-line no-empty-pattern -- As above.
  goOnline: ({}, use) => use((page) => page.context().setOffline(false)),
});
