import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row with an icon tile or `leading` node, a title, a subtitle, and a `value` or `trailing` node.
 * With `onPress` it is a button with a chevron. `compact` removes the vertical padding.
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
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container
      style={[styles.row, !compact && styles.padded, style]}
      {...containerProps}
    >
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <Column gap="none" flex={1}>
        <Text variant="subtitle" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text
          variant="label"
          color="textMuted"
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {isPressable && chevron && <Icon icon={ChevronRight} color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  padded: { paddingVertical: spacing.md },
  value: { maxWidth: '40%' },
});
