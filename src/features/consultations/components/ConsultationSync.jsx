import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useLocalReminders } from '../../notifications';
import { useConsultationsQuery } from '../hooks/useConsultationsQuery';
import { useStoreConsultation } from '../hooks/useStoreConsultation';

/** Keeps the query cache and the local reminders up to date. It renders nothing. */
export function ConsultationSync() {
  useSocketEvent('consultation.status', useStoreConsultation());
  useLocalReminders(useConsultationsQuery({ group: 'accepted' }).data);
  return null;
}
