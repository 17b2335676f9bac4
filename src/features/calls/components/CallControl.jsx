import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Spinner, Text, Touchable } from '../../../components';
import {
  callColors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../../theme';

const DIAMETERS = { narrow: 48, regular: 56, large: 72 };
const NARROW_WINDOW_WIDTH = 360;
const VARIANT_COLORS = {
  neutral: { background: callColors.control, icon: callColors.onControl },
  active: {
    background: callColors.activeControl,
    icon: callColors.onActiveControl,
  },
  accept: { background: callColors.accept, icon: callColors.onControl },
  hangUp: { background: callColors.hangUp, icon: callColors.onControl },
};

/** A round button with its label below. With a boolean `checked` it is a switch. */
export function CallControl({
  icon: LucideIcon,
  label,
  variant = 'neutral',
  checked,
  large = false,
  loading = false,
  ...touchableProps
}) {
  const { background, icon: iconColor } = VARIANT_COLORS[variant];
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const defaultDiameter = isNarrow ? DIAMETERS.narrow : DIAMETERS.regular;
  const diameter = large ? DIAMETERS.large : defaultDiameter;

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      aria-busy={loading}
      style={styles.control}
      {...touchableProps}
    >
      <View
        aria-hidden
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: background },
        ]}
      >
        {loading ? (
          <Spinner color="text" />
        ) : (
          <LucideIcon
            size={large ? 28 : 22}
            color={iconColor}
            strokeWidth={1.8}
          />
        )}
      </View>
      <Text
        variant={large ? 'label' : 'micro'}
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.xs + spacing.xxs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
