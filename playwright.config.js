import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/launcher/chromium.js';

// `npm test -- browser` builds the app and starts the emulators that these tests need.
export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumOptions(), actionTimeout: 30_000 },
});
