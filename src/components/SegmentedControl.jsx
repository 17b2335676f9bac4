import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, radii, spacing, useStyles } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayoutSize } from './useLayoutSize';

/** Tabs within a screen. Each of `options` is `{ value, label, icon?, badgeCount?, disabled? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const { isNarrow, isStacked } = useLayoutSize();

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        const hasBadge = option.badgeCount > 0;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={
              hasBadge
                ? t('labelWithBadge', {
                    label: option.label,
                    badgeCount: option.badgeCount,
                  })
                : option.label
            }
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isNarrow && styles.equalWidth]}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              {option.icon && !isStacked && (
                <Icon icon={option.icon} size={16} color={color} />
              )}
              <Text
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </Text>
              {hasBadge && (
                <CountBadge count={option.badgeCount} style={styles.badge} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.notice,
      backgroundColor: colors.surfaceMuted,
    },
    segment: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
    equalWidth: { flexBasis: 0 },
    content: {
      flexGrow: 1,
      minHeight: 38,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.notice - spacing.xs,
    },
    selected: { backgroundColor: colors.primary },
    badge: { position: 'relative' },
  });
