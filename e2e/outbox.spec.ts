import {
  button,
  completeEarly,
  findDay,
  follow,
  loadOf,
  progressOf,
  sessionPath,
  storedLogs,
} from './support/lifting';
import { signInWithCode } from './support/signIn';
import { expect, test } from './support/test';

const LOGS = '**/api/session-logs';
const WAITING = 'Saved on this phone. It will be sent by itself.';

/** A program's first day, whose first set needs no weight. */
const day = findDay(
  ([first, second], { week, day }) =>
    week === 1 && day === 1 && second && first.reps && loadOf(first) === 'none',
);

async function logOneSet(page, reps?: number) {
  if (reps) await page.getByLabel('Set 1 reps').fill(String(reps));
  await button(page, 'Log set 1').click();
  await completeEarly(page);
}

/** Logs a session for each count of reps, which is how the tests tell them apart. */
async function logSessions(page, ...counts: number[]) {
  for (const reps of counts) {
    await page.goto(sessionPath(day));
    await logOneSet(page, reps);
  }
}

const storedReps = async (member) =>
  (await storedLogs(member)).map(({ entries }) => entries[0].reps).sort();

const queuedCount = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('outbox:')).length);

test('acceptance check 5: a session completed in airplane mode syncs on reconnecting, and progress rises', async ({
  api,
  openApp,
  goOffline,
  goOnline,
}) => {
  const member = await api.account();
  const { dayIds } = await follow(member, day);
  const risen = Math.floor(100 / dayIds.length);
  const page = await openApp(member);
  await button(page, 'Start').click();
  await expect(button(page, 'Log set 1')).toBeVisible();

  await goOffline(page);
  await logOneSet(page);
  await expect(page.getByText(WAITING)).toBeVisible();
  const shown = page.getByRole('progressbar', { name: /^Progress in/ }).last();
  await expect(shown).toHaveAttribute('aria-valuenow', String(risen));
  expect([await storedLogs(member), await progressOf(member)]).toEqual([[], 0]);

  const everShown = await shown.evaluateHandle((bar) => {
    const values = new Set([bar.ariaValueNow]);
    new MutationObserver(() => values.add(bar.ariaValueNow)).observe(bar, { attributes: true });
    return values;
  });
  await goOnline(page);
  await expect.poll(() => queuedCount(page)).toBe(0);
  await expect(page.getByText('Saved to your account')).toBeVisible();
  expect(await storedLogs(member)).toMatchObject([{ programDayId: day.id }]);
  expect(await progressOf(member)).toBe(risen);
  expect(await everShown.evaluate((values) => [...values])).toEqual([String(risen)]);
});

test('Lost reply: the server stores a log unheard, and after a kill there is still one', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests('offline');
  const member = await api.account();
  const killed = await openApp(member, sessionPath(day));
  await killed.route(LOGS, (route) => route.fetch().then(() => route.abort()));
  await logOneSet(killed, 7);
  await expect.poll(() => storedReps(member)).toEqual([7]);
  expect(await queuedCount(killed)).toBe(1);
  await killed.unrouteAll({ behavior: 'ignoreErrors' });
  await killed.close();

  const page = await killed.context().newPage();
  await page.goto('/');
  await expect.poll(() => queuedCount(page)).toBe(0);
  expect(await storedReps(member)).toEqual([7]);
});

test('Expired token: two queued logs outlive a 401, and arrive after signing in again', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests('offline', 401);
  const member = await api.account();
  const page = await openApp(member);
  await page.route(LOGS, (route) => route.abort());
  await logSessions(page, 7, 8);
  await member.post('/auth/logout');
  await page.unroute(LOGS);

  await page.goto('/');
  await signInWithCode(page, api, member.user.email);
  await expect.poll(() => queuedCount(page)).toBe(0);
  const token = await page.evaluate(() => localStorage.token);
  member.headers.authorization = `Bearer ${token}`;
  expect(await storedReps(member)).toEqual([7, 8]);
});

test("Shared phone: B neither sees nor sends A's queued log, and it arrives when A returns", async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests('offline');
  const [a, b] = [await api.account(), await api.account()];
  const page = await openApp(a);
  async function handPhoneTo(next) {
    await page.goto('/settings');
    await button(page, 'Sign out').click();
    if (next === b) await button(page, 'Sign out anyway').click();
    await signInWithCode(page, api, next.user.email);
    await page.waitForFunction(() => localStorage.account);
    next.headers.authorization = `Bearer ${await page.evaluate(() => localStorage.token)}`;
  }
  await page.route(LOGS, (route) => route.abort());
  await logSessions(page, 7);

  await handPhoneTo(b);
  await page.unroute(LOGS);
  await page.goto(sessionPath(day));
  await expect(button(page, 'Log set 1')).toBeVisible();
  await expect(page.getByText('Last time')).toBeHidden();
  await logOneSet(page, 9);
  await expect.poll(() => queuedCount(page)).toBe(1);
  expect(await storedReps(b)).toEqual([9]);

  await handPhoneTo(a);
  await expect.poll(() => storedReps(a)).toEqual([7]);
});

test('Blocked queue: a log that always gets a 500 is kept, and the two behind it arrive', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(500);
  const member = await api.account();
  const page = await openApp(member);
  await page.route(LOGS, (route) =>
    route.request().postDataJSON().entries[0].reps === 7
      ? route.fulfill({ status: 500, json: { message: 'Something went wrong', code: 'internal' } })
      : route.continue(),
  );
  await logSessions(page, 7, 8, 9);
  await expect.poll(() => storedReps(member)).toEqual([8, 9]);
  await expect.poll(() => queuedCount(page)).toBe(1);

  await page.unroute(LOGS);
  await expect.poll(() => storedReps(member), { timeout: 40_000 }).toEqual([7, 8, 9]);
});

test('Captive portal: behind a 200 HTML page, cached screens show and the log stays queued', async ({
  api,
  openApp,
}) => {
  const member = await api.account();
  await follow(member, day);
  const page = await openApp(member, sessionPath(day));
  await expect(button(page, 'Log set 1')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('enrolments');
  await page.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Welcome to the Wi-Fi</h1>' }),
  );

  await page.goto('/');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await button(page, 'Start').click();
  const attempt = page.waitForResponse(LOGS);
  await logOneSet(page, 7);
  await attempt;
  await expect(page.getByText(WAITING)).toBeVisible();
  expect([await queuedCount(page), await storedReps(member)]).toEqual([1, []]);

  await page.unrouteAll();
  await expect.poll(() => storedReps(member)).toEqual([7]);
});
