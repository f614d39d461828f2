import { z } from 'zod';
import { Id } from './common';

export const LIVE_NAMESPACE = '/live';

/** The coach sends each member a video of their own, so the coach's uplink sets this limit. */
export const MAX_MEMBERS = 6;

/** Sent beside the token when connecting, and again at every reconnection. */
export const CallEntry = z.object({ channel: Id });

const Description = z.object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(50_000) });
const Candidate = z.object({
  type: z.literal('candidate'),
  candidate: z.string().max(1000),
  sdpMid: z.string().max(100).nullable(),
  sdpMLineIndex: z.int().min(0).max(100).nullable(),
});

export const Signal = z.object({
  /** Whom it is for when sent, and whom it is from when received. */
  peerId: Id,
  /** Counts the coach's tries to reach this member. Signals can arrive out of order. */
  attempt: z.int().min(1),
  message: z.discriminatedUnion('type', [Description, Candidate]),
});
export type Signal = z.infer<typeof Signal>;

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface Admission {
  isCoach: boolean;
  iceServers: IceServer[];
}

/** Someone at the other end. The id is their connection's, so it changes when they rejoin. */
export interface Peer {
  id: string;
  name: string;
  camera: boolean;
}

export type Dismissal = 'not_allowed' | 'early' | 'ended' | 'full' | 'replaced';

export interface CallerEvents {
  signal: (signal: Signal) => void;
  camera: (on: boolean) => void;
}

export interface ServerEvents {
  admitted: (admission: Admission) => void;
  /** For the coach, the members. For a member, the coach alone. */
  peers: (peers: Peer[]) => void;
  signal: (signal: Signal) => void;
  /** The server hangs up after this. */
  dismissed: (reason: Dismissal) => void;
}
