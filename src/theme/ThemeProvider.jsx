import { createContext, useContext } from 'react';

import { themes } from './themes';

const ThemeContext = createContext(themes.light);

/**
 * Provides a theme to its subtree. Providers nest, so a dark card can sit on a light screen.
 *
 * @param {{ mode: 'light' | 'dark', children: import('react').ReactNode }} props
 */
export function ThemeProvider({ mode, children }) {
  return <ThemeContext value={themes[mode]}>{children}</ThemeContext>;
}

/** Returns the theme of the nearest `ThemeProvider`. */
export function useTheme() {
  return useContext(ThemeContext);
}
