import { randomUUID } from 'node:crypto';
import { addDays, weekStartOf } from '@gym/domain/rules/calendar';
import { type Account, StandInApi } from '../../../e2e/support/api';
import { issueImportKey } from '../../services/importKeys';

const CLUB = 'harbour';
const HOUR_MS = 3600 * 1000;
/** One pixel. */
const GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');
const SQUAT = { name: 'Back Squat', exerciseId: 'back-squat', sets: 3, reps: 8, restSec: 90 };
const ENTRIES = [
  { exercise: 'Back Squat', exerciseId: 'back-squat', sets: 1, reps: 8, weightKg: 62.5 },
  { exercise: 'Plank', sets: 2, durationSec: 45 },
];

const inHours = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

async function writeProgram(creator: Account) {
  const form = new FormData();
  form.set('file', new Blob([GIF]), 'cover.gif');
  const cover = await fetch(`${creator.serverUrl}/api/uploads/covers`, {
    method: 'POST',
    headers: creator.headers,
    body: form,
  });
  const { url: coverUrl } = await cover.json();
  const program = await creator.post('/programs', {
    title: 'Élan: three days',
    description: 'Squats, three ways.',
    level: 'beginner',
    goal: 'gain_muscle',
    location: 'gym',
    coverUrl,
    weeks: 1,
    published: true,
    days: [1, 2, 3].map((day) => ({ week: 1, day, title: `Legs ${day}`, exercises: [SQUAT] })),
  });
  await creator.post('/live-sessions', { title: 'Mobility', startAt: inHours(5), durationMin: 30 });
  return { programId: program.id, coverUrl };
}

async function train(member: Account, programId: string) {
  const enrolment = await member.post('/enrolments', { programId });
  const [first, second] = enrolment.dayIds;
  const nextWeek = addDays(weekStartOf(inHours(0).slice(0, 10)), 7);
  await member.post('/plan-slots', {
    weekStart: nextWeek,
    weekday: 2,
    programDayId: second,
    time: '18:30',
  });
  const log = async (programDayId: string, hours: number) => {
    const times = { startedAt: inHours(hours - 1), doneAt: inHours(hours) };
    const sent = { id: randomUUID(), programDayId, ...times, entries: ENTRIES, note: 'Felt good' };
    await member.post('/session-logs', sent);
    return sent;
  };
  await log(first, -24);
  const [builtIn] = (await member.get('/programs?location=home')).items;
  await log((await member.get(`/programs/${builtIn.id}/days`)).items[0].id, -48);
  const deletedLog = await log(second, -2);
  await member.delete(`/session-logs/${deletedLog.id}`);
  return { nextWeek, deletedLog };
}

async function liveInClub(member: Account, staff: Account) {
  const { membershipNo } = member.user;
  await member.patch('/me', { displayName: 'Zoë', notifyNews: true, weightUnit: 'lb' });
  await member.put('/me/push-token', { token: randomUUID() });
  await member.post('/referrals');
  await staff.post('/visits', { membershipNo });
  await staff.post('/debits', {
    membershipNo,
    date: inHours(0).slice(0, 10),
    amountCents: 3499,
    status: 'paid',
  });
  await staff.post('/news', { title: 'New racks', body: 'Four more, by the windows.' });
  await member.post('/me/pushes/collect');
  const bookIn = async (hours: number) => {
    const spin = {
      name: 'Spin',
      coachName: 'Maya',
      room: 'Studio 1',
      durationMin: 45,
      capacity: 8,
    };
    const { id } = await staff.post('/classes', { ...spin, startAt: inHours(hours) });
    await member.post(`/classes/${id}/bookings`);
    return id;
  };
  await bookIn(24);
  await staff.post(`/classes/${await bookIn(48)}/cancel`);
}

/** Leaves rows in every collection. Gives the secrets behind them, and the reads that show them. */
export async function useEverything(url: string) {
  const api = new StandInApi(url);
  const member = await api.account({ linked: true, clubId: CLUB });
  const creator = await api.account({ role: 'creator' });
  const staff = await api.account({ role: 'staff', clubId: CLUB });
  const { programId, coverUrl } = await writeProgram(creator);
  const { nextWeek, deletedLog } = await train(member, programId);
  await liveInClub(member, staff);

  const mailCode = async (email: string) => {
    await api.post('/auth/otp/request', { email });
    return api.mailCode(email);
  };
  const login = { email: member.user.email, password: 'only in this fixture' };
  await member.put('/me/password', { code: await mailCode(login.email), password: login.password });
  const waitingCode = { email: staff.user.email, code: await mailCode(staff.user.email) };

  const reads: [Account, string[]][] = [
    [member, ['/me', '/enrolments', `/plan-slots?weekStart=${nextWeek}`, '/session-logs']],
    [member, ['/exercise-records', '/training-weeks', `/programs/${programId}/days`]],
    [member, [`/clubs/${CLUB}`, '/classes', '/bookings', '/visits', '/debits', '/referrals']],
    [member, ['/news', '/live-sessions']],
    [creator, ['/me', `/me/programs/${programId}`]],
    [staff, ['/me', '/memberships']],
  ];
  const answers = [];
  for (const [{ token, get }, paths] of reads) {
    for (const path of paths) answers.push({ token, path, body: await get(path) });
  }
  const upload = { url: coverUrl, base64: GIF.toString('base64') };
  return { login, waitingCode, importKey: await issueImportKey(CLUB), deletedLog, upload, answers };
}
