import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { COMPACT_MAX_FONT_SCALE, radii, spacing, useStyles } from '../theme';
import { Text } from './Text';

/** The day and month of `date` (a `Date` or an ISO timestamp) in device time. `muted` suits past dates. */
export function DateTile({ date, muted = false }) {
  const { i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatPattern } = useFormatters();
  const color = muted ? 'textMuted' : 'accentText';

  return (
    <View accessible style={[styles.tile, muted && styles.muted]}>
      <Text
        variant="title"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatPattern(date, 'd')}
      </Text>
      <Text
        variant="micro"
        weight="bold"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatPattern(date, 'MMM').toLocaleUpperCase(i18n.language)}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tile: {
      minWidth: 52,
      minHeight: 56,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.tile,
      backgroundColor: colors.accentSurface,
    },
    muted: { backgroundColor: colors.surfaceMuted },
  });
