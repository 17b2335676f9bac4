import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppLockState } from '../../../hooks/useAppLockState';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSocket } from '../../../hooks/useSocket';
import { getLastSequence } from '../utils/sequences';

/** Marks the received `messages` as read while the screen is focused and the app is unlocked in the foreground. */
export function useReadReceipt(consultationId, messages = []) {
  const socket = useSocket();
  const userId = useCurrentUser().id;
  const { isLocked } = useAppLockState();
  const isThreadVisible = useIsFocused() && !isLocked;
  const sequence = getLastSequence(
    messages.filter(message => message.senderId !== userId),
  );

  useEffect(() => {
    if (!isThreadVisible || sequence === 0) {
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
  }, [socket, consultationId, sequence, isThreadVisible]);
}
