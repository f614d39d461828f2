import { Booking } from '../models/Booking';
import { Program } from '../models/Program';
import { addClass, addMembers, placesTaken, tomorrow } from '../testing/club';
import { clientFor } from '../testing/client';
import { addProgram } from '../testing/programs';
import { testApi } from '../testing/testApi';

const api = testApi();
const ROUNDS = 8;

let other, staff;
beforeAll(async () => {
  [other, staff] = await Promise.all([api.anotherProcess(), api.account({ role: 'staff' })]);
}, 90_000);

const book = (client, { id }) => client.post(`/classes/${id}/bookings`);

/** Runs a race several times over, each with a fresh member and class. */
function races(name, race) {
  test(
    name,
    async () => {
      for (let round = 0; round < ROUNDS; round++) {
        await race(await api.account({ linked: true }), await addClass(staff));
      }
    },
    60_000,
  );
}

test('500 members after 20 places leave exactly 20 bookings and 480 "Class full"', async () => {
  const spin = await addClass(staff, { capacity: 20 });
  const tokens = await addMembers(500);

  const answers = await Promise.all(
    tokens.map((token, index) => book(clientFor((index % 2 ? api : other).url, token), spin)),
  );

  expect(answers.filter(({ status }) => status === 201)).toHaveLength(20);
  expect(
    answers.filter(({ status, body }) => status === 409 && body.message === 'Class full'),
  ).toHaveLength(480);
  expect(await placesTaken(spin.id)).toEqual({ counted: 20, booked: 20 });
}, 60_000);

races('one member racing for two overlapping classes gets one', async (member, spin) => {
  const yoga = await addClass(staff, { startAt: tomorrow(0.5) });
  const answers = await Promise.all([book(member, spin), book(member.at(other), yoga)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await Booking.countDocuments({ userId: member.id })).toBe(1);
});

races('booking twice at once takes one place', async (member, spin) => {
  const [first, second] = await Promise.all([book(member, spin), book(member.at(other), spin)]);
  expect(first.body.id).toBe(second.body.id);
  expect(await placesTaken(spin.id)).toEqual({ counted: 1, booked: 1 });
});

races('cancelling twice frees one place', async (member, spin) => {
  await book(staff, spin);
  const cancel = `/bookings/${(await book(member, spin)).body.id}/cancel`;
  await Promise.all([member.post(cancel).expect(200), member.at(other).post(cancel).expect(200)]);
  expect(await placesTaken(spin.id)).toEqual({ counted: 1, booked: 1 });
  await staff.post(`/classes/${spin.id}/cancel`);
});

races(
  'a booking racing a class cancellation leaves nobody booked, or untold',
  async (member, spin) => {
    const [booked] = await Promise.all([
      book(member, spin),
      staff.at(other).post(`/classes/${spin.id}/cancel`).expect(200),
    ]);
    expect(await placesTaken(spin.id)).toEqual({ counted: 0, booked: 0 });
    const { body: pushes } = await member.post('/me/pushes/collect');
    expect([booked.status, pushes.items.length]).toEqual(booked.ok ? [201, 1] : [409, 0]);
  },
);

races(
  'booking and following while the account is deleted leave no count behind',
  async (member, spin) => {
    const { id: programId } = await addProgram();
    await Promise.all([
      book(member, spin),
      member.post('/enrolments', { programId }),
      member.at(other).delete('/me').expect(204),
    ]);
    expect(await placesTaken(spin.id)).toEqual({ counted: 0, booked: 0 });
    expect(await Program.findById(programId).lean()).toMatchObject({ followerCount: 0 });
  },
);
