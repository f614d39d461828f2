import {
  barbellDay,
  button,
  completeEarly,
  figure,
  fiveByThreeDay,
  follow,
  liftedBefore,
  progressOf,
  sessionPath,
  setsLogged,
  storedLogs,
  test,
  tick,
  weightField,
} from './support/lifting';
import { expect } from './support/test';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

const storedWeights = async (member) =>
  (await storedLogs(member))[0]?.entries.map(({ weightKg }) => weightKg);

test('Numbers as typed: a decimal comma, spaces and zero are read, and 500,5 names the limit', async ({
  openFirst,
}) => {
  const { member, page } = await openFirst();
  await button(page, 'Add set').click();
  for (const [index, text] of ['62,5', ' 62.5 ', '0', '500,5'].entries()) {
    await weightField(page, index + 1).click();
    await weightField(page, index + 1).clear();
    await page.keyboard.type(text);
    await tick(page, index + 1).click();
  }
  await expect(page.getByText('Weight must be between 0 and 500 kg')).toBeVisible();
  await expect(weightField(page, 4)).toHaveValue('500,5');
  await completeEarly(page);
  await expect.poll(() => storedWeights(member)).toEqual([62.5, 62.5, 0]);
});

test('Shown is stored: a prefilled set is stored when ticked, and not otherwise', async ({
  openRepeat,
}) => {
  const { member, page } = await openRepeat({ weightKg: 30, reps: 9 });
  await expect(page.getByText('Last time: 30 kg × 9, 9, 9')).toBeVisible();
  await expect(weightField(page, 1)).toHaveValue('30');
  await expect(page.getByLabel('Set 1 reps')).toHaveValue('10');
  await tick(page, 1).click();
  await completeEarly(page);
  await expect
    .poll(() => storedLogs(member))
    .toMatchObject([{ entries: [{ sets: 1, reps: 10, weightKg: 30 }] }]);
});

test('Units: 135 lb is still 135 lb when it has been saved and reopened', async ({
  api,
  openApp,
}) => {
  const [member, day] = [await api.account(), barbellDay()];
  Object.assign(member.user, await member.patch('/me', { weightUnit: 'lb' }));
  const page = await openApp(member, sessionPath(day));
  await weightField(page, 1).fill('135');
  await expect(page.getByText('Each side: 45 lb')).toBeVisible();
  await button(page, 'Log set 1').click();
  await completeEarly(page);
  await expect(page.getByText('Saved to your account')).toBeVisible();
  await page.goto(sessionPath(day));
  await expect(page.getByText('Last time: 135 lb × 8')).toBeVisible();
  await expect(weightField(page, 1)).toHaveValue('135');
  expect(await storedWeights(member)).toEqual([expect.closeTo(61.235, 3)]);
});

test("Midnight: Sunday 23:45 to 00:20 is one 35-minute log, and counts though the slot's week is past", async ({
  api,
  openApp,
}) => {
  const [start, end] = ['2027-01-10T23:45:00+01:00', '2027-01-11T00:20:00+01:00'].map(
    (moment) => new Date(moment),
  );
  await api.setClock(start);
  const [member, day] = [await api.account(), fiveByThreeDay()];
  await follow(member, day);
  await liftedBefore(member, day, { now: start.getTime() });
  await member.post('/plan-slots', { weekStart: '2027-01-04', weekday: 6, programDayId: day.id });
  const page = await openApp(member, '/', { timezoneId: 'Europe/Paris' });
  await page.clock.setFixedTime(start);
  await page.goto('/');
  await expect(page.getByText("Today's plan")).toBeVisible();
  await button(page, 'Start').click();
  await button(page, 'Log all sets').click();

  await api.setClock(end);
  await page.clock.setFixedTime(end);
  await completeEarly(page);
  await expect(figure(page, '35 min')).toBeVisible();
  await expect
    .poll(() => storedLogs(member))
    .toMatchObject([
      { startedAt: start.toISOString(), doneAt: end.toISOString(), planSlotId: expect.any(String) },
    ]);
  expect(await progressOf(member)).toBeGreaterThan(0);
});

