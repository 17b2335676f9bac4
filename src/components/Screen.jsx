import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useStyles, useTheme } from '../theme';
import { HeroBackground } from './HeroBackground';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFixedBody } from './ScreenFixedBody';
import { ScreenFooter } from './ScreenFooter';
import { ScreenScrollBody } from './ScreenScrollBody';

/**
 * The root of every screen: safe areas, a pinned `header`, the offline banner, the content, and a
 * `footer` that stays above the keyboard. Pass `scroll={false}` when the content is a virtualized list.
 * `scrollRef` receives the content's `ScrollView`.
 */
export function Screen({
  header,
  footer,
  plainFooter = false,
  scroll = true,
  padded = true,
  hero = false,
  offlineBanner = true,
  onRefresh,
  scrollRef,
  contentStyle,
  testID,
  children,
}) {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const Background = hero ? HeroBackground : View;
  const Body = scroll ? ScreenScrollBody : ScreenFixedBody;
  const safeAreaPadding = {
    paddingTop: insets.top + (header ? 0 : spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Background testID={testID} style={[styles.screen, safeAreaPadding]}>
      <StatusBar barStyle={hero || isDark ? 'light-content' : 'dark-content'} />
      {header}
      {offlineBanner && <OfflineBanner />}
      <Body
        footer={
          footer ? (
            <ScreenFooter plain={plainFooter || hero}>{footer}</ScreenFooter>
          ) : null
        }
        contentStyle={[
          padded && styles.padded,
          padded && scroll && styles.scrollEnd,
          contentStyle,
        ]}
        onRefresh={onRefresh}
        scrollRef={scrollRef}
      >
        {children}
      </Body>
    </Background>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    padded: {
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.gutter,
    },
    scrollEnd: { paddingBottom: spacing.xxl },
  });
