import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/browser/chromium.ts';

export default defineConfig({
  globalSetup: './test/harness/template-database.ts',
  fullyParallel: true,
  // On two cores, the default is a single worker.
  workers: Math.max(Math.floor(availableParallelism() / 2), 2),
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'journeys', testDir: 'test/journeys' },
    { name: 'screens', testDir: 'test/screens' },
  ],
});
