import { defineConfig } from '@playwright/test';
import which from 'which';

import { VIEWPORTS } from './e2e/support/viewports';

export default defineConfig({
  globalSetup: './e2e/support/buildClients.ts',
  outputDir: 'build/test-results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    // Not Seoul, so that a date taken from the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    viewport: VIEWPORTS.tablet,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts' },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.ts',
      timeout: 600_000,
    },
  ],
});
