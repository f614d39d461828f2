import { sessionLogApi } from '@gym/domain/contracts/sessionLogs';
import fc from 'fast-check';
import { callerOn } from '../frontend/services/http';
import { createOutbox } from '../frontend/services/outbox/outbox';
import { memoryStorage } from '../frontend/testing/memoryStorage';
import { FAULTS, startBadNetwork } from './testing/badNetwork';
import { addProgram } from './testing/programs';
import { testApi } from './testing/testApi';

const api = testApi();

const LOGS = 1000;
const SERVER_KILLED_AT = [250, 700];

/** The seeded run: who logs what, and what goes wrong around it. */
const oneIn = (odds) => fc.noBias(fc.nat(odds - 1)).map((draw) => draw === 0);
const script = fc.sample(
  fc.noBias(
    fc.record({
      id: fc.uuid({ version: 4 }),
      dayAt: fc.nat(99),
      faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 2 }),
      switchAccount: oneIn(15),
      killApp: oneIn(25),
      diskFails: oneIn(40),
      pause: oneIn(4),
    }),
  ),
  LOGS,
);

/** The app's own outbox and API client, on a disk that outlives them. */
function aPhone(serverUrl) {
  const disk = new Map();
  const phone = { disk, signIn: undefined, outbox: undefined, failingWrites: 0, launch };
  const call = callerOn(
    {
      baseUrl: `${serverUrl}/api`,
      onTokenRejected(token) {
        if (phone.signIn?.token === token) phone.signIn = undefined;
      },
    },
    sessionLogApi,
  );

  /** Kills the running app. Its requests fly on, but it writes and sends no more. */
  function launch() {
    const alive = () => phone.outbox === outbox;
    const outbox = createOutbox({
      storage: memoryStorage(disk, () => {
        if (!alive()) throw new Error('Killed');
        if (phone.failingWrites > 0 && phone.failingWrites--) throw new Error('Disk full');
      }),
      signedIn: () => (alive() ? phone.signIn : undefined),
      send: (body, token) => call('POST /session-logs', { body, token }),
      onContents: (userId, { logs }) => logs.forEach((log) => expect(log.note).toBe(userId)),
      onStorageFailure: (error) => expect(['Killed', 'Disk full']).toContain(error.message),
    });
    phone.outbox = outbox;
  }
  launch();
  return phone;
}

async function everyLog(member) {
  const pages = [1, 2].map((page) => member.get(`/session-logs?pageSize=500&page=${page}`));
  return (await Promise.all(pages)).flatMap(({ body }) => body.items);
}

test('1,000 logs through every kind of failure: none lost, doubled or misplaced', async () => {
  const program = await addProgram({ weeks: 16, daysPerWeek: 7 });
  const day = {
    programId: program.id,
    programTitle: program.title,
    dayTitle: 'A',
    week: 1,
    day: 1,
    easy: false,
  };
  const members = await Promise.all([api.account(), api.account(), api.account()]);
  for (const member of members)
    await member.post('/enrolments', { programId: program.id }).expect(201);

  let server = await api.anotherProcess();
  const faultsToCome = new Map(script.map(({ id, faults }) => [id, [...faults]]));
  const met = new Set();
  const network = await startBadNetwork(server.url, ({ id }) => {
    const fault = faultsToCome.get(id).shift();
    met.add(fault);
    return fault;
  });
  const phone = aPhone(network.url);
  const deliver = (member) => phone.outbox.deliver(member.id, async () => true);
  const saved = new Map(members.map((member) => [member, []]));
  const rounds = [];

  try {
    let turn = 0;
    for (const [index, step] of script.entries()) {
      if (step.switchAccount) turn += 1;
      const member = members[turn % members.length];
      phone.signIn = member;
      if (step.killApp) phone.launch();
      if (step.diskFails) phone.failingWrites = 2;

      const log = {
        id: step.id,
        programDayId: program.days[step.dayAt].id,
        doneAt: new Date(Date.now() - (LOGS - index) * 3_600_000).toISOString(),
        entries: [{ exercise: 'Squat', sets: 1, reps: 5, weightKg: index / 4 }],
        note: member.id,
      };
      // The member is told of a failed save, and presses "Complete" again.
      const save = () => phone.outbox.add(member.id, log, day).catch(save);
      await save();
      saved.get(member).push(log);

      rounds.push(deliver(member));
      if (step.pause) await rounds.at(-1);
      if (SERVER_KILLED_AT.includes(index)) {
        await Promise.race([deliver(member), new Promise((resolve) => setTimeout(resolve, 10))]);
        process.kill(server.pid, 'SIGKILL');
        await server.stop();
        await deliver(member);
        server = await api.anotherProcess({ PORT: new URL(server.url).port });
      }
    }
    await Promise.all(rounds);
    for (const member of members) {
      do phone.signIn = member;
      while (await deliver(member));
    }
  } finally {
    network.stop();
  }

  expect([...met]).toEqual(expect.arrayContaining([...FAULTS]));
  expect([...phone.disk.keys()]).toEqual([]);
  expect(new Set([...saved.values()].flat().map(({ id }) => id)).size).toBe(LOGS);
  for (const [member, logs] of saved) {
    expect((await everyLog(member)).reverse()).toMatchObject(logs);
    const daysDone = [...new Set(logs.map(({ programDayId }) => programDayId))].sort();
    const [enrolment] = (await member.get('/enrolments')).body.items;
    expect(enrolment.completedDayIds.sort()).toEqual(daysDone);
    expect(enrolment.progress).toBe(Math.floor((daysDone.length * 100) / program.days.length));
    expect((await member.get('/training-weeks')).body.totals.sessions).toBe(logs.length);
  }
}, 240_000);
