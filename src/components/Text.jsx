import { Text as NativeText } from 'react-native';

import {
  COMPACT_MAX_FONT_SCALE,
  fontFamilies,
  typography,
  useTheme,
} from '../theme';

const LARGE_VARIANTS = ['display', 'headline'];

/** Text in a `variant` of the type scale. `color` is a colour token; `weight` overrides the variant's. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? COMPACT_MAX_FONT_SCALE : undefined
      }
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
