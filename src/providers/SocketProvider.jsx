import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { resolveApiUrl } from '../api/client';
import { createSocket } from '../api/socket';
import { useIsOnline } from '../hooks/useIsOnline';
import { SocketContext } from '../hooks/useSocket';
import { expireSession } from '../store/sessionSlice';

/** Keeps the socket open while the device is online. */
export function SocketProvider({ token, children }) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [socket] = useState(() =>
    createSocket({
      url: resolveApiUrl('/socket').replace(/^http/, 'ws'),
      token,
      onUnauthorized: () => dispatch(expireSession(token)),
    }),
  );

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    socket.reconnect();
    const unsubscribeFromFocus = focusManager.subscribe(isFocused => {
      if (isFocused && !socket.isConnected()) {
        socket.reconnect();
      }
    });
    return () => {
      unsubscribeFromFocus();
      socket.close();
    };
  }, [socket, isOnline]);

  // Events sent while the socket was closed are lost.
  useEffect(
    () => socket.subscribe('connected', () => queryClient.invalidateQueries()),
    [socket, queryClient],
  );

  return <SocketContext value={socket}>{children}</SocketContext>;
}
