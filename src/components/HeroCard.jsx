import { StyleSheet, View } from 'react-native';

import { radii, spacing, themes } from '../theme';
import { HeroBackground } from './HeroBackground';
import { Touchable } from './Touchable';

/** The navy card for a screen's most important item. It is a button when it has `onPress`. */
export function HeroCard({ children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container {...containerProps}>
      <HeroBackground style={styles.card}>{children}</HeroBackground>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: themes.dark.colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
