import { parseISO } from 'date-fns/parseISO';
import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Chip,
  Field,
  ListCard,
  Notice,
  Row,
  Sheet,
  SwitchRow,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';
import { listDaySlots } from '../utils/daySlots';
import { toggleItem } from '../utils/toggleItem';

/** Closes or reopens the whole of `date`, or single slots of it. Each change is passed to `onChange`. */
export function DaySheet({ date, availability, onChange, ...sheetProps }) {
  const { t } = useTranslation('availability');
  const { formatLongDate } = useFormatters();
  const isOnline = useIsOnline();
  const { exceptionDates, closedSlots, weeklySlotTimes } = availability;
  const isDayOff = exceptionDates.includes(date);
  const slots = listDaySlots(weeklySlotTimes, date);

  return (
    <Sheet
      {...sheetProps}
      title={formatLongDate(parseISO(date))}
      footer={<Button label={t('common:done')} onPress={sheetProps.onClose} />}
    >
      {!isOnline && (
        <Notice tone="warning">{t('common:offline.action')}</Notice>
      )}
      <ListCard>
        <SwitchRow
          icon={CalendarOff}
          title={t('daysOff.wholeDay')}
          value={isDayOff}
          disabled={!isOnline}
          onValueChange={() =>
            onChange({ exceptionDates: toggleItem(exceptionDates, date) })
          }
        />
      </ListCard>
      {slots.length === 0 && <Notice>{t('daysOff.noHours')}</Notice>}
      {slots.length > 0 && (
        <Field label={t('daysOff.closeSlots')}>
          <Row gap="sm" wrap>
            {slots.map(({ time, start }) => (
              <Chip
                key={start}
                role="checkbox"
                label={time}
                aria-label={t('daysOff.closeSlot', { time })}
                icon={closedSlots.includes(start) ? Ban : undefined}
                selected={closedSlots.includes(start)}
                disabled={isDayOff || !isOnline}
                onPress={() =>
                  onChange({ closedSlots: toggleItem(closedSlots, start) })
                }
                style={styles.slot}
              />
            ))}
          </Row>
        </Field>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  slot: { minWidth: 81, paddingHorizontal: spacing.sm },
});
