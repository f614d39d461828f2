import { Membership } from '../models/Membership';
import { standInSwitches } from '../services/standInSwitches';
import { testApi } from '../testing/testApi';
import { now } from '../utils/clock';

const api = testApi();

test('accounts come as guests, members and staff, and leave membership 1001 free', async () => {
  const [guest, member, desk, editor] = await Promise.all([
    api.account(),
    api.account({ linked: true }),
    api.account({ role: 'staff' }),
    api.account({ role: 'staff', clubId: 'north', networkNews: true }),
  ]);

  expect(guest.user).toMatchObject({ role: 'member', homeClubId: null, membershipNo: null });
  expect(member.user.homeClubId).toBe('demo-club');
  expect(desk.user).toMatchObject({ homeClubId: 'demo-club', canPostNetworkNews: false });
  expect(editor.user).toMatchObject({ homeClubId: 'north', canPostNetworkNews: true });
  expect(await Membership.find().sort('membershipNo').lean()).toMatchObject([
    { membershipNo: '1001', userId: null },
    { membershipNo: member.user.membershipNo, userId: member.id },
  ]);
});

test('the clock is set and restored', async () => {
  await api.nobody.put('/stand-in/clock', { now: '2001-03-01T12:00:00+01:00' }).expect(200);
  expect(now().toISOString()).toMatch(/^2001-03-01T11:00/);

  await api.nobody.put('/stand-in/clock', { now: null }).expect(200);
  expect(now().getFullYear()).toBeGreaterThan(2001);
});

test('the conflict switch turns on', async () => {
  await api.nobody.put('/stand-in/force-conflict', { on: true }).expect(200);

  expect(standInSwitches.forceConflict).toBe(true);
});

test('an address that was sent nothing has no mail', async () => {
  await api.nobody.get('/stand-in/mail?to=nobody@example.com').expect(404);
});
