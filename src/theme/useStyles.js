import { useTheme } from './ThemeProvider';

const styleCaches = { light: new WeakMap(), dark: new WeakMap() };

function getStyles(createStyles, theme) {
  const cache = styleCaches[theme.mode];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(theme));
  }
  return cache.get(createStyles);
}

/**
 * Returns `createStyles(theme)`, computed once per theme. Declare `createStyles` at module level.
 *
 * @template Styles
 * @param {(theme: ReturnType<typeof useTheme>) => Styles} createStyles
 * @returns {Styles}
 */
export function useStyles(createStyles) {
  return getStyles(createStyles, useTheme());
}
