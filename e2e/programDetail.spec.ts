import type { Page as Listing } from '@gym/domain/contracts/common';
import type { Enrolment } from '@gym/domain/contracts/enrolments';
import type { ProgramDay } from '@gym/domain/contracts/programs';
import { cards, programsFor } from './support/catalogue';
import { expect, expectAccessible, test } from './support/test';

test('from Home, a beginner with dumbbells, three days and half an hour follows a fitting program in nine taps', async ({
  api,
  openApp,
}) => {
  const member = await api.account();
  const page = await openApp(member, '/');
  const tap = (name: string) => page.getByRole('button', { name }).click();

  await tap('Find my program');
  await expect(page.getByText('What is your goal?')).toBeVisible();
  await expectAccessible(page);
  await tap('Gain muscle');
  await tap('Beginner');
  await tap('At home with dumbbells');
  await tap('3 days a week');
  await tap('Up to 30 min');
  await expect(cards(page)).toHaveCount(3);
  await expect(page.getByText('Best fit', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await cards(page).first().click();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await tap('Accept and follow');

  await expect(page.getByRole('button', { name: 'Add to my week' })).toBeVisible();
  const [{ program }] = (await member.get<Listing<Enrolment>>('/enrolments')).items;
  expect(program).toMatchObject({
    level: 'beginner',
    goal: 'gain_muscle',
    equipment: ['dumbbells'],
    daysPerWeek: 3,
  });
  expect(program.minutes).toBeLessThanOrEqual(30);
});

test('a shared link opens the program, whose exercises play their demonstrations', async ({
  api,
  openApp,
}) => {
  const [sharer, friend] = [await api.account(), await api.account()];
  const [program] = await programsFor(sharer, 'level=intermediate&goal=gain_muscle');
  const permissions = ['clipboard-read', 'clipboard-write'];
  const sharers = await openApp(sharer, `/programs/${program.id}`, { permissions });
  await sharers.getByRole('button', { name: 'Share' }).click();
  await expect(sharers.getByText('Link copied')).toBeVisible();
  const [link] = /http\S+/.exec(await sharers.evaluate(() => navigator.clipboard.readText()))!;

  const page = await openApp(friend, link);
  await expect(page.getByRole('heading', { name: program.title, exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Chest: [\d.]+ sets$/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Other editions' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'By the same creator' })).toBeVisible();
  await expectAccessible(page);

  const days = (await friend.get<Listing<ProgramDay>>(`/programs/${program.id}/days`)).items;
  const day = days.find(({ week, day }) => week === 2 && day === 2)!;
  const { name } = day.exercises.find(({ warmUp }) => !warmUp)!;
  await page.getByRole('radio', { name: 'Week 2', exact: true }).click();
  await page.getByRole('button', { name: 'Day 2 ·' }).click();
  await page.getByRole('button', { name }).filter({ hasText: '×' }).last().click();
  await expect(page.getByText('Form cues')).toBeVisible();

  const video = page.locator('video');
  await expect
    .poll(() => video.evaluate((clip: HTMLVideoElement) => clip.currentTime))
    .toBeGreaterThan(0.2);
  await expect(video).toHaveJSProperty('loop', true);
  await expect(video).toHaveJSProperty('muted', true);
  await expect(video.locator('..')).toHaveCSS('opacity', '1');
  await expectAccessible(page);
});

test('reduced motion shows the still until the member asks for the clip', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.account(), '/exercises/bodyweight-squat', {
    reducedMotion: 'reduce',
  });
  const still = page.getByRole('img', { name: 'Demonstration of Bodyweight squat' });
  await expect(still).not.toHaveJSProperty('naturalWidth', 0);
  await expect(page.locator('video')).toHaveCount(0);
  await page.getByRole('button', { name: 'Play demonstration' }).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test("a follower's plan opens on the week they have reached, and starts any day", async ({
  api,
  openApp,
}) => {
  const member = await api.account();
  const { id } = (await programsFor(member)).find(({ weeks }) => weeks >= 8)!;
  await member.post('/enrolments', { programId: id });
  const days = (await member.get<Listing<ProgramDay>>(`/programs/${id}/days`)).items;
  const [first, second] = days.filter(({ week }) => week === 7);
  const entries = [{ exercise: 'Squat', reps: 8 }];
  const log = { id: crypto.randomUUID(), doneAt: new Date(), entries };
  await member.post('/session-logs', { ...log, programDayId: days[days.indexOf(first) - 1].id });
  const page = await openApp(member, `/programs/${id}`);
  await page.getByRole('radiogroup', { name: 'Week' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('radio', { name: 'Week 7', checked: true })).toBeInViewport();
  await page.getByRole('button', { name: 'Day 2 ·' }).click();
  await page.getByRole('button', { name: 'Start this day' }).click();
  await expect(page).toHaveURL(new RegExp(`/session/${second.id}`));
});

test('a link to no program, or to no page, says so', async ({
  api,
  openApp,
  expectFailedRequests,
}) => {
  expectFailedRequests(404);
  const page = await openApp(await api.account(), '/programs/nothing');
  await expect(page.getByText('Program not found')).toBeVisible();

  await page.goto('/nowhere');
  await expect(page.getByText('Page not found')).toBeVisible();
  await expectAccessible(page);
});
