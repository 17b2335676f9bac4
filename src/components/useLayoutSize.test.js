import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useLayoutSize } from './useLayoutSize';

it.each([
  [390, 1, { isNarrow: false, isStacked: false }],
  [320, 1, { isNarrow: true, isStacked: false }],
  [390, 2, { isNarrow: true, isStacked: true }],
])(
  'classifies width=%d at fontScale=%d as %j',
  async (width, fontScale, expectedSize) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

    const { result } = await renderHook(useLayoutSize);

    expect(result.current).toEqual(expectedSize);
  },
);
