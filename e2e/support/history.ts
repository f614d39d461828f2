import { randomUUID } from 'node:crypto';
import type { Page as ListPage } from '@gym/domain/contracts/common';
import type { Enrolment } from '@gym/domain/contracts/enrolments';
import type { Program } from '@gym/domain/contracts/programs';
import type { SessionLog } from '@gym/domain/contracts/sessionLogs';
import type { Page } from '@playwright/test';
import type { Account, StandInApi } from './api';
import { test as base } from './test';

/** A Wednesday. */
const NOW = '2027-01-13T12:00:00Z';

export const squats = (weightKg = 60, sets = 3) => [
  { exercise: 'Back Squat', sets, reps: 8, weightKg },
];

async function aLifter(api: StandInApi, openApp) {
  await api.setClock(NOW);
  const account = await api.account();
  const [program] = (await account.get<ListPage<Program>>('/programs')).items;
  const { dayIds } = await account.post<Enrolment>('/enrolments', { programId: program!.id });
  const draft = (more = {}) => ({
    id: randomUUID(),
    programDayId: dayIds[0],
    doneAt: '2027-01-12T18:00:00Z',
    entries: squats(),
    ...more,
  });
  const log = (more = {}) => account.post<SessionLog>('/session-logs', draft(more));
  const stored = (id: string) => account.get<SessionLog>(`/session-logs/${id}`);

  async function open(path = '/history'): Promise<Page> {
    const page = await openApp(account, '/media/manifest.json', { timezoneId: 'Europe/Paris' });
    await page.clock.setSystemTime(NOW);
    await page.goto(path);
    return page;
  }
  return Object.assign(account, { draft, log, stored, open });
}

export const test = base.extend<{
  /** A member who follows a program, and whose phone is in Paris. */
  sam: Awaited<ReturnType<typeof aLifter>>;
}>({
  sam: async ({ api, openApp }, use) => use(await aLifter(api, openApp)),
});

/** Puts logs where the outbox keeps them, as if the app had been closed before sending them. */
export async function queue(page: Page, { user }: Account, logs: { id: string }[]) {
  const day = {
    programId: 'any',
    programTitle: 'Basement Strength',
    dayTitle: 'Queued day',
    week: 1,
    day: 1,
    easy: false,
  };
  const items = logs.map((log) => [
    `outbox:${user.id}:${log.id}`,
    JSON.stringify({ version: 1, log, day, status: 'waiting' }),
  ]);
  await page.evaluate(
    (pairs) => pairs.forEach(([key, json]) => localStorage.setItem(key!, json!)),
    items,
  );
  await page.reload();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const weightOf = (page: Page, set: number, unit = 'kg') =>
  page.getByLabel(`Set ${set} weight in ${unit}`);
