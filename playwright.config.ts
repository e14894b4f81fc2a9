import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/chromium';

const PORT = 8083;

export default defineConfig({
  testDir: 'test/browser',
  timeout: 90_000,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: findChromiumPath() },
  },
  // PREVIEW_URL selects a preview that is already running in place of the exported one.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `serve dev/dist --listen tcp://127.0.0.1:${PORT} --no-clipboard`,
        port: PORT,
        env: { NO_UPDATE_CHECK: '1' },
      },
});
