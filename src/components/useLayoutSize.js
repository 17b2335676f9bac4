import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 375;
const NARROW_MIN_WIDTH = 260;

/**
 * Classifies the window's width divided by the font scale. `isNarrow` holds on a small phone or with
 * larger text; `isStacked` holds when a row has no room for two texts side by side.
 */
export function useLayoutSize() {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;

  return {
    isNarrow: scaledWidth < REGULAR_MIN_WIDTH,
    isStacked: scaledWidth < NARROW_MIN_WIDTH,
  };
}
