import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { usePlatform } from '../hooks/usePlatform';
import { selectPreferences } from '../store/preferencesSlice';
import { ThemeProvider } from '../theme';

/** Provides the theme chosen in Settings, or the device's, and applies it to native dialogs. */
export function PreferredThemeProvider({ children }) {
  const { appearance } = usePlatform();
  const { themeMode } = useSelector(selectPreferences);
  const deviceMode = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    appearance.setThemeMode(themeMode);
  }, [appearance, themeMode]);

  return (
    <ThemeProvider mode={themeMode === 'system' ? deviceMode : themeMode}>
      {children}
    </ThemeProvider>
  );
}
