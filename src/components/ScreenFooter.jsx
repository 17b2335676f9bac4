import { StyleSheet, View } from 'react-native';

import { spacing, useStyles } from '../theme';
import { useBottomInsets } from './useBottomInsets';

/** The bar that holds a `Screen`'s main action. `plain` removes its surface and border. */
export function ScreenFooter({ plain, children }) {
  const styles = useStyles(createStyles);
  const { safeAreaInset } = useBottomInsets();

  return (
    <View
      style={[
        styles.footer,
        !plain && styles.surface,
        { paddingBottom: safeAreaInset + spacing.md },
      ]}
    >
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.gutter,
    },
    surface: {
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
