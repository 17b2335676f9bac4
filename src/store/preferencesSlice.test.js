import { i18n } from '../i18n';
import { createAppStore } from './index';
import {
  restorePreferences,
  selectPreferences,
  setLanguage,
  setThemeMode,
} from './preferencesSlice';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de' }, { languageCode: 'tr' }],
}));

describe('preferences', () => {
  it('survive a restart', async () => {
    createAppStore({}).dispatch(setThemeMode('dark'));

    const restartedStore = createAppStore({});
    await restartedStore.dispatch(restorePreferences());

    expect(selectPreferences(restartedStore.getState()).themeMode).toBe('dark');
  });

  it('apply the chosen language', () => {
    createAppStore({}).dispatch(setLanguage('en'));

    expect(i18n.language).toBe('en');
  });

  it("apply the first supported device language for 'system'", () => {
    createAppStore({}).dispatch(setLanguage('system'));

    expect(i18n.language).toBe('tr');
  });
});
