import type { Page } from '@playwright/test';
import { fingerOn, longPress, mouseOn, pointIn } from './support/drag';
import { button, dayOf, slotsOf, test } from './support/follower';
import { expect, expectAccessible } from './support/test';

const lifted = (page: Page) => page.getByTestId('lifted-slot');

for (const [by, pointerOn] of Object.entries({ mouse: mouseOn, touch: fingerOn })) {
  test(`acceptance check 4: day 1 added to Wednesday and dragged to Monday by ${by}`, async ({
    follower,
  }) => {
    const sam = await follower();
    await sam.follow();
    const page = await sam.open('/week');
    await button(page, 'Add a session on Wednesday').click();
    await expectAccessible(page);
    await button(page, 'Add to Wednesday').click();

    const pointer = await pointerOn(page);
    await longPress(pointer, slotsOf(page, 'Wednesday'));
    await pointer.moveTo(await pointIn(dayOf(page, 'Monday')));
    await expect(lifted(page)).toContainText('Monday');
    await pointer.up();

    await expect(slotsOf(page, 'Monday')).toContainText('Week 1, day 1');
    await expect(slotsOf(page, 'Wednesday')).toHaveCount(0);
    await expect.poll(() => sam.places()).toEqual([[0, 0, 0]]);
    await expect(page).toHaveURL(/\/week$/);
    await expectAccessible(page);
  });
}

test('the grip reorders a day without a long press, and a tap opens the session', async ({
  follower,
}) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  for (const day of [0, 1, 2]) await sam.plan(enrolment, day, '2027-01-06');
  const page = await sam.open('/week');
  const slots = slotsOf(page, 'Wednesday');

  const mouse = mouseOn(page);
  await mouse.down(await pointIn(slots.last().getByTestId('grip')));
  await mouse.moveTo(await pointIn(slots.first(), 0.1));
  await expect(lifted(page)).toContainText('Wednesday · 1st');
  await mouse.up();
  await expect(slots).toHaveText([/day 3/, /day 1/, /day 2/]);
  await expect.poll(async () => (await sam.places()).join(' ')).toBe('2,2,0 0,2,1 1,2,2');

  await slots.first().click();
  await expect(page).toHaveURL(new RegExp(`/session/${enrolment.dayIds[2]}`));
});

test('a swipe over a slot scrolls, and a slot held at the edge scrolls to Sunday', async ({
  follower,
}) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  for (const day of [0, 1, 2, 3, 4, 5]) await sam.plan(enrolment, day, `2027-01-0${6 + (day % 3)}`);
  const page = await sam.open('/week', { viewport: { width: 320, height: 568 } });
  const finger = await fingerOn(page);
  const first = slotsOf(page, 'Wednesday').first();

  const start = await pointIn(first);
  // Time stands still, so that a slow machine cannot turn the swipe into a long press.
  await page.clock.pauseAt('2027-01-06T11:00:00Z');
  await finger.down(start);
  await finger.moveTo({ ...start, y: start.y - 60 });
  await page.clock.resume();
  await expect.poll(async () => (await pointIn(first)).y).toBeLessThan(start.y - 20);
  await expect(lifted(page)).toBeHidden();
  await finger.up();

  await expect(dayOf(page, 'Sunday')).not.toBeInViewport();
  await longPress(finger, first);
  await finger.moveTo({ x: 160, y: 505 });
  await expect(lifted(page)).toContainText('Sunday');
  await finger.up();
  await expect(slotsOf(page, 'Sunday')).toContainText('Week 1, day 1');
});

test('a fifth slot is refused, whether added, dragged or moved', async ({ follower }) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  for (const day of [0, 1, 2, 3]) await sam.plan(enrolment, day, '2027-01-07');
  await sam.plan(enrolment, 4, '2027-01-06');
  const before = await sam.places();
  const page = await sam.open('/week');
  async function expectRefusal() {
    await expect(page.getByText('A day holds at most 4 sessions')).toBeVisible();
    await button(page, 'Dismiss').click();
  }

  await button(page, 'Add a session on Thursday').click();
  await expectRefusal();

  const mouse = mouseOn(page);
  await longPress(mouse, slotsOf(page, 'Wednesday'));
  await mouse.moveTo(await pointIn(slotsOf(page, 'Thursday').first()));
  await expect(lifted(page)).toContainText('Thursday is full');
  await mouse.up();
  await expectRefusal();

  await button(slotsOf(page, 'Wednesday'), /^Move or change/).click();
  await page.getByRole('radio', { name: 'Thursday 7' }).click();
  await expectRefusal();
  expect(await sam.places()).toEqual(before);
});

test('a slot that is lifted and put back opens nothing, and can still be tapped', async ({
  follower,
}) => {
  const sam = await follower();
  await sam.plan(await sam.follow(), 0, '2027-01-06');
  const page = await sam.open('/week');
  const slot = slotsOf(page, 'Wednesday');
  for (const pointer of [mouseOn(page), await fingerOn(page)]) {
    await longPress(pointer, slot);
    await pointer.up();
    await expect(lifted(page)).toBeHidden();
    await expect(page).toHaveURL(/\/week$/);
  }
  await slot.tap();
  await expect(page).toHaveURL(/\/session\//);
});
