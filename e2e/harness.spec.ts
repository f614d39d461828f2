import { expect, test } from './support/test';
import { Watchdog } from './support/watchdog';

test('the watchdog reports errors, foreign requests and refusals that were not expected', async ({
  browser,
  server,
}) => {
  const context = await browser.newContext();
  const watchdog = new Watchdog();
  watchdog.watch(context, server.url);
  // Both addresses are answered here, so no request leaves the browser.
  const foreignUrl = server.url.replace('127.0.0.1', 'localhost');
  await context.route(`${foreignUrl}/**`, (route) => route.fulfill({ body: '' }));
  await context.route(`${server.url}/**`, (route) =>
    route.fulfill({
      status: route.request().url().endsWith('/full') ? 409 : 200,
      contentType: 'text/html',
      body: `<img src="${foreignUrl}/pixel"><img src="/full">
        <script>console.error('logged'); throw new Error('thrown')</script>`,
    }),
  );
  await (await context.newPage()).goto(server.url);

  await expect.poll(() => watchdog.faults().length).toBe(4);
  expect(watchdog.faults().join()).toContain('409');
  watchdog.allow(409);
  expect(watchdog.faults().sort()).toEqual([
    expect.stringContaining('Console error: logged'),
    expect.stringContaining('Page error: Error: thrown'),
    `Request to another host: ${foreignUrl}/pixel`,
  ]);
  await context.close();
});

test('the app opens with no connection, and the service worker keeps no API answer', async ({
  api,
  openApp,
  goOffline,
}) => {
  const page = await openApp(await api.account());
  await goOffline(page);

  await page.goto('/programs');

  await expect(page.locator('#root')).toHaveText(/\w/);
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContainEqual(expect.stringMatching(/\.ttf$/));
  expect(cached).not.toContainEqual(expect.stringMatching(/^\/api\//));
});
