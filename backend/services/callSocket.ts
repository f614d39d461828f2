import { CallEntry, LIVE_NAMESPACE, Signal } from '@gym/domain/contracts/liveCalls';
import { createAdapter, MongoAdapter } from '@socket.io/mongo-adapter';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Server } from 'socket.io';
import { z } from 'zod';
import { database } from '../config/database';
import { CallSignal, LiveSession } from '../models/LiveSession';
import { log } from '../utils/log';
import { Queues } from '../utils/Queues';
import { onStop } from '../utils/shutdown';
import { addressOf, admit, dismiss, review, type Caller } from './callAdmission';
import { freeSeat, holdSeat, noteCamera, renewSeats } from './callSeats';
import { signedInOnly } from './socketGuard';
import { watchCollection } from './watchCollection';

const REVIEW_EVERY_MS = 5000;
/** Heartbeats only serve questions put to every process, and calls ask none. */
const HEARTBEAT_MS = 3600_000;
const DELIBERATE_EXITS = ['client namespace disconnect', 'server namespace disconnect'];

/** This process's connections, by channel. */
const callersOn = new Map<string, Set<Caller>>();
const turns = new Queues();
// Each message is a database write. Reaching six members takes a coach about a hundred.
const messages = new RateLimiterMemory({ points: 600, duration: 60 });

const seatedOn = (channel: string): Caller[] =>
  [...(callersOn.get(channel) ?? [])].filter((caller) => caller.data.side);

function report(error: unknown): void {
  log.warn({ cause: String(error) }, 'A live call could not reach the database');
}

/** One channel's steps take turns, so a review never sees half an admission. */
function inTurn(channel: string, step: () => Promise<unknown>): void {
  turns.acquire(channel, step).catch(report);
}

function reviewSoon(channel: string): void {
  if (callersOn.has(channel)) inTurn(channel, () => review(channel, seatedOn(channel)));
}

/** Notices a closed window or a sign-out, which change nothing in the session's row. */
function keepUp(): void {
  for (const channel of callersOn.keys()) {
    if (turns.isBusy(channel)) continue;
    const socketIds = seatedOn(channel).map(({ id }) => id);
    inTurn(channel, () => renewSeats(channel, socketIds));
    reviewSoon(channel);
  }
}

function listen(caller: Caller, channel: string): void {
  caller.use((_message, next) => {
    messages.consume(caller.id).then(
      () => next(),
      () => dismiss(caller, 'not_allowed'),
    );
  });
  caller.on('signal', (sent) => {
    const { side } = caller.data;
    const signal = Signal.safeParse(sent).data;
    if (!side || !signal) return;
    const address = addressOf(channel, side === 'coach' ? 'member' : 'coach', signal.peerId);
    caller.to(address).emit('signal', { ...signal, peerId: caller.id });
  });
  caller.on('camera', (sent) => {
    const on = z.boolean().safeParse(sent).data;
    if (on !== undefined) inTurn(channel, () => noteCamera(channel, caller.id, on));
  });
}

function receive(caller: Caller): void {
  const entry = CallEntry.safeParse(caller.handshake.auth).data;
  if (!entry) return dismiss(caller, 'not_allowed');
  const { channel } = entry;
  const callers = callersOn.get(channel) ?? new Set();
  callersOn.set(channel, callers.add(caller));

  listen(caller, channel);
  caller.on('disconnect', (reason) => {
    callers.delete(caller);
    if (callers.size === 0) callersOn.delete(channel);
    const giveUp = DELIBERATE_EXITS.includes(reason) ? freeSeat : holdSeat;
    inTurn(channel, () => giveUp(channel, caller.id));
  });
  // After a failure the app connects again.
  inTurn(channel, () => admit(caller, channel).catch(() => caller.conn.close()));
}

/**
 * Signalling for live calls. The session's row says who is in a call, and each process keeps its own
 * connections true to it. Signals cross processes through the adapter.
 */
export async function serveCalls(io: Server): Promise<void> {
  const calls = io.of(LIVE_NAMESPACE);
  calls.adapter = createAdapter(database().collection(CallSignal.collection.name), {
    addCreatedAtField: true,
    heartbeatInterval: HEARTBEAT_MS,
  })(calls);
  const upkeep = setInterval(keepUp, REVIEW_EVERY_MS);
  onStop(() => {
    clearInterval(upkeep);
    // The adapter stops its heartbeat only after its stream has closed, which may never happen.
    MongoAdapter.prototype.close.call(calls.adapter);
    // Not awaited: with the database away, closing would wait for it.
    Promise.resolve(calls.adapter.close()).catch(report);
  });
  calls.use(signedInOnly).on('connection', receive);
  await watchCollection(LiveSession, { onChange: reviewSoon, onGap: keepUp });
}
