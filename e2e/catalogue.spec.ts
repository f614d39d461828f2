import { cards, chip, drawnTitles, expectListed, programsFor } from './support/catalogue';
import { expect, expectAccessible, test } from './support/test';

test('acceptance check 3: filtering by beginner + lose weight lists only matching published programs', async ({
  api,
  openApp,
}) => {
  const member = await api.account();
  const all = await programsFor(member);
  const matching = all.filter(({ level, goal }) => level === 'beginner' && goal === 'lose_weight');
  const page = await openApp(member, '/programs');
  await expectListed(page, all);
  await expectAccessible(page);

  const calls: string[] = [];
  page.on('request', (request) => calls.push(new URL(request.url()).pathname));
  await chip(page, 'Beginner').click();
  await chip(page, 'Lose weight').click();
  await expectListed(page, await programsFor(member, 'level=beginner&goal=lose_weight'));
  expect(calls.filter((path) => /^\/api\/(programs|catalogue)/.test(path))).toEqual([]);

  const seen = new Set<string>();
  await page.mouse.move(195, 500);
  await expect(async () => {
    for (const title of await drawnTitles(page)) seen.add(title);
    await page.mouse.wheel(0, 400);
    expect([...seen].sort()).toEqual(matching.map(({ title }) => title).sort());
  }).toPass({ intervals: [100], timeout: 30_000 });
  await expect(chip(page, 'Beginner')).toBeInViewport();
});

test('Search: loose spellings and filters give the same results offline, after a restart', async ({
  api,
  openApp,
  goOffline,
}) => {
  const member = await api.account();
  const page = await openApp(member, '/programs');
  await expectListed(page, await programsFor(member));
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('catalogue')),
  );
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  for (const typed of ['pullup', 'pull up', 'DÚMB-bell', 'lower upper', '(']) {
    const found = await programsFor(member, `q=${encodeURIComponent(typed)}`);
    expect(found.length, typed).toBeGreaterThan(0);
    await page.getByRole('textbox', { name: 'Search programs' }).fill(typed);
    await expectListed(page, found);
  }
  await page.getByRole('button', { name: 'Clear search' }).click();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Home', exact: true }).click();
  await page.getByRole('radio', { name: '3', exact: true }).click();
  await page.getByRole('radio', { name: '45' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Dumbbells' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Show \d+ programs?$/ }).click();
  await page.getByRole('button', { name: 'Sort: Recommended' }).click();
  await page.getByRole('radio', { name: 'Shortest' }).click();
  const query = 'location=home&daysPerWeek=3&maxMinutes=45&equipment=dumbbells&sort=shortest';
  await expectListed(page, await programsFor(member, query));
});

test('filters survive going back, and a restart downloads no unchanged list', async ({
  api,
  openApp,
}) => {
  const member = await api.account();
  const page = await openApp(member, '/programs');
  await chip(page, 'Advanced').click();
  await cards(page).first().click();
  await expect(page.getByRole('heading', { name: 'The plan' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(chip(page, 'Advanced')).toBeChecked();
  await expectListed(page, await programsFor(member, 'level=advanced'));

  const refresh = page.waitForResponse(/\/api\/catalogue/);
  await page.reload();
  expect(await (await refresh).json()).not.toHaveProperty('programs');
  await expectListed(page, await programsFor(member));
});

test('Home training lists home programs, and an empty result offers the filter to drop', async ({
  api,
  openApp,
}) => {
  const member = await api.account();
  const page = await openApp(member, '/programs');
  await page.getByRole('button', { name: 'Home training' }).click();
  await expectListed(page, await programsFor(member, 'location=home'));

  await chip(page, 'Stay fit').click();
  await page.getByRole('textbox', { name: 'Search programs' }).fill('zzz');
  await expect(page.getByText('No program matches')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Drop “zzz”' }).click();
  await expectListed(page, await programsFor(member, 'location=home&goal=stay_fit'));
});

test('the list scrolls to its last program, and a filter tap returns to the top', async ({
  api,
  openApp,
}) => {
  const member = await api.account();
  const all = await programsFor(member);
  const page = await openApp(member, '/programs');
  await expectListed(page, all);
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await drawnTitles(page)).toContain(all.at(-1)!.title);
  }).toPass({ intervals: [200], timeout: 30_000 });

  await chip(page, 'Stay fit').click();
  await expectListed(page, await programsFor(member, 'goal=stay_fit'));
  await expect(page.getByRole('button', { name: 'Clear all' })).toBeInViewport();
});
