import { randomUUID } from 'node:crypto';
import { buildCatalogue } from '@gym/content/catalogue';
import { exercises } from '@gym/content/exercises/library';
import type { Page } from '@gym/domain/contracts/common';
import type { Enrolment } from '@gym/domain/contracts/enrolments';
import type { DayExercise, ProgramDay } from '@gym/domain/contracts/programs';
import type { SessionLog } from '@gym/domain/contracts/sessionLogs';
import type { BrowserContextOptions, Page as Screen } from '@playwright/test';
import type { Account } from './api';
import { expect, test as base } from './test';

export type Day = ProgramDay & { work: DayExercise[] };

const days: Day[] = buildCatalogue()
  .flatMap((program) => program.days)
  .map((day) => ({ ...day, work: day.exercises.filter(({ warmUp }) => !warmUp) }));

export const loadOf = ({ exerciseId }: DayExercise) =>
  exercises.find(({ id }) => id === exerciseId)!.load;

/** A built-in day of the shape that a test needs, so that no test names a program. */
export function findDay(fits: (work: DayExercise[], day: Day) => unknown): Day {
  const found = days.find((day) => !day.easy && fits(day.work, day));
  if (!found) throw new Error(`No built-in day fits ${fits}`);
  return found;
}

/** It starts with three plain sets on a barbell, from 8 reps and with a 90 s rest. */
export const barbellDay = () =>
  findDay(
    ([first]) =>
      loadOf(first) === 'barbell' &&
      first.sets === 3 &&
      first.reps === 8 &&
      first.restSec === 90 &&
      !first.group,
  );

/** A program's first day: five exercises of three sets each, one after another and mostly loaded. */
export const fiveByThreeDay = () =>
  findDay(
    (work, { week, day }) =>
      week === 1 &&
      day === 1 &&
      work.length === 5 &&
      work.every(({ sets, reps, group }) => sets === 3 && reps && !group) &&
      work.filter((exercise) => loadOf(exercise) !== 'none').length >= 3,
  );

export const sessionPath = (day: Day) => `/session/${day.id}?programId=${day.programId}`;

export const follow = (member: Account, { programId }: Day) =>
  member.post<Enrolment>('/enrolments', { programId });

/** Gives the day's exercises a last time, from another program so that no progress is made. */
export async function liftedBefore(
  member: Account,
  day: Day,
  last: { weightKg?: number; reps?: number; now?: number } = {},
) {
  const { weightKg = 30, reps, now = Date.now() } = last;
  await member.post('/session-logs', {
    id: randomUUID(),
    programDayId: findDay((_, other) => other.programId !== day.programId).id,
    doneAt: new Date(now - 3 * 86_400_000).toISOString(),
    note: 'before',
    entries: day.work.map((exercise) => ({
      exercise: exercise.name,
      exerciseId: exercise.exerciseId,
      sets: exercise.sets,
      reps: exercise.reps && (reps ?? exercise.reps),
      durationSec: exercise.durationSec,
      weightKg: loadOf(exercise) === 'none' ? undefined : weightKg,
    })),
  });
}

type Repeat = Parameters<typeof liftedBefore>[2] & { day?: Day; screen?: BrowserContextOptions };

export const test = base.extend<{
  /** A new member opens a day that they have done before: the barbell day, unless given. */
  openRepeat(repeat?: Repeat): Promise<{ member: Account; day: Day; page: Screen }>;
  /** A new member opens a day with nothing behind it: the barbell day, unless given. */
  openFirst(day?: Day, screen?: BrowserContextOptions): Promise<{ member: Account; page: Screen }>;
}>({
  openRepeat: ({ api, openApp }, use) =>
    use(async ({ day = barbellDay(), screen, ...last } = {}) => {
      const member = await api.account();
      await liftedBefore(member, day, last);
      return { member, day, page: await openApp(member, sessionPath(day), screen) };
    }),
  openFirst: ({ api, openApp }, use) =>
    use(async (day = barbellDay(), screen) => {
      const member = await api.account();
      return { member, page: await openApp(member, sessionPath(day), screen) };
    }),
});

/** What the server holds, apart from the log of `liftedBefore`. */
export async function storedLogs(member: Account) {
  return (await member.get<Page<SessionLog>>('/session-logs')).items.filter(
    ({ note }) => note !== 'before',
  );
}

export async function progressOf(member: Account) {
  return (await member.get<Page<Enrolment>>('/enrolments')).items[0].progress;
}

export const button = (page: Screen, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const weightField = (page: Screen, set: number) => page.getByLabel(`Set ${set} weight`);
export const tick = (page: Screen, set: number) =>
  page.getByRole('checkbox', { name: `Set ${set} done` });

/** Home stays mounted behind a session, and shows some of the same figures. */
export const figure = (page: Screen, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const setsLogged = (page: Screen, count: number) =>
  figure(page, new RegExp(`^${count} of \\d+ sets ·`));

/** Completes a session that still has sets to do. */
export async function completeEarly(page: Screen) {
  await button(page, 'Complete').click();
  await button(page, 'Complete anyway').click();
  await expect(page.getByRole('heading', { name: 'Session complete' })).toBeVisible();
}

/** Logs the open exercise, with a first weight if it asks for one, and completes the session. */
export async function logFirstExercise(page: Screen) {
  await expect(tick(page, 1)).toBeVisible();
  if (await button(page, 'Enter weight').isVisible()) await weightField(page, 1).fill('20');
  await tick(page, 1).click();
  await completeEarly(page);
  await expect(page.getByText('Saved to your account')).toBeVisible();
}
