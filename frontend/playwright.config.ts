import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  BACKEND_DIRECTORY,
  buildStorageState,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    storageState: buildStorageState(API_URL),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: [
    {
      command: `.venv/bin/python -m dev --host 127.0.0.1 --port ${API_PORT} --temporary-database _e2e`,
      cwd: BACKEND_DIRECTORY,
      url: `${API_URL}/health`,
    },
    {
      command: `npx sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: __dirname,
      url: PREVIEW_URL,
    },
  ],
});
