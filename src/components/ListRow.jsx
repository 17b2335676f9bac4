import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayoutSize } from './useLayoutSize';

/**
 * A row with an icon tile or `leading` node, a title, a subtitle, and a `value` or `trailing` node.
 * With `onPress` it is a button with a chevron. `compact` removes the vertical padding.
 * A disabled row keeps its text readable, because the subtitle gives the reason.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  destructive = false,
  iconTone = destructive ? 'danger' : 'neutral',
  leading,
  value,
  trailing,
  chevron = true,
  compact = false,
  style,
  ...containerProps
}) {
  const { isStacked } = useLayoutSize();
  const { onPress, disabled } = containerProps;
  const Container = onPress ? Touchable : View;
  const titleColor = destructive ? 'danger' : 'text';
  const valueText = value ? (
    <Text variant="label" color="textMuted" style={!isStacked && styles.value}>
      {value}
    </Text>
  ) : null;

  return (
    <Container
      style={[styles.row, !compact && styles.padded, style]}
      {...containerProps}
    >
      {icon && !isStacked && (
        <IconTile icon={icon} tone={disabled ? 'neutral' : iconTone} />
      )}
      {leading}
      <Column gap="none" flex={1}>
        <Text variant="subtitle" color={disabled ? 'textMuted' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {isStacked && valueText}
      </Column>
      {!isStacked && valueText}
      {trailing}
      {onPress && chevron && !disabled && (
        <Icon icon={ChevronRight} color="textMuted" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    opacity: 1,
  },
  padded: { paddingVertical: spacing.md },
  value: { maxWidth: '40%', textAlign: 'right' },
});
