import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, radii, spacing, useStyles } from '../theme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** An unread count over an icon. The parent control's label must state the count. */
export function CountBadge({ count, style }) {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="micro"
        weight="bold"
        color="onDanger"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      minWidth: 18,
      minHeight: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.danger,
    },
  });
