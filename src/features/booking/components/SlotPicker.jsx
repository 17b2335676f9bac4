import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { Calendar, Column, EmptyState, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatform } from '../../../hooks/usePlatform';
import { isDeviceOnTurkiyeTime } from '../../../utils/turkiyeTime';
import { groupStartsByPeriod } from '../utils/slotGroups';
import { SlotGrid } from './SlotGrid';

/** A calendar and the chosen day's start times, in device time. `selection` comes from `useSlotSelection`. */
export function SlotPicker({ selection, emptyMessage, emptyAction }) {
  const { t } = useTranslation('booking');
  const { formatLongDate } = useFormatters();
  const { haptics } = usePlatform();
  const {
    availableDates,
    selectedDate,
    startsOfDate,
    selectedStart,
    selectDate,
    selectStart,
  } = selection;

  if (availableDates.length === 0) {
    return (
      <EmptyState
        icon={CalendarOff}
        title={t('slots.emptyTitle')}
        message={emptyMessage}
        action={emptyAction}
      />
    );
  }

  function handleSelect(start) {
    haptics.notifySelection();
    selectStart(start);
  }

  return (
    <Column gap="lg">
      <Calendar
        minDate={availableDates[0]}
        maxDate={availableDates.at(-1)}
        availableDates={availableDates}
        selectedDates={[selectedDate]}
        onDayPress={selectDate}
      />
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" variant="subtitle">
          {formatLongDate(startsOfDate[0])}
        </Text>
        <Text variant="caption" color="textMuted">
          {isDeviceOnTurkiyeTime(startsOfDate[0])
            ? t('slots.turkiyeTime')
            : t('slots.localTime')}
        </Text>
      </Row>
      {[...groupStartsByPeriod(startsOfDate)].map(([period, starts]) => (
        <Column key={period} gap="sm">
          <Text variant="caption" color="textMuted">
            {t(`slots.periods.${period}`)}
          </Text>
          <SlotGrid
            label={t(`slots.periods.${period}`)}
            starts={starts}
            selectedStart={selectedStart}
            onSelect={handleSelect}
          />
        </Column>
      ))}
    </Column>
  );
}
