import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useState } from 'react';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSocket } from '../../../hooks/useSocket';
import { getConsultationQueryKey } from '../../consultations';
import { useKeyring, usePeerKey } from '../../encryption';
import { createCallSession } from '../session/callSession';

export const CallContext = createContext(null);

/** Gives the call screen the ongoing session of `consultation`, or else a new one. */
export function useCallSession(consultation) {
  const { Transport, activeSession, setActiveSession, setFocusedSession } =
    useContext(CallContext);
  const user = useCurrentUser();
  const platform = usePlatform();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const keyring = useKeyring();
  const { status: peerKeyStatus, peerKey } = usePeerKey(consultation);

  const [session] = useState(() =>
    activeSession?.consultationId === consultation.id
      ? activeSession
      : createCallSession({
          consultation,
          userId: user.id,
          platform,
          socket,
          Transport,
          onConsultationStale: () =>
            queryClient.invalidateQueries({
              queryKey: getConsultationQueryKey(consultation.id),
            }),
        }),
  );
  const hasOtherCall = activeSession !== null && activeSession !== session;

  useFocusEffect(
    useCallback(() => {
      setFocusedSession(session);
      return () => setFocusedSession(null);
    }, [session, setFocusedSession]),
  );

  function joinCall() {
    if (hasOtherCall) {
      activeSession.hangUp();
    }
    session.joinCall({ keyring, peerKey });
    setActiveSession(session);
  }

  return { session, hasOtherCall, peerKeyStatus, joinCall };
}
