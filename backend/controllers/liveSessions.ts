import type { Page, Paging } from '@gym/domain/contracts/common';
import type { liveApi, LiveSession as Listed } from '@gym/domain/contracts/liveSessions';
import { joinWindow, OPENS_BEFORE_MIN } from '@gym/domain/rules/joinWindow';
import type { QueryFilter } from 'mongoose';
import { settings } from '../config/settings';
import { linked } from '../middleware/guards';
import type { ClubHandler, Handler } from '../middleware/handler';
import { LiveSession, type LiveSessionRow } from '../models/LiveSession';
import { findPage, toResource } from '../models/resources';
import { namesOf } from '../services/accounts';
import { seedDemoLive } from '../services/demoLive';
import { notOver, scheduleSession, toListed } from '../services/liveSessions';
import { conflict, found } from '../utils/apiError';

type Api = typeof liveApi;
type Filter = QueryFilter<LiveSessionRow>;

const shownIn = (clubId: string): Filter => ({ demoClubId: { $in: [null, clubId] } });

async function findSession(filter: Filter): Promise<LiveSessionRow> {
  return found(await LiveSession.findOne(filter).lean(), 'Live session');
}

async function view(session: LiveSessionRow, now: Date): Promise<Listed> {
  return toListed(toResource(session), await namesOf([session.coachId]), now);
}

async function upcoming(filter: Filter, paging: Paging, now: Date): Promise<Page<Listed>> {
  const page = await findPage(LiveSession, { ...filter, ...notOver(now) }, { startAt: 1 }, paging);
  const nameOf = await namesOf(page.items.map(({ coachId }) => coachId));
  return { ...page, items: page.items.map((session) => toListed(session, nameOf, now)) };
}

export const listSessions: ClubHandler<Api, 'GET /live-sessions'> = async (call) => {
  if (settings().mode !== 'production') await seedDemoLive();
  return upcoming(shownIn(call.user.homeClubId), call.query, call.now);
};

export const listOwnSessions: Handler<Api, 'GET /me/live-sessions'> = ({ user, query, now }) =>
  upcoming({ coachId: user.id }, query, now);

export const showSession: Handler<Api, 'GET /live-sessions/:id'> = async (call) => {
  const _id = call.params.id;
  // A coach needs no club to open their own.
  const own = await LiveSession.findOne({ _id, coachId: call.user.id }).lean();
  if (own) return view(own, call.now);
  const { user } = await linked.admit(call.req, call.res);
  return view(await findSession({ _id, ...shownIn(user.homeClubId) }), call.now);
};

export const schedule: Handler<Api, 'POST /live-sessions'> = async ({ user, body, now }) =>
  view(await scheduleSession(user.id, body, now), now);

export const start: Handler<Api, 'POST /live-sessions/:id/start'> = async (call) => {
  const own = { _id: call.params.id, coachId: call.user.id };
  const window = joinWindow(await findSession(own), call.now);
  if (window === 'early') {
    throw conflict(`You can start from ${OPENS_BEFORE_MIN} minutes before`, 'too_early');
  }
  if (window === 'closed') throw conflict('This session has ended', 'ended');
  await LiveSession.updateOne({ ...own, status: 'scheduled' }, { status: 'live' });
  return view(await findSession(own), call.now);
};

export const end: Handler<Api, 'POST /live-sessions/:id/end'> = async ({ user, params, now }) => {
  const own = { _id: params.id, coachId: user.id };
  await LiveSession.updateOne(own, { status: 'ended', seats: [] });
  return view(await findSession(own), now);
};

export const cancel: Handler<Api, 'POST /live-sessions/:id/cancel'> = async ({ user, params }) => {
  const own = { _id: params.id, coachId: user.id };
  if (await LiveSession.findOneAndDelete({ ...own, status: 'scheduled' })) return;
  await findSession(own);
  throw conflict('This session has already started', 'started');
};
