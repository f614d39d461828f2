import type { Route } from '@playwright/test';
import { cards } from './support/catalogue';
import { aClub, shown } from './support/club';
import { button, slotsOf, test } from './support/follower';
import { expect } from './support/test';

test('Offline start: after only Home was opened, the catalogue, week and news show, marked "Offline"', async ({
  api,
  follower,
  goOffline,
}) => {
  const sam = await follower();
  await sam.plan(await sam.follow(), 0, '2027-01-07');
  const club = await aClub(api);
  await sam.account.post('/membership/link', {
    membershipNo: await club.addMembership(),
    dob: '1985-04-09',
  });
  await club.staff.post('/news', { title: 'Open all night', body: 'From March.' });
  const page = await sam.open('/');
  const isKept = (name: string) => Object.keys(localStorage).some((key) => key.includes(name));
  for (const name of ['catalogue', '2027-01-04', 'news']) await page.waitForFunction(isKept, name);
  await goOffline(page);
  const mark = shown(page, /^Offline$/);

  await page.goto('/programs');
  await expect(cards(page).first()).toBeVisible();
  await expect(mark).toBeVisible();

  await page.goto('/week');
  await expect(slotsOf(page, 'Thursday')).toHaveCount(1);
  await expect(mark).toBeVisible();

  await page.goto('/');
  await button(page, 'All news').click();
  await expect(page).toHaveURL(/\/news$/);
  await expect(shown(page, 'Open all night')).toBeVisible();
  await expect(mark).toBeVisible();
});

test('the catalogue is fetched only once Home has had its answer', async ({ follower }) => {
  const page = await (await follower()).open('about:blank', { serviceWorkers: 'block' });
  const calls: string[] = [];
  const held: Route[] = [];
  page.on('request', (request) => calls.push(new URL(request.url()).pathname));
  await page.route('**/api/enrolments*', (route) => held.push(route), { times: 1 });
  await Promise.all([page.waitForResponse('**/api/news*'), page.goto('/')]);
  await expect.poll(() => held).toHaveLength(1);
  expect(calls).not.toContain('/api/catalogue');

  await held[0].continue();
  await expect.poll(() => calls).toContain('/api/catalogue');
});
