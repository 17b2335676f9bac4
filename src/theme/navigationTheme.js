import { fontFamilies } from './typography';

const fonts = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

/** Converts the result of `useTheme()` to the `theme` prop of `NavigationContainer`. */
export function createNavigationTheme({ isDark, colors }) {
  return {
    dark: isDark,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts,
  };
}
