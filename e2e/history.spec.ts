import { readFile } from 'node:fs/promises';
import { addDays } from '@gym/domain/rules/calendar';
import { button, queue, shown, squats, test, weightOf } from './support/history';
import { expect, expectAccessible } from './support/test';

async function edit(page, log: RegExp) {
  await button(page, log).click();
  await button(page, 'Edit session').click();
}

test('Local dates: a session finished on Monday at 00:30 in Paris is shown on Monday, in its week', async ({
  sam,
}) => {
  await sam.log({ startedAt: '2027-01-10T22:55:00Z', doneAt: '2027-01-10T23:30:00Z' });
  const page = await sam.open();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['This week']);
  await expect(button(page, /Monday 11 January, 35 min · 3 sets · 1,440 kg/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(
    page.getByRole('img', { name: /4 Jan: 0 sessions. Week of 11 Jan: 1 session$/ }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('Dialogs: deleting a log asks first, then takes it out of the list and the progress', async ({
  sam,
}) => {
  await sam.log();
  const page = await sam.open();
  await button(page, /Tuesday 12 January/).click();
  await expect(shown(page, '60 kg × 8 reps')).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'Delete session').click();
  await button(page, 'Cancel').click();
  expect(await sam.get('/session-logs')).toMatchObject({ total: 1 });
  await button(page, 'Delete session').click();
  await button(page, 'Delete').click();

  await expect(shown(page, 'No sessions yet')).toBeVisible();
  expect(await sam.get('/enrolments')).toMatchObject({ items: [{ progress: 0 }] });

  await button(page, 'Find a program').click();
  await expect(page).toHaveURL('/programs');
  // The tabs behind History, not a second set on top of it.
  await expect(page.getByRole('tab', { name: 'Home', includeHidden: true })).toHaveCount(1);
});

test('Units: 135 lb, saved and reopened, is 135 lb', async ({ sam }) => {
  await sam.patch('/me', { weightUnit: 'lb' });
  sam.user.weightUnit = 'lb';
  const { id } = await sam.log({ entries: squats(62.5, 2) });
  const page = await sam.open(`/history/${id}/edit`);

  await weightOf(page, 1, 'lb').fill('135');
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Session saved')).toBeVisible();
  await page.goto(`/history/${id}/edit`);

  await expect(weightOf(page, 1, 'lb')).toHaveValue('135');
  expect((await sam.stored(id)).entries.map(({ weightKg }) => weightKg)).toEqual([61.235, 62.5]);
});

test('Recycled rows: typing in the last of 40 sets changes only that set', async ({ sam }) => {
  const { id } = await sam.log({ entries: squats(60, 40) });
  const page = await sam.open(`/history/${id}/edit`);

  await weightOf(page, 40).fill('62,5');
  await weightOf(page, 1).scrollIntoViewIfNeeded();
  await expect(weightOf(page, 1)).toHaveValue('60');
  await button(page, 'Save changes').click();

  await expect(shown(page, 'Session saved')).toBeVisible();
  const weights = (await sam.stored(id)).entries.map(({ weightKg }) => weightKg);
  expect(weights).toEqual([...Array(39).fill(60), 62.5]);
});

test('an edit names a bad weight, is not lost by going back, and shows in the log and the list', async ({
  sam,
}) => {
  await sam.log();
  const page = await sam.open();
  await edit(page, /Tuesday 12 January/);

  await weightOf(page, 3).fill('500,5');
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Weight must be between 0 and 500 kg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await weightOf(page, 3).fill('70');
  await button(page, 'Remove set 1').click();
  await button(page, 'Add set').click();
  const day = page.getByRole('textbox', { name: 'Day' });
  await day.fill('41');
  await button(page, 'Save changes').click();
  await expect(day).toBeFocused();
  await day.fill('8');
  await page.getByRole('textbox', { name: 'Note' }).fill('Belt on');
  await button(page, 'Save changes').click();

  await expect(shown(page, /kg × 8 reps/)).toHaveText([
    '60 kg × 8 reps',
    '70 kg × 8 reps',
    '70 kg × 8 reps',
  ]);
  await expect(shown(page, 'Belt on')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Friday 8 January, 3 sets · 1,600 kg/)).toBeVisible();
  await expect(shown(page, 'Last week')).toBeVisible();
});

test('a long history pages as it scrolls, and an exercise leads to its chart and records', async ({
  sam,
}) => {
  for (let ago = 0; ago < 25; ago++) {
    await sam.log({
      doneAt: `${addDays('2027-01-12', -ago)}T18:00:00Z`,
      entries: squats(90 - ago),
    });
  }
  const page = await sam.open();
  await button(page, /Tuesday 12 January/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /Saturday 19 December/)).toBeVisible({ timeout: 500 });
  }).toPass();

  await page.getByRole('tab', { name: 'Progress' }).click();
  await button(page, /Back Squat/).click();

  await expect(
    page.getByRole('img', { name: /^Best weight over 20 sessions, from 71 kg/ }),
  ).toBeVisible();
  await expect(button(page, /Estimated max\s*12 Jan 2027\s*114 kg/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show older').click();
  await expect(
    page.getByRole('img', { name: /^Best weight over 25 sessions, from 66 kg/ }),
  ).toBeVisible();
});

test('the export holds stored and queued logs, and no formula', async ({
  sam,
  expectFailedRequests,
}) => {
  expectFailedRequests(500);
  await sam.log({ entries: squats(62.5, 1), note: '=SUM(A1)' });
  const page = await sam.open();
  await page.context().route('**/api/session-logs', (route) => route.fulfill({ status: 500 }));
  await queue(page, sam, [sam.draft({ doneAt: '2027-01-13T08:00:00Z', entries: squats(65, 1) })]);
  await expect(button(page, /Waiting to send/)).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();

  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines.slice(1)).toEqual([
    '2027-01-13,09:00,Basement Strength,1,1,Queued day,,Back Squat,1,8,65,,,',
    expect.stringMatching(/^2027-01-12,19:00,.*,Back Squat,1,8,62.5,,,"'=SUM\(A1\)"$/),
  ]);
});

test('a refused log needs attention, and can be fixed or discarded', async ({
  sam,
  expectFailedRequests,
}) => {
  expectFailedRequests(400, 404);
  const page = await sam.open();
  const refusal = { status: 400, json: { code: 'invalid', message: 'Too heavy' } };
  await page
    .context()
    .route('**/api/session-logs', (route) =>
      route.request().postData()?.includes('"weightKg":450')
        ? route.fulfill(refusal)
        : route.continue(),
    );
  const heavy = sam.draft({ entries: squats(450, 1) });
  await queue(page, sam, [
    heavy,
    sam.draft({ programDayId: 'gone', doneAt: '2027-01-11T18:00:00Z' }),
  ]);

  await button(page, /Monday 11 January.*Needs attention/).click();
  await expect(shown(page, /^Not accepted: Program day not found/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await edit(page, /Tuesday 12 January.*Needs attention/);
  await weightOf(page, 1).fill('45');
  await button(page, 'Save changes').click();

  await expect(button(page, 'Delete session')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /January/)).toHaveCount(1);
  expect(await sam.stored(heavy.id)).toMatchObject({ entries: [{ weightKg: 45 }] });
});

test('offline, history and its logs still open, and a failed save keeps what was typed', async ({
  sam,
  goOffline,
}) => {
  await sam.log();
  const page = await sam.open();
  await expect(button(page, /Tuesday 12 January/)).toBeVisible();
  await goOffline(page);
  await page.reload();

  await edit(page, /Tuesday 12 January/);
  await weightOf(page, 1).fill('65');
  await button(page, 'Save changes').click();

  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(weightOf(page, 1)).toHaveValue('65');
});
