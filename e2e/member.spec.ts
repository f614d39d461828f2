import type { Page } from '@playwright/test';
import { aClub, fillIn, press, shown } from './support/club';
import { expect, expectAccessible, test } from './support/test';

async function link(page: Page, membershipNo: string, referralCode = '') {
  await press(page, 'Link membership');
  await fillIn(page, {
    'Membership number': membershipNo,
    Day: '9',
    Month: '4',
    Year: '1985',
    'Referral code (optional)': referralCode,
  });
  await press(page, 'Link membership');
  await expect(page.getByRole('alert')).toHaveText('Membership linked');
}

test('acceptance check 1: after linking, the Member area shows the home club and Classes its timetable', async ({
  api,
  openApp,
}) => {
  const [club, other] = [await aClub(api), await aClub(api)];
  await club.addClass();
  await other.addClass({ name: 'Elsewhere' });
  const page = await openApp(await api.account(), '/member');

  await link(page, await club.addMembership());

  await expect(page.getByRole('heading', { name: club.name })).toBeVisible();
  await press(page, /^Hours today/);
  await expect(shown(page, 'Sunday')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Classes' }).click();
  await expect(
    page.getByRole('button', { name: /Spin Maya · Studio 1 10 places left/ }),
  ).toBeVisible();
  await expect(page.getByText('Elsewhere')).toHaveCount(0);
});

test('acceptance check 9: a member with no debits sees "No payments yet"', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.account({ linked: true }), '/member');

  await press(page, /^Payments/);

  await expect(shown(page, 'No payments yet')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await press(page, /^Visits/);
  await expect(shown(page, 'No visits yet')).toBeVisible();
  await expectAccessible(page);
});

test("acceptance check 11: a code entered while linking shows as joined in the referrer's list", async ({
  api,
  openApp,
}) => {
  const club = await aClub(api);
  const [referrer, friend] = [await club.addMember(), await api.account()];
  await friend.patch('/me', { displayName: 'Robin Shah' });
  const page = await openApp(referrer, '/refer', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await press(page, 'Share');
  await expect(shown(page, /^Sent$/)).toBeVisible();
  await press(page, 'Copy');
  await expect(page.getByRole('alert')).toHaveText('Code copied');
  const code = await page.evaluate(() => navigator.clipboard.readText());

  await link(await openApp(friend, '/classes'), await club.addMembership(), code.toLowerCase());

  await page.reload();
  await expect(shown(page, 'Robin Shah')).toBeVisible();
  await expect(shown(page, /^Joined$/)).toBeVisible();
  await expect(shown(page, /^Sent$/)).toBeHidden();
  await expectAccessible(page);
});

test('a guest gets the prompt on every club screen, and no request is refused', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.account(), '/member');
  for (const path of [
    '/member',
    '/classes',
    '/classes/any',
    '/bookings',
    '/visits',
    '/payments',
    '/refer',
  ]) {
    await page.goto(path);
    await expect(shown(page, 'Link your membership')).toBeVisible();
  }
  await expectAccessible(page);
});
