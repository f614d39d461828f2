import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildCatalogue } from '../catalogue';
import { exercises } from '../exercises/library';
import manifest from '../media/manifest.json';
import { clipUrl, COACHING_CLIP_URL, coverUrl, stillUrl } from '../mediaUrls';
import { CLIP, stage } from './drawing/stage';
import { fingerprintOf } from './output/fingerprint';
import { MEDIA_FOLDER, mediaFiles } from './output/mediaFiles';
import { subjects } from './subjects';

const isServed = (url: string) => {
  const [, path] = /^\/media\/(.+)\?v=[0-9a-f]{8}$/.exec(url) ?? [];
  return path !== undefined && existsSync(join(MEDIA_FOLDER, path));
};

describe('the committed media (mend with `npm run media -w content`)', () => {
  test('has a clip and a still for every exercise, and the coaching loop', () => {
    const urls = [COACHING_CLIP_URL, ...exercises.flatMap(({ id }) => [clipUrl(id), stillUrl(id)])];
    expect(urls.filter((url) => !isServed(url))).toEqual([]);
  });

  test('has a cover for every program', () => {
    const urls = buildCatalogue().map(({ id }) => coverUrl(id));
    expect(urls.filter((url) => !isServed(url))).toEqual([]);
  });

  test('was drawn from the poses as they are now', () => {
    const entries = mediaFiles().map(({ path, fingerprint }) => [path, fingerprint]);
    expect(manifest).toEqual(Object.fromEntries(entries));
  });

  test('holds nothing else', () => {
    const paths = ['clips', 'stills', 'covers'].flatMap((folder) =>
      readdirSync(join(MEDIA_FOLDER, folder)).map((name) => `${folder}/${name}`),
    );
    expect(paths.filter((path) => !(path in manifest))).toEqual([]);
  });

  test('has clips that can start playing before they have fully arrived', () => {
    const late = readdirSync(join(MEDIA_FOLDER, 'clips')).filter((name) => {
      const clip = readFileSync(join(MEDIA_FOLDER, 'clips', name));
      return clip.indexOf('moov') > clip.indexOf('mdat');
    });
    expect(late).toEqual([]);
  });
});

test('a file that was never drawn has a plain address', () => {
  expect(coverUrl('not-built-in')).toBe('/media/covers/not-built-in.webp');
});

test('changing the camera, the muscles or the equipment changes the fingerprint', () => {
  const squat = subjects.get('back-squat')!;
  const variants = [
    squat,
    { ...squat, view: [0] as const },
    { ...squat, muscles: [] },
    { ...squat, props: [] },
  ];
  expect(new Set(variants.map(fingerprintOf)).size).toBe(variants.length);
});

test('a frame shows an orange muscle and a blue load on the colour of the page', () => {
  const pixels = stage(subjects.get('goblet-squat')!)(0.5).data();
  const counts = { orange: 0, blue: 0 };
  for (let index = 0; index < CLIP.width * CLIP.height * 4; index += 4) {
    const warmth = pixels[index]! - pixels[index + 2]!;
    if (warmth > 120) counts.orange++;
    if (warmth < -120) counts.blue++;
  }
  expect(counts.orange).toBeGreaterThan(500);
  expect(counts.blue).toBeGreaterThan(200);
  expect([...pixels.subarray(0, 3)]).toEqual([0x0f, 0x17, 0x2a]);
});
