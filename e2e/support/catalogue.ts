import type { Page as Listing } from '@gym/domain/contracts/common';
import type { Program } from '@gym/domain/contracts/programs';
import type { Page } from '@playwright/test';
import type { Account } from './api';
import { expect } from './test';

export async function programsFor(member: Account, query = ''): Promise<Program[]> {
  return (await member.get<Listing<Program>>(`/programs?pageSize=500&${query}`)).items;
}

export const chip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
export const cards = (page: Page) => page.getByRole('button', { name: /followers?$/ });

/** The titles of the cards that are drawn, from the top. A recycled card keeps its place in the DOM. */
export function drawnTitles(page: Page): Promise<string[]> {
  return cards(page).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.ariaLabel!.split('. ')[0]!),
  );
}

/** The screen has the server's count, and starts with the server's programs in their order. */
export async function expectListed(page: Page, programs: Program[]): Promise<void> {
  const count = new RegExp(`^${programs.length} programs?$`);
  await expect(page.getByRole('status').filter({ hasText: count })).toBeVisible();
  const first = programs.slice(0, 3).map(({ title }) => title);
  await expect.poll(async () => (await drawnTitles(page)).slice(0, 3)).toEqual(first);
}
