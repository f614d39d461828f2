import {
  barbellDay,
  button,
  completeEarly,
  figure,
  findDay,
  fiveByThreeDay,
  follow,
  liftedBefore,
  loadOf,
  sessionPath,
  setsLogged,
  storedLogs,
  test,
  tick,
  weightField,
} from './support/lifting';
import { expect, expectAccessible } from './support/test';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

for (const [way, name, budget] of [
  ['set by set', /^Log set \d$/, 17],
  ['with "All sets"', 'Log all sets', 7],
] as const) {
  test(`a repeat session of five exercises takes at most ${budget} taps from Home ${way}`, async ({
    api,
    openApp,
  }) => {
    const [member, day] = [await api.account(), fiveByThreeDay()];
    await follow(member, day);
    await liftedBefore(member, day);
    const page = await openApp(member);
    await page.evaluate(() => {
      const counts = (window.counts = { pointerdown: 0, keydown: 0, input: 0 });
      for (const type in counts) addEventListener(type, () => (counts[type] += 1), true);
    });

    await button(page, 'Start').tap();
    for (let logged = 0; logged < 15; logged += budget === 7 ? 3 : 1) {
      await expect(setsLogged(page, logged)).toBeVisible();
      await button(page, name).tap();
    }
    await expect(setsLogged(page, 15)).toBeVisible();
    await button(page, 'Complete').tap();

    await expect(page.getByText('Saved to your account')).toBeVisible();
    expect(await page.evaluate(() => window.counts)).toEqual({
      pointerdown: budget,
      keydown: 0,
      input: 0,
    });
    expect(await storedLogs(member)).toMatchObject([{ entries: { length: 15 } }]);
  });
}

