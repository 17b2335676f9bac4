import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayoutSize } from './useLayoutSize';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', border: 'inputBorder' },
  surface: { foreground: 'text', background: 'surface', border: 'border' },
  ghost: { foreground: 'text' },
  link: { foreground: 'accentText' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerOutline: { foreground: 'danger', border: 'inputBorder' },
  dangerGhost: { foreground: 'danger' },
};

/** A pill button. While `loading` it shows a spinner and ignores presses. It omits `icon` at a large font scale. */
export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { isStacked } = useLayoutSize();
  const { foreground, background, border } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        variant === 'link' && styles.link,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        loading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      {loading && <Spinner aria-hidden color={foreground} />}
      {icon && !loading && !isStacked && (
        <Icon icon={icon} size={18} color={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'body'}
        weight="semiBold"
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  loading: { opacity: 1 },
});
