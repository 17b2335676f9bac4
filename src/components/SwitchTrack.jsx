import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { motion, opacities, radii, useStyles } from '../theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The track and thumb that `Switch` and `SwitchRow` draw. */
export function SwitchTrack({ value, dimmed = false }) {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: motion.toggleMs,
        }),
      },
    ],
  }));

  return (
    <View
      style={[
        styles.track,
        value && styles.activeTrack,
        dimmed && styles.dimmed,
      ]}
    >
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radii.pill,
      backgroundColor: colors.inputBorder,
    },
    activeTrack: { backgroundColor: colors.online },
    dimmed: { opacity: opacities.disabled },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.switchThumb,
    },
  });
