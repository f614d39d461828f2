import { Account } from './support/api';
import { askForCode, newEmail, signInWithCode } from './support/signIn';
import { expect, expectAccessible, test } from './support/test';

const greeting = (page) => page.getByRole('heading', { name: 'Sam', exact: true });

test('acceptance check 2: a wrong membership number shows "Membership not found" and sets no club', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(404);
  const page = await openApp(null);
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expectAccessible(page);
  await signInWithCode(page, api, newEmail());

  await page.getByLabel('Membership number').fill('9999');
  await page.getByLabel('Day', { exact: true }).fill('15');
  await page.getByLabel('Month').fill('1');
  await page.getByLabel('Year').fill('1990');
  await page.getByRole('button', { name: 'Link membership' }).click();

  await expect(page.getByText('Membership not found')).toBeVisible();
  await expect(page.getByLabel('Membership number')).toHaveValue('9999');
  await expectAccessible(page);
  const token = await page.evaluate(() => localStorage.getItem('token'));
  expect(await new Account(api.serverUrl, token, null).get('/me')).toMatchObject({
    homeClubId: null,
  });

  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(greeting(page)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/link-membership');
  await expect(page.getByLabel('Membership number')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(greeting(page)).toBeVisible();
});

test('Pasted code: "482 913" fills six boxes, and a wrong code leaves the member on the form', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(400);
  const page = await openApp(null);
  const code = await askForCode(page, api, ` ${newEmail().toUpperCase()} `);
  const boxes = page.getByLabel('Code digit');
  const wrong = code === '482913' ? '482 914' : '482 913';

  await page.keyboard.insertText(wrong);
  await expect
    .poll(() => boxes.evaluateAll((all) => all.map((box) => box.value).join('-')))
    .toBe([...wrong.replace(' ', '')].join('-'));
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expectAccessible(page);

  await boxes.first().fill(code);
  await expect(page.getByRole('heading', { name: 'Link membership' })).toBeVisible();
});

test('a password signs in, and a wrong one keeps what was typed', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(400);
  const member = await api.account();
  const { email } = member.user;
  await member.patch('/me', { displayName: 'Sam Taylor' });
  await api.post('/auth/otp/request', { email });
  await member.put('/me/password', {
    code: await api.mailCode(email),
    password: 'three reps in hand',
  });

  const page = await openApp(null);
  await page.getByRole('button', { name: 'Use a password instead' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('no reps in hand');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);

  await page.getByLabel('Password', { exact: true }).fill('three reps in hand');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(greeting(page)).toBeVisible();
});

test('a 401 clears the token and returns to Sign-in', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(401);
  const member = await api.account();
  await member.post('/auth/logout');
  const page = await openApp(member);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('token'))).toBeNull();
});

test('a shared link opens its page once a newcomer has signed in, with Home behind it', async ({
  api,
  openApp,
}) => {
  const page = await openApp(null, '/news/demo-live-coaching');
  await signInWithCode(page, api, newEmail());
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(
    page.getByRole('heading', { name: 'Train live from your living room' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(greeting(page)).toBeVisible();
});
