import { Appearance } from 'react-native';

export const appearance = {
  /**
   * Sets the theme of the system's dialogs, pickers and keyboard inside the app.
   *
   * @param {'system' | 'light' | 'dark'} themeMode
   */
  setThemeMode(themeMode) {
    Appearance.setColorScheme(themeMode === 'system' ? 'auto' : themeMode);
  },
};
