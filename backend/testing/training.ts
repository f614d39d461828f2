import { randomUUID } from 'node:crypto';
import { addProgram } from './programs';

/** A Wednesday. */
export const NOW = '2027-01-06T10:00:00Z';
export const THIS_WEEK = '2027-01-04';
export const NEXT_WEEK = '2027-01-11';

export const squats = (reps = 8, weightKg = 50) => [
  { exercise: 'Squat', exerciseId: 'squat', sets: 3, reps, weightKg },
];

export function aLog(programDayId: string, changes = {}) {
  return {
    id: randomUUID(),
    programDayId,
    doneAt: '2027-01-06T09:00:00.000Z',
    entries: squats(),
    ...changes,
  };
}

/** A fresh member who follows a fresh program of two weeks of two days. */
export async function aFollower(api, changes = {}) {
  const [member, program] = await Promise.all([api.account(), addProgram(changes)]);
  const follow = () => member.post('/enrolments', { programId: program.id });
  const { id } = (await follow().expect(201)).body;
  const dayIds: string[] = program.days.map((day) => day.id);
  return {
    ...member,
    program,
    dayIds,
    enrolmentId: id,
    follow,
    leave: (enrolmentId = id) => member.post(`/enrolments/${enrolmentId}/leave`).expect(200),
    enrolments: async () => (await member.get('/enrolments').expect(200)).body.items,
    followerCount: async () => (await member.get(`/programs/${program.id}`)).body.followerCount,
    week: async (weekStart = THIS_WEEK) =>
      (await member.get(`/plan-slots?weekStart=${weekStart}&pageSize=28`).expect(200)).body.items,
    async plan(day: number, weekday: number, more = {}) {
      const slot = { weekStart: THIS_WEEK, weekday, programDayId: dayIds[day], ...more };
      return (await member.post('/plan-slots', slot).expect(201)).body;
    },
    log: async (day: number, more = {}) =>
      (await member.post('/session-logs', aLog(dayIds[day]!, more)).expect(201)).body,
  };
}
