import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSocket } from '../../../hooks/useSocket';
import { getLastSequence } from '../utils/sequences';

/** Marks the received `messages` as read while the screen is focused and the app is in the foreground. */
export function useReadReceipt(consultationId, messages = []) {
  const socket = useSocket();
  const userId = useCurrentUser().id;
  const isScreenFocused = useIsFocused();
  const sequence = getLastSequence(
    messages.filter(message => message.senderId !== userId),
  );

  useEffect(() => {
    if (!isScreenFocused || sequence === 0) {
      return undefined;
    }
    function sendReceipt() {
      if (focusManager.isFocused()) {
        // The next connection repeats a lost receipt.
        socket
          .request('message.read', { consultationId, sequence })
          .catch(() => {});
      }
    }
    sendReceipt();
    const unsubscribeFromFocus = focusManager.subscribe(sendReceipt);
    const unsubscribeFromSocket = socket.subscribe('connected', sendReceipt);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromSocket();
    };
  }, [socket, consultationId, sequence, isScreenFocused]);
}
