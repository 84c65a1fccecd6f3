import { defineConfig } from '@playwright/test';

import { chromiumPath, PHONE_SCREEN } from './test/journeys/support/browser';
import { TIME_ZONE } from './test/journeys/support/calendar';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/journeys/support/global-setup.ts',
  // Each worker has a dev server of its own, so a journey may move the clock.
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Only a failure waits this long. The margin is for a busy machine.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    ...PHONE_SCREEN,
    launchOptions: { executablePath: chromiumPath() },
    actionTimeout: 60_000,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
