import { test } from '@playwright/test';
import { createInstance } from 'i18next';

import { en } from '../../src/i18n/en';
import { tr } from '../../src/i18n/tr';

const i18n = createInstance();
i18n.init({
  resources: { en, tr },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns the language of the running Playwright project. */
export function getProjectLanguage() {
  return test.info().project.use.locale.slice(0, 2);
}

/** Returns the app's text for `key` ("namespace:path"), so that a step works in both languages. */
export function t(key, values) {
  return i18n.t(key, { ...values, lng: getProjectLanguage() });
}
