import { build } from 'esbuild';
import { ROOT } from './paths';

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
