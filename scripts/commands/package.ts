import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { engines, name, version } from '../../package.json';
import { bundleForNode } from '../support/bundle';
import { MEDIA, ROOT, WEB_BUILD } from '../support/paths';
import { buildWeb } from '../web/buildWeb';

const RELEASE = join(ROOT, 'release');

const MANIFEST = {
  name,
  version,
  private: true,
  engines,
  // Without exec, a stop signal would end at npm's shell.
  scripts: { serve: 'exec node serve.js', operator: 'node lib/operator.js' },
};

const LAUNCHER = `const { join } = require('node:path');

process.env.MODE = 'production';
process.env.WEB_DIR ||= join(__dirname, 'web');
process.env.MEDIA_DIR ||= join(__dirname, 'media');
require('./lib/main.js');
`;

/** Builds release/, which runs anywhere with Node alone: every library is bundled in. */
export default async function packageRelease(): Promise<void> {
  await buildWeb();
  console.log('Bundling the server…');
  await rm(RELEASE, { recursive: true, force: true });
  await bundleForNode(
    { main: 'backend/main.ts', operator: 'backend/operator.ts' },
    join(RELEASE, 'lib'),
  );
  await cp(WEB_BUILD, join(RELEASE, 'web'), { recursive: true });
  await cp(MEDIA, join(RELEASE, 'media'), { recursive: true });
  await writeFile(join(RELEASE, 'serve.js'), LAUNCHER);
  await writeFile(join(RELEASE, 'package.json'), `${JSON.stringify(MANIFEST, null, 2)}\n`);
  console.log(
    `${RELEASE} is ready. Copy it to the server, add a .env, and run npm run serve there.`,
  );
}
