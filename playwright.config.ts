import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { getTestPorts } from './dev/ports';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
    encoding: 'utf8',
  }).trim();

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
    launchOptions: {
      executablePath,
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
      ],
    },
  },
});
