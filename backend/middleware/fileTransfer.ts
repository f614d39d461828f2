import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { maxBytes, tooLargeMessage, type UploadKind } from '@gym/domain/contracts/uploads';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { deleteFiles, storeFile, type StoredFile } from '../services/fileStore';
import { ApiError, badField, tooLarge } from '../utils/apiError';
import { isDatabaseAway } from '../utils/databaseErrors';

const FORM_OVERHEAD_BYTES = 16_384;

const noFile = (): ApiError =>
  badField('file', 'Send one whole file, in a form field named "file"');

/** Stores the request's one file and gives its name. */
export async function receiveFile(
  req: Request,
  res: Response,
  kind: UploadKind,
  ownerId: string,
): Promise<string> {
  if (Number(req.get('content-length')) > maxBytes(kind) + FORM_OVERHEAD_BYTES)
    throw tooLarge(tooLargeMessage(kind));

  let storing: Promise<string> | undefined;
  const storage: StorageEngine = {
    _handleFile(_req, { stream }, done) {
      req.once('close', () => req.complete || stream.destroy());
      // Destroying the stream would make multer report that instead of our refusal.
      storing = storeFile(stream.iterator({ destroyOnReturn: false }), kind, ownerId);
      storing.then(() => done(null, {}), done);
    },
    // Done below, where it also covers a form that breaks after its file.
    _removeFile: (_req, _file, done) => done(null),
  };
  try {
    await promisify(
      multer({ storage, limits: { files: 1, fields: 5, fieldSize: 1000 } }).single('file'),
    )(req, res);
  } catch (error) {
    const filename = await storing?.catch(() => undefined);
    if (filename) await deleteFiles({ filename });
    throw error instanceof ApiError || isDatabaseAway(error) ? error : noFile();
  }
  if (!storing) throw noFile();
  return storing;
}

export async function sendFile(req: Request, res: Response, file: StoredFile): Promise<void> {
  const ranges = req.range(file.bytes, { combine: true });
  if (ranges === -1) {
    res.setHeader('Content-Range', `bytes */${file.bytes}`);
    throw new ApiError(416, 'bad_range', 'The range is outside the file');
  }
  const asked = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = asked ?? { start: 0, end: file.bytes - 1 };
  if (asked) res.status(206).setHeader('Content-Range', `bytes ${start}-${end}/${file.bytes}`);
  res.set({
    'Content-Type': file.contentType,
    'Content-Length': end - start + 1,
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'public, max-age=31536000, immutable',
  });
  await pipeline(file.read({ start, end }), res).catch((error: NodeJS.ErrnoException) => {
    // Players hang up as soon as they have enough.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
