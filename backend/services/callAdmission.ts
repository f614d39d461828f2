import type { User } from '@gym/domain/contracts/account';
import type { CallerEvents, Dismissal, ServerEvents } from '@gym/domain/contracts/liveCalls';
import { joinWindow } from '@gym/domain/rules/joinWindow';
import type { Socket } from 'socket.io';
import { LiveSession, type LiveSessionRow } from '../models/LiveSession';
import { ApiError } from '../utils/apiError';
import { now } from '../utils/clock';
import { namesOf } from './accounts';
import { isPresent, takeSeat } from './callSeats';
import { iceServersFor } from './iceServers';
import { rereadAccount } from './signIns';
import { userOn } from './socketGuard';

/** `side` is set once the caller is admitted. */
export type Caller = Socket<CallerEvents, ServerEvents, object, { side?: Side }>;
type Side = 'coach' | 'member';

/** The room that holds one caller. A signal can only be addressed to the call's other side. */
export const addressOf = (channel: string, side: Side, socketId: string): string =>
  `${channel}:${side}:${socketId}`;

export function dismiss(caller: Caller, reason: Dismissal): void {
  caller.emit('dismissed', reason);
  caller.disconnect();
}

/** A demo session has no call. */
const sessionOn = (channel: string): Promise<LiveSessionRow | null> =>
  LiveSession.findOne({ _id: channel, demoClubId: null }).lean();

function objectionTo(user: User | undefined, session: LiveSessionRow): Dismissal | undefined {
  const mayEnter = user?.id === session.coachId ? user.role === 'creator' : user?.homeClubId;
  if (!mayEnter) return 'not_allowed';
  return ({ early: 'early', open: undefined, closed: 'ended' } as const)[
    joinWindow(session, now())
  ];
}

export async function admit(caller: Caller, channel: string): Promise<void> {
  const session = await sessionOn(channel);
  if (!session) return dismiss(caller, 'ended');
  // Another process may have linked the account a moment ago.
  const user = await rereadAccount((await userOn(caller)).id);
  const objection = objectionTo(user, session);
  if (objection) return dismiss(caller, objection);
  if (!caller.connected) return;
  const seated = await takeSeat(session, { userId: user.id, socketId: caller.id, camera: false });
  if (!seated) return dismiss(caller, 'full');

  const side = user.id === session.coachId ? 'coach' : 'member';
  caller.data.side = side;
  await caller.join(addressOf(channel, side, caller.id));
  caller.emit('admitted', { isCoach: side === 'coach', iceServers: iceServersFor(user.id) });
}

function signedOut(error: unknown): undefined {
  if (!(error instanceof ApiError)) throw error;
}

/** Dismisses whoever may no longer be in the call, and tells the rest who is at the other end. */
export async function review(channel: string, callers: Caller[]): Promise<void> {
  const session = await sessionOn(channel);
  if (!session) return callers.forEach((caller) => dismiss(caller, 'ended'));
  const present = session.seats.filter(isPresent);
  const nameOf = await namesOf(present.map(({ userId }) => userId));

  for (const caller of callers) {
    const user = await userOn(caller).catch(signedOut);
    const objection = objectionTo(user, session);
    const own = session.seats.find(({ userId }) => userId === user?.id);
    if (objection) dismiss(caller, objection);
    // The seat lapsed, as in a database outage. The app connects again and asks for one.
    else if (!own) caller.conn.close();
    else if (own.socketId !== caller.id) dismiss(caller, 'replaced');
    else {
      const peers = present
        .filter(({ userId }) => (userId === session.coachId) !== (caller.data.side === 'coach'))
        .map(({ socketId, userId, camera }) => ({
          id: socketId,
          name: nameOf(userId) ?? '',
          camera,
        }));
      caller.emit('peers', peers);
    }
  }
}
