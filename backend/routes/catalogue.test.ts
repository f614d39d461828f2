import { buildCatalogue } from '@gym/content/catalogue';
import { exercises } from '@gym/content/exercises/library';
import { ProgramQuery, ProgramSort } from '@gym/domain/contracts/catalogue';
import { searchPrograms } from '@gym/domain/rules/programSearch';
import { Program } from '../models/Program';
import { refreshProgram } from '../services/catalogue';
import { eventually } from '../testing/eventually';
import { addProgram } from '../testing/programs';
import { testApi, type TestAccount } from '../testing/testApi';

const api = testApi();
const builtIn = buildCatalogue();
const ids = (programs: { id: string }[]) => programs.map(({ id }) => id);

let member: TestAccount;
beforeAll(async () => {
  member = await api.account();
});

const read = async (path: string, as: Pick<TestAccount, 'get'> = member) =>
  (await as.get(path).expect(200)).body;

async function unpublish(id: string) {
  await Program.updateOne({ _id: id }, { published: false });
  await refreshProgram(id);
}

describe('the list', () => {
  test('beginner + lose weight lists every such published program and no other', async () => {
    await addProgram({ level: 'beginner', goal: 'lose_weight', published: false });
    const { items, total } = await read('/programs?level=beginner&goal=lose_weight&pageSize=500');
    const expected = await Program.distinct('_id', {
      level: 'beginner',
      goal: 'lose_weight',
      published: true,
    });
    expect(expected.length).toBeGreaterThanOrEqual(20);
    expect(ids(items).sort()).toEqual(expected.sort());
    expect(total).toBe(expected.length);
  });

  test.each(ProgramSort.options)(
    'pages sorted by %s never repeat or drop a program',
    async (sort) => {
      const whole = await read(`/programs?sort=${sort}&pageSize=500`);
      const paged = [];
      for (let page = 1; paged.length < whole.total; page++) {
        paged.push(...(await read(`/programs?sort=${sort}&page=${page}&pageSize=37`)).items);
      }
      expect(ids(paged)).toEqual(ids(whole.items));
    },
  );

  test.each([
    'level=&goal=&location=&q=',
    'location=home&equipment=none',
    'equipment=dumbbells,bench&daysPerWeek=3&maxMinutes=45&sort=shortest',
    'goal=stay_fit&sort=newest',
    'q=DUMB+bell',
    'q=(',
  ])('?%s answers as the kept catalogue does offline', async (search) => {
    const { programs } = await read('/catalogue');
    const query = ProgramQuery.parse(Object.fromEntries(new URLSearchParams(search)));
    const { items } = await read(`/programs?${search}&pageSize=500`);
    expect(items.length).toBeGreaterThan(0);
    expect(ids(items)).toEqual(ids(searchPrograms(programs, query, query.sort)));
  });

  test.each([
    ['pushup', 'Push-Up Starter'],
    ['push up', 'Push-Up Starter'],
    ['defi', 'Défi'],
  ])('searching for %j finds %j', async (typed, title) => {
    const { id } = await addProgram({ title });
    expect(ids((await read(`/programs?q=${encodeURIComponent(typed)}`)).items)).toContain(id);
  });

  test.each([
    ['level=expert', 'level', 'expert'],
    ['goal=get_rich', 'goal', 'get_rich'],
    ['location=park', 'location', 'park'],
    ['equipment=dumbbells,anvil', 'equipment.1', 'anvil'],
    ['sort=cheapest', 'sort', 'cheapest'],
    ['daysPerWeek=9', 'daysPerWeek', 'between 1 and 7'],
    ['maxMinutes=soon', 'maxMinutes', 'whole number'],
    ['level=beginner&level=advanced', 'level', 'once'],
    ['pageSize=501', 'pageSize', '500'],
  ])('?%s is a 400 that names the cause', async (search, field, cause) => {
    const { body } = await member.get(`/programs?${search}`).expect(400);
    expect(body.message).toContain(cause);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('it needs a sign-in', async () => {
    await api.nobody.get('/programs').expect(401);
  });
});

describe('one program', () => {
  test('a built-in program has its days in order, as they were written', async () => {
    const { days, coverExerciseId, ...program } = builtIn.reduce((a, b) =>
      b.weeks > a.weeks ? b : a,
    );
    expect(await read(`/programs/${program.id}`)).toEqual({
      ...program,
      published: true,
      followerCount: 0,
    });
    expect((await read(`/programs/${program.id}/days?pageSize=500`)).items).toEqual(days);
  });

  test('an unknown program is a 404', async () => {
    await member.get('/programs/nothing').expect(404);
    await member.get('/programs/nothing/days').expect(404);
  });

  test('once unpublished it never lists, and opens only for its creator and followers', async () => {
    const [creator, follower] = [await api.account({ role: 'creator' }), await api.account()];
    const { id } = await addProgram({ creatorId: creator.id });
    await follower.post('/enrolments', { programId: id }).expect(201);
    await unpublish(id);

    for (const account of [member, creator, follower]) {
      expect((await read(`/programs?creatorId=${creator.id}`, account)).total).toBe(0);
      expect(ids((await read('/catalogue', account)).programs)).not.toContain(id);
      const status = account === member ? 404 : 200;
      await account.get(`/programs/${id}`).expect(status);
      await account.get(`/programs/${id}/days`).expect(status);
    }
  });
});

describe('staying current', () => {
  test('an unchanged catalogue is not sent again, and a changed one is', async () => {
    const { body, headers } = await member.get('/catalogue').expect(200);
    await member.get('/catalogue').set('if-none-match', headers.etag).expect(304);
    expect(await read(`/catalogue?have=${body.version}`)).toEqual({ version: body.version });

    const { id } = await addProgram();
    expect(ids((await read(`/catalogue?have=${body.version}`)).programs)).toContain(id);
  });

  test('after a follow, a phone that has the catalogue is sent only the counts', async () => {
    const kept = await read('/catalogue');
    await (await api.account()).post('/enrolments', { programId: kept.programs[7].id }).expect(201);

    const followerCounts = kept.programs.map(({ followerCount }) => followerCount);
    followerCounts[7] += 1;
    const { version, programs } = await read('/catalogue');
    expect(await read(`/catalogue?have=${kept.version}`)).toEqual({ version, followerCounts });
    expect(programs[7].followerCount).toBe(followerCounts[7]);
  });

  test('a new title gives the catalogue a new version', async () => {
    const { id } = await addProgram();
    const { version } = await read('/catalogue');
    await Program.updateOne({ _id: id }, { title: 'Renamed' });
    await refreshProgram(id);
    expect((await read(`/catalogue?have=${version}`)).programs).toContainEqual(
      expect.objectContaining({ id, title: 'Renamed' }),
    );
  });

  test('a follow shows at once here, and soon on another process with the same version', async () => {
    const other = member.at(await api.anotherProcess());
    const { id, creatorId } = await addProgram({ creatorId: 'coach-kim' });
    const followers = async (client) =>
      (await read(`/programs?creatorId=${creatorId}`, client)).items[0]?.followerCount;
    expect((await read(`/programs/${id}`, other)).id).toBe(id);
    expect(await followers(member)).toBe(0);

    await member.post('/enrolments', { programId: id }).expect(201);
    expect(await followers(member)).toBe(1);
    await eventually(async () => expect(await followers(other)).toBe(1));
    expect((await read('/catalogue', other)).version).toBe((await read('/catalogue')).version);

    await Program.deleteOne({ _id: id });
    await eventually(() => other.get(`/programs/${id}`).expect(404));
  }, 120_000);
});

test('the exercise library comes whole in one page', async () => {
  expect((await read('/exercises?pageSize=500')).items).toEqual(exercises);
});
