import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

// Loading, empty, error and offline states are captured in English only.
const STATE_TAG = /@state/;
const { launchOptions } = baseConfig.use;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.js',
  projects: [
    // First, because its lawyer cards are the tallest to scroll through, and every test adds lawyers.
    {
      name: 'tr-light-390-large-text',
      grepInvert: STATE_TAG,
      use: {
        locale: 'tr-TR',
        // Twice the default font size, which the preview applies as a font scale of 2.
        launchOptions: {
          ...launchOptions,
          args: [...launchOptions.args, '--blink-settings=defaultFontSize=32'],
        },
      },
    },
    { name: 'en-light-390' },
    {
      name: 'tr-dark-320',
      grepInvert: STATE_TAG,
      use: {
        locale: 'tr-TR',
        colorScheme: 'dark',
        viewport: { width: 320, height: 690 },
      },
    },
  ],
});
