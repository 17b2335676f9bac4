import { View } from 'react-native';

import { useTheme } from '../theme';

/** A decorative lucide icon. `color` is a colour token. */
export function Icon({
  icon: LucideIcon,
  size = 20,
  color = 'text',
  strokeWidth = 1.8,
  style,
}) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={style}>
      <LucideIcon size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
