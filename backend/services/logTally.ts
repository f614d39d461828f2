import type { EarlierTraining, TrainingWeeks } from '@gym/domain/contracts/history';
import { momentIn } from '@gym/domain/rules/calendar';
import {
  daysWithSessions,
  firstWeekShown,
  type SessionFigures,
  streakBefore,
  summariseWeeks,
  sumTotals,
} from '@gym/domain/rules/trainingWeeks';
import type { ClientSession, QueryFilter } from 'mongoose';
import { LogTally } from '../models/LogTally';
import { SessionLog, type SessionLogRow } from '../models/SessionLog';

interface LogChange {
  /** 1 for a new log, -1 for a deleted one. */
  sessions: number;
  /** When the changed log was done, before and after the change. */
  moments: string[];
}

export async function tallyChange(
  userId: string,
  { sessions, moments }: LogChange,
  session: ClientSession,
): Promise<void> {
  const raise = { $inc: { sessions, revision: 1 } };
  const tally = await LogTally.findByIdAndUpdate(userId, raise, { session, upsert: true }).lean();
  const summedBefore = tally?.earlier?.before;
  if (summedBefore && moments.some((moment) => new Date(moment) < summedBefore)) {
    await LogTally.updateOne({ _id: userId }, { $unset: { earlier: 1 } }, { session });
  }
}

function figuresNewestFirst(filter: QueryFilter<SessionLogRow>): Promise<SessionFigures[]> {
  return SessionLog.find(filter, { _id: 0, logId: 1, doneAt: 1, volumeKg: 1, minutes: 1 })
    .sort({ doneAt: -1 })
    .lean();
}

/** Walks the whole history about once a week, when the weeks shown move on. */
async function trainingBefore(
  userId: string,
  from: string,
  zone: string,
): Promise<EarlierTraining> {
  const before = momentIn(zone, from);
  const tally = await LogTally.findById(userId).lean();
  const kept = tally?.earlier;
  if (kept?.zone === zone && kept.before.getTime() === before.getTime()) return kept.training;

  const logs = await figuresNewestFirst({ userId, doneAt: { $lt: before } });
  const training = {
    ...sumTotals(logs.map((figures) => ({ ...figures, sessions: 1 }))),
    streak: streakBefore(
      from,
      zone,
      logs.map(({ doneAt }) => doneAt),
    ),
  };
  // A log that changed meanwhile has raised the revision, and then this sum is not kept.
  const unchanged = { _id: userId, revision: tally?.revision ?? 0 };
  await LogTally.updateOne(unchanged, { earlier: { zone, before, training } });
  return training;
}

export async function trainingWeeksOf(
  userId: string,
  zone: string,
  today: string,
): Promise<TrainingWeeks> {
  const from = firstWeekShown(today);
  const [earlier, recent] = await Promise.all([
    trainingBefore(userId, from, zone),
    figuresNewestFirst({ userId, doneAt: { $gte: momentIn(zone, from) } }),
  ]);
  return summariseWeeks(earlier, daysWithSessions([], recent, zone), { from, today });
}
