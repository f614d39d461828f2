import cluster from 'node:cluster';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../../media/manifest.json';
import { MEDIA_FOLDER, mediaFiles } from '../output/mediaFiles';

const WORKERS = 2;
const FOLDERS = ['clips', 'stills', 'covers'];

const built: Partial<Record<string, string>> = manifest;
const files = mediaFiles();

async function drawShare(paths: string[]): Promise<void> {
  for (const { path, write } of files.filter((file) => paths.includes(file.path))) {
    await write(join(MEDIA_FOLDER, path));
    console.log(path);
  }
  cluster.worker?.disconnect();
}

function removeOrphans(): void {
  const wanted = new Set(files.map(({ path }) => path));
  for (const folder of FOLDERS) {
    mkdirSync(join(MEDIA_FOLDER, folder), { recursive: true });
    const paths = readdirSync(join(MEDIA_FOLDER, folder)).map((name) => `${folder}/${name}`);
    for (const orphan of paths.filter((path) => !wanted.has(path)))
      rmSync(join(MEDIA_FOLDER, orphan));
  }
}

async function build(): Promise<void> {
  removeOrphans();
  const stale = files
    .filter(
      ({ path, fingerprint }) =>
        built[path] !== fingerprint || !existsSync(join(MEDIA_FOLDER, path)),
    )
    .map(({ path }) => path)
    .sort();
  const workers = Array.from({ length: Math.min(WORKERS, stale.length) }, (_, worker) => {
    const share = stale.filter((_path, index) => index % WORKERS === worker);
    return once(cluster.fork({ MEDIA_SHARE: share.join(' ') }), 'exit');
  });
  const exits = await Promise.all(workers);
  if (exits.some(([code]) => code !== 0))
    throw new Error('Drawing failed, so the manifest is unchanged');

  const entries = files.map(({ path, fingerprint }) => [path, fingerprint]).sort();
  writeFileSync(
    join(MEDIA_FOLDER, 'manifest.json'),
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
  console.log(`Drew ${stale.length} of ${files.length} files.`);
}

void (cluster.isPrimary ? build() : drawShare(process.env.MEDIA_SHARE?.split(' ') ?? []));
