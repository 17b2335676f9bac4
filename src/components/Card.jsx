import { StyleSheet, View } from 'react-native';

import { radii, spacing, useStyles } from '../theme';
import { Touchable } from './Touchable';

/** A flat outlined surface. It is a button when it has `onPress`; `highlighted` makes the outline gold. */
export function Card({ highlighted = false, style, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[styles.card, highlighted && styles.highlighted, style]}
      {...containerProps}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    highlighted: { borderColor: colors.accent },
  });
