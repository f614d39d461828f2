import { MAX_MEMBERS } from '@gym/domain/contracts/liveCalls';
import { LiveSession, type LiveSessionRow, type Seat } from '../models/LiveSession';

/** How long a seat waits for someone whose connection dropped. In real time. */
const HOLD_MS = 30_000;

const holdEnd = (): Date => new Date(Date.now() + HOLD_MS);

/** False when the call is full. One write checks and seats, so no race can add a seventh member. */
export async function takeSeat(
  { _id, coachId }: LiveSessionRow,
  seat: Omit<Seat, 'heldUntil'>,
): Promise<boolean> {
  const isHeld = { $gt: ['$$this.heldUntil', new Date()] };
  const isAnothers = { $ne: ['$$this.userId', seat.userId] };
  const kept = { $filter: { input: '$seats', cond: { $and: [isHeld, isAnothers] } } };
  const members = { $filter: { input: kept, cond: { $ne: ['$$this.userId', '$coachId'] } } };
  const hasRoom = { $expr: { $lt: [{ $size: members }, MAX_MEMBERS] } };
  const taken = { $literal: [{ ...seat, heldUntil: holdEnd() }] };
  const { matchedCount } = await LiveSession.updateOne(
    { _id, ...(seat.userId !== coachId && hasRoom) },
    [{ $set: { seats: { $concatArrays: [kept, taken] } } }],
    { updatePipeline: true },
  );
  return matchedCount === 1;
}

async function changeSeats(_id: string, socketIds: string[], change: Partial<Seat>): Promise<void> {
  const fields = Object.entries(change).map(([field, value]) => [`seats.$[seat].${field}`, value]);
  await LiveSession.updateOne({ _id }, Object.fromEntries(fields), {
    arrayFilters: [{ 'seat.socketId': { $in: socketIds } }],
  });
}

export const renewSeats = (channel: string, socketIds: string[]): Promise<void> =>
  changeSeats(channel, socketIds, { heldUntil: holdEnd() });

export const noteCamera = (channel: string, socketId: string, camera: boolean): Promise<void> =>
  changeSeats(channel, [socketId], { camera });

export const holdSeat = (channel: string, socketId: string): Promise<void> =>
  changeSeats(channel, [socketId], { socketId: null, heldUntil: holdEnd() });

export async function freeSeat(channel: string, socketId: string): Promise<void> {
  await LiveSession.updateOne({ _id: channel }, { $pull: { seats: { socketId } } });
}

export function isPresent(seat: Seat): seat is Seat & { socketId: string } {
  return seat.socketId !== null && seat.heldUntil > new Date();
}
