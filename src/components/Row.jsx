import { View } from 'react-native';

import { spacing } from '../theme';

/** Lays out its children horizontally. `gap` is a spacing token. */
export function Row({
  gap = 'md',
  align = 'center',
  justify,
  wrap = false,
  flex,
  style,
  ...viewProps
}) {
  const layout = {
    flex,
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };

  return <View style={[layout, style]} {...viewProps} />;
}
