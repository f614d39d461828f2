import { addDays, dateIn, momentIn } from '@gym/domain/rules/calendar';
import { aClub, listOf, press, shown } from './support/club';
import { expect, expectAccessible, test } from './support/test';

const BOOK = /^Book a place/;

test('acceptance check 6: of two members after the last place, one books and one sees "Class full"', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(409);
  const club = await aClub(api);
  const spin = await club.addClass({ capacity: 1 });
  const pages = [
    await openApp(await club.addMember(), '/classes'),
    await openApp(await club.addMember(), '/classes'),
  ];
  for (const page of pages) await expect(shown(page, '1 place left')).toBeVisible();

  await Promise.all(pages.map((page) => press(page, BOOK)));

  const messages = await Promise.all(pages.map((page) => page.getByRole('alert').innerText()));
  expect(messages.sort()).toEqual([expect.stringMatching(/^Booked: Spin/), 'Class full']);
  expect(await listOf(club.staff, `/classes/${spin.id}/bookings`)).toHaveLength(1);
  for (const page of pages) await expect(page.getByRole('button', { name: BOOK })).toBeHidden();
});

test('acceptance check 7: cancelling a booking frees its place', async ({ api, openApp }) => {
  const club = await aClub(api);
  const member = await club.addMember();
  await member.post(`/classes/${(await club.addClass()).id}/bookings`);
  const page = await openApp(member, '/classes');
  await expect(shown(page, 'Booked · 9 places left')).toBeVisible();
  await expectAccessible(page);

  await press(page, /^Cancel booking for Spin/);
  await press(page, /^Cancel booking$/);

  await expect(shown(page, /^10 places left$/)).toBeVisible();
  expect(await listOf(member, '/bookings')).toMatchObject([{ status: 'cancelled' }]);
  await press(page, 'My bookings');
  await expect(shown(page, 'No classes booked')).toBeVisible();
  await page.getByRole('tab', { name: 'Cancelled' }).click();
  await expect(shown(page, 'You cancelled')).toBeVisible();
  await expectAccessible(page);
});

test("a class shows as typed and on the club's clock, and an overlap is named", async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(409);
  const club = await aClub(api);
  const date = addDays(dateIn('Europe/London', Date.now()), 3);
  const at = (time: string) => momentIn('Europe/London', date, time).toISOString();
  await club.addClass({ name: '<script>=1+1', startAt: at('18:00') });
  await club.addClass({ name: 'Yoga', startAt: at('18:30') });
  const page = await openApp(await club.addMember(), '/classes', { timezoneId: 'Asia/Tokyo' });

  await press(page, /^18:00/);
  await expect(page.getByRole('heading', { name: '<script>=1+1' })).toBeVisible();
  await expect(shown(page, '18:00–18:45 · 45 min')).toBeVisible();
  await press(page, BOOK);
  await expect(shown(page, '1 of 10 places taken')).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await press(page, /^Book a place in Yoga/);
  await expect(page.getByRole('alert')).toHaveText('This overlaps your booking for <script>=1+1');
});

test('offline, the timetable shows, and a booking is refused rather than kept for later', async ({
  api,
  openApp,
  goOffline,
  goOnline,
}) => {
  const club = await aClub(api);
  const member = await club.addMember();
  await club.addClass();
  const page = await openApp(member, '/classes');
  await expect(shown(page, '10 places left')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await press(page, BOOK);
  await expect(page.getByRole('alert')).toHaveText('You are offline');

  await club.addClass({ name: 'Yoga' });
  await goOnline(page);
  await expect(shown(page, 'Yoga')).toBeVisible();
  expect(await listOf(member, '/bookings')).toEqual([]);
});

test('when staff cancel a class, the banner of a member who booked opens it', async ({
  api,
  openApp,
}) => {
  const club = await aClub(api);
  const member = await club.addMember();
  await member.post(`/classes/${(await club.addClass()).id}/bookings`);
  const [phone, desk] = [
    await openApp(member, '/bookings'),
    await openApp(club.staff, '/staff/classes'),
  ];
  await expect(shown(phone, 'Booked · 9 places left')).toBeVisible();

  await press(desk, /1 of 10 booked/);
  await expect(shown(desk, member.user.membershipNo!)).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Cancel class');
  await press(desk, 'Cancel the class');

  await expect(phone.getByRole('alert')).toContainText('Class cancelled: Spin');
  await press(phone, /^Open$/);
  await expect(phone.getByRole('heading', { name: 'Spin' })).toBeVisible();
  await expect(shown(phone, /^Class cancelled$/)).toBeVisible();
  await phone.goBack();
  await expect(shown(phone, 'No classes booked')).toBeVisible();
});
