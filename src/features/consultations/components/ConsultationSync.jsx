import { useSocketEvent } from '../../../hooks/useSocketEvent';
import {
  MAX_SCHEDULED_REMINDER_COUNT,
  useLocalReminders,
} from '../../notifications';
import { useConsultationRows } from '../hooks/useConsultationRows';
import { useStoreConsultation } from '../hooks/useStoreConsultation';

/** Keeps the query cache and the local reminders up to date. It renders nothing. */
export function ConsultationSync() {
  useSocketEvent('consultation.status', useStoreConsultation());
  useLocalReminders(
    useConsultationRows({
      group: 'accepted',
      minRowCount: MAX_SCHEDULED_REMINDER_COUNT,
    }),
  );
  return null;
}
