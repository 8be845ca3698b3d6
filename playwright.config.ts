import { defineConfig } from '@playwright/test';

import { getTestPorts } from './dev/ports';
import { LAUNCH_OPTIONS } from './e2e/support/launchOptions';

export default defineConfig({
  testDir: 'e2e',
  testMatch: process.env.SCREENSHOTS ? '**/*.screens.ts' : '**/*.spec.ts',
  timeout: process.env.SCREENSHOTS ? 600_000 : 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${getTestPorts().metro}`,
    viewport: { width: 390, height: 844 },
    locale: 'es-MX',
    timezoneId: 'America/Mexico_City',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
});
