import { addMonths } from 'date-fns/addMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** The month name, the month buttons and the weekday names of a `Calendar`. */
export function CalendarHeader({
  monthStart,
  weekdays,
  minDate,
  maxDate,
  onMonthChange,
}) {
  const { t } = useTranslation('common');
  const { formatMonth, formatPattern } = useFormatters();
  const yearMonth = formatPattern(monthStart, 'yyyy-MM');

  return (
    <>
      <Row gap="none">
        <Text
          role="heading"
          aria-live="polite"
          variant="subtitle"
          style={styles.title}
        >
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          variant="ghost"
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={minDate.startsWith(yearMonth)}
          onPress={() => onMonthChange(addMonths(monthStart, -1))}
        />
        <IconButton
          variant="ghost"
          icon={ChevronRight}
          label={t('nextMonth')}
          disabled={maxDate.startsWith(yearMonth)}
          onPress={() => onMonthChange(addMonths(monthStart, 1))}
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
  title: { flex: 1, marginLeft: spacing.md },
  weekday: { flex: 1, marginBottom: spacing.xs },
});
