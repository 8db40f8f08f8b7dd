import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = process.env.PREVIEW_PORT ?? '8092';
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: '../test-results',
  globalSetup: './testServer/globalSetup.ts',
  globalTeardown: './testServer/globalTeardown.ts',
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    // A zone far from Israel exposes any time that is formatted in the device's zone.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic', '--disable-sync'] },
  },
  projects: [
    { name: 'browser', testDir: 'browserTests', use: { locale: 'en' } },
    { name: 'en', testDir: 'screenshots', use: { locale: 'en', deviceScaleFactor: 2 } },
    { name: 'he', testDir: 'screenshots', use: { locale: 'he', deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npx expo start --no-dev --localhost --port ${port}`,
    url: `http://localhost:${port}/status`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
