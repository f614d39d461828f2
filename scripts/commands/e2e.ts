import { provideMongod } from '@gym/backend/scripts/mongod';
import { provideChromium } from '../support/chromium';
import { runTool } from '../support/tools';
import { buildWeb } from '../web/buildWeb';

/** Runs the browser tests. Arguments go to Playwright. */
export default async function e2e(args: string[]): Promise<void> {
  await provideMongod();
  await provideChromium();
  await buildWeb();
  await runTool('playwright', ['test', ...args]);
}
