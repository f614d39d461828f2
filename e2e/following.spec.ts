import type { Page as Listed } from '@gym/domain/contracts/common';
import type { Exercise } from '@gym/domain/contracts/exercises';
import type { Program, ProgramDay } from '@gym/domain/contracts/programs';
import { button, slotsOf, test } from './support/follower';
import { expect, expectAccessible } from './support/test';

test('a first program is followed after a health notice, and planned whole', async ({
  follower,
}) => {
  const sam = await follower();
  const { id, weeks, suggestedWeekdays } = sam.program;
  const page = await sam.open(`/programs/${id}`);
  await button(page, 'Follow').click();
  await expect(page.getByText(/not medical advice/)).toBeVisible();
  await button(page, 'Accept and follow').click();
  await button(page, 'Add to my week').click();

  const weekdays = page.getByRole('group', { name: 'Training days' });
  await expect(weekdays.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expectAccessible(page);
  await weekdays.getByRole('checkbox').nth(suggestedWeekdays[2]!).click();
  await weekdays.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('radio', { name: 'From next week' }).click();
  await page.getByLabel('Time (optional)').fill('1815');
  await button(page, `Plan ${weeks * 3} sessions`).click();
  await button(page, 'See my week').click();

  await expect(slotsOf(page, 'Sunday 17 January')).toContainText(/18:15.*Week 1, day 3/);
  const chosen = [...suggestedWeekdays.slice(0, 2), 6];
  expect(await sam.places('2027-01-18')).toEqual(
    chosen.map((weekday, day) => [3 + day, weekday, 0]),
  );
  expect(await sam.slots()).toEqual([]);
});

test('a second program needs no notice, and one day of it joins the first', async ({
  follower,
}) => {
  const sam = await follower();
  const { items } = await sam.account.get<Listed<Program>>('/programs?location=home');
  await sam.plan(await sam.follow(items[0]!.id), 0, '2027-01-08');
  const page = await sam.open(`/programs/${sam.program.id}`);
  await button(page, 'Follow').click();
  await button(page, 'Add to my week').click();
  await page.getByRole('tab', { name: 'One day' }).click();
  await page.getByRole('radio', { name: 'Friday 8' }).click();
  await page.getByRole('radio', { name: /^Day 2/ }).click();
  await page.getByRole('checkbox', { name: '18:30' }).click();
  await expectAccessible(page);
  await button(page, 'Add to Friday').click();
  await button(page, 'See my week').click();

  await expect(slotsOf(page, 'Friday')).toContainText([items[0]!.title, sam.program.title]);
  await expect(slotsOf(page, 'Friday').last()).toContainText(/18:30.*day 2/);
  await button(page, 'My programs').click();
  await expect(button(page, /0% done/)).toHaveCount(2);
  await expectAccessible(page);
});

test('acceptance check 12: leaving a program removes its slot from next week', async ({
  follower,
}) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  await sam.log(enrolment, 0);
  await sam.plan(enrolment, 1, '2027-01-12');
  const page = await sam.open('/week');
  await button(page, 'Next week').click();
  await expect(slotsOf(page, 'Tuesday')).toHaveCount(1);

  await button(page, 'My programs').click();
  await button(page, /% done/).click();
  await button(page, 'Leave program').click();
  await expectAccessible(page);
  await button(page, 'Leave').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await page.goBack();
  await page.goBack();
  await expect(page.getByText('Follow a program to plan your week')).toBeVisible();
  await expect(page.getByTestId('slot')).toHaveCount(0);
  expect(await sam.slots('2027-01-11')).toEqual([]);
});

test('a program that was left resumes where it was', async ({ follower }) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  await sam.log(enrolment, 0);
  await sam.account.post(`/enrolments/${enrolment.id}/leave`);
  const page = await sam.open(`/following/${enrolment.id}`);
  await button(page, 'Resume').click();
  await expect(button(page, /^Week 1, day 2,.* next$/)).toBeVisible();
  expect(await sam.enrolments()).toMatchObject([{ id: enrolment.id, status: 'active' }]);
});

