import { Program } from '../models/Program';
import { ProgramDay } from '../models/ProgramDay';
import { addProgram, smallProgram } from '../testing/programs';
import { testApi } from '../testing/testApi';
import { refreshCatalogue } from './catalogue';
import { type BuiltInProgram, loadPrograms } from './catalogueLoading';

const api = testApi();
afterEach(() => jest.restoreAllMocks());

async function release(...content: BuiltInProgram[]) {
  await loadPrograms(content);
  await refreshCatalogue();
}

/** A member who follows the program and has done its first day. */
async function followerOf({ id, days }: BuiltInProgram) {
  const member = await api.account();
  await member.post('/enrolments', { programId: id }).expect(201);
  const entries = [{ exercise: 'Squat', reps: 8 }];
  const log = { id: crypto.randomUUID(), programDayId: days[0].id, doneAt: new Date(), entries };
  await member.post('/session-logs', log).expect(201);
  return { ...member, enrolment: async () => (await member.get('/enrolments')).body.items[0] };
}

const retitled = (program: BuiltInProgram, title: string) => ({
  ...program,
  title,
  days: program.days.map((day) => ({ ...day, title })),
});

test('a restart writes only the programs that changed', async () => {
  const [same, changing] = [smallProgram(), smallProgram()];
  await release(same, changing);
  await ProgramDay.updateMany({ programId: { $in: [same.id, changing.id] } }, { title: 'Marked' });

  await release(same, { ...changing, description: 'Now with lunges.' });
  expect(await ProgramDay.distinct('programId', { title: 'Marked' })).toEqual([same.id]);
});

test('an update keeps followers, progress and logs', async () => {
  const program = smallProgram();
  await release(program);
  const member = await followerOf(program);

  await release(retitled(program, 'Second edition'));
  expect(await member.enrolment()).toMatchObject({
    progress: 25,
    dayIds: program.days.map(({ id }) => id),
    program: { title: 'Second edition', followerCount: 1 },
  });
  expect((await member.get('/session-logs')).body.total).toBe(1);
  expect(await ProgramDay.distinct('title', { programId: program.id })).toEqual(['Second edition']);
});

test('an update with other weeks is not applied, since it would falsify progress', async () => {
  const program = smallProgram();
  await release(program);
  const member = await followerOf(program);

  await release(smallProgram({ id: program.id, weeks: 1 }));
  expect(await member.enrolment()).toMatchObject({ progress: 25, program: { weeks: 2 } });
});

test('a dropped program leaves the catalogue, stays with its followers and can return', async () => {
  const program = smallProgram();
  const creators = await addProgram();
  await release(program);
  const member = await followerOf(program);
  const listed = async () => (await member.get('/catalogue')).body.programs.map(({ id }) => id);

  await release();
  expect(await listed()).toContain(creators.id);
  expect(await listed()).not.toContain(program.id);
  expect((await member.get(`/programs/${program.id}/days`).expect(200)).body.total).toBe(4);

  await release(program);
  expect(await listed()).toContain(program.id);
});

test('a start that is cut short after the days is finished by the next', async () => {
  const program = smallProgram();
  jest.spyOn(Program, 'bulkWrite').mockRejectedValueOnce(new Error('Power cut'));
  await expect(release(program)).rejects.toThrow('Power cut');

  await release(program);
  expect(await Program.exists({ _id: program.id, published: true })).toBeTruthy();
  expect(await ProgramDay.countDocuments({ programId: program.id })).toBe(4);
});
