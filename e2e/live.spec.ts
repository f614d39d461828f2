import {
  ALLOWED,
  answerAsInAnOutage,
  askingChromium,
  buttonOn,
  CAMERA_DENIED,
  expectAdvancingFrames,
  sessionIn,
  watchCall,
} from './support/liveCalls';
import { expect, expectAccessible, test } from './support/test';

test.use({ launchOptions: askingChromium(), serviceWorkers: 'block' });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const ownTile = (page) => page.getByRole('group', { name: 'You', exact: true });

test('acceptance check 10: with the camera denied, a member joins a demo and sees the clip', async ({
  api,
  openApp,
}) => {
  await api.setClock('2031-03-03T17:55:00Z');
  const page = await openApp(await api.account({ linked: true }), '/live', CAMERA_DENIED);
  const soon = page.getByRole('group').filter({ hasText: 'Starts in 5 min' });
  await expect(soon).toContainText('Demo');
  await expectAccessible(page);

  await soon.getByRole('button', { name: 'Join' }).click();

  await expect(page.getByText('Your camera is not available')).toBeVisible();
  await expect(ownTile(page)).toContainText('Camera off');
  await expectAdvancingFrames(
    page.getByRole('group', { name: 'Home Training Team' }).locator('video'),
  );
  await expect(page.getByText('Demo: a looping clip')).toBeVisible();
  await expectAccessible(page);

  await page.context().grantPermissions(['camera']);
  await button(page, 'Turn camera on').click();
  await expectAdvancingFrames(page.getByLabel('Your video'));
});

test('acceptance check 10: with the camera denied, a member joins a real call and sees the coach', async ({
  api,
  openApp,
}) => {
  const { coach, id, title, coachName } = await sessionIn(5, api);
  const member = await api.account({ linked: true });
  const phone = await openApp(member, `/live/${id}`, CAMERA_DENIED);
  await buttonOn(phone, title, 'Join').click();
  await expect(phone.getByText('Waiting for the coach')).toBeVisible();

  const studio = await openApp(coach, '/creator/live', ALLOWED);
  await buttonOn(studio, title, 'Start').click();

  await expectAdvancingFrames(phone.getByLabel(`${coachName}'s video`));
  await expect(ownTile(phone)).toContainText('Camera off');
  await expect(studio.getByRole('group', { name: member.user.displayName })).toContainText(
    'Camera off',
  );
  for (const page of [phone, studio]) {
    await expect(page.locator('audio')).toHaveJSProperty('paused', false);
    await expectAccessible(page);
  }

  await button(studio, 'End').click();
  await button(studio, 'End session').click();
  for (const page of [phone, studio]) {
    await expect(page.getByText('This session has ended')).toBeVisible();
  }
});

test('the coach sees a camera go off and on, a dropped socket rejoins, leaving frees the devices, and a page with none still joins', async ({
  api,
  openApp,
}) => {
  const { coach, title, coachName } = await sessionIn(5, api);
  const member = await api.account({ linked: true });
  const studio = await openApp(coach, '/creator/live', ALLOWED);
  await buttonOn(studio, title, 'Start').click();
  const phone = await openApp(member, '/live', ALLOWED);
  const { devicesInUse, dropSockets } = await watchCall(phone);
  await buttonOn(phone, title, 'Join').click();
  const tile = studio.getByRole('group', { name: member.user.displayName });
  await expectAdvancingFrames(tile.locator('video'));

  await button(phone, 'Turn camera off').click();
  await expect(tile).toContainText('Camera off');
  expect(await devicesInUse()).toEqual(['audio']);
  await button(phone, 'Turn camera on').click();
  await expectAdvancingFrames(tile.locator('video'));

  const coachVideo = phone.getByLabel(`${coachName}'s video`);
  const before = await coachVideo.elementHandle();
  await dropSockets();
  await before!.waitForElementState('hidden');
  await expectAdvancingFrames(coachVideo);
  await expectAdvancingFrames(tile.locator('video'));

  await button(phone, 'Leave').click();
  await expect(studio.getByText('Waiting for members')).toBeVisible();
  expect(await devicesInUse()).toEqual([]);

  // As on plain http.
  await phone.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'mediaDevices'));
  await buttonOn(phone, title, 'Join').click();
  await expectAdvancingFrames(coachVideo);
  await expect(phone.getByText('Nobody can hear you')).toBeVisible();
  await expect(ownTile(phone)).toContainText('Camera off');
});

