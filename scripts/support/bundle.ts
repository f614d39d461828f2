import { dirname } from 'node:path';
import { build } from 'esbuild';
import { API_BUNDLE, ROOT } from './paths';

/** Makes each entry one `<name>.js` in `folder`, with every library inside it. */
export async function bundleForNode(
  entries: Record<string, string>,
  folder: string,
): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: entries,
    outdir: folder,
    bundle: true,
    platform: 'node',
    target: 'node20.19',
    // Mongoose and the driver tell errors and types apart by their class names.
    keepNames: true,
    logLevel: 'warning',
  });
}

/** Writes `API_BUNDLE`, for runs that start the API often: it starts sooner than the sources do. */
export function bundleApi(): Promise<void> {
  return bundleForNode({ main: 'backend/main.ts' }, dirname(API_BUNDLE));
}
