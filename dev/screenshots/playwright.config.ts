import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const baseServer = Array.isArray(baseConfig.webServer) ? undefined : baseConfig.webServer;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  use: { ...baseConfig.use, deviceScaleFactor: 2, actionTimeout: 15_000 },
  webServer: baseServer && {
    ...baseServer,
    command: `npm run build:preview && ${baseServer.command}`,
    cwd: '../..',
    timeout: 600_000,
  },
});
