import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar as MonthGrid, LocaleConfig } from 'react-native-calendars';

import { useFormatters } from '../hooks/useFormatters';
import { spacing } from '../theme';
import { CalendarContext } from './CalendarContext';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { Card } from './Card';

const MONDAY = 1;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** react-native-calendars announces each month change to screen readers in its global locale. */
function useCalendarLocale() {
  const { language } = useTranslation().i18n;
  const { formatPattern } = useFormatters();

  useEffect(() => {
    const monthNames = Array.from({ length: 12 }, (_, monthIndex) =>
      formatPattern(new Date(2000, monthIndex), 'LLLL'),
    );
    LocaleConfig.locales[language] = {
      ...LocaleConfig.locales[''],
      monthNames,
    };
    LocaleConfig.defaultLocale = language;
  }, [language, formatPattern]);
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
  useCalendarLocale();

  return (
    <CalendarContext
      value={{
        minDate,
        maxDate,
        availableDates,
        highlightedDates,
        selectedDates,
        onDayPress,
      }}
    >
      <Card style={styles.card}>
        <MonthGrid
          current={minDate}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={CalendarHeader}
          dayComponent={CalendarDay}
          theme={GRID_THEME}
        />
      </Card>
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: spacing.md },
});