test('Skipped days: after only week 2 day 1, day 2 is next and earlier days stay open', async ({
  follower,
}) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  await sam.log(enrolment, 3);
  const page = await sam.open(`/following/${enrolment.id}`);
  await expect(button(page, /^Week 2, day 1,.* done$/)).toBeVisible();
  await expect(button(page, /^Next: /)).toContainText('Week 2, day 2');
  await expectAccessible(page);
  await button(page, /^Week 1, day 1,.* to do$/).click();
  await expect(page).toHaveURL(new RegExp(`/session/${enrolment.dayIds[0]}`));
});

test('after a missed day, one tap on Home moves the rest on', async ({ follower }) => {
  const sam = await follower('2027-01-05T10:00:00Z');
  const { id } = await sam.follow();
  await sam.account.post(`/enrolments/${id}/plan`, {
    startDate: '2027-01-04',
    weekdays: [0, 2, 4],
  });
  const page = await sam.open('/');
  await expect(page.getByText('Catch up')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Move plan on').click();
  await expect(page.getByText('Up next · Tomorrow')).toBeVisible();
  await expect(button(page, 'Move plan on')).toBeHidden();
  expect((await sam.places()).join(' ')).toBe('0,2,0 1,4,0');
});

test('a returning member starts a day never opened before any call has answered', async ({
  follower,
}) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  const slot = await sam.plan(enrolment, 1, '2027-01-06', '18:30');
  const page = await sam.open('/', { serviceWorkers: 'block' });
  const isKept = (name: string) =>
    Object.keys(localStorage).some((key) => key.includes(`["${name}"`));
  for (const name of ['planSlots', 'programDays', 'exercises', 'history'])
    await page.waitForFunction(isKept, name);

  await page.route('**/api/**', () => undefined);
  await page.reload();
  await expect(page.getByText("Today's plan · 18:30")).toBeVisible();
  await button(page, 'Start').click();
  await expect(page).toHaveURL(new RegExp(`/session/${slot.programDayId}.*slotId=${slot.id}`));
  await expect(button(page, /^Complete/).first()).toBeVisible();
});

test('a finished program suggests what to follow next, and can be started again', async ({
  follower,
}) => {
  const sam = await follower();
  const enrolment = await sam.follow();
  for (const day of enrolment.dayIds.keys()) await sam.log(enrolment, day);
  const page = await sam.open('/');
  await button(page, 'What next?').click();
  await expect(page.getByRole('heading', { name: 'Program completed' })).toBeVisible();
  await expect(page.getByText('A step up, towards the same goal')).toBeVisible();
  await expect(button(page, /Intermediate · Gym/)).toHaveCount(1);
  await expectAccessible(page);

  await button(page, 'Start again').click();
  await expect(button(page, /^Week 1, day 1,.* next$/)).toBeVisible();
  expect(await sam.enrolments()).toMatchObject([
    { status: 'active', progress: 0 },
    { status: 'completed' },
  ]);
});

test('offline, a day that was never opened shows its demonstration still', async ({
  follower,
  goOffline,
}) => {
  const sam = await follower();
  const { id } = await sam.follow();
  const [days, library] = await Promise.all([
    sam.account.get<Listed<ProgramDay>>(`/programs/${sam.program.id}/days?pageSize=500`),
    sam.account.get<Listed<Exercise>>('/exercises?pageSize=500'),
  ]);
  const { week, day, exercises } = days.items.at(-1)!;
  const { exerciseId } = exercises.find(({ warmUp }) => !warmUp)!;
  const { stillUrl } = library.items.find((each) => each.id === exerciseId)!;
  const page = await sam.open(`/following/${id}`, { serviceWorkers: 'allow' });
  await expect
    .poll(() => page.evaluate(async (url) => (await caches.match(url))?.ok, stillUrl))
    .toBe(true);

  await goOffline(page);
  await page.reload();
  await button(page, new RegExp(`^Week ${week}, day ${day},`)).click();
  const still = page.locator(`img[src$="${stillUrl}"]`).first();
  await expect
    .poll(() => still.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});
