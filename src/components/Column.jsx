import { View } from 'react-native';

import { spacing } from '../theme';

/** Lays out its children vertically. `gap` is a spacing token. */
export function Column({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}) {
  const layout = {
    flex,
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };

  return <View style={[layout, style]} {...viewProps} />;
}
