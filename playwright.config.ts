import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/testing/chromium';

// The server runs in the test process. It, the browser and the test parish are in three different zones.
process.env.TZ = 'Asia/Tokyo';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: { executablePath: findChromium() } },
});
