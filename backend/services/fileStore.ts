import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import {
  maxBytes,
  tooLargeMessage,
  wrongTypeMessage,
  type UploadKind,
} from '@gym/domain/contracts/uploads';
import { filetypeextension } from 'magic-bytes.js';
import { mongo } from 'mongoose';
import { database } from '../config/database';
import { ApiError, tooLarge } from '../utils/apiError';

const CONTENT_TYPES: Record<UploadKind, Record<string, string>> = {
  image: { jpeg: 'image/jpeg', png: 'image/png', webp: 'image/webp', gif: 'image/gif' },
  video: { mp4: 'video/mp4', mov: 'video/mp4', webm: 'video/webm' },
};
/** Photos that come in MP4's container. */
const NOT_VIDEO = ['heic', 'heif', 'avif'];
const SIGNATURE_BYTES = 64;

const bucket = (): mongo.GridFSBucket =>
  new mongo.GridFSBucket(database(), { bucketName: 'uploads' });

/** A file's name and declared type prove nothing; its first bytes do. */
function typeOf(head: Buffer, kind: UploadKind): string {
  const formats = filetypeextension(head);
  const contentType = formats.map((format) => CONTENT_TYPES[kind][format]).find(Boolean);
  if (!contentType || formats.some((format) => NOT_VIDEO.includes(format)))
    throw new ApiError(415, 'wrong_file_type', wrongTypeMessage(kind));
  return contentType;
}

/** Streams a file into GridFS and gives its unguessable name. A failure leaves nothing behind. */
export async function storeFile(
  source: AsyncIterable<Buffer>,
  kind: UploadKind,
  ownerId: string,
): Promise<string> {
  const metadata = { ownerId, contentType: '' };
  const target = bucket().openUploadStream(randomUUID(), { metadata });
  // Failures reach us through the awaited writes.
  target.on('error', () => {});
  const write = promisify((chunk: Buffer, done: (error?: Error | null) => void) =>
    target.write(chunk, done),
  );
  let head = Buffer.alloc(0);
  let bytes = 0;
  try {
    for await (const chunk of source) {
      bytes += chunk.length;
      if (bytes > maxBytes(kind)) throw tooLarge(tooLargeMessage(kind));
      if (head.length < SIGNATURE_BYTES) head = Buffer.concat([head, chunk]);
      if (head.length >= SIGNATURE_BYTES) metadata.contentType ||= typeOf(head, kind);
      // One write at a time, so that none can land after the clean-up.
      await write(chunk);
    }
    metadata.contentType ||= typeOf(head, kind);
    await finished(target.end());
    return target.filename;
  } catch (error) {
    await target.chunks.deleteMany({ files_id: target.id });
    throw error;
  }
}

export interface StoredFile {
  bytes: number;
  contentType: string;
  /** Both ends are included. */
  read: (range: { start: number; end: number }) => Readable;
}

export async function findFile(filename: string): Promise<StoredFile | undefined> {
  const file = await bucket().find({ filename }).next();
  if (!file) return undefined;
  return {
    bytes: file.length,
    contentType: String(file.metadata?.contentType),
    read: ({ start, end }) => bucket().openDownloadStream(file._id, { start, end: end + 1 }),
  };
}

export async function deleteFiles(
  filter: { filename: string } | { 'metadata.ownerId': string },
): Promise<void> {
  for await (const file of bucket().find(filter)) await bucket().delete(file._id);
}
