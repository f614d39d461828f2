import { Membership } from '../models/Membership';
import { Referral } from '../models/Referral';
import { updateAccount } from '../services/accounts';
import { DEMO_CLUB_ID } from '../services/demoClub';
import { testApi } from '../testing/testApi';

const api = testApi();

let issued = 0;

async function newCard(clubId = DEMO_CLUB_ID) {
  const card = { membershipNo: `AB${(issued += 1)}`, dob: '1985-06-30' };
  await Membership.create({ ...card, clubId });
  return card;
}

const link = (account, form) => account.post('/membership/link', form);
const homeClubOf = async (account) => (await account.get('/me')).body.homeClubId;

test('membership 1001 gives the demo club as home club, and linking it again changes nothing', async () => {
  const member = await api.account();
  const card = { membershipNo: '1001', dob: '1990-01-15', referralCode: '' };

  const { body } = await link(member, card).expect(200);

  expect(body).toMatchObject({ id: member.id, membershipNo: '1001', homeClubId: DEMO_CLUB_ID });
  await link(member, card).expect(200, body);
});

test('a number is read as people type it', async () => {
  const { membershipNo, dob } = await newCard();

  const typed = ` ab ${membershipNo.slice(2)} `;
  const { body } = await link(await api.account(), { membershipNo: typed, dob }).expect(200);

  expect(body.membershipNo).toBe(membershipNo);
});

test('a wrong number and a wrong date get the same answer, and link nothing', async () => {
  const [guest, card] = await Promise.all([api.account(), newCard()]);
  const refusal = { message: 'Membership not found', code: 'not_found' };

  await link(guest, { ...card, membershipNo: '9999' }).expect(404, refusal);
  await link(guest, { ...card, dob: '1985-06-29' }).expect(404, refusal);

  expect(await homeClubOf(guest)).toBeNull();
});

test('of five accounts racing for one membership, one gets it', async () => {
  const card = await newCard();
  const rivals = await Promise.all([1, 2, 3, 4, 5].map(() => api.account()));

  const answers = await Promise.all(rivals.map((rival) => link(rival, card)));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  expect((await Promise.all(rivals.map(homeClubOf))).filter(Boolean)).toHaveLength(1);
});

test('an account racing for two memberships holds one', async () => {
  const [member, ...cards] = await Promise.all([api.account(), newCard(), newCard()]);

  const answers = await Promise.all(cards.map((card) => link(member, card)));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await Membership.countDocuments({ userId: member.id })).toBe(1);
});

test('staff cannot move to another club by linking one of its memberships', async () => {
  const employee = await api.account({ role: 'staff', clubId: 'north' });

  await link(employee, await newCard()).expect(409);
  await link(employee, await newCard('north')).expect(200);

  expect(await homeClubOf(employee)).toBe('north');
});

describe('guessing', () => {
  test('is limited for one number, whoever asks', async () => {
    const card = await newCard();
    for (let day = 10; day < 20; day += 1) {
      await link(await api.account(), { ...card, dob: `1985-06-${day}` }).expect(404);
    }

    const { body, headers } = await link(await api.account(), card).expect(429);

    expect(body.message).toBe('Too many tries. Try again in 60 minutes');
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  test('is limited for one account, without locking the number for its owner', async () => {
    const [guesser, owner, card] = await Promise.all([api.account(), api.account(), newCard()]);
    for (let guess = 0; guess < 10; guess += 1) {
      await link(guesser, { ...card, membershipNo: `X${guess}` }).expect(404);
    }

    await link(guesser, card).expect(429);
    await link(owner, card).expect(200);
  });
});

describe('a referral code', () => {
  test('turns the open invitation into a join, and later joins add rows', async () => {
    const { id: referrerId, user } = await api.account();
    const code = user.referralCode;
    const sent = await Referral.create({ referrerId, code, status: 'sent', createdAt: new Date() });
    const friends = await Promise.all([api.account(), api.account()]);
    const referralCode = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();

    await Promise.all(
      friends.map(async (friend) => link(friend, { ...(await newCard()), referralCode })),
    );

    const rows = await Referral.find({ referrerId, code, status: 'joined' }).lean();
    expect(rows.map((row) => row.inviteeUserId).sort()).toEqual(friends.map(({ id }) => id).sort());
    expect(rows.map((row) => row._id)).toContain(sent._id);
  });

  test("that is unknown or the member's own fails before anything is linked", async () => {
    const [guest, card] = await Promise.all([api.account(), newCard()]);

    const unknown = await link(guest, { ...card, referralCode: 'NOSUCH00' }).expect(400);
    const own = await link(guest, { ...card, referralCode: guest.user.referralCode }).expect(400);

    expect(unknown.body.fields).toEqual({ referralCode: 'Referral code not found' });
    expect(own.body.fields).toEqual({ referralCode: 'You cannot use your own referral code' });
    expect(await homeClubOf(guest)).toBeNull();
  });

  test('counts once for an account, even after its membership was released', async () => {
    const [referrer, friend] = await Promise.all([api.account(), api.account()]);
    const { referralCode } = referrer.user;
    await link(friend, { ...(await newCard()), referralCode }).expect(200);
    await updateAccount(friend.id, { membershipNo: null, homeClubId: null });

    const { body } = await link(friend, { ...(await newCard()), referralCode }).expect(400);

    expect(body.code).toBe('already_referred');
    expect(await homeClubOf(friend)).toBeNull();
  });
});
