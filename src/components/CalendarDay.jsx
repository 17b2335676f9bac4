import { parseISO } from 'date-fns/parseISO';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { COMPACT_MAX_FONT_SCALE, radii, sizes, useStyles } from '../theme';
import { CalendarContext } from './CalendarContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One day of a `Calendar`. */
export function CalendarDay({ date: { dateString, day } }) {
  const styles = useStyles(createStyles);
  const { formatLongDate } = useFormatters();
  const {
    minDate,
    maxDate,
    availableDates,
    highlightedDates,
    selectedDates,
    onDayPress,
  } = useContext(CalendarContext);
  const isHighlighted = highlightedDates?.includes(dateString);
  const isEnabled =
    availableDates?.includes(dateString) ??
    (dateString >= minDate && dateString <= maxDate);
  const isSelected = selectedDates.includes(dateString);

  return (
    <Touchable
      role="checkbox"
      aria-label={formatLongDate(parseISO(dateString))}
      aria-checked={isSelected}
      disabled={!isEnabled}
      onPress={() => onDayPress(dateString)}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          isHighlighted && styles.highlighted,
          isSelected && styles.selected,
        ]}
      >
        <Text
          weight={isEnabled ? 'semiBold' : 'regular'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {day}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cell: {
      alignSelf: 'stretch',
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
