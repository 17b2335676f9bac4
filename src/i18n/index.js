import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { tr } from './tr';

export const LANGUAGES = ['tr', 'en'];
export const NAMESPACES = Object.keys(en);

/** Returns the first of the device's languages that the app has, or English. */
export function getDeviceLanguage() {
  const deviceLanguages = getLocales().map(locale => locale.languageCode);
  return deviceLanguages.find(language => LANGUAGES.includes(language)) ?? 'en';
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, tr },
  lng: getDeviceLanguage(),
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
