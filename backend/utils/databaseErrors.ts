import mongoose from 'mongoose';

const { mongo } = mongoose;

/** What a server answers while it steps down, shuts down or cannot reach a majority. */
const CHANGING_PRIMARY = new Set<unknown>([
  6, 7, 50, 64, 89, 91, 189, 262, 9001, 10107, 11600, 11602, 13435, 13436,
]);

/** Test for this outside a transaction: caught inside one, the callback retries without end. */
export function isDuplicateKey(error: unknown, field?: string): boolean {
  if (!(error instanceof mongo.MongoServerError) || error.code !== 11000) return false;
  return field === undefined || field in (error.keyPattern ?? {});
}

export function isDatabaseAway(error: unknown): boolean {
  return (
    error instanceof mongo.MongoNetworkError ||
    error instanceof mongo.MongoServerSelectionError ||
    error instanceof mongo.MongoOperationTimeoutError ||
    error instanceof mongo.MongoNotConnectedError ||
    error instanceof mongo.MongoTopologyClosedError ||
    (error instanceof mongo.MongoServerError && CHANGING_PRIMARY.has(error.code))
  );
}
