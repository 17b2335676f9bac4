import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { POLLING_INTERVAL_MS } from './useThreadQuery';
import {
  UNREAD_THREADS_QUERY_KEY,
  useUnreadThreadsQuery,
} from './useUnreadThreads';

/**
 * Applies socket events to `threadStore` and the unread counts, and fetches the messages that
 * no device has received. The next poll of the unread threads repeats a fetch that failed.
 */
export function useIncomingMessages(threadStore) {
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const { data: unreadThreads, dataUpdatedAt } = useUnreadThreadsQuery({
    refetchInterval: POLLING_INTERVAL_MS,
  });

  function refetchUnreadThreads() {
    queryClient.invalidateQueries({ queryKey: UNREAD_THREADS_QUERY_KEY });
  }

  useSocketEvent('message.send', async message => {
    await threadStore.addMessage(message).catch(() => {});
    if (message.senderId !== userId) {
      refetchUnreadThreads();
    }
  });
  useSocketEvent('message.delivered', threadStore.applyDeliveryReceipt);
  useSocketEvent('message.read', refetchUnreadThreads);

  useEffect(() => {
    for (const { consultationId, undeliveredCount } of unreadThreads ?? []) {
      if (undeliveredCount > 0) {
        threadStore.synchronizeThread(consultationId).catch(() => {});
      }
    }
  }, [threadStore, unreadThreads, dataUpdatedAt]);
}
