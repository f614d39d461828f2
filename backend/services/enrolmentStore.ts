import type { ClientSession } from 'mongoose';
import { Enrolment, type EnrolmentRow } from '../models/Enrolment';
import { Program } from '../models/Program';
import { type Resource, toResource } from '../models/resources';
import { found } from '../utils/apiError';

/** An enrolment as it is stored. */
export type Following = Resource<EnrolmentRow>;

/** A member's runs of one program, newest first. Only the newest can be active. */
export async function enrolmentsIn(
  userId: string,
  programId: string,
  session: ClientSession,
): Promise<Following[]> {
  const rows = await Enrolment.find({ programId, userId })
    .sort({ createdAt: -1 })
    .session(session)
    .lean();
  return rows.map(toResource);
}

export async function ownEnrolment(
  userId: string,
  id: string,
  session: ClientSession,
): Promise<Following> {
  return toResource(
    found(await Enrolment.findOne({ _id: id, userId }).session(session).lean(), 'Enrolment'),
  );
}

const isFollower = (runs: readonly Following[]): number =>
  Number(runs.some(({ status }) => status !== 'left'));

/**
 * The one way an enrolment's status is written, so that the program's follower count moves with it.
 * `runs` is `enrolmentsIn` from the same member transaction.
 */
export async function saveEnrolment(
  runs: readonly Following[],
  enrolment: Following,
  session: ClientSession,
): Promise<void> {
  const { id, ...fields } = enrolment;
  await Enrolment.updateOne({ _id: id }, { $set: fields }, { session, upsert: true });
  const others = runs.filter((run) => run.id !== id);
  const followerCount = isFollower([enrolment, ...others]) - isFollower(runs);
  if (followerCount === 0) return;
  await Program.updateOne({ _id: enrolment.programId }, { $inc: { followerCount } }, { session });
}
