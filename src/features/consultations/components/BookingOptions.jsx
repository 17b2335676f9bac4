import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, useSheet } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { isActionPermitted } from '../utils/consultationState';
import { CancelSheet } from './CancelSheet';

/** Add to calendar, Reschedule and Cancel, for a consultation that has not begun. */
export function BookingOptions({ consultation }) {
  const { t } = useTranslation('consultations');
  const navigation = useNavigation();
  const { formatAmount, formatZonedDateTime } = useFormatters();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const calendarMutation = useAddToCalendar();
  const cancelSheet = useSheet();
  const { id, status, cancellationCostKurus, freeCancellationUntil } =
    consultation;
  // A lawyer declines a request instead of cancelling it.
  const showsOptions =
    isActionPermitted(consultation, 'cancel') &&
    !isActionPermitted(consultation, 'decline');
  const offlineReason = isOnline ? null : t('common:offline.action');

  function describeCancellationCost() {
    if (cancellationCostKurus > 0) {
      return t('cancel.charged.hint', {
        cost: formatAmount(cancellationCostKurus),
      });
    }
    if (role === 'client' && status === 'confirmed' && freeCancellationUntil) {
      return t('cancel.free.hintWithDeadline', {
        deadline: formatZonedDateTime(freeCancellationUntil),
      });
    }
    return t('cancel.free.hint', { context: role });
  }

  return (
    <>
      {showsOptions && (
        <ListCard>
          {status === 'confirmed' && (
            <ListRow
              icon={CalendarPlus}
              title={t('calendar.label')}
              subtitle={t('calendar.hint')}
              disabled={calendarMutation.isPending}
              onPress={() => calendarMutation.mutate(consultation)}
            />
          )}
          {isActionPermitted(consultation, 'reschedule') && (
            <ListRow
              icon={CalendarClock}
              title={t('reschedule.label')}
              subtitle={offlineReason ?? t('reschedule.hint')}
              disabled={!isOnline}
              onPress={() =>
                navigation.navigate('Reschedule', { consultationId: id })
              }
            />
          )}
          <ListRow
            destructive
            icon={CalendarX}
            title={t('cancel.label')}
            subtitle={offlineReason ?? describeCancellationCost()}
            disabled={!isOnline}
            onPress={cancelSheet.open}
          />
        </ListCard>
      )}
      <CancelSheet consultation={consultation} {...cancelSheet.props} />
    </>
  );
}
