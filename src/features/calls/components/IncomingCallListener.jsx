import { useSocketEvent } from '../../../hooks/useSocketEvent';
import {
  useConsultationsQuery,
  useStoreConsultation,
} from '../../consultations';
import { IncomingCall } from './IncomingCall';

/** Rings for the lawyer's instant request, also for one whose `call.request` event was missed. */
export function IncomingCallListener() {
  const storeConsultation = useStoreConsultation();
  const requests = useConsultationsQuery({ group: 'requests' }).data;
  const request = requests?.find(
    ({ mode, status }) =>
      mode === 'instant' && status === 'pending_confirmation',
  );

  useSocketEvent('call.request', storeConsultation);

  return request ? (
    <IncomingCall key={request.id} consultation={request} />
  ) : null;
}
