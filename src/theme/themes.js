import { darkColors, lightColors } from './colors';

export const themes = {
  light: { mode: 'light', isDark: false, colors: lightColors },
  dark: { mode: 'dark', isDark: true, colors: darkColors },
};
