import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../theme';

const RISE_DISTANCE = 10;
// Above 0, because screen readers skip a fully transparent view.
const INITIAL_PROGRESS = 0.01;
const MAX_STAGGERED_ROWS = 6;

/** Fades its content in while it rises. In a list, `index` staggers the first rows; later rows appear at once. */
export function FadeIn({ index = 0, style, ...viewProps }) {
  const isStatic = useReducedMotion() || index >= MAX_STAGGERED_ROWS;
  const progress = useSharedValue(isStatic ? 1 : INITIAL_PROGRESS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(
      withDelay(
        index * motion.staggerMs,
        withTiming(1, { duration: motion.fadeInMs }),
      ),
    );
  }, [index, progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
