import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './server/lib/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/serve.ts',
  fullyParallel: true,
  workers: process.env.E2E_WEB_URL ? 1 : Math.min(availableParallelism(), 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_WEB_URL,
    launchOptions: { executablePath: findChromium(process.env.CHROMIUM_PATH) },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    viewport: { width: 1440, height: 900 },
    actionTimeout: 20_000,
    // Only the offline tests pay for filling the service worker's cache.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: ['**/*.spec.ts', '**/*.tour.ts'],
      grepInvert: /@pictures/,
    },
    { name: 'screenshots', testDir: 'test/e2e', testMatch: '**/*.tour.ts' },
  ],
});
