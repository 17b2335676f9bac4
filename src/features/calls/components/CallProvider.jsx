import { useMemo, useState } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { CallContext } from '../hooks/useCallSession';
import { WebRtcTransport } from '../transport/WebRtcTransport';
import { ActiveCall } from './ActiveCall';
import { IncomingCallListener } from './IncomingCallListener';
import { ONGOING_CALL_BAR_HEIGHT } from './OngoingCallBar';

/**
 * Keeps a call going across screens, and rings for a lawyer's instant requests.
 * `Transport` is a class that implements `CallTransport`.
 */
export function CallProvider({ Transport = WebRtcTransport, children }) {
  const { role } = useCurrentUser();
  const insets = useSafeAreaInsets();
  const [activeSession, setActiveSession] = useState(null);
  const [focusedSession, setFocusedSession] = useState(null);
  const isMinimized =
    activeSession !== null && activeSession !== focusedSession;

  const context = useMemo(
    () => ({ Transport, activeSession, setActiveSession, setFocusedSession }),
    [Transport, activeSession],
  );
  // Screens make room for the bar in the way that they do for the status bar.
  const screenInsets = useMemo(
    () =>
      isMinimized
        ? { ...insets, top: insets.top + ONGOING_CALL_BAR_HEIGHT }
        : insets,
    [insets, isMinimized],
  );

  function clearActiveSession() {
    // Another call may already have taken its place.
    setActiveSession(current => (current === activeSession ? null : current));
  }

  return (
    <CallContext value={context}>
      <SafeAreaInsetsContext value={screenInsets}>
        {children}
      </SafeAreaInsetsContext>
      {activeSession && (
        <ActiveCall
          key={activeSession.consultationId}
          session={activeSession}
          isMinimized={isMinimized}
          onEnded={clearActiveSession}
        />
      )}
      {role === 'lawyer' && <IncomingCallListener />}
    </CallContext>
  );
}
