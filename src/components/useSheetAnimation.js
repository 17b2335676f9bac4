import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../theme';

const OPEN_TIMING = {
  duration: motion.sheetOpenMs,
  easing: Easing.bezier(0.16, 1, 0.3, 1),
};
const CLOSE_TIMING = { duration: motion.sheetCloseMs };
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in and out as `open` changes, and calls `onDismiss` when it is dragged down. */
export function useSheetAnimation({ open, onDismiss }) {
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(
      open ? withTiming(1, OPEN_TIMING) : withTiming(0, CLOSE_TIMING),
    );
  }, [open, progress]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (
        dragOffset.get() > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onDismiss);
      }
      dragOffset.set(withTiming(0, CLOSE_TIMING));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.get()) * windowHeight + dragOffset.get() },
    ],
  }));

  return { dragGesture, scrimStyle, panelStyle };
}
