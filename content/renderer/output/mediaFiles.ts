import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Canvas } from '@napi-rs/canvas';
import { buildCatalogue } from '../../catalogue';
import { clipPath, COACHING_CLIP_ID, coverPath, stillPath } from '../../mediaUrls';
import { drawCover } from '../drawing/cover';
import { drawStill } from '../drawing/stage';
import { coaching } from '../movements/coaching';
import type { Subject } from '../scene';
import { subjects } from '../subjects';
import { coverStyleOf } from './coverStyle';
import { encodeClip } from './encodeClip';
import { fingerprint, fingerprintOf } from './fingerprint';

export const MEDIA_FOLDER = join(__dirname, '../../media');

export interface MediaFile {
  /** Inside the media folder. */
  path: string;
  fingerprint: string;
  write: (file: string) => Promise<void>;
}

const picture =
  (draw: () => Canvas, quality: number): MediaFile['write'] =>
  (file) =>
    writeFile(file, draw().encodeSync('webp', quality));

function clipOf(id: string, subject: Subject): MediaFile {
  const write = (file: string): Promise<void> => encodeClip(subject, file);
  return { path: clipPath(id), fingerprint: fingerprintOf(subject), write };
}

/** Every file that the media folder should hold. Listing them draws nothing. */
export function mediaFiles(): MediaFile[] {
  const files = [clipOf(COACHING_CLIP_ID, coaching)];
  const programs = buildCatalogue();
  for (const [exerciseId, subject] of subjects) {
    const clip = clipOf(exerciseId, subject);
    files.push(clip, {
      path: stillPath(exerciseId),
      fingerprint: fingerprint(clip.fingerprint),
      write: picture(() => drawStill(subject), 86),
    });

    for (const { id, goal } of programs.filter(
      (program) => program.coverExerciseId === exerciseId,
    )) {
      const style = coverStyleOf(id, goal, subject.view);
      const write = picture(() => drawCover(subject, style), 78);
      files.push({ path: coverPath(id), fingerprint: fingerprint(clip.fingerprint, style), write });
    }
  }
  return files;
}
