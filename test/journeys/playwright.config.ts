import { defineConfig } from '@playwright/test';
import { projectPath } from '../../dev/launch/expo';

export default defineConfig({
  globalSetup: projectPath('test/journeys/support/exportApp.ts'),
  outputDir: projectPath('test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  // Long enough for a slow two-core machine. No journey asserts on time.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    colorScheme: 'light',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
