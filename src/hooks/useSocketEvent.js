import { useEffect, useEffectEvent } from 'react';

import { useSocket } from './useSocket';

/** Calls the latest `handler` with the data of each `type` event while mounted. */
export function useSocketEvent(type, handler) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(handler);

  useEffect(
    () => socket.subscribe(type, data => handleEvent(data)),
    [socket, type],
  );
}
