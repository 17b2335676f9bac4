import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../../api/serverClock';
import {
  Calendar,
  ListCard,
  ListRow,
  Notice,
  Section,
  useSheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { getTurkiyeDate, getTurkiyeTime } from '../../../utils/turkiyeTime';
import { useAvailabilityEditor } from '../hooks/useAvailability';
import { DaySheet } from './DaySheet';

function ClosedDateRow({ date, availability, onPress }) {
  const { t } = useTranslation('availability');
  const { formatLongDate } = useFormatters();
  const isDayOff = availability.exceptionDates.includes(date);
  const closedTimes = availability.closedSlots
    .filter(start => getTurkiyeDate(start) === date)
    .map(getTurkiyeTime);

  return (
    <ListRow
      icon={isDayOff ? CalendarOff : Clock}
      title={formatLongDate(parseISO(date))}
      subtitle={
        isDayOff
          ? t('daysOff.wholeDay')
          : t('daysOff.closedTimes', { times: closedTimes.join(', ') })
      }
      onPress={onPress}
    />
  );
}

export function DaysOff({ savedAvailability }) {
  const { t } = useTranslation('availability');
  const today = getTurkiyeDate(getServerNow());
  const daySheet = useSheet();
  const [editedDate, setEditedDate] = useState(today);
  const { availability, saveChanges } =
    useAvailabilityEditor(savedAvailability);
  const closedDates = [
    ...new Set([
      ...availability.exceptionDates,
      ...availability.closedSlots.map(getTurkiyeDate),
    ]),
  ]
    .filter(date => date >= today)
    .sort();

  function editDate(date) {
    setEditedDate(date);
    daySheet.open();
  }

  return (
    <>
      <Calendar
        minDate={today}
        maxDate={getTurkiyeDate(addYears(getServerNow(), 1))}
        selectedDates={availability.exceptionDates}
        highlightedDates={closedDates}
        onDayPress={editDate}
      />
      <Notice>{t('daysOff.notice')}</Notice>
      {closedDates.length > 0 && (
        <Section label={t('daysOff.upcoming')}>
          <ListCard>
            {closedDates.map(date => (
              <ClosedDateRow
                key={date}
                date={date}
                availability={availability}
                onPress={() => editDate(date)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <DaySheet
        {...daySheet.props}
        date={editedDate}
        availability={availability}
        onChange={saveChanges}
      />
    </>
  );
}
