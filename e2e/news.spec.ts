import { expect, expectAccessible, test } from './support/test';

const PICTURE = 'frontend/assets/icon.png';

async function choosePicture(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a picture' }).click();
  await (await chooser).setFiles(file);
}

test('acceptance check 8: news that staff post arrives as a push, and tapping it opens the item', async ({
  api,
  openApp,
}) => {
  const member = await api.account({ linked: true });
  await member.patch('/me', { notifyNews: true });
  const phone = await openApp(member);
  const desk = await openApp(await api.account({ role: 'staff' }), '/staff/news');

  await desk.getByLabel('Title').fill('<script>alert(1)</script>');
  await desk.getByLabel('Text').fill('=1+1');
  await choosePicture(desk, PICTURE);
  await expect(desk.getByRole('img', { name: 'The chosen picture' })).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole('button', { name: 'Post', exact: true }).click();

  const banner = phone.getByRole('alert').filter({ hasText: 'News from your club' });
  await banner.getByRole('button', { name: 'Open' }).click();
  await expect(phone.getByRole('heading', { name: '<script>alert(1)</script>' })).toBeVisible();
  await expect(phone.getByText('=1+1')).toBeVisible();
  await expect(phone.locator('img[src*="/api/uploads/"]:visible')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await expectAccessible(phone);
});

test('a refused upload says why and leaves the form filled in', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(415);
  const desk = await openApp(await api.account({ role: 'staff' }), '/staff/news');
  await desk.getByLabel('Title').fill('Pool closed');
  const named = (buffer) => ({ name: 'photo.png', mimeType: 'image/png', buffer });

  await choosePicture(desk, named(Buffer.from('not a picture')));
  await expect(desk.getByText('This file is not a JPEG, PNG, WebP or GIF picture')).toBeVisible();
  await choosePicture(desk, named(Buffer.alloc(11 * 1024 * 1024)));
  await expect(desk.getByText('the limit is 10 MB')).toBeVisible();

  await desk.getByRole('button', { name: 'Back' }).click();
  await desk.getByRole('button', { name: 'Keep editing' }).click();
  await expect(desk.getByLabel('Title')).toHaveValue('Pool closed');
});

test('listed news opens offline, and a server fault does not look like an empty list', async ({
  api,
  openApp,
  goOffline,
  expectFailedRequests,
}) => {
  const member = await api.account({ linked: true });
  const page = await openApp(member, '/news');
  const showers = page.getByRole('button', { name: /The showers are open again/ });
  await expect(showers).toBeVisible();
  await expectAccessible(page);
  await goOffline(page);
  await page.reload();
  await showers.click();
  await expect(page.getByText('Thank you for your patience')).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  expectFailedRequests(503);
  const other = await openApp(member, '/link-membership', { serviceWorkers: 'block' });
  await other.route('**/api/news*', (route) =>
    route.fulfill({ status: 503, json: { message: 'The server is busy', code: 'unavailable' } }),
  );
  await other.evaluate(() =>
    Object.keys(localStorage).forEach(
      (key) => key.startsWith('cache:') && localStorage.removeItem(key),
    ),
  );
  await other.goto('/news');
  await expect(other.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(other.getByText('No news yet')).toBeHidden();
  await other.unrouteAll();
  await other.getByRole('button', { name: 'Try again' }).click();
  await expect(other.getByRole('button', { name: /The showers are open again/ })).toBeVisible();
});
