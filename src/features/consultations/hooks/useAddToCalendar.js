import { useMutation } from '@tanstack/react-query';
import { createURL, openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';

/** `mutate(consultation)` opens the system's event form. Calendars are shared, so the event names no person or area. */
export function useAddToCalendar() {
  const { t } = useTranslation('consultations');
  const { calendar } = usePlatform();

  return useMutation({
    mutationFn: ({ id, start, end }) =>
      calendar.openEventForm({
        title: t('calendar.eventTitle'),
        notes: createURL(`consultations/${id}`),
        startDate: new Date(start),
        endDate: new Date(end),
      }),
    onSuccess: wasOpened => {
      if (!wasOpened) {
        showToast(t('calendar.permissionDenied'), {
          tone: 'danger',
          onPress: openSettings,
        });
      }
    },
  });
}
