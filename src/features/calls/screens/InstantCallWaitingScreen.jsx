import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSocketEvent } from '../../../hooks/useSocketEvent';
import {
  hasReachedStatus,
  useConsultationQuery,
  useStoreConsultation,
} from '../../consultations';
import { LoadingCall } from '../components/LoadingCall';
import { OutgoingCall } from '../components/OutgoingCall';
import { UnansweredCall } from '../components/UnansweredCall';

export function InstantCallWaitingScreen({ route, navigation }) {
  const { consultationId } = route.params;
  const query = useConsultationQuery(consultationId);
  const consultation = query.data;
  const isAccepted =
    consultation !== undefined && hasReachedStatus(consultation, 'confirmed');

  useSocketEvent('call.accept', useStoreConsultation());

  useEffect(() => {
    if (isAccepted) {
      // The microphone never opens while the app is in the background.
      const autoJoin = focusManager.isFocused();
      navigation.replace('Call', { consultationId, autoJoin });
    }
  }, [navigation, consultationId, isAccepted]);

  if (!consultation) {
    return <LoadingCall query={query} />;
  }
  if (consultation.status === 'pending_confirmation') {
    return <OutgoingCall consultation={consultation} />;
  }
  if (consultation.endReason && !isAccepted) {
    return <UnansweredCall consultation={consultation} />;
  }
  return <LoadingCall />;
}
