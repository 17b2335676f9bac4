import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSocket } from '../../../hooks/useSocket';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { getLawyerQueryKey, LAWYER_LISTS_QUERY_KEY } from './useLawyerQueries';

// One entry per mounted caller. A socket watches a single area: that of the topmost screen.
const watchedAreas = [];

function sendWatchedArea(socket) {
  // A failure means that the socket is down. The `connected` event repeats the request.
  socket
    .request('presence.watch', { area: watchedAreas.at(-1) ?? null })
    .catch(() => {});
}

/** Keeps `online` of the cached lawyers of `area` current while the caller is mounted. */
export function usePresenceUpdates(area) {
  const socket = useSocket();
  const queryClient = useQueryClient();

  useEffect(() => {
    watchedAreas.push(area);
    sendWatchedArea(socket);
    return () => {
      watchedAreas.splice(watchedAreas.lastIndexOf(area), 1);
      sendWatchedArea(socket);
    };
  }, [socket, area]);

  useSocketEvent('connected', () => sendWatchedArea(socket));

  useSocketEvent('presence', ({ lawyerId, online }) => {
    const applyPresence = lawyer =>
      lawyer?.id === lawyerId ? { ...lawyer, online } : lawyer;
    queryClient.setQueryData(getLawyerQueryKey(lawyerId), applyPresence);
    queryClient.setQueriesData(
      { queryKey: LAWYER_LISTS_QUERY_KEY, type: 'active' },
      lawyers => lawyers?.map(applyPresence),
    );
  });
}
