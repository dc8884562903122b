const { defineConfig } = require('@playwright/test');
const { findChromiumPath } = require('./scripts/findChromium.cjs');

const BASE_URL = 'http://localhost:8081';

module.exports = defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/buildBundle.js',
  timeout: 180000,
  expect: { timeout: 20000 },
  workers: 2,
  // A loaded CI machine can stall the browser; the report still lists a retried test as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    colorScheme: 'dark',
    actionTimeout: 30000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testMatch: '*.flow.js' },
    { name: 'screenshots', testMatch: '*.screenshots.js' },
  ],
  webServer: {
    command: 'npm run dev',
    url: BASE_URL,
    reuseExistingServer: true,
    timeout: 180000,
  },
});
