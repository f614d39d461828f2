import { aClub, fillIn, listOf, press, shown } from './support/club';
import { expect, expectAccessible, test } from './support/test';

test("a class is created on the club's clock, wherever the staff member's phone is", async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(400);
  const { staff } = await aClub(api);
  const page = await openApp(staff, '/member', { timezoneId: 'America/New_York' });
  await press(page, /^Staff console/);
  await expect(shown(page, 'Front desk')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Timetable/);
  await press(page, 'New class');

  await fillIn(page, {
    Name: '=1+1',
    Coach: 'Maya',
    Room: 'Studio 1',
    Day: '1',
    Month: '7',
    Year: '2020',
    Time: '6.30 pm',
    Minutes: '45',
    Places: '12',
  });
  await press(page, 'Create class');
  await expect(shown(page, 'A class must start in the future')).toBeVisible();
  await expectAccessible(page);
  await fillIn(page, { Year: '2099' });
  await press(page, 'Create class');

  await expect(page.getByRole('button', { name: /^18:30 45 min =1\+1/ })).toBeVisible();
  await expectAccessible(page);
  expect(await listOf(staff, '/staff/classes')).toMatchObject([
    { startAt: '2099-07-01T17:30:00.000Z', capacity: 12 },
  ]);
});

test('a debit takes a decimal comma, asks about an ambiguous amount, and is not doubled by a retry', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests('offline');
  const club = await aClub(api);
  const member = await club.addMember();
  const page = await openApp(club.staff, '/staff/debit');

  await fillIn(page, {
    'Membership number': member.user.membershipNo!.toLowerCase(),
    'Amount (GBP)': '1,250',
  });
  await press(page, 'Record debit');
  await expect(shown(page, 'could mean 1250')).toBeVisible();
  await expectAccessible(page);

  await page
    .context()
    .route('**/api/debits', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await fillIn(page, { 'Amount (GBP)': '29,99' });
  await page.getByRole('radio', { name: 'Pending' }).click();
  await press(page, 'Record debit');
  await expect(shown(page, 'You are offline')).toBeVisible();
  await press(page, 'Record debit');
  await expect(shown(page, '£29.99 recorded')).toBeVisible();

  const payments = await openApp(member, '/payments');
  await expect(shown(payments, '£29.99')).toHaveCount(1);
  await expect(shown(payments, 'Pending')).toBeVisible();
  await expectAccessible(payments);
});

test('a membership is added, visited, found and released', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(404);
  const { staff } = await aClub(api);
  const member = await api.account();
  const membershipNo = `N${Date.now()}`;
  const page = await openApp(staff, '/staff');
  await press(page, /^Memberships/);
  await press(page, 'Add a membership');
  await fillIn(page, { 'Membership number': membershipNo, Day: '9', Month: 'April', Year: '1985' });
  await expectAccessible(page);
  await press(page, 'Save membership');
  await expect(shown(page, 'Not linked')).toBeVisible();

  await page.goBack();
  await press(page, /^Record a visit/);
  await fillIn(page, { 'Membership number': '1001' });
  await press(page, 'Record visit');
  await expect(shown(page, 'Membership not found at this club')).toBeVisible();
  await expectAccessible(page);
  await fillIn(page, { 'Membership number': membershipNo });
  await press(page, 'Record visit');
  await expect(shown(page, 'Visit recorded')).toBeVisible();
  await member.post('/membership/link', { membershipNo, dob: '1985-04-09' });
  expect(await listOf(member, '/visits')).toHaveLength(1);

  await press(page, /^Memberships/);
  await fillIn(page, { 'Search by number': membershipNo.slice(0, 5).toLowerCase() });
  await expectAccessible(page);
  await press(page, `Release ${membershipNo}`);
  await press(page, 'Release membership');
  await expect(shown(page, 'Not linked')).toBeVisible();
  expect(await member.get('/me')).toMatchObject({ homeClubId: null, membershipNo: null });
});
