import { useEffect, useEffectEvent } from 'react';

import { isActionPermitted } from '../../consultations';
import { useCallSession } from '../hooks/useCallSession';
import { useStoreState } from '../hooks/useStoreState';
import { isCallOngoing } from '../session/callSession';
import { CallLobby } from './CallLobby';
import { InactiveCall } from './InactiveCall';
import { LoadingCall } from './LoadingCall';
import { OngoingCall } from './OngoingCall';

/** Shows the stage that the call of `consultation` is in. `autoJoin` skips the lobby. */
export function ConsultationCall({
  consultation,
  autoJoin,
  onAutoJoinHandled,
}) {
  const { session, hasOtherCall, peerKeyStatus, joinCall } =
    useCallSession(consultation);
  const call = useStoreState(session);
  const isOpen = isActionPermitted(consultation, 'join');
  const isPeerKeyTrusted = peerKeyStatus === 'trusted';

  const handleAutoJoin = useEffectEvent(() => {
    if (isOpen && isPeerKeyTrusted) {
      joinCall();
    }
    onAutoJoinHandled();
  });

  useEffect(() => {
    if (autoJoin && peerKeyStatus !== 'loading') {
      handleAutoJoin();
    }
  }, [autoJoin, peerKeyStatus]);

  if (isCallOngoing(call)) {
    return <OngoingCall consultation={consultation} session={session} />;
  }
  if (autoJoin) {
    return <LoadingCall />;
  }
  if (consultation.endReason || call.endReason === 'closed') {
    return <InactiveCall consultation={consultation} reason="closed" />;
  }
  if (!isOpen) {
    return <InactiveCall consultation={consultation} reason="notOpen" />;
  }
  if (call.status === 'ended' && isPeerKeyTrusted) {
    return (
      <InactiveCall
        consultation={consultation}
        reason={call.endReason}
        onRejoin={joinCall}
      />
    );
  }
  return (
    <CallLobby
      consultation={consultation}
      session={session}
      hasOtherCall={hasOtherCall}
      isPeerKeyTrusted={isPeerKeyTrusted}
      onJoin={joinCall}
    />
  );
}
