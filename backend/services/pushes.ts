import type { User as Account } from '@gym/domain/contracts/account';
import type { Push as Message } from '@gym/domain/contracts/push';
import type { ClientSession } from 'mongoose';
import { Push, PushReceipt, type PushRow } from '../models/Push';
import { SignIn } from '../models/SignIn';
import { User } from '../models/User';
import { inTransaction } from './transactions';

const MOST_MISSED = 20;

export const newsTopic = (clubId: string | null): string => `news:${clubId ?? '*'}`;

function newsTopicsOf({ notifyNews, homeClubId }: Account): string[] {
  return notifyNews ? [newsTopic(null), newsTopic(homeClubId)] : [];
}

export function isFor(push: PushRow, user: Account): boolean {
  return [user.id, ...newsTopicsOf(user)].some((address) => push.audience.includes(address));
}

export function toMessage({ _id, title, body, payload }: PushRow): Message {
  return { id: _id, title, body, payload };
}

/** Part of the caller's transaction: every API process sees the commit, and only then delivers. */
export async function sendPush(
  audience: string[],
  message: Omit<Message, 'id'>,
  session: ClientSession,
): Promise<void> {
  if (audience.length > 0)
    await Push.create([{ ...message, audience, sentAt: new Date() }], { session });
}

/** What no device of this account has received, oldest first. */
export async function missedPushes(user: Account): Promise<PushRow[]> {
  const row = await User.findById(user.id, 'newsSince').lean();
  const news = {
    audience: { $in: newsTopicsOf(user) },
    sentAt: { $gte: row?.newsSince ?? new Date() },
  };
  const latest = await Push.find({ $or: [{ audience: user.id }, news] })
    .sort({ sentAt: -1 })
    .limit(MOST_MISSED)
    .lean();
  const receiptOf = (push: PushRow): string => `${user.id}:${push._id}`;
  const received = new Set(
    await PushReceipt.distinct('_id', { _id: { $in: latest.map(receiptOf) } }),
  );
  return latest.filter((push) => !received.has(receiptOf(push))).reverse();
}

/** True for the first device to say so. */
export async function markReceived(userId: string, pushId: string): Promise<boolean> {
  const { upsertedCount } = await PushReceipt.updateOne(
    { _id: `${userId}:${pushId}` },
    { $setOnInsert: { receivedAt: new Date() } },
    { upsert: true },
  );
  return upsertedCount === 1;
}

export async function collectPushes(user: Account): Promise<Message[]> {
  const missed = await missedPushes(user);
  const taken = await Promise.all(missed.map((push) => markReceived(user.id, push._id)));
  return missed.filter((_, index) => taken[index]).map(toMessage);
}

/** A token belongs to the sign-in that registered it last. */
export function registerPushToken(signInId: string, pushToken: string): Promise<void> {
  return inTransaction(async (session) => {
    await SignIn.updateOne(
      { pushToken: { $eq: pushToken, $gt: '' } },
      { pushToken: null },
      { session },
    );
    await SignIn.updateOne({ _id: signInId }, { pushToken }, { session });
  });
}
