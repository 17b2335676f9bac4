import { test as base, expect } from '@playwright/test';

import { getSecureStoreEntries } from '../../dev/preview/sampleKeys';
import { PREVIEW_URL, SERVER_URL } from './environment';

function createStorageState({ account, hasKey }) {
  const secureStoreEntries = {
    ...(account && {
      session: JSON.stringify({ token: account.token, userId: account.id }),
    }),
    ...(account?.key && hasKey && getSecureStoreEntries(account)),
  };
  const localStorage = [
    { name: 'apiUrl', value: SERVER_URL },
    { name: 'terazi/v1/hasSignedIn', value: 'true' },
    ...Object.entries(secureStoreEntries).map(([key, value]) => ({
      name: `secureStore/${key}`,
      value,
    })),
  ];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = base.extend({
  /**
   * `openDevice(options)` starts the app in a new browser context and resolves
   * with its page. An uncaught error in the page fails the test.
   *
   * - `account`: start signed in to it; with `hasKey: false`, without its private key.
   * - `beforeLoad(page)`: runs before the app starts.
   * - Other options go to `browser.newContext`.
   */
  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(
      async ({
        account,
        hasKey = true,
        beforeLoad,
        ...contextOptions
      } = {}) => {
        const context = await browser.newContext({
          storageState: createStorageState({ account, hasKey }),
          reducedMotion: 'reduce',
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => pageErrors.push(error.stack));
        await beforeLoad?.(page);
        await page.goto('/');
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
