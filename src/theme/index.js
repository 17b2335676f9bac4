export { callColors, gradients, tones } from './colors';
export { motion, opacities, radii, sizes, spacing } from './metrics';
export { createNavigationTheme } from './navigationTheme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { themes } from './themes';
export {
  COMPACT_MAX_FONT_SCALE,
  fontAssets,
  fontFamilies,
  typography,
} from './typography';
export { useStyles } from './useStyles';
