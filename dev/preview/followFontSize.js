import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

function getScaledStyle(props, fontScale) {
  const {
    style,
    allowFontScaling = true,
    adjustsFontSizeToFit = false,
    maxFontSizeMultiplier = Infinity,
  } = props;
  // A phone shrinks `adjustsFontSizeToFit` text to its container, which a browser cannot do.
  if (!allowFontScaling || adjustsFontSizeToFit) {
    return null;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier);
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}

/**
 * Applies the browser's font size setting as a phone applies its font scale: 32 pixels give a scale
 * of 2. react-native-web reports a `fontScale` of 1 and never scales text.
 */
export function followFontSize() {
  const fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) {
    return;
  }

  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(
        { ...props, style: [props.style, getScaledStyle(props, fontScale)] },
        ref,
      );
  }
}
