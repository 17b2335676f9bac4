import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  surface: { foreground: 'text', background: 'surface', border: 'border' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  ghost: { foreground: 'textMuted' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

/** A round button with an icon. `label` is required: it is the accessible name. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  badgeCount = 0,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  const hasBadge = badgeCount > 0;

  return (
    <Touchable
      aria-label={hasBadge ? t('labelWithBadge', { label, badgeCount }) : label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {loading ? (
        <Spinner aria-hidden color={foreground} />
      ) : (
        <Icon icon={icon} color={foreground} />
      )}
      {hasBadge && <CountBadge count={badgeCount} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { top: -3, right: -3 },
});
