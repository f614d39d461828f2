import { z } from 'zod';
import { MediaUrl } from './common';
import type { Api } from './endpoint';

export const UPLOAD_KINDS = {
  image: { maxMb: 10, formats: 'a JPEG, PNG, WebP or GIF picture' },
  video: { maxMb: 200, formats: 'an MP4, MOV or WebM video' },
} as const;
export type UploadKind = keyof typeof UPLOAD_KINDS;

export const maxBytes = (kind: UploadKind): number => UPLOAD_KINDS[kind].maxMb * 1024 * 1024;

export const tooLargeMessage = (kind: UploadKind): string =>
  `This ${kind} is too large: the limit is ${UPLOAD_KINDS[kind].maxMb} MB`;

export const wrongTypeMessage = (kind: UploadKind): string =>
  `This file is not ${UPLOAD_KINDS[kind].formats}`;

const stored = { response: z.object({ url: MediaUrl }), status: 201, upload: true };

export const uploadApi = {
  'POST /uploads/news-images': { summary: "Upload a news item's picture", ...stored },
  'POST /uploads/covers': { summary: "Upload a program's cover", ...stored },
  'POST /uploads/videos': { summary: "Upload an exercise's video", ...stored },
  'GET /uploads/:id': { summary: 'An uploaded file, with range requests', status: 200 },
} satisfies Api;
