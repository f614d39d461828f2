import { dateIn, weekStartOf } from '@gym/domain/rules/calendar';
import { cards } from './support/catalogue';
import { button, logFirstExercise } from './support/lifting';
import { expect, expectAccessible, test } from './support/test';

const VIDEO = 'content/media/clips/push-up.mp4';

const dayCard = (page, day) =>
  page.getByRole('group', { name: new RegExp(`Week 1.*day ${day}`, 'i') });

test('a creator publishes a program with a video; a member follows it and keeps everything through edits', async ({
  api,
  openApp,
}) => {
  const coach = await api.account({ role: 'creator' });
  await coach.patch('/me', { displayName: 'Coach Kim' });
  const desk = await openApp(coach, '/creator');
  await expect(desk.getByText('No programs yet')).toBeVisible();
  await expectAccessible(desk);

  await button(desk, 'Write a program').click();
  await desk.getByLabel('Title', { exact: true }).fill('Défi Push-Up Starter');
  for (const name of ['Beginner', 'Stay fit', 'Home'])
    await desk.getByRole('radio', { name }).click();
  await button(desk, 'Fewer weeks').click({ clickCount: 2 });
  await button(desk, 'Fewer days a week').click();

  await button(dayCard(desk, 1), 'Add an exercise').click();
  await desk.getByLabel('Exercise', { exact: true }).fill('Kim’s floor press');
  const chooser = desk.waitForEvent('filechooser');
  await button(desk, 'Add a video').click();
  await (await chooser).setFiles(VIDEO);
  await expect(button(desk, 'Remove video')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Add').click();

  await button(desk, 'Publish').click();
  await expect(dayCard(desk, 2).getByText('Add at least one exercise')).toBeVisible();
  await expectAccessible(desk);

  // The half-written program survives a closed app.
  await desk.reload();
  await expect(desk.getByLabel('Title', { exact: true })).toHaveValue('Défi Push-Up Starter');
  await button(dayCard(desk, 2), 'Add an exercise').click();
  await desk.getByLabel('Exercise', { exact: true }).fill('glute bridge');
  await expectAccessible(desk);
  await desk.getByRole('button', { name: /^glute bridge$/i }).click();
  await button(desk, 'Add').click();
  await button(desk, 'Copy this week to the others').click();
  await button(desk, 'Publish').click();
  await expect(desk.getByText('0 followers · 2 weeks')).toBeVisible();

  const member = await api.account();
  const phone = await openApp(member, '/programs');
  await button(phone, 'Filters').click();
  await phone.getByRole('radio', { name: 'Coach Kim' }).click();
  await button(phone, 'Show 1 program').click();
  await cards(phone).filter({ hasText: 'Défi Push-Up Starter' }).click();
  await phone.getByRole('button', { name: /^Kim’s floor press/ }).click();
  const video = phone.locator('video[src*="/api/uploads/"]');
  await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(0);
  await button(phone, 'Close').click();
  await button(phone, 'Follow').click();
  await button(phone, 'Accept and follow').click();
  await expect(phone.getByText('Add to my week').first()).toBeVisible();
  await phone.goto('/');
  await button(phone, 'Start').click();
  await logFirstExercise(phone);

  const [{ dayIds }] = (await member.get('/enrolments')).items;
  const weekStart = weekStartOf(dateIn('UTC', Date.now() + 7 * 86_400_000));
  await member.post('/plan-slots', { weekStart, weekday: 2, programDayId: dayIds[1] });
  const kept = async () => ({
    progress: (await member.get('/enrolments')).items.map(({ progress }) => progress),
    slots: (await member.get(`/plan-slots?weekStart=${weekStart}`)).items.map(
      ({ programDayId }) => programDayId,
    ),
    logs: (await member.get('/session-logs')).items,
  });
  const before = await kept();
  expect(before).toMatchObject({
    progress: [25],
    slots: [dayIds[1]],
    logs: [{ entries: [{ exercise: 'Kim’s floor press' }] }],
  });

  await desk.reload();
  await desk.getByText('1 follower · 2 weeks').click();
  await expect(button(desk, 'More weeks')).toBeDisabled();
  await desk.getByLabel('Day 2 title').fill('Hips and back');
  await button(dayCard(desk, 1), /^Kim’s floor press/).click();
  await desk.getByLabel('Exercise', { exact: true }).fill('Floor press');
  await button(desk, 'Done').click();
  await button(desk, 'Unpublish').click();
  await expect(desk.getByText('Draft', { exact: true })).toBeVisible();

  expect(await kept()).toEqual(before);
  expect((await member.get(`/programs?creatorId=${coach.user.id}`)).total).toBe(0);
  await phone.goto('/');
  await expect(button(phone, /^Défi Push-Up Starter\. 25% done/)).toBeVisible();
  await expect(phone.getByText('Hips and back')).toBeVisible();
});
