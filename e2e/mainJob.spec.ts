import { cards, chip } from './support/catalogue';
import { button, logFirstExercise } from './support/lifting';
import { newEmail, signInWithCode } from './support/signIn';
import { expect, test } from './support/test';

test('a newcomer signs in, filters, follows a program and logs a session, and progress rises', async ({
  api,
  openApp,
}) => {
  const page = await openApp(null, '/', { serviceWorkers: 'allow' });
  await signInWithCode(page, api, newEmail());
  await button(page, 'Skip').click();

  await page.getByRole('tab', { name: 'Programs' }).click();
  await chip(page, 'Beginner').click();
  await chip(page, 'Lose weight').click();
  await cards(page).first().click();
  await button(page, 'Follow').click();
  await button(page, 'Accept and follow').click();
  await expect(page.getByText('Add to my week').first()).toBeVisible();

  await page.goto('/');
  await expect(button(page, /\. 0% done/)).toBeVisible();
  await button(page, 'Start').click();
  await logFirstExercise(page);

  await page.goto('/');
  await expect(button(page, /\. [1-9]\d*% done/)).toBeVisible();
});
