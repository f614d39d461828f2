import type { Locator, Route } from '@playwright/test';
import { button, dayOf, slotsOf, test } from './support/follower';
import { expect, expectAccessible } from './support/test';

const openMenu = (slot: Locator) => button(slot, /^Move or change/).click();

async function moveTo(slot: Locator, day: string) {
  await openMenu(slot);
  await slot.page().getByRole('radio', { name: day }).click();
}

test('an empty app prompts to follow a program', async ({ follower }) => {
  const page = await (await follower()).open('/week');
  await expect(page.getByText('Follow a program to plan your week')).toBeVisible();
  await expect(page.getByRole('group')).toHaveCount(7);
  await expectAccessible(page);
  await button(page, 'Browse programs').click();
  await expect(page).toHaveURL(/\/programs$/);
});

test('the menu reorders, sets a typed time and moves to another week', async ({ follower }) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  for (const day of [0, 1]) await sam.plan(enrolment, day, '2027-01-07');
  const page = await sam.open('/week');
  const slots = slotsOf(page, 'Thursday');

  await openMenu(slots.last());
  await expectAccessible(page);
  await button(page, 'Move up').click();
  await expect(slots).toHaveText([/day 2/, /day 1/]);

  await openMenu(slots.first());
  await page.getByLabel('Time (optional)').fill('25.30');
  await button(page, 'Save').click();
  await expect(page.getByText('Hours go up to 23')).toBeVisible();
  await page.getByLabel('Time (optional)').fill('6.45 pm');
  await button(page, 'Save').click();
  await expect(slots.first()).toContainText('18:45');

  await openMenu(slots.first());
  await button(page.getByRole('dialog'), 'Next week').click();
  await page.getByRole('radio', { name: 'Tuesday 12' }).click();
  await expect(slots).toHaveText([/day 1/]);
  await expect.poll(() => sam.slots('2027-01-11')).toMatchObject([{ weekday: 1, time: '18:45' }]);
  expect(await sam.places()).toEqual([[0, 3, 0]]);
});

test('undo brings a deleted slot back with its place, time and tick', async ({ follower }) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  await sam.plan(enrolment, 0, '2027-01-06', '07:00');
  await sam.plan(enrolment, 1, '2027-01-06');
  await sam.log(enrolment, 0);
  const page = await sam.open('/week');
  const slots = slotsOf(page, 'Wednesday');

  await openMenu(slots.first());
  await button(page, 'Delete from my week').click();
  await expect(slots).toHaveText([/day 2/]);
  await button(page, 'Undo').click();
  await expect(slots).toHaveText([/Done.*day 1/, /day 2/]);
  await expect(slots.getByTestId('grip')).toHaveCount(2);
  await expect
    .poll(() => sam.slots())
    .toMatchObject([
      { day: 1, time: '07:00', done: true },
      { day: 2, position: 1 },
    ]);
});

test('undo during a delete that then fails leaves one slot', async ({
  follower,
  expectFailedRequests,
}) => {
  expectFailedRequests(503);
  const sam = await follower();
  await sam.plan(await sam.follow(), 0, '2027-01-06');
  const page = await sam.open('/week', { serviceWorkers: 'block' });
  const slots = slotsOf(page, 'Wednesday');
  const held: Route[] = [];
  await page.route('**/api/plan-slots/*', (route) => held.push(route), { times: 1 });

  await openMenu(slots);
  await button(page, 'Delete from my week').click();
  await button(page, 'Undo').click();
  await expect.poll(() => held).toHaveLength(1);
  const refreshed = page.waitForResponse(/plan-slots\?weekStart=2027-01-04/);
  await held[0].fulfill({ status: 503 });
  await refreshed;

  await expect(slots).toHaveCount(1);
  expect(await sam.places()).toEqual([[0, 2, 0]]);
});

