import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { StandInApi } from './api';

export const newEmail = (): string => `sam.${randomUUID().replace(/\D/g, '')}@example.com`;

/** From the Sign-in screen to the six boxes. Gives the code that was mailed. */
export async function askForCode(page: Page, api: StandInApi, email: string): Promise<string> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Code digit').first()).toBeFocused();
  return api.mailCode(email);
}

export async function signInWithCode(page: Page, api: StandInApi, email: string): Promise<void> {
  await page.keyboard.type(await askForCode(page, api, email), { delay: 20 });
}
