import { randomUUID } from 'node:crypto';
import { Booking } from '../models/Booking';
import { GroupClass } from '../models/GroupClass';
import { User } from '../models/User';
import { DEMO_CLUB_ID } from '../services/demoClub';
import { startSignIn } from '../services/signIns';

const HOUR_MS = 3600 * 1000;
const TOMORROW_MS = Math.ceil(Date.now() / HOUR_MS + 24) * HOUR_MS;

/** A whole hour about a day from now, plus `hours`. */
export const tomorrow = (hours = 0) => new Date(TOMORROW_MS + hours * HOUR_MS).toISOString();

export const aClass = (changes = {}) => ({
  name: 'Spin',
  coachName: 'Maya',
  room: 'Studio 1',
  startAt: tomorrow(),
  durationMin: 60,
  capacity: 10,
  ...changes,
});

export async function addClass(staff, changes = {}) {
  return (await staff.post('/classes', aClass(changes)).expect(201)).body;
}

/** The class's own count, beside the bookings that really hold a place. */
export async function placesTaken(classId: string) {
  return {
    counted: (await GroupClass.findById(classId).lean())!.bookedCount,
    booked: await Booking.countDocuments({ classId, status: 'booked' }),
  };
}

/** Many signed-in members of the demo club, without a request each. Gives their tokens. */
export async function addMembers(count: number) {
  const users = await User.insertMany(
    Array.from({ length: count }, () => {
      const tag = randomUUID();
      const account = { authId: tag, email: `${tag}@example.com`, referralCode: tag };
      return { ...account, displayName: 'Sam', homeClubId: DEMO_CLUB_ID, createdAt: new Date() };
    }),
  );
  return Promise.all(users.map(({ _id }) => startSignIn(_id)));
}
