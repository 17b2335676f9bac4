import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useConsultationQuery } from '../../consultations';
import { usePeerKey } from '../../encryption';
import { useEndNotice } from '../hooks/useEndNotice';
import { useHasPassed } from '../hooks/useHasPassed';
import { useStoreState } from '../hooks/useStoreState';
import { isCallOngoing } from '../session/callSession';
import { OngoingCallBar } from './OngoingCallBar';

/** Ends `session` when its consultation no longer permits it, and shows the bar while it is minimized. */
export function ActiveCall({ session, isMinimized, onEnded }) {
  const { t } = useTranslation('calls');
  // The call screen has loaded this query before it starts a session.
  const consultation = useConsultationQuery(session.consultationId).data;
  const call = useStoreState(session);
  const isOngoing = isCallOngoing(call);
  const hasPeerKeyChanged = usePeerKey(consultation).status === 'changed';
  const isClosed =
    useHasPassed(consultation.closesAt) || consultation.endReason !== null;
  const endNotice = useEndNotice(consultation);

  const showMinimizedNotice = useEffectEvent(message => {
    if (isMinimized && message) {
      showToast(message, { tone: 'info' });
    }
  });
  const handleEnd = useEffectEvent(() => {
    showMinimizedNotice(t('call.ended'));
    onEnded();
  });

  useEffect(() => {
    showMinimizedNotice(endNotice);
  }, [endNotice]);

  useEffect(() => {
    if (!isOngoing) {
      handleEnd();
    } else if (isClosed) {
      session.closeCall();
    } else if (hasPeerKeyChanged) {
      session.returnToLobby();
    }
  }, [session, isOngoing, isClosed, hasPeerKeyChanged]);

  // Signing out unmounts this component during a call.
  useEffect(
    () => () => {
      if (isCallOngoing(session.getState())) {
        session.hangUp();
      }
    },
    [session],
  );

  return (
    isMinimized &&
    isOngoing && (
      <OngoingCallBar consultation={consultation} session={session} />
    )
  );
}