test('a refused move rolls back with a message and leaves a later move standing', async ({
  follower,
  expectFailedRequests,
}) => {
  expectFailedRequests(409);
  const sam = await follower();
  const enrolment = await sam.follow();
  await sam.plan(enrolment, 0, '2027-01-06');
  await sam.plan(enrolment, 1, '2027-01-07');
  const page = await sam.open('/week', { serviceWorkers: 'block' });
  let letThrough = () => {};
  const slowLine = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('**/api/plan-slots/*', (route) => slowLine.then(() => route.continue()));

  await moveTo(slotsOf(page, 'Wednesday'), 'Saturday');
  await moveTo(slotsOf(page, 'Thursday'), 'Friday');
  await expect(slotsOf(page, 'Saturday')).toHaveText([/day 1/]);
  await expect(slotsOf(page, 'Friday')).toHaveText([/day 2/]);
  // Meanwhile the member's other phone fills Saturday.
  for (const day of [2, 3, 4, 5]) await sam.plan(enrolment, day, '2027-01-09');
  letThrough();

  await expect(page.getByText('A day holds at most 4 sessions')).toBeVisible();
  await expect(slotsOf(page, 'Saturday')).toHaveCount(4);
  await expect(slotsOf(page, 'Wednesday')).toHaveText([/day 1/]);
  await expect(slotsOf(page, 'Friday')).toHaveText([/day 2/]);
});

test('offline, the week shows from the phone and a change says "You are offline"', async ({
  follower,
  goOffline,
}) => {
  const sam = await follower();
  await sam.plan(await sam.follow(), 0, '2027-01-07');
  const page = await sam.open('/week');
  await expect(slotsOf(page, 'Thursday')).toHaveCount(1);
  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
  await moveTo(slotsOf(page, 'Thursday'), 'Friday');
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(slotsOf(page, 'Thursday')).toHaveCount(1);
});

test('past weeks are read-only', async ({ follower, api }) => {
  const sam = await follower();
  await api.setClock('2026-12-30T10:00:00Z');
  await sam.plan(await sam.follow(), 0, '2026-12-30');
  await api.setClock('2027-01-06T10:00:00Z');
  const page = await sam.open('/week');

  await button(page, 'Previous week').click();
  await expect(page.getByText('Past weeks are read-only')).toBeVisible();
  await expect(slotsOf(page, 'Wednesday 30 December')).toHaveCount(1);
  await expect(button(page, /^(Add a session|Move or change)/)).toHaveCount(0);
  await expect(page.getByTestId('grip')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Go to today').click();
  await expect(dayOf(page, 'Wednesday 6 January')).toContainText('Today');
});

test('Clock change: the week of 25 October has seven dates, and the next starts on 1 November', async ({
  follower,
}) => {
  const sam = await follower('2027-10-27T10:00:00Z');
  const page = await sam.open('/week', { timezoneId: 'Europe/Paris' });
  const dates = [25, 26, 27, 28, 29, 30, 31].map((day) => `${day} Oct`);
  await expect(page.getByRole('group')).toContainText(dates);
  await button(page, 'Next week').click();
  await expect(page.getByRole('group').first()).toHaveAccessibleName('Monday 1 November');
});

test('Week start: on a Sunday in the US, today is the last day of the week of 4 January', async ({
  follower,
}) => {
  // Sunday evening in New York is already Monday in UTC.
  const sam = await follower('2027-01-11T02:00:00Z');
  await sam.follow();
  const page = await sam.open('/week', { locale: 'en-US', timezoneId: 'America/New_York' });
  await expect(page.getByRole('group').last()).toContainText(/Sunday.*10 Jan.*Today/);
  await button(page, 'Add a session on Sunday').click();
  await button(page, 'Add to Sunday').click();
  await expect.poll(() => sam.slots()).toMatchObject([{ weekStart: '2027-01-04', weekday: 6 }]);
  await moveTo(slotsOf(page, 'Sunday'), 'Saturday');
  await expect.poll(() => sam.places()).toEqual([[0, 5, 0]]);
});
