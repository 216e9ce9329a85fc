import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  CHROMIUM_OPTIONS,
  DATABASE_URL,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'UTC',
    colorScheme: 'dark',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_OPTIONS,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 300_000 },
  ],
  webServer: [
    {
      command: `uv run --directory server python -m dev --host 127.0.0.1 --port ${API_PORT} --reset`,
      url: `${API_URL}/health/ready`,
      env: { DATABASE_URL },
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `serve dev/dist --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard --no-compression`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
