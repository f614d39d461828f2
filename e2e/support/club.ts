import { randomUUID } from 'node:crypto';
import type { GroupClass, NewClass } from '@gym/domain/contracts/classes';
import type { Page } from '@playwright/test';
import type { Account, StandInApi } from './api';

const DAY_MS = 24 * 3600 * 1000;

/** A club of the test's own, with an empty timetable. */
export async function aClub(api: StandInApi) {
  const clubId = randomUUID().slice(0, 8);
  const staff = await api.account({ role: 'staff', clubId });
  const spin = { name: 'Spin', coachName: 'Maya', room: 'Studio 1', durationMin: 45, capacity: 10 };
  return {
    name: `Gym Club ${clubId}`,
    staff,
    addMember: () => api.account({ linked: true, clubId }),
    addClass: (changes: Partial<NewClass> = {}) =>
      staff.post<GroupClass>('/classes', {
        ...spin,
        startAt: new Date(Date.now() + DAY_MS),
        ...changes,
      }),
    /** One that nobody has linked, born on 9 April 1985. */
    async addMembership() {
      const membership = { membershipNo: randomUUID().slice(0, 8), dob: '1985-04-09' };
      return (await staff.post<typeof membership>('/memberships', membership)).membershipNo;
    },
  };
}

export async function listOf<Item>(account: Account, path: string) {
  return (await account.get<{ items: Item[] }>(path)).items;
}

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

/** Screens behind the one in front stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Types into the fields with these labels. */
export async function fillIn(page: Page, fields: Record<string, string>) {
  for (const [name, typed] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(typed);
  }
}
