import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.js',
  projects: [
    { name: 'en-light-390' },
    {
      name: 'tr-dark-320',
      // Loading, empty, error and offline states are captured in English only.
      grepInvert: /@state/,
      use: {
        locale: 'tr-TR',
        colorScheme: 'dark',
        viewport: { width: 320, height: 690 },
      },
    },
  ],
});
