import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { Account } from './support/api';
import { fillIn, listOf, press, shown } from './support/club';
import { expect, expectAccessible, test } from './support/test';

const storedKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));

/** Puts a log in the outbox that cannot be delivered, as after a session in a basement. */
async function strandLog(page: Page, member: Account) {
  const [program] = await listOf<{ id: string }>(member, '/programs');
  const [day] = await listOf<{ id: string }>(member, `/programs/${program!.id}/days`);
  const id = crypto.randomUUID();
  const entry = {
    version: 1,
    status: 'waiting',
    log: {
      id,
      programDayId: day!.id,
      doneAt: new Date(),
      entries: [{ exercise: 'Squat', reps: 8 }],
    },
    day: {
      programId: program!.id,
      programTitle: 'Program',
      dayTitle: 'Day',
      week: 1,
      day: 1,
      easy: false,
    },
  };
  await page.context().route('**/api/session-logs', (route) => route.abort());
  const stored = { key: `outbox:${member.user.id}:${id}`, json: JSON.stringify(entry) };
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), stored);
  await Promise.all([page.waitForRequest('**/api/session-logs'), page.reload()]);
  return stored.key;
}

test('the name, the unit and a password are saved', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(400);
  const member = await api.account();
  const { email } = member.user;
  const page = await openApp(member, '/settings');

  await press(page, /^Name/);
  await fillIn(page, { Name: ' Zoë Li ' });
  await expectAccessible(page);
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'lb' }).click();
  await expect(page.getByRole('radio', { name: 'lb' })).toBeChecked();
  expect(await member.get('/me')).toMatchObject({ displayName: 'Zoë Li', weightUnit: 'lb' });
  await expectAccessible(page);

  await press(page, /^Set a password/);
  await expectAccessible(page);
  await press(page, 'Send me a code');
  await fillIn(page, { 'New password': 'correct horse' });
  const code = await api.mailCode(email);
  await page
    .getByLabel('Code digit')
    .first()
    .fill(code === '000000' ? '111111' : '000000');
  await press(page, 'Save password');
  await expect(page.getByRole('alert')).toContainText('code');
  await expectAccessible(page);
  await page.getByLabel('Code digit').first().fill(code);
  await press(page, 'Save password');

  await expect(shown(page, 'Change password')).toBeVisible();
  expect(await api.post('/auth/login', { email, password: 'correct horse' })).toMatchObject({
    user: { email },
  });
});

test('a log that is still waiting is in the export, and signing out warns of it and keeps it', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests('offline');
  const member = await api.account({ linked: true });
  const page = await openApp(member, '/settings');
  const key = await strandLog(page, member);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, /^Export my data/),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: member.user,
    memberships: [{ membershipNo: member.user.membershipNo }],
    unsentLogs: [{ entries: [{ exercise: 'Squat' }] }],
  });

  await press(page, 'Sign out');
  await expect(shown(page, '1 session not sent yet')).toBeVisible();
  await press(page, 'Sign out anyway');
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect(await storedKeys(page)).toContain(key);
});

test("deleting the account clears it from the server and the phone, and spares another member's logs", async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests('offline', 401);
  const member = await api.account({ linked: true });
  const page = await openApp(member, '/settings');
  await strandLog(page, member);
  await page.evaluate(() => localStorage.setItem('outbox:someone-else:1', '{}'));

  await press(page, /^Delete my account/);
  await press(page, 'Delete for good');

  await expect(page.getByRole('alert')).toHaveText('Your account is deleted');
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect((await member.send('GET', '/me')).status).toBe(401);
  const keys = await storedKeys(page);
  expect(keys.filter((key) => key.includes(member.user.id))).toEqual([]);
  expect(keys).toContain('outbox:someone-else:1');
});