test('a first session asks for a weight, shows the plates, and ends in a summary', async ({
  api,
  openApp,
}) => {
  const [member, day] = [await api.account(), barbellDay()];
  await follow(member, day);
  const page = await openApp(member, sessionPath(day));
  await expect(page.getByText('Pick a weight that leaves about 3 reps in hand')).toBeVisible();
  await expect(page.getByText('Warm up', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await tick(page, 1).click();
  await expect(page.getByText('Enter a weight in kg')).toBeVisible();
  await button(page, 'Enter weight').click();
  await page.keyboard.type('60');
  await button(page, 'Increase weight').click();
  await expect(weightField(page, 3)).toHaveValue('62.5');
  await expect(page.getByText('Each side: 20 + 1.25 kg')).toBeVisible();
  await button(page, 'Log set 1').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Rack 3, pins at 7');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await completeEarly(page);
  await expect(figure(page, '500 kg')).toBeVisible();
  await expect(figure(page, /^1 of \d+ days done/)).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => storedLogs(member)).toMatchObject([{ note: 'Rack 3, pins at 7' }]);
});

test('sets can be undone, an exercise swapped or skipped, and a record is named', async ({
  openRepeat,
}) => {
  const { member, day, page } = await openRepeat();
  await weightField(page, 1).fill('40');
  await button(page, 'Log all sets').click();
  await expect(heading(page, day.work[1].name)).toBeVisible();
  await button(page, 'Undo last set').click();
  await expect(tick(page, 3)).not.toBeChecked();

  await button(page, 'Swap exercise').click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await button(page, 'Skip exercise').click();
  await button(page, 'All exercises').click();
  await expect(page.getByRole('dialog').getByText('Skipped')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('dialog').getByText(day.work[0].name, { exact: true }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);

  await completeEarly(page);
  await expect(page.getByText('Best weight: 40 kg (was 30 kg)')).toBeVisible();
  await expect
    .poll(() => storedLogs(member))
    .toMatchObject([{ entries: [{ weightKg: 40 }, { weightKg: 40 }] }]);
});

test('a superset alternates by itself', async ({ openRepeat }) => {
  const day = findDay(
    ([a, b, c]) => a.reps && b?.reps && a.group && a.group === b.group && a.group !== c?.group,
  );
  const { page } = await openRepeat({ day });
  for (const [at, set] of [
    [0, 1],
    [1, 1],
    [0, 2],
  ]) {
    await expect(heading(page, day.work[at].name)).toBeVisible();
    await expect(page.getByText('Superset')).toBeVisible();
    await button(page, `Log set ${set}`).click();
  }
});

test('a day of cardio alone counts down and logs itself', async ({ openFirst }) => {
  const day = findDay(
    (work) =>
      work.length === 1 && work[0].sets === 1 && work[0].durationSec && loadOf(work[0]) === 'none',
  );
  const { durationSec } = day.work[0];
  const { member, page } = await openFirst(day);
  await button(page, /^Start \d+:\d\d$/).click();
  await expect(button(page, 'Stop and log')).toBeVisible();
  await expectAccessible(page);
  await page.clock.setSystemTime(Date.now() + durationSec * 1000);
  await expect(tick(page, 1)).toBeChecked();
  await button(page, 'Complete').click();
  await expect.poll(() => storedLogs(member)).toMatchObject([{ entries: [{ durationSec }] }]);
});

test('starting another day asks about the unfinished one, and can save it first', async ({
  openRepeat,
}) => {
  const { member, day, page } = await openRepeat();
  const other = findDay((work) => work.length === 1);
  await button(page, 'Log set 1').click();
  await expect(tick(page, 1)).toBeChecked();
  await page.goto(sessionPath(other));
  await expect(page.getByText('You have an unfinished session')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Discard it and start this one').click();
  await expect(page.getByText('The 1 set you logged will be deleted')).toBeVisible();
  await button(page, 'Keep it').click();
  await button(page, 'Save it and start this one').click();
  await expect(heading(page, other.work[0].name)).toBeVisible();
  await expect.poll(() => storedLogs(member)).toMatchObject([{ programDayId: day.id }]);
});

test('two tabs share one session, and complete it once', async ({ openRepeat }) => {
  const { member, day, page: first } = await openRepeat();
  const second = await first.context().newPage();
  await second.goto(sessionPath(day));
  await button(second, 'Log set 1').click();
  await button(first, 'Log set 2').click();
  await expect(tick(second, 2)).toBeChecked();
  await completeEarly(first);
  await expect(second.getByText(/This session has ended|Session complete/)).toBeVisible();
  await expect(first.getByText('Saved to your account')).toBeVisible();
  expect(await storedLogs(member)).toMatchObject([{ entries: { length: 2 } }]);
});

test('"Done" leads Home with nothing to resume, and so does discarding', async ({ openRepeat }) => {
  const { member, day, page } = await openRepeat();
  async function expectHomeAtRest() {
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(button(page, /^Resume/)).toBeHidden();
  }
  await button(page, 'Log set 1').click();
  await completeEarly(page);
  await expect(page.getByText('Saved to your account')).toBeVisible();
  const summary = page.url();
  await button(page, 'Done').click();
  await expectHomeAtRest();

  await page.goto(sessionPath(day));
  await button(page, 'Log set 1').click();
  await button(page, 'All exercises').click();
  await button(page, 'Discard session').click();
  await button(page, 'Discard').click();
  await expectHomeAtRest();

  const [only, ...others] = await storedLogs(member);
  expect(others).toEqual([]);
  await page.goto(summary);
  await expect(page).toHaveURL(`/history/${only.id}`);
});

test("a program's last day leads to its finish screen", async ({ api, openApp }) => {
  const [member, day] = [await api.account(), fiveByThreeDay()];
  const { id, dayIds } = await follow(member, day);
  for (const programDayId of dayIds.slice(1)) {
    const entries = [{ exercise: 'Walk', durationSec: 60 }];
    await member.post('/session-logs', {
      id: crypto.randomUUID(),
      programDayId,
      doneAt: new Date(),
      entries,
    });
  }
  await liftedBefore(member, day);
  const page = await openApp(member, sessionPath(day));
  await button(page, 'Log set 1').click();
  await button(page, 'Complete').click();
  await button(page, 'Complete anyway').click();
  await expect(heading(page, 'Program complete')).toBeVisible();
  await button(page, 'See what to follow next').click();
  await expect(page).toHaveURL(`/following/${id}`);
});
