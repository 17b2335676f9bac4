import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, sizes, spacing, useTheme } from '../theme';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One tab of the `TabBar`. */
export function TabBarItem({
  label,
  renderIcon,
  badgeCount,
  selected,
  onPress,
}) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const color = selected ? 'accentText' : 'textMuted';
  const hasBadge = badgeCount > 0;

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={hasBadge ? t('labelWithBadge', { label, badgeCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View aria-hidden style={styles.icon}>
        {renderIcon({ focused: selected, color: colors[color], size: 22 })}
        {hasBadge && <CountBadge count={badgeCount} style={styles.badge} />}
      </View>
      <Text
        variant="micro"
        weight={selected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  icon: { width: 64, alignItems: 'center' },
  badge: { top: -6, left: 35 },
});
