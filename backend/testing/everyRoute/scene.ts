import { randomUUID } from 'node:crypto';
import { addDays } from '@gym/domain/rules/calendar';
import { DEMO_CLUB_ID } from '../../services/demoClub';
import { issueImportKey } from '../../services/importKeys';
import { now } from '../../utils/clock';
import { aClass } from '../club';
import type { testApi } from '../testApi';
import { aFollower, aLog, NEXT_WEEK } from '../training';

export type Scene = Awaited<ReturnType<typeof aScene>>;

export const PNG = Buffer.from('89504e470d0a1a0a'.padEnd(200, '0'), 'hex');
export const MP4 = Buffer.from('\0\0\0\x18ftypisom'.padEnd(100, '\0'));

export const aDay = () => ({ title: 'Legs', exercises: [{ name: 'Squat', sets: 3, reps: 8 }] });

export const aDraft = () => ({
  title: 'Strong legs',
  level: 'beginner',
  goal: 'stay_fit',
  location: 'gym',
  weeks: 1,
  days: [{ week: 1, day: 1, ...aDay() }],
});

const created = async (request) => (await request.expect(201)).body;

/** The demo club's people, and makers of fresh records that belong to them. */
export async function aScene(api: ReturnType<typeof testApi>) {
  const [owner, coach, desk, importKey] = await Promise.all([
    aFollower({ account: () => api.account({ linked: true }) }),
    api.account({ role: 'creator' }),
    api.account({ role: 'staff', linked: true }),
    issueImportKey(DEMO_CLUB_ID),
  ]);

  // Nothing planned here overlaps, so no call is refused for an earlier one's sake.
  let [hours, weeks] = [0, 0];
  const freeHour = () => new Date(now().getTime() + (hours += 3) * 3_600_000).toISOString();
  const freeSlot = () => ({
    weekStart: addDays(NEXT_WEEK, 7 * ++weeks),
    weekday: 2,
    programDayId: owner.dayIds[0],
  });
  const freeClass = () => aClass({ startAt: freeHour(), durationMin: 30 });
  const livePlan = (startAt = freeHour()) => ({ title: 'Mobility', startAt, durationMin: 30 });
  const groupClass = () => created(desk.post('/classes', freeClass()));

  return {
    api,
    owner,
    coach,
    desk,
    clubSystem: { token: importKey },
    freeSlot,
    freeClass,
    livePlan,
    groupClass,
    booking: async () => created(owner.post(`/classes/${(await groupClass()).id}/bookings`)),
    enrolment: async () => (await owner.follow()).body,
    slot: () => created(owner.post('/plan-slots', freeSlot())),
    log: () => created(owner.post('/session-logs', aLog(owner.dayIds[0]))),
    news: () => created(desk.post('/news', { title: 'New rowers', body: 'Come and try them.' })),
    membership: () =>
      created(
        desk.post('/memberships', { membershipNo: randomUUID().slice(-12), dob: '1985-04-09' }),
      ),
    draft: () => created(coach.post('/programs', aDraft())),
    live: (startAt?: string) => created(coach.post('/live-sessions', livePlan(startAt))),
    cover: () => created(coach.post('/uploads/covers').attach('file', PNG, 'cover.png')),
    async codeFor(email: string): Promise<string> {
      await api.nobody.post('/auth/otp/request', { email }).expect(202);
      return (await api.nobody.get(`/stand-in/mail?to=${encodeURIComponent(email)}`)).body.code;
    },
  };
}
