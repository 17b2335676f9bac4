import { Text as NativeText } from 'react-native';

import {
  COMPACT_MAX_FONT_SCALE,
  fontFamilies,
  typography,
  useTheme,
} from '../theme';

// Large text scales less than body text, as the platforms' own styles do.
const MAX_FONT_SCALES = {
  display: COMPACT_MAX_FONT_SCALE,
  headline: COMPACT_MAX_FONT_SCALE,
  title: 1.6,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1, maxWidth: '100%' },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
