import { randomUUID } from 'node:crypto';
import type { Page as Listed } from '@gym/domain/contracts/common';
import type { Enrolment } from '@gym/domain/contracts/enrolments';
import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import type { Program } from '@gym/domain/contracts/programs';
import { planDayOf } from '@gym/domain/rules/slots';
import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { Account } from './api';
import { test as base } from './test';

/** Wednesday 6 January 2027. */
const NOW = '2027-01-06T10:00:00Z';

/** A member's training, set up and read through the API. Days count from 0. */
export class Follower {
  constructor(
    readonly account: Account,
    readonly program: Program,
    private readonly now: string,
    readonly open: (path: string, options?: BrowserContextOptions) => Promise<Page>,
  ) {}

  follow(programId = this.program.id) {
    return this.account.post<Enrolment>('/enrolments', { programId });
  }

  plan({ dayIds }: Enrolment, day: number, date: string, time?: string) {
    const slot = { ...planDayOf(date), programDayId: dayIds[day], time };
    return this.account.post<PlanSlot>('/plan-slots', slot);
  }

  log({ dayIds }: Enrolment, day: number) {
    const entries = [{ exercise: 'Squat', reps: 8 }];
    const log = { id: randomUUID(), programDayId: dayIds[day], doneAt: this.now, entries };
    return this.account.post('/session-logs', log);
  }

  async slots(weekStart = '2027-01-04') {
    const path = `/plan-slots?weekStart=${weekStart}&pageSize=28`;
    return (await this.account.get<Listed<PlanSlot>>(path)).items;
  }

  /** The stored week as `[program day from 0, weekday, position]`. */
  async places(weekStart?: string) {
    return (await this.slots(weekStart)).map(({ week, day, weekday, position }) => [
      (week - 1) * this.program.daysPerWeek + day - 1,
      weekday,
      position,
    ]);
  }

  async enrolments() {
    return (await this.account.get<Listed<Enrolment>>('/enrolments')).items;
  }
}

export const test = base.extend<{ follower(now?: string): Promise<Follower> }>({
  /** A new member and a program of several three-day weeks, with server and phone clocks at `now`. */
  follower: ({ api, openApp }, use) =>
    use(async (now = NOW) => {
      await api.setClock(now);
      const account = await api.account();
      const { items } = await account.get<Listed<Program>>(
        '/programs?level=beginner&location=gym&daysPerWeek=3&sort=shortest&pageSize=100',
      );
      const program = items.find(({ weeks }) => weeks >= 2)!;
      return new Follower(account, program, now, async (path, options) => {
        const page = await openApp(account, 'about:blank', { timezoneId: 'UTC', ...options });
        await page.clock.install({ time: now });
        await page.goto(path);
        return page;
      });
    }),
});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const dayOf = (page: Page, name: string) => page.getByRole('group', { name });

export const slotsOf = (page: Page, name: string) => dayOf(page, name).getByTestId('slot');
