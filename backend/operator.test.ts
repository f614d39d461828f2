import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Club } from './models/Club';
import { User } from './models/User';
import { COMMANDS } from './operatorCommands';
import { testApi } from './testing/testApi';

const api = testApi();

const run = async (name, ...args) => COMMANDS.get(name)!(args)();

const NORTH = [
  ...['--id=north', '--name=Gym Club North', '--address=1 High Street', '--phone=0113 496 0000'],
  ...['--lat=53,8', '--lng=-1.55', '--email=North@Example.com', '--time-zone=Europe/London'],
  '--currency=gbp',
  '--hours=Sat 8:00 – 20:00, mon-tue 06:00-22:00',
];

test('a club is created whole, then changed one option at a time', async () => {
  await expect(run('club', '--id=north', '--name=North')).rejects.toThrow('--time-zone is missing');
  await run('club', ...NORTH);
  await run('club', '--id=north', '--phone=0113 496 0001');

  expect(await Club.findById('north').lean()).toMatchObject({
    name: 'Gym Club North',
    phone: '0113 496 0001',
    email: 'north@example.com',
    lat: 53.8,
    lng: -1.55,
    hours: [
      { day: 0, open: '06:00', close: '22:00' },
      { day: 1, open: '06:00', close: '22:00' },
      { day: 5, open: '08:00', close: '20:00' },
    ],
  });
  expect(await run('clubs')).toContain('north\tGym Club North');
});

test.each([
  ['--lat=91', '--lat: Use a number between -90 and 90'],
  ['--time-zone=Mars/Olympus', '--time-zone: Use a time zone'],
  ['--hours=fri-mon 06:00-22:00', '--hours: Cannot read "fri-mon 06:00-22:00"'],
  ['--hours=mon 06:00-25:00', '--hours: Cannot read'],
  ['--colour=red', "Unknown option '--colour'"],
])('%s is refused by name', async (option, message) => {
  await expect(run('club', '--id=demo-club', option)).rejects.toThrow(message);
});

test('staff get a club and the news flag, and lose both with the role', async () => {
  const email = 'new.desk@example.com';
  const grant = (...args) => run('grant', `--email=${email}`, ...args);
  const stored = () => User.findOne({ email }).lean();

  await expect(grant('--role=staff')).rejects.toThrow('--club is missing');
  await expect(grant('--role=staff', '--club=nowhere')).rejects.toThrow('"nowhere" not found');
  expect(await stored()).toBeNull();

  await grant('--role=staff', '--club=demo-club', '--network-news');
  expect(await stored()).toMatchObject({ homeClubId: 'demo-club', canPostNetworkNews: true });

  await grant('--role=member');
  expect(await stored()).toMatchObject({ homeClubId: null, canPostNetworkNews: false });
});

test("a member of one club cannot be made another club's staff", async () => {
  const { user } = await api.account({ linked: true, clubId: 'south' });

  const grant = run('grant', `--email=${user.email}`, '--role=staff', '--club=demo-club');

  await expect(grant).rejects.toThrow('is a member of "south"');
});

test('from the command line, a signed-in member becomes a creator and keeps their club', async () => {
  const member = await api.account({ linked: true });
  const args = ['operator.ts', 'grant', '--email', member.user.email, '--role', 'creator'];

  const { stdout } = await promisify(execFile)(process.execPath, ['--import=tsx', ...args], {
    cwd: __dirname,
    env: { ...process.env, MONGO_URI: api.mongoUri },
  });

  expect(stdout).toContain('is now a creator');
  await member.get('/me').expect(200, { ...member.user, role: 'creator' });
});
