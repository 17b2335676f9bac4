import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { TURN_ENVIRONMENT } from './turnServer';

const [server, preview] = baseConfig.webServer;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.relay.js',
  webServer: [
    { ...server, env: { ...server.env, ...TURN_ENVIRONMENT } },
    preview,
  ],
});