test('Killed app: two of five exercises are still there offline, and the session resumes', async ({
  openRepeat,
  goOffline,
}) => {
  const { day, page: killed } = await openRepeat({ day: fiveByThreeDay() });
  await button(killed, 'Log all sets').click();
  await expect(setsLogged(killed, 3)).toBeVisible();
  await button(killed, 'Log all sets').click();
  await expect(setsLogged(killed, 6)).toBeVisible();
  await goOffline(killed);
  await killed.close();

  const page = await killed.context().newPage();
  await page.goto('/');
  await button(page, `Resume ${day.title}`).click();
  await expect(page.getByRole('heading', { name: day.work[2].name })).toBeVisible();
  await button(page, 'All exercises').click();
  await expect(page.getByRole('dialog').getByText('3 of 3')).toHaveCount(2);
});

test('Timers: a 90 s rest has 30 s left after a minute in which the app did not run', async ({
  openRepeat,
}) => {
  const { page } = await openRepeat();
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await button(page, 'Log set 1').click();
  await expect(page.getByRole('timer')).toContainText('1:30');
  await page.clock.setFixedTime(start + 60_000);
  await expect(page.getByRole('timer')).toContainText('0:30');
  await page.reload();
  await button(page, 'Rest 15 seconds longer').click();
  await expect(page.getByRole('timer')).toContainText('0:45');
  await page.clock.setFixedTime(start + 105_000);
  await expect(page.getByRole('timer')).toBeHidden();
});

test('Progression: 45 kg lifted in place of the 50 suggested brings no rise above 50', async ({
  openRepeat,
}) => {
  const { day, page } = await openRepeat({ weightKg: 47.5, reps: barbellDay().work[0].repsMax });
  await expect(weightField(page, 3)).toHaveValue('50');
  await expect(page.getByText(/on every set, so up 2.5 kg/)).toBeVisible();
  await weightField(page, 1).fill('45');
  await button(page, 'Log all sets').click();
  await completeEarly(page);
  await page.goto(sessionPath(day));
  await expect(page.getByText('Last time: 45 kg × 8, 8, 8')).toBeVisible();
  await expect(weightField(page, 1)).toHaveValue('45');
});

test('Recycled rows: typing in the last of 40 rows changes only that row', async ({
  openRepeat,
}) => {
  const { page } = await openRepeat();
  for (let sets = 3; sets < 40; sets += 1) await button(page, 'Add set').dispatchEvent('click');
  await weightField(page, 40).fill('77');
  await weightField(page, 1).scrollIntoViewIfNeeded();
  const shown = await page
    .getByLabel(/^Set \d+ weight/)
    .evaluateAll((fields) => fields.map(({ value }) => value));
  expect(shown).toEqual([...Array(39).fill('30'), '77']);
});

test('Keyboard: on a small phone, the last weight field and "Complete" are both in reach', async ({
  openRepeat,
}) => {
  const { page } = await openRepeat({ screen: SMALL_PHONE });
  await button(page, 'Log set 1').click();
  await weightField(page, 3).click();
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  for (const target of [
    weightField(page, 3),
    button(page, 'Complete'),
    button(page, 'Log set 2'),
  ]) {
    await expect(target).toBeInViewport({ ratio: 1 });
  }
  await completeEarly(page);
});

test('Large text: at 320 wide and 200 %, 187.5 kg × 12 can be read', async ({ openFirst }) => {
  const { page } = await openFirst(barbellDay(), SMALL_PHONE);
  const fields = [weightField(page, 1), page.getByLabel('Set 1 reps')];
  await fields[0].fill('187.5');
  await fields[1].fill('12');
  // A browser has no system text size, so every text is doubled by hand.
  await page.locator('input, [dir="auto"]').evaluateAll((texts) => {
    const sizes = texts.map((text) => parseFloat(getComputedStyle(text).fontSize));
    texts.forEach((text, at) =>
      Object.assign(text.style, { fontSize: `${sizes[at] * 2}px`, lineHeight: 1.25 }),
    );
  });
  for (const field of fields) {
    await field.scrollIntoViewIfNeeded();
    await expect(field).toBeInViewport({ ratio: 0.99 });
    expect(await field.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  }
  await expect(button(page, 'Log set 1')).toBeInViewport({ ratio: 1 });
});
