import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/browser/chromium.ts';

// A page lives for seconds, so optimized code never repays its compilation. Under a debugger,
// lazy source positions make V8 parse each function twice.
const launchOptions = getLaunchOptions(
  '--js-flags=--disable-optimizing-compilers --no-enable-lazy-source-positions'
);

export default defineConfig({
  globalSetup: './test/harness/template-database.ts',
  fullyParallel: true,
  // A server opens up to 16 connections, and PostgreSQL allows 100 by default.
  workers: Math.min(Math.ceil(availableParallelism() * 0.75), 4),
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'journeys', testDir: 'test/journeys' },
    { name: 'screens', testDir: 'test/screens' },
  ],
});
