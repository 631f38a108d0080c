import { defineConfig } from '@playwright/test';

import { chromiumPath } from './scripts/browser';

const PORT = process.env.E2E_PORT ?? '4310';
const DATA_DIR = '.cache/e2e';
// A database from an earlier run would keep its catalogue. Pictures are named by their content, so they may stay.
const DROP_DATABASE = `for (const end of ['', '-wal', '-shm']) fs.rmSync('${DATA_DIR}/catalog.db' + end, { force: true })`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // A test that passes only at its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'ar',
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    channel: 'chromium',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `node -e "${DROP_DATABASE}" && node scripts/build-server.mjs && node dist/server/recipe-guide.js`,
    url: `http://127.0.0.1:${PORT}/health`,
    env: { PORT, HOST: '127.0.0.1', DATA_DIR, CATALOG_DIR: '', DATABASE_URL: '' },
    reuseExistingServer: !!process.env.E2E_PORT,
    timeout: 180_000,
  },
});
