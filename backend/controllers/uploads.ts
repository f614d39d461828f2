import type { uploadApi, UploadKind } from '@gym/domain/contracts/uploads';
import { receiveFile, sendFile } from '../middleware/fileTransfer';
import type { Handler, PublicHandler } from '../middleware/handler';
import { findFile } from '../services/fileStore';
import { found } from '../utils/apiError';

type Api = typeof uploadApi;

export function upload(kind: UploadKind): Handler<Api, 'POST /uploads/videos'> {
  return async ({ req, res, user }) => ({
    url: `/api/uploads/${await receiveFile(req, res, kind, user.id)}`,
  });
}

export const download: PublicHandler<Api, 'GET /uploads/:id'> = async ({ req, res, params }) =>
  sendFile(req, res, found(await findFile(params.id), 'File'));
