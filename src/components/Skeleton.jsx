import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion, radii, useTheme } from '../theme';

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.checkbox,
  style,
}) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: motion.pulseMs }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        pulseStyle,
        style,
      ]}
    />
  );
}
