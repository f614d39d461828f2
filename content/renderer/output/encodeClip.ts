import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CLIP, stage } from '../drawing/stage';
import { evenPhases, type Subject } from '../scene';

const ENCODER_OPTIONS = [
  `-v error -y -f rawvideo -pix_fmt rgba -s ${CLIP.width}x${CLIP.height} -r ${CLIP.framesPerSecond} -i -`,
  '-vf scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd+full_chroma_int,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
  '-c:v libx264 -profile:v main -level 3.1 -preset slow -tune animation -refs 4 -bf 8 -crf 28 -threads 1',
  '-an -movflags +faststart -map_metadata -1 -fflags +bitexact',
].flatMap((options) => options.split(' '));

/** Players may pause as they rewind, so a quick stride is repeated. */
const SHORTEST_SECONDS = 1.5;

function* framesOf(subject: Subject): Generator<Buffer> {
  const draw = stage(subject);
  const drawn = new Map<string, Buffer>();
  const count = Math.round(subject.motion.seconds * CLIP.framesPerSecond);
  const loops = Math.ceil(SHORTEST_SECONDS / subject.motion.seconds);
  for (const phase of Array.from({ length: loops }, () => evenPhases(count)).flat()) {
    const pose = JSON.stringify(subject.motion.poseAt(phase));
    const frame = drawn.get(pose) ?? Buffer.from(draw(phase).data());
    drawn.set(pose, frame);
    yield frame;
  }
}

/** Writes one loop as an MP4, using the `ffmpeg` on the PATH. */
export async function encodeClip(subject: Subject, file: string): Promise<void> {
  const ffmpeg = spawn('ffmpeg', [...ENCODER_OPTIONS, file], {
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  const [[code]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(Readable.from(framesOf(subject)), ffmpeg.stdin),
  ]);
  if (code !== 0) throw new Error(`ffmpeg could not write ${file}`);
}