test('Join turns active ten minutes before the start, with no word from the server', async ({
  api,
  openApp,
}) => {
  const { title } = await sessionIn(14, api);
  const page = await openApp(await api.account({ linked: true }), 'about:blank');
  await page.clock.install();
  await page.goto('/live');
  await expect(buttonOn(page, title, 'Join')).toBeDisabled();
  await page.route('**/api/live-sessions*', () => undefined);

  await page.clock.fastForward('04:00');

  await expect(buttonOn(page, title, 'Join')).toBeEnabled();
});

test('a failed join offers a retry, and losing the connection says so', async ({
  api,
  openApp,
  goOffline,
  goOnline,
}) => {
  const { title } = await sessionIn(5, api);
  const page = await openApp(await api.account({ linked: true }), 'about:blank', {
    ...ALLOWED,
    serviceWorkers: 'allow',
  });
  let reachable = false;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    reachable ? socket.connectToServer() : answerAsInAnOutage(socket),
  );
  await page.goto('/live');
  const { devicesInUse } = await watchCall(page);

  await buttonOn(page, title, 'Join').click();
  await expect(page.getByText('Could not join')).toBeVisible();
  expect(await devicesInUse()).toEqual([]);
  await expectAccessible(page);
  reachable = true;
  await button(page, 'Try again').click();
  await expect(page.getByText('Waiting for the coach')).toBeVisible();

  await goOffline(page);
  await expect(page.getByRole('status').filter({ hasText: 'You are offline' })).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('Waiting for the coach')).toBeVisible();

  await goOffline(page);
  await button(page, 'Leave').click();
  await expect(page.getByRole('alert').filter({ hasText: 'You are offline' })).toBeVisible();
  await expect(buttonOn(page, title, 'Join')).toBeDisabled();
});

test('a coach schedules a session in their own time zone, then cancels it', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(400);
  const coach = await api.account({ role: 'creator' });
  const page = await openApp(coach, '/creator/live', { timezoneId: 'Asia/Tokyo' });
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await button(page, 'Schedule live session').click();
  await page.getByLabel('Title').fill('Evening stretch');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByLabel('Start time').fill('6.30 pm');
  await page.getByRole('radio', { name: '45 min' }).click();

  await api.setClock(new Date(Date.now() + 3 * 86_400_000));
  await button(page, 'Schedule').click();
  await expect(page.getByText('That time has passed')).toBeVisible();
  await expectAccessible(page);
  await api.setClock(null);
  await button(page, 'Schedule').click();

  await expect(page.getByRole('group', { name: 'Evening stretch' })).toContainText(
    'Tomorrow, 18:30',
  );
  expect(await coach.get('/me/live-sessions')).toMatchObject({
    items: [{ startAt: expect.stringContaining('T09:30'), durationMin: 45 }],
  });
  await expect(buttonOn(page, 'Evening stretch', 'Start')).toBeDisabled();
  await expectAccessible(page);
  await buttonOn(page, 'Evening stretch', 'Cancel').click();
  await button(page, 'Cancel session').click();
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
});

test('a guest is asked to link a membership', async ({ api, openApp }) => {
  const { id } = await sessionIn(5, api);
  const page = await openApp(await api.account(), 'about:blank');
  for (const path of ['/live', `/live/${id}`]) {
    await page.goto(path);
    await expect(button(page, 'Link membership')).toBeVisible();
    await expectAccessible(page);
  }
});
