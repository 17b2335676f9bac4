import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../theme';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/**
 * A screen's title bar. The back button appears on a pushed screen, or whenever `onBack` is given.
 * `children` replace the title; `below` pins a control such as a `SegmentedControl` under the bar.
 */
export function ScreenHeader({
  title,
  subtitle,
  large = false,
  back = true,
  backIcon = ChevronLeft,
  backLabel,
  onBack,
  leading,
  trailing,
  below,
  children,
}) {
  const { t } = useTranslation('common');
  const navigation = useContext(NavigationContext);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const canGoBack =
    Boolean(onBack) || (!isTabScreen && navigation?.canGoBack());
  const compactVariant = subtitle ? 'subtitle' : 'title';

  return (
    <Column style={styles.header}>
      <Row style={styles.bar}>
        {back && canGoBack && (
          <IconButton
            icon={backIcon}
            label={backLabel ?? t('back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        {leading}
        <Column gap="none" flex={1}>
          {children}
          {title ? (
            <Text
              role="heading"
              variant={large ? 'headline' : compactVariant}
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing && <Row gap="sm">{trailing}</Row>}
      </Row>
      {below}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md, paddingHorizontal: spacing.gutter },
  bar: { minHeight: sizes.touchTarget },
});
