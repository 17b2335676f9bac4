import { darkColors, lightColors } from './colors';
import { radii, sizes, spacing } from './metrics';
import { typography } from './typography';

const sharedTokens = { spacing, radii, sizes, typography };

export const themes = {
  light: { ...sharedTokens, mode: 'light', isDark: false, colors: lightColors },
  dark: { ...sharedTokens, mode: 'dark', isDark: true, colors: darkColors },
};
