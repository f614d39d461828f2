import manifest from './media/manifest.json';

const fingerprints: Partial<Record<string, string>> = manifest;

export const COACHING_CLIP_ID = 'live-coaching';

/** Where each kind of file lies inside `content/media`. */
export const clipPath = (exerciseId: string): string => `clips/${exerciseId}.mp4`;
export const stillPath = (exerciseId: string): string => `stills/${exerciseId}.webp`;
export const coverPath = (programId: string): string => `covers/${programId}.webp`;

/** The address changes whenever the picture does, so it can be cached for good. */
function versionedUrl(path: string): string {
  const fingerprint = fingerprints[path];
  return fingerprint ? `/media/${path}?v=${fingerprint}` : `/media/${path}`;
}

export const clipUrl = (exerciseId: string): string => versionedUrl(clipPath(exerciseId));
export const stillUrl = (exerciseId: string): string => versionedUrl(stillPath(exerciseId));
export const coverUrl = (programId: string): string => versionedUrl(coverPath(programId));

/** A loop of the figure leading a few home moves, played by the demo's live sessions. */
export const COACHING_CLIP_URL = clipUrl(COACHING_CLIP_ID);
