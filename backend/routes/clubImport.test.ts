import { Debit } from '../models/Debit';
import { ImportKey } from '../models/ImportKey';
import { Membership } from '../models/Membership';
import { Visit } from '../models/Visit';
import { COMMANDS } from '../operatorCommands';
import { clientFor } from '../testing/client';
import { testApi } from '../testing/testApi';

const api = testApi();

async function systemOf(clubId: string) {
  await api.account({ role: 'staff', clubId });
  const key = (await COMMANDS.get('import-key')!(['--club', clubId])()).split('\n')[1];
  return { key, send: (batch) => clientFor(api.url, key).post('/imports', batch) };
}

const at = '2027-01-05T18:30:00+01:00';
const tally = (created, updated, unchanged) => ({ created, updated, unchanged });
const batchFor = (membershipNo) => ({
  memberships: [{ membershipNo, dob: '1985-04-09' }],
  visits: [{ id: 'V-é', membershipNo, at }],
  debits: [{ id: 'D-1', membershipNo, date: '2027-01-01', amountCents: 2999, status: 'pending' }],
});

test('a repeat changes nothing, however it is spelt, and a changed debit is updated', async () => {
  const { send } = await systemOf('north');
  const batch = batchFor('2001');
  const each = (counts) => ({ memberships: counts, visits: counts, debits: counts, rejected: [] });
  await send(batch).expect(200, each(tally(1, 0, 0)));

  const respelt = batchFor(2001);
  Object.assign(respelt.debits[0], { amountCents: '2999', status: ' Pending', currency: '' });
  Object.assign(respelt.visits[0], { id: 'V-é'.normalize('NFD'), at: '2027/01/05 18:30:00+0100' });
  await send(respelt).expect(200, each(tally(0, 0, 1)));

  const { body } = await send({ debits: [{ ...batch.debits[0], status: 'paid' }] });
  expect(body.debits).toEqual(tally(0, 1, 0));
  expect(await Debit.find({ clubId: 'north' }).lean()).toMatchObject([{ status: 'paid' }]);
});

test('each bad record is named with its reason, and the good ones go in', async () => {
  const { send } = await systemOf('east');
  const { memberships, visits, debits } = batchFor('3001');
  const { body } = await send({
    memberships: [{ membershipNo: '3002', dob: '01/02/1990' }, ...memberships, null],
    visits: [
      ...visits,
      ...visits,
      { ...visits[0], at: '2027-01-06T10:00:00Z' },
      { id: 7, membershipNo: '3002', at },
      { membershipNo: '3001', at: '2027-01-05 18:30' },
    ],
    debits: [{ ...debits[0], amountCents: 29.99 }],
  }).expect(200);

  expect(body.rejected.map(Object.values)).toEqual([
    ['memberships', 0, '3002', 'dob: Use a real date, written YYYY-MM-DD'],
    ['memberships', 2, null, 'A record must be an object'],
    ['visits', 2, 'V-é', 'The record at index 0 has the same id but differs'],
    ['visits', 3, '7', 'Membership not found at this club'],
    ['visits', 4, null, expect.stringMatching(/^id is missing; at: Use a time with its zone/)],
    ['debits', 0, 'D-1', expect.stringMatching(/^amountCents: .* whole number/)],
  ]);
  expect(await Visit.find({ clubId: 'east' }).lean()).toMatchObject([{ at: new Date(at) }]);
});

test("a key never touches another club's records", async () => {
  const [west, south] = [await systemOf('west'), await systemOf('south')];
  await west.send(batchFor('4001'));
  const stored = () =>
    Promise.all(
      [Membership, Visit, Debit].map((model) => model.find({ membershipNo: '4001' }).lean()),
    );
  const before = await stored();

  const { body } = await south.send({
    ...batchFor('4001'),
    memberships: [{ membershipNo: '4001', dob: '2000-01-01' }],
  });
  await south.send(batchFor('4002'));

  expect(body.rejected).toHaveLength(3);
  expect(await stored()).toEqual(before);
});

test('1,000 records go in once when sent twice at the same moment, and 1,001 are refused', async () => {
  const { send } = await systemOf('big');
  const memberships = Array.from({ length: 500 }, (_, index) => ({
    membershipNo: `B${index}`,
    dob: '1985-04-09',
  }));
  const visits = memberships.map(({ membershipNo }) => ({ id: membershipNo, membershipNo, at }));

  const { body } = await send({ memberships, visits, debits: [{}] }).expect(400);
  expect(body.message).toBe('Send at most 1,000 records a call');
  expect(await Membership.countDocuments({ clubId: 'big' })).toBe(0);

  await Promise.all([1, 2].map(() => send({ memberships, visits }).expect(200)));
  expect(await Visit.countDocuments({ clubId: 'big' })).toBe(500);
}, 30_000);

test('a misspelt list or an empty body is refused rather than ignored', async () => {
  const { send } = await systemOf('north');
  await send(undefined).expect(400);
  const { body } = await send({ visit: [] }).expect(400);
  expect(body.message).toContain('"visit"');
});

test('a new key ends the old one, is stored hashed and opens nothing else', async () => {
  const [old, current] = [await systemOf('north'), await systemOf('north')];
  await old.send({}).expect(401);
  await current.send({ visits: [] }).expect(200);
  await clientFor(api.url, current.key).get('/memberships').expect(401);
  await (await api.account({ role: 'staff' })).post('/imports', {}).expect(401);
  expect(JSON.stringify(await ImportKey.find().lean())).not.toContain(current.key);
});
