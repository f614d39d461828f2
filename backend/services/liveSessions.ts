import { COACHING_CLIP_URL } from '@gym/content/mediaUrls';
import type { LiveSession as Listed, LiveSessionPlan } from '@gym/domain/contracts/liveSessions';
import { joinWindow, OVERRUN_MIN, plannedEnd } from '@gym/domain/rules/joinWindow';
import type { QueryFilter } from 'mongoose';
import { LiveSession, type LiveSessionRow } from '../models/LiveSession';
import type { Resource } from '../models/resources';
import { badField } from '../utils/apiError';
import { DEMO_COACH } from './demoLive';
import { inMemberTransaction } from './transactions';

/** A coach who types the time that it is now must not be refused for being slow. */
const LATE_PLAN_MS = 5 * 60_000;
const YEAR_MS = 366 * 24 * 3600_000;

/** The sessions whose join window has not closed. */
export function notOver(now: Date): QueryFilter<LiveSessionRow> {
  return {
    $or: [
      { status: 'scheduled', endAt: { $gt: now } },
      { status: 'live', endAt: { $gt: new Date(now.getTime() - OVERRUN_MIN * 60_000) } },
    ],
  };
}

export function toListed(
  { seats, endAt, demoClubId, ...session }: Resource<LiveSessionRow>,
  nameOf: (userId: string) => string | null,
  now: Date,
): Listed {
  return {
    ...session,
    channel: session.id,
    status: joinWindow(session, now) === 'closed' ? 'ended' : session.status,
    coachName: demoClubId ? DEMO_COACH.name : (nameOf(session.coachId) ?? 'Former coach'),
    clipUrl: demoClubId ? COACHING_CLIP_URL : null,
    asOf: now.toISOString(),
  };
}

export function scheduleSession(
  coachId: string,
  plan: LiveSessionPlan,
  now: Date,
): Promise<LiveSessionRow> {
  const [startAt, endAt] = [new Date(plan.startAt), plannedEnd(plan)];
  const aheadMs = startAt.getTime() - now.getTime();
  if (aheadMs < -LATE_PLAN_MS) throw badField('startAt', 'That time has passed');
  if (aheadMs > YEAR_MS) throw badField('startAt', 'Choose a time within a year');

  return inMemberTransaction(coachId, async (session) => {
    const clash = await LiveSession.findOne(
      { coachId, startAt: { $lt: endAt }, endAt: { $gt: startAt }, ...notOver(now) },
      'title',
      { session },
    ).lean();
    if (clash) throw badField('startAt', `You are leading “${clash.title}” then`, 'overlap');
    const created = await new LiveSession({ ...plan, coachId, startAt, endAt }).save({ session });
    return created.toObject();
  });
}
