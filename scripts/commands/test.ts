import { join } from 'node:path';
import { provideMongod } from '@gym/backend/scripts/mongod';
import { provideChromium } from '../support/chromium';
import { exportApp } from '../support/expo';
import { FRONTEND } from '../support/paths';
import { describeOutcome, runSteps, type Step } from '../support/steps';
import { CORES, runTool, type Tool } from '../support/tools';
import { buildWeb } from '../web/buildWeb';

const check = (name: string, tool: Tool, ...args: string[]): Step => ({
  name,
  run: () => runTool(tool, args, { quiet: true }),
});

const suite = (name: string, tool: Tool, ...args: string[]): Step => ({
  name,
  run: () => runTool(tool, args, { env: { NODE_ENV: 'test' } }),
});

// No other step needs these, so they are built in the time that the others leave idle.
const PHONE_BUNDLES: Step = {
  name: 'iOS and Android bundles',
  run: () =>
    exportApp(['ios', 'android'], join(FRONTEND, '.expo/phone-bundles'), { background: true }),
};

// Longest first, so that the short ones fill the gaps.
const CHECKS: Step[] = [
  { name: 'Web build', run: buildWeb },
  check('ESLint', 'eslint', '.', '--max-warnings=0', '--ignore-pattern=e2e/scratch'),
  check('Types of the app', 'tsc', '-p', 'frontend'),
  check('Types of the server and tools', 'tsc', '-p', '.'),
  check('Prettier', 'prettier', '--check', '.'),
];

// These wait on real servers, so they run one after the other.
const SUITES: Step[] = [
  suite('Jest', 'jest', `--maxWorkers=${CORES}`),
  suite('Browser tests', 'playwright', 'test', '--forbid-only'),
];

export default async function test(args: string[]): Promise<void> {
  if (args.length > 0) {
    throw new Error(
      'npm test runs everything. For one file: npx jest <file>, npm run e2e -- <file>.',
    );
  }
  await provideMongod();
  await provideChromium();

  const phoneBundles = runSteps([PHONE_BUNDLES]);
  const outcomes = [
    ...(await runSteps(CHECKS, CORES)),
    ...(await runSteps(SUITES)),
    ...(await phoneBundles),
  ];
  console.log(`\n${outcomes.map(describeOutcome).join('\n')}`);
  console.log(`${process.uptime().toFixed(0).padStart(12)} s  in all`);

  const failed = outcomes.filter(({ passed }) => !passed).map(({ name }) => name);
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}. The reasons are above.`);
}
