import type { LiveSession as Listed } from '@gym/domain/contracts/liveSessions';
import { defineModel, nullable, required, type Row } from './defineModel';

export interface Seat {
  userId: string;
  /** Null while a dropped connection is expected back. */
  socketId: string | null;
  camera: boolean;
  /** Renewed while connected, so a crashed process cannot keep seats. */
  heldUntil: Date;
}

/** Its id is also its channel. */
export interface LiveSessionRow
  extends Row, Pick<Listed, 'coachId' | 'title' | 'durationMin' | 'status'> {
  startAt: Date;
  endAt: Date;
  /** A demo session shows in this club only. Real ones are for the whole network. */
  demoClubId: string | null;
  /** Who is in the call, the coach included. */
  seats: Seat[];
}

export const LiveSession = defineModel<LiveSessionRow>(
  'LiveSession',
  {
    coachId: required(String),
    title: required(String),
    startAt: required(Date),
    durationMin: required(Number),
    endAt: required(Date),
    status: { type: String, default: 'scheduled' },
    demoClubId: nullable(String),
    seats: [Object],
  },
  [[{ status: 1, endAt: 1 }], [{ coachId: 1, endAt: 1 }]],
);

/** Written by Socket.IO's adapter, to reach a socket on another process. */
export const CallSignal = defineModel<Row & { createdAt: Date }>(
  'CallSignal',
  { createdAt: required(Date) },
  [[{ createdAt: 1 }, { expireAfterSeconds: 60 }]],
);
