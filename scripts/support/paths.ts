import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');
export const FRONTEND = join(ROOT, 'frontend');
export const WEB_BUILD = join(FRONTEND, 'dist');
export const MEDIA = join(ROOT, 'content/media');
export const DATA = join(ROOT, '.data');
export const API_BUNDLE = join(ROOT, '.cache/api/main.js');
