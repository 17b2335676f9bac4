import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill for a filter or a choice. With the role `checkbox` or `radio` it announces `selected`. */
export function Chip({
  label,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = selected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
