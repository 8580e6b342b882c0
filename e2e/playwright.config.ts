import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { OUTPUT_DIRECTORY } from '../dev/paths';
import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './support/browserOptions';

// Tests compute dates with the app's utilities, so they run in the phone's time zone.
process.env.TZ = PHONE_OPTIONS.timezoneId;

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'playwright'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  reportSlowTests: null,
  use: {
    ...PHONE_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'specs', testMatch: 'specs/*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
});
