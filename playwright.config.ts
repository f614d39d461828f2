import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { lightChromiumOptions, PHONE_SCREEN } from './scripts/support/chromium';

// Scratch specs run only when named. Workers inherit the answer, as they get no arguments.
if (process.argv.some((argument) => argument.includes('scratch'))) process.env.E2E_SCRATCH = '1';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: process.env.E2E_SCRATCH ? [] : ['**/e2e/scratch/**'],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 2),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_SCREEN,
    launchOptions: lightChromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
