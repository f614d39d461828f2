import { setTimeout as sleep } from 'node:timers/promises';
import { type Model, mongo } from 'mongoose';
import { database } from '../config/database';
import type { Row } from '../models/defineModel';
import { log } from '../utils/log';
import { onStop } from '../utils/shutdown';

const REOPEN_AFTER_MS = 500;

interface Watcher<Stored extends Row> {
  /** Narrows the events on the database's side. */
  match?: mongo.Document;
  /** A row was written or deleted, by any process. Calls come one at a time, in commit order. */
  onChange: (id: string, change: mongo.ChangeStreamDocument<Stored>) => unknown;
  /** Changes may have been missed: drop or reload everything. */
  onGap: () => unknown;
}

/** Just after the last committed write: a read from now on sees everything before it. */
async function nextOperationTime(collection: string): Promise<mongo.Timestamp> {
  const read = {
    find: collection,
    limit: 1,
    singleBatch: true,
    readConcern: { level: 'majority' },
  };
  const { operationTime } = await database().command(read);
  if (!operationTime) throw new Error('MongoDB must run as a replica set; one node is enough');
  return new mongo.Timestamp({ t: operationTime.t, i: operationTime.i + 1 });
}

/**
 * Reports every change made after this resolves, until the server stops, so watch first and load
 * second. A lost stream or a listener that throws leads to a new stream and `onGap`.
 */
export async function watchCollection<Stored extends Row>(
  model: Model<Stored>,
  { match = {}, onChange, onGap }: Watcher<Stored>,
): Promise<void> {
  const collection = database().collection<Stored>(model.collection.name);
  let stream: mongo.ChangeStream<Stored> | undefined;
  let stopped = false;

  async function follow(startAtOperationTime: mongo.Timestamp): Promise<void> {
    if (stopped) return;
    stream = collection.watch([{ $match: match }], { startAtOperationTime });
    for await (const change of stream) {
      if ('documentKey' in change) await onChange(String(change.documentKey._id), change);
    }
  }

  async function followAfterGap(): Promise<void> {
    const start = await nextOperationTime(collection.collectionName);
    await onGap();
    await follow(start);
  }

  function report(error: unknown): void {
    if (!stopped) log.warn({ cause: String(error) }, `Lost track of ${collection.collectionName}`);
  }

  async function keepFollowing(start: mongo.Timestamp): Promise<void> {
    await follow(start).catch(report);
    while (!stopped) {
      await sleep(REOPEN_AFTER_MS);
      if (!stopped) await followAfterGap().catch(report);
    }
  }

  void keepFollowing(await nextOperationTime(collection.collectionName));
  onStop(() => {
    stopped = true;
    // Not awaited: with the database away, closing would wait for it.
    stream?.close().catch(report);
  });
}
