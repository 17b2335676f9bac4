import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { selectPreferences } from '../store/preferencesSlice';
import { ThemeProvider } from '../theme';

/** Provides the theme chosen in Settings, or the device's. */
export function PreferredThemeProvider({ children }) {
  const { themeMode } = useSelector(selectPreferences);
  const deviceMode = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ThemeProvider mode={themeMode === 'system' ? deviceMode : themeMode}>
      {children}
    </ThemeProvider>
  );
}
