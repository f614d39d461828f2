import { z } from 'zod';
import { Id, Instant, MediaUrl, pageOf, Paging, text, wholeNumber } from './common';
import type { Api } from './endpoint';

export const LiveSession = z.object({
  id: Id,
  coachId: Id,
  coachName: z.string(),
  title: z.string(),
  startAt: Instant,
  durationMin: z.int(),
  channel: Id,
  status: z.enum(['scheduled', 'live', 'ended']),
  /** Only on a demo session, which plays this in place of a call. */
  clipUrl: MediaUrl.nullable(),
  /** The server's time, so that a phone with a wrong clock still opens Join at the right moment. */
  asOf: Instant,
});
export type LiveSession = z.infer<typeof LiveSession>;

export const LiveSessionPlan = z.object({
  title: text('Title', 3, 80),
  startAt: Instant,
  durationMin: wholeNumber('Length in minutes', 5, 120),
});
export type LiveSessionPlan = z.infer<typeof LiveSessionPlan>;

export const liveApi = {
  'GET /live-sessions': {
    summary: 'Live sessions under way or to come, soonest first',
    query: Paging,
    response: pageOf(LiveSession),
  },
  'GET /live-sessions/:id': { summary: 'One live session', response: LiveSession },
  'GET /me/live-sessions': {
    summary: 'The live sessions that you are leading or will lead',
    query: Paging,
    response: pageOf(LiveSession),
  },
  'POST /live-sessions': {
    summary: 'Schedule a live session',
    body: LiveSessionPlan,
    response: LiveSession,
    status: 201,
  },
  'POST /live-sessions/:id/start': { summary: 'Start your live session', response: LiveSession },
  'POST /live-sessions/:id/end': {
    summary: 'End your live session for everyone',
    response: LiveSession,
  },
  'POST /live-sessions/:id/cancel': { summary: 'Remove a live session that you have not started' },
} satisfies Api;
