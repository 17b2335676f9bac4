import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { COMPACT_MAX_FONT_SCALE, radii, sizes, useStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One day of a `Calendar`. */
export function CalendarDay({ day, enabled, highlighted, selected, onPress }) {
  const styles = useStyles(createStyles);
  const { formatLongDate } = useFormatters();

  return (
    <Touchable
      role="checkbox"
      aria-label={formatLongDate(day)}
      aria-checked={selected}
      disabled={!enabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          highlighted && styles.highlighted,
          selected && styles.selected,
        ]}
      >
        <Text
          weight={enabled ? 'semiBold' : 'regular'}
          color={selected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {day.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cell: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    circle: {
      width: '92%',
      maxWidth: 40,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      overflow: 'hidden',
    },
    highlighted: { backgroundColor: colors.accentSurface },
    selected: { backgroundColor: colors.primary },
  });
