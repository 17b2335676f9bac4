import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme';
import { CalendarContext } from './CalendarContext';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** The month name, the month buttons and the weekday names of a `Calendar`. `month` is an XDate. */
export function CalendarHeader({ month, addMonth }) {
  const { t } = useTranslation('common');
  const { formatMonth, formatPattern } = useFormatters();
  const { minDate, maxDate } = useContext(CalendarContext);
  const monthStart = new Date(month.getFullYear(), month.getMonth());
  const yearMonth = formatPattern(monthStart, 'yyyy-MM');
  const weekdays = Array.from({ length: 7 }, (_, index) =>
    addDays(startOfISOWeek(monthStart), index),
  );

  return (
    <>
      <Row gap="none">
        <Text role="heading" variant="subtitle" style={styles.title}>
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          variant="ghost"
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={minDate.startsWith(yearMonth)}
          onPress={() => addMonth(-1)}
        />
        <IconButton
          variant="ghost"
          icon={ChevronRight}
          label={t('nextMonth')}
          disabled={maxDate.startsWith(yearMonth)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {weekdays.map(weekday => (
          <Text
            key={weekday.getDay()}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatPattern(weekday, 'EEEEEE')}
          </Text>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: spacing.sm },
  weekday: { flex: 1, marginBottom: spacing.xs },
});
