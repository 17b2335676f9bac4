import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { Card } from './Card';
import { Row } from './Row';

const MONDAY = 1;
const DAYS_PER_WEEK = 7;
const CARD_INSET = spacing.gutter + spacing.xs + 1;
// In a narrower window the card spans the screen's gutters, so that each day is a full touch target.
const MIN_WIDTH_WITH_GUTTERS =
  DAYS_PER_WEEK * sizes.touchTarget + 2 * CARD_INSET;

/** Returns the weeks that overlap the month, each as its seven days. */
function listWeeks(monthStart) {
  return eachWeekOfInterval(
    { start: monthStart, end: endOfMonth(monthStart) },
    { weekStartsOn: MONDAY },
  ).map(start => eachDayOfInterval({ start, end: endOfISOWeek(start) }));
}

/**
 * A card with one month at a time, from `minDate` to `maxDate`. All dates are `yyyy-MM-dd` strings.
 * With `availableDates`, no other day can be pressed. `highlightedDates` have a gold circle.
 */
export function Calendar({
  minDate,
  maxDate,
  availableDates,
  highlightedDates = availableDates,
  selectedDates,
  onDayPress,
}) {
  const [monthStart, setMonthStart] = useState(() =>
    startOfMonth(parseISO(minDate)),
  );
  const weeks = listWeeks(monthStart);
  const isFullWidth = useWindowDimensions().width < MIN_WIDTH_WITH_GUTTERS;

  function renderDay(day) {
    const date = formatISO(day, { representation: 'date' });
    return (
      <CalendarDay
        day={day}
        enabled={
          availableDates?.includes(date) ?? (date >= minDate && date <= maxDate)
        }
        highlighted={highlightedDates?.includes(date)}
        selected={selectedDates.includes(date)}
        onPress={() => onDayPress(date)}
      />
    );
  }

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidth]}>
      <CalendarHeader
        monthStart={monthStart}
        weekdays={weeks[0]}
        minDate={minDate}
        maxDate={maxDate}
        onMonthChange={setMonthStart}
      />
      {weeks.map(week => (
        <Row key={week[0].getTime()} gap="none">
          {week.map(day => (
            <View key={day.getTime()} style={styles.cell}>
              {isSameMonth(day, monthStart) && renderDay(day)}
            </View>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.none, padding: spacing.xs, paddingBottom: spacing.md },
  fullWidth: {
    marginHorizontal: -spacing.gutter,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  cell: { flex: 1 },
});
