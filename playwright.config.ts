import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/lib/chromium';

const PORT = 8091;
/** Set this to the address of a served `npm run build:simulator` to skip the build. */
const externalUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: externalUrl ?? `http://localhost:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 1280, height: 900 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
  webServer: externalUrl
    ? undefined
    : {
        command: `npm run build:simulator && sirv dev/dist --single --quiet --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
      },
});
