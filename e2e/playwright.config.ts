import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@primed/dev/chromium';

// Each worker's server opens up to 10 of PostgreSQL's 100 default connections.
const MAX_WORKER_COUNT = 4;
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig({
  globalSetup: './support/servePreview.ts',
  outputDir: '../output/playwright',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: REGULAR_PHONE,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'benchmarks', testDir: 'benchmarks' },
    { name: 'screenshots-regular', testDir: 'screenshots', timeout: 300_000 },
    { name: 'screenshots-small', testDir: 'screenshots', timeout: 300_000, use: { viewport: SMALL_PHONE } },
  ],
});
