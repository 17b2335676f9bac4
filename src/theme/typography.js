import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_600SemiBold_Italic } from '@expo-google-fonts/inter/600SemiBold_Italic';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** The argument for expo-font's `loadAsync`. */
export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_600SemiBold_Italic,
  Inter_700Bold,
};

/** Each weight is a separate font family, so styles never set `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  semiBoldItalic: 'Inter_600SemiBold_Italic',
  bold: 'Inter_700Bold',
};

function createTextStyle(fontSize, lineHeight, weight, letterSpacing = 0) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const typography = {
  display: createTextStyle(52, 60, 'semiBold', -1),
  headline: createTextStyle(28, 34, 'semiBold', -0.5),
  title: createTextStyle(20, 26, 'semiBold', -0.2),
  subtitle: createTextStyle(16, 22, 'semiBold'),
  input: createTextStyle(16, 24, 'regular'),
  body: createTextStyle(15, 22, 'regular'),
  label: createTextStyle(14, 20, 'medium'),
  caption: createTextStyle(13, 18, 'regular'),
  badge: createTextStyle(12, 16, 'semiBold'),
  micro: createTextStyle(11, 16, 'medium'),
  sectionLabel: createTextStyle(11, 16, 'bold', 1.2),
};

/** The font scale limit for text that is already large or has a fixed-size container. */
export const COMPACT_MAX_FONT_SCALE = 1.35;
