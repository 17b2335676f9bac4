import { StyleSheet, View } from 'react-native';

import { radii, useStyles } from '../theme';

/** A bar filled to `progress`, from 0 to 1. `label` is required: it is the accessible name. */
export function ProgressBar({ progress, label, style }) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
      overflow: 'hidden',
    },
    fill: {
      height: '100%',
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  });
