import { defineConfig } from '@playwright/test';
import which from 'which';

import expoEnvironment from './dev/scripts/expoEnvironment.json';
import {
  OUTPUT_DIRECTORY,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_ENVIRONMENT,
  SERVER_URL,
} from './e2e/support/environment';

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--use-fake-device-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
  // The tests reach nothing but this machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

export default defineConfig({
  testDir: './e2e',
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./e2e/support/buildPreview'),
  outputDir: OUTPUT_DIRECTORY,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  workers: '50%',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    // The default headless shell has no camera or microphone.
    channel: 'chromium',
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without a Chromium on PATH, Playwright uses the one that it installed.
      executablePath:
        process.env.CHROMIUM_PATH ??
        which.sync('chromium', { nothrow: true }) ??
        undefined,
      args: CHROMIUM_ARGUMENTS,
    },
  },
  webServer: [
    {
      name: 'server',
      command: 'node dev/scripts/startTestServer.mjs',
      cwd: ROOT_DIRECTORY,
      env: SERVER_ENVIRONMENT,
      url: `${SERVER_URL}/me`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
    },
    {
      name: 'preview',
      command: `npx expo start --web --localhost --no-dev --port ${new URL(PREVIEW_URL).port} dev/preview`,
      cwd: ROOT_DIRECTORY,
      env: expoEnvironment,
      url: PREVIEW_URL,
      timeout: 180_000,
      reuseExistingServer: Boolean(process.env.PREVIEW_URL),
    },
  ],
});
